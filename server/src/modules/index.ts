import {entityChangeSchema} from '../realtime/eventPublisher.ts';
import {accountModule} from './account/index.ts';
import {auditModule} from './audit/index.ts';
import {authModule} from './auth/index.ts';
import {chatModule} from './chat/index.ts';
import {dashboardsModule} from './dashboards/index.ts';
import {devicesModule} from './devices/index.ts';
import {documentsModule} from './documents/index.ts';
import {eventsModule} from './events/index.ts';
import {foldersModule} from './folders/index.ts';
import {healthModule} from './health/index.ts';
import {homeModule} from './home/index.ts';
import {metricsModule} from './metrics/index.ts';
import {notificationsModule} from './notifications/index.ts';
import {organisationsModule} from './organisations/index.ts';
import {previewsModule} from './previews/index.ts';
import {purchaseOrdersModule} from './purchaseOrders/index.ts';
import {searchModule} from './search/index.ts';
import type {ServerModule} from './serverModule.ts';
import {ssoModule} from './sso/index.ts';
import {tasksModule} from './tasks/index.ts';
import {usersModule} from './users/index.ts';
import {userReferenceSchema} from './users/schemas.ts';
import {workspacesModule} from './workspaces/index.ts';

export const serverModules: ServerModule[] = [
  accountModule,
  auditModule,
  authModule,
  chatModule,
  dashboardsModule,
  devicesModule,
  documentsModule,
  eventsModule,
  foldersModule,
  healthModule,
  homeModule,
  metricsModule,
  notificationsModule,
  organisationsModule,
  previewsModule,
  purchaseOrdersModule,
  searchModule,
  ssoModule,
  tasksModule,
  usersModule,
  workspacesModule,
];

export const routes = serverModules.flatMap(serverModule => serverModule.routes ?? []);
export const jobs = serverModules.flatMap(serverModule => serverModule.jobs ?? []);
export const commands = serverModules.flatMap(serverModule => serverModule.commands ?? []);
export const socketHandlers = serverModules.flatMap(serverModule => serverModule.socketHandlers ?? []);
export const componentSchemas = Object.assign(
  {EntityChange: entityChangeSchema, UserReference: userReferenceSchema},
  ...serverModules.map(serverModule => serverModule.componentSchemas),
);
