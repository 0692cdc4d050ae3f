import type {ServerModule} from '../serverModule.ts';
import {disableSsoCommand} from './commands.ts';
import {ssoRoutes} from './routes.ts';
import {ssoFailureReasonSchema} from './schemas.ts';

export const ssoModule: ServerModule = {
  routes: ssoRoutes,
  commands: [disableSsoCommand],
  componentSchemas: {SsoFailureReason: ssoFailureReasonSchema},
};
