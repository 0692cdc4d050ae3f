import type {ServerModule} from '../serverModule.ts';
import {organisationCommands} from './commands.ts';
import {organisationRoutes} from './routes.ts';

export const organisationsModule: ServerModule = {routes: organisationRoutes, commands: organisationCommands};
