import {and, eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {documentVersions, type DocumentVersionRow} from '../../db/schema/documents.ts';
import {runTransaction} from '../../db/transaction.ts';
import {enqueueJob} from '../../jobs/job.ts';
import {publishDocumentChange} from '../documents/readers.ts';
import {ConversionError, ConversionTimeoutError} from './converter/convertFile.ts';
import {extractTextJob} from './extractText.ts';
import {CONVERSION_TIMEOUT_MS, FIRST_CONVERSION_TIMEOUT_MS} from './limits.ts';
import {toReadyPreviewColumns} from './previewColumns.ts';
import {createRendition} from './renditions.ts';
import {defineVersionJob, type VersionJobInput} from './versionJobs.ts';

/** Resolves with false when the version was purged, or finished by another run of the job. */
function recordOutcome(
  dependencies: Dependencies,
  {version, payload}: VersionJobInput,
  columns: Partial<DocumentVersionRow>,
): Promise<boolean> {
  return runTransaction(dependencies, async transaction => {
    const {rowCount} = await transaction.db
      .update(documentVersions)
      .set(columns)
      .where(and(eq(documentVersions.id, version.id), eq(documentVersions.previewStatus, 'pending')));
    if (!rowCount) {
      return false;
    }
    if (columns.previewKind && columns.previewKind !== 'image') {
      await enqueueJob(transaction, extractTextJob, payload);
    }
    await publishDocumentChange(transaction, version.documentId);
    return true;
  });
}

/** A file that cannot be converted is marked `failed`. Any other error is thrown, so that the queue retries. */
async function convertPreview(dependencies: Dependencies, input: VersionJobInput, timeoutMs: number): Promise<void> {
  const {fileStorage, logger} = dependencies;
  if (input.version.previewStatus !== 'pending') {
    return;
  }
  try {
    const rendition = await createRendition(fileStorage, input, timeoutMs);
    const isRecorded = await recordOutcome(dependencies, input, toReadyPreviewColumns(input.format, rendition));
    if (!isRecorded) {
      await fileStorage.deleteFile(rendition.storageKey);
    }
  } catch (error) {
    if (error instanceof ConversionTimeoutError && timeoutMs < CONVERSION_TIMEOUT_MS) {
      await enqueueJob(dependencies, convertSlowPreviewJob, input.payload);
    } else if (error instanceof ConversionError) {
      logger.warn({...input.payload, reason: error.message}, 'preview conversion failed');
      await recordOutcome(dependencies, input, {previewStatus: 'failed'});
    } else {
      throw error;
    }
  }
}

/** Passes a slow file on to `convertSlowPreviewJob`, whose workers are separate, so that it delays no ordinary file. */
export const convertPreviewJob = defineVersionJob('convert_preview', (dependencies, input) =>
  convertPreview(dependencies, input, FIRST_CONVERSION_TIMEOUT_MS),
);

export const convertSlowPreviewJob = defineVersionJob('convert_slow_preview', (dependencies, input) =>
  convertPreview(dependencies, input, CONVERSION_TIMEOUT_MS),
);
