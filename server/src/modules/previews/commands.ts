import {eq} from 'drizzle-orm';
import {defineCommand} from '../../command.ts';
import {documentVersions} from '../../db/schema/documents.ts';
import {enqueueJobs} from '../../jobs/job.ts';
import {getExtension} from '../documents/names.ts';
import {convertSlowPreviewJob} from './convertPreview.ts';

export const retryPreviewsCommand = defineCommand({
  name: 'retry-previews',
  summary: 'Convert every file whose preview failed again',
  options: {},
  run: dependencies =>
    dependencies.db.transaction(async db => {
      const versions = await db
        .update(documentVersions)
        .set({previewStatus: 'pending'})
        .where(eq(documentVersions.previewStatus, 'failed'))
        .returning({id: documentVersions.id, fileName: documentVersions.fileName});
      const payloads = versions.map(({id, fileName}) => ({versionId: id, extension: getExtension(fileName)}));
      // On the workers for slow files, a backlog delays no new upload.
      await enqueueJobs({db}, convertSlowPreviewJob, payloads);
      return `Conversions queued: ${payloads.length}. A running server works through them.`;
    }),
});
