import type {ServerModule} from '../serverModule.ts';

export const foldersModule: ServerModule = {};
