import {eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Dependencies} from '../../context.ts';
import {documentVersions, type DocumentVersionRow} from '../../db/schema/documents.ts';
import {defineJob, type Job} from '../../jobs/job.ts';
import {findPreviewFormat, type PreviewFormat} from './formats.ts';

// With the queue's backoff, this outlasts a storage outage of three days.
const MAX_ATTEMPT_COUNT = 25;

/** `extension` is that of the name at upload, which a rename does not change. */
const versionPayloadSchema = z.object({versionId: z.uuid(), extension: z.string()});

export type VersionPayload = z.output<typeof versionPayloadSchema>;

export interface VersionJobInput {
  payload: VersionPayload;
  version: DocumentVersionRow;
  format: PreviewFormat;
  shutdownSignal?: AbortSignal;
}

/** Defines a job on one version, with workers of its own. It does nothing once the version is purged. */
export function defineVersionJob(
  name: string,
  processVersion: (dependencies: Dependencies, input: VersionJobInput) => Promise<void>,
): Job<VersionPayload> {
  return defineJob({
    name,
    payloadSchema: versionPayloadSchema,
    maxAttemptCount: MAX_ATTEMPT_COUNT,
    hasOwnWorkers: true,
    async run(dependencies, payload, shutdownSignal) {
      const [version] = await dependencies.db
        .select()
        .from(documentVersions)
        .where(eq(documentVersions.id, payload.versionId));
      const format = findPreviewFormat(payload.extension);
      if (version && format) {
        await processVersion(dependencies, {payload, version, format, shutdownSignal});
      }
    },
  });
}
