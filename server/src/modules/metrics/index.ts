import type {ServerModule} from '../serverModule.ts';

export const metricsModule: ServerModule = {};
