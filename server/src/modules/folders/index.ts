import type {ServerModule} from '../serverModule.ts';
import {folderRoutes} from './routes.ts';

export const foldersModule: ServerModule = {routes: folderRoutes};
