import type {ServerModule} from '../serverModule.ts';

export const notificationsModule: ServerModule = {};
