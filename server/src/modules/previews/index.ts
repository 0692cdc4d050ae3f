import type {ServerModule} from '../serverModule.ts';

export const previewsModule: ServerModule = {};
