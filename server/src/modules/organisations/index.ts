import type {ServerModule} from '../serverModule.ts';
import {organisationCommands} from './commands.ts';

export const organisationsModule: ServerModule = {commands: organisationCommands};
