import type {ServerModule} from '../serverModule.ts';

export const ssoModule: ServerModule = {};
