import type {ServerModule} from '../serverModule.ts';
import {deleteExpiredAuthRowsJob} from './cleanup.ts';
import {authRoutes} from './routes.ts';

export const authModule: ServerModule = {routes: authRoutes, jobs: [deleteExpiredAuthRowsJob]};
