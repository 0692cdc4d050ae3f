import type {ServerModule} from '../serverModule.ts';

export const eventsModule: ServerModule = {};
