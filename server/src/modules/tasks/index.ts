import type {ServerModule} from '../serverModule.ts';
import {taskRoutes} from './routes.ts';

export const tasksModule: ServerModule = {routes: taskRoutes};
