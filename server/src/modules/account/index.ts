import type {ServerModule} from '../serverModule.ts';

export const accountModule: ServerModule = {};
