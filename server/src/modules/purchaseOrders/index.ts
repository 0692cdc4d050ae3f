import type {ServerModule} from '../serverModule.ts';

export const purchaseOrdersModule: ServerModule = {};
