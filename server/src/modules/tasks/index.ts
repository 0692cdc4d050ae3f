import type {ServerModule} from '../serverModule.ts';

export const tasksModule: ServerModule = {};
