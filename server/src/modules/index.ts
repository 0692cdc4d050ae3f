import {entityChangeSchema} from '../realtime/eventPublisher.ts';
import {auditModule} from './audit/index.ts';
import {authModule} from './auth/index.ts';
import {documentsModule} from './documents/index.ts';
import {healthModule} from './health/index.ts';
import {notificationsModule} from './notifications/index.ts';
import {organisationsModule} from './organisations/index.ts';
import type {ServerModule} from './serverModule.ts';
import {usersModule} from './users/index.ts';
import {userReferenceSchema} from './users/schemas.ts';
import {workspacesModule} from './workspaces/index.ts';

export const serverModules: ServerModule[] = [
  auditModule,
  authModule,
  documentsModule,
  healthModule,
  notificationsModule,
  organisationsModule,
  usersModule,
  workspacesModule,
];

export const routes = serverModules.flatMap(serverModule => serverModule.routes ?? []);
export const jobs = serverModules.flatMap(serverModule => serverModule.jobs ?? []);
export const commands = serverModules.flatMap(serverModule => serverModule.commands ?? []);
export const socketHandlers = serverModules.flatMap(serverModule => serverModule.socketHandlers ?? []);
export const socketPayloadSchemas = Object.assign(
  {EntityChange: entityChangeSchema, UserReference: userReferenceSchema},
  ...serverModules.map(serverModule => serverModule.socketPayloadSchemas),
);
