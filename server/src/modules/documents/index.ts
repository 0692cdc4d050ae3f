import type {ServerModule} from '../serverModule.ts';
import {activityRoutes} from './activity/routes.ts';
import {administrationRoutes} from './administration/routes.ts';
import {purgeDeletedDocumentsJob, purgeUnusedAttachmentsJob} from './cleanup/purge.ts';
import {deleteUnreferencedFilesJob, sweepOrphanedFilesJob} from './cleanup/storedFiles.ts';
import {commentRoutes} from './comments/routes.ts';
import {documentRoutes} from './routes.ts';
import {sharingRoutes} from './sharing/routes.ts';

export const documentsModule: ServerModule = {
  routes: [...documentRoutes, ...sharingRoutes, ...commentRoutes, ...activityRoutes, ...administrationRoutes],
  jobs: [purgeDeletedDocumentsJob, purgeUnusedAttachmentsJob, deleteUnreferencedFilesJob, sweepOrphanedFilesJob],
};
