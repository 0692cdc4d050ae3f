import type {ServerModule} from '../serverModule.ts';
import {workspaceRoutes} from './routes.ts';

export const workspacesModule: ServerModule = {routes: workspaceRoutes};
