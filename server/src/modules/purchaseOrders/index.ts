import type {ServerModule} from '../serverModule.ts';
import {purchaseOrderRoutes} from './routes.ts';

export const purchaseOrdersModule: ServerModule = {routes: purchaseOrderRoutes};
