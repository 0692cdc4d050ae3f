import type {ServerModule} from '../serverModule.ts';
import {documentRoutes} from './routes.ts';

export const documentsModule: ServerModule = {routes: documentRoutes};
