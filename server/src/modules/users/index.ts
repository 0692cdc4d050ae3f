import type {ServerModule} from '../serverModule.ts';
import {adminUserRoutes} from './adminRoutes.ts';
import {sendDeletionNoticeJob} from './deletionRequests.ts';
import {sendInvitationJob} from './invitation.ts';
import {userRoutes} from './routes.ts';

export const usersModule: ServerModule = {
  routes: [...userRoutes, ...adminUserRoutes],
  jobs: [sendInvitationJob, sendDeletionNoticeJob],
};
