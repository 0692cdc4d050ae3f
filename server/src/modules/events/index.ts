import type {ServerModule} from '../serverModule.ts';
import {eventRoutes} from './routes.ts';

export const eventsModule: ServerModule = {routes: eventRoutes};
