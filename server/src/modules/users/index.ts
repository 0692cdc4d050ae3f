import type {ServerModule} from '../serverModule.ts';
import {sendDeletionNoticeJob} from './deletionRequests.ts';
import {sendInvitationJob} from './invitation.ts';
import {userRoutes} from './routes.ts';

export const usersModule: ServerModule = {routes: userRoutes, jobs: [sendInvitationJob, sendDeletionNoticeJob]};
