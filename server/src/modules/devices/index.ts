import type {ServerModule} from '../serverModule.ts';

export const devicesModule: ServerModule = {};
