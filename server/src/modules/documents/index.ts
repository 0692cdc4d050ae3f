import type {ServerModule} from '../serverModule.ts';
import {documentRoutes} from './routes.ts';
import {sharingRoutes} from './sharing/routes.ts';

export const documentsModule: ServerModule = {routes: [...documentRoutes, ...sharingRoutes]};
