import {sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Dependencies} from '../../../context.ts';
import {documentVersions} from '../../../db/schema/documents.ts';
import {defineJob} from '../../../jobs/job.ts';
import {getCutoff, ORPHANED_FILE_RETENTION_MS} from './retention.ts';

const BATCH_SIZE = 1000;

async function filterUnreferencedKeys({db}: Dependencies, storageKeys: string[]): Promise<string[]> {
  const unreferencedKeys = [];
  for (let offset = 0; offset < storageKeys.length; offset += BATCH_SIZE) {
    const {rows} = await db.execute<{key: string}>(sql`
      select key from unnest(${sql.param(storageKeys.slice(offset, offset + BATCH_SIZE))}::text[]) key
      where not exists (select from ${documentVersions} where storage_key = key)
        and not exists (select from ${documentVersions} where preview_key = key)`);
    unreferencedKeys.push(...rows.map(row => row.key));
  }
  return unreferencedKeys;
}

/** A file stays while any version names it, because copies share their source's file. */
export const deleteUnreferencedFilesJob = defineJob({
  name: 'delete_unreferenced_files',
  priority: 10,
  payloadSchema: z.object({storageKeys: z.array(z.string())}),
  async run(dependencies, {storageKeys}) {
    for (const storageKey of await filterUnreferencedKeys(dependencies, storageKeys)) {
      await dependencies.fileStorage.deleteFile(storageKey);
    }
  },
});

/** Deletes the files that a crash left without a row. */
export const sweepOrphanedFilesJob = defineJob({
  name: 'sweep_orphaned_files',
  schedule: '41 3 * * *',
  priority: 10,
  payloadSchema: z.object({}),
  async run(dependencies) {
    const {fileStorage, clock, logger} = dependencies;
    const cutoff = getCutoff(clock, ORPHANED_FILE_RETENTION_MS);
    const oldKeys = [];
    for await (const {key, modifiedAt} of fileStorage.listFiles()) {
      if (modifiedAt < cutoff) {
        oldKeys.push(key);
      }
    }
    const orphanedKeys = await filterUnreferencedKeys(dependencies, oldKeys);
    // Crashes orphan few files. A majority means that the database is not the one that belongs to this storage.
    if (orphanedKeys.length > oldKeys.length / 2) {
      logger.warn(
        {orphanCount: orphanedKeys.length, fileCount: oldKeys.length},
        'most stored files have no row; sweep skipped',
      );
      return;
    }
    for (const storageKey of orphanedKeys) {
      await fileStorage.deleteFile(storageKey);
    }
  },
});
