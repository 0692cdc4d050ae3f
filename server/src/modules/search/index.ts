import type {ServerModule} from '../serverModule.ts';
import {searchRoutes} from './routes.ts';

export const searchModule: ServerModule = {routes: searchRoutes};
