import {ne, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {devices, organisations, users} from '../../db/schema/accounts.ts';
import {auditEntries} from '../../db/schema/audit.ts';
import {channels} from '../../db/schema/chat.ts';
import {dashboards, widgets} from '../../db/schema/dashboards.ts';
import {documents, folders} from '../../db/schema/documents.ts';
import {events} from '../../db/schema/events.ts';
import {apiKeys, metrics} from '../../db/schema/metrics.ts';
import {purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import {tasks} from '../../db/schema/tasks.ts';
import {workspaces} from '../../db/schema/workspaces.ts';
import type {AuditTargetType} from './actions.ts';

const TARGET_NAME_COLUMNS: Record<Exclude<AuditTargetType, 'message'>, PgColumn> = {
  organisation: organisations.name,
  user: users.name,
  device: devices.model,
  workspace: workspaces.name,
  folder: folders.name,
  document: documents.name,
  channel: channels.name,
  task: tasks.title,
  event: events.title,
  purchase_order: purchaseOrders.number,
  dashboard: dashboards.title,
  widget: widgets.title,
  metric: metrics.key,
  api_key: apiKeys.name,
};

/** By the key in `details` that holds the id. */
const RELATED_NAME_COLUMNS: Record<string, PgColumn> = {
  userId: users.name,
  approverId: users.name,
  folderId: folders.name,
  parentId: folders.name,
  channelId: channels.name,
  dashboardId: dashboards.title,
};

function getDetail(key: string): SQL {
  return sql`(${auditEntries.details} ->> ${key})`;
}

function selectById(column: PgColumn, id: SQLWrapper, condition: SQL = sql`true`): SQL<string | null> {
  // Nested, because Drizzle drops the table name from columns at the top level of a selected expression.
  const subquery = sql`select ${column} from ${column.table} where ${column.table}.id = ${id} and ${condition}`;
  return sql`(${subquery})`;
}

const targetNameCases = Object.entries(TARGET_NAME_COLUMNS).map(
  ([targetType, column]) => sql`when ${targetType} then ${selectById(column, auditEntries.targetId)}`,
);

const principalId = sql`${getDetail('principalId')}::uuid`;

const relatedNameCases = [
  sql`when ${getDetail('principalType')} = 'user' then ${selectById(users.name, principalId)}`,
  sql`when ${getDetail('principalType')} = 'workspace' then ${selectById(workspaces.name, principalId)}`,
  ...Object.entries(RELATED_NAME_COLUMNS).map(
    ([key, column]) => sql`when ${getDetail(key)} is not null then ${selectById(column, sql`${getDetail(key)}::uuid`)}`,
  ),
];

/** Entries hold only ids, so names are looked up on reading. A rename or an erasure therefore applies to old entries. */
export const auditNameColumns = {
  actorName: selectById(users.name, auditEntries.actorId),
  actorEmail: selectById(users.email, auditEntries.actorId, ne(users.deletionStatus, 'erased')),
  deviceModel: selectById(devices.model, auditEntries.deviceId),
  targetName: sql<string | null>`case ${auditEntries.targetType} ${sql.join(targetNameCases, sql` `)} end`,
  relatedName: sql<string | null>`case ${sql.join(relatedNameCases, sql` `)} end`,
};
