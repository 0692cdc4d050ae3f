import type {ServerModule} from '../serverModule.ts';

export const chatModule: ServerModule = {};
