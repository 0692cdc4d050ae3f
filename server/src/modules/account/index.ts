import type {ServerModule} from '../serverModule.ts';
import {resetMfaCommand} from './commands.ts';
import {accountRoutes} from './routes.ts';

export const accountModule: ServerModule = {routes: accountRoutes, commands: [resetMfaCommand]};
