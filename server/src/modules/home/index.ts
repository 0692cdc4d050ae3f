import type {ServerModule} from '../serverModule.ts';
import {homeRoutes} from './routes.ts';

export const homeModule: ServerModule = {routes: homeRoutes};
