import type {ServerModule} from '../serverModule.ts';
import {deviceRoutes} from './routes.ts';

export const devicesModule: ServerModule = {routes: deviceRoutes};
