import {and, eq, getTableColumns, gte, sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {containsText} from '../../db/queries.ts';
import {devices, users} from '../../db/schema/accounts.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterPlaceholders, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {MATCHES_NAME_OR_EMAIL} from '../users/directory.ts';
import type {Device, DeviceQuery} from './schemas.ts';

const selectDeviceRows = defineFilteredQuery(
  'select_devices',
  {
    id: eq(devices.id, sql.placeholder('id')),
    // A union, because an OR across two tables could use neither search index.
    query: sql`${devices.id} in (
      select ${devices.id} from ${devices} join ${users} on ${users.id} = user_id where ${MATCHES_NAME_OR_EMAIL}
      union all
      select id from ${devices} where ${containsText(devices.model, sql.placeholder('query'))})`,
    userId: eq(devices.userId, sql.placeholder('userId')),
    status: eq(devices.status, sql.placeholder('status')),
    lastId: and(
      // The sort key spans two tables, so only this bound lets the scan of users_name_index start at the cursor.
      gte(users.name, sql.placeholder('lastName')),
      isAfterPlaceholders({lastName: users.name, lastId: devices.id}, 'asc'),
    ),
  },
  (db, condition) =>
    db
      .select({...getTableColumns(devices), userName: users.name})
      .from(devices)
      .innerJoin(users, eq(users.id, devices.userId))
      .where(and(eq(users.orgId, sql.placeholder('orgId')), condition))
      .orderBy(users.name, devices.id)
      .limit(sql.placeholder('limit')),
);

async function selectDevices({db, user, deviceId}: RequestContext, values: Record<string, unknown>): Promise<Device[]> {
  const rows = await selectDeviceRows(db, {...values, orgId: user.orgId});
  return rows.map(row => ({isCurrent: row.id === deviceId, ...row}));
}

export async function listDevices(
  context: RequestContext,
  {query, cursor, limit, ...filter}: DeviceQuery,
): Promise<Page<Device>> {
  const [lastName, lastId] = decodeCursor(nameCursorSchema, cursor) ?? [];
  const rows = await selectDevices(context, {...filter, query: query || undefined, lastName, lastId, limit: limit + 1});
  return toPage(rows, limit, device => [device.userName, device.id]);
}

export async function getDevice(context: RequestContext, deviceId: string): Promise<Device> {
  const [device] = await selectDevices(context, {id: deviceId, limit: 1});
  if (!device) {
    throw createNotFoundError('device', deviceId);
  }
  return device;
}
