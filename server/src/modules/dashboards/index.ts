import type {ServerModule} from '../serverModule.ts';

export const dashboardsModule: ServerModule = {};
