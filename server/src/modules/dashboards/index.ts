import type {ServerModule} from '../serverModule.ts';
import {adminDashboardRoutes} from './adminRoutes.ts';
import {dashboardRoutes} from './routes.ts';

export const dashboardsModule: ServerModule = {routes: [...dashboardRoutes, ...adminDashboardRoutes]};
