import {and, eq, getTableColumns, gte, inArray, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {containsText} from '../../db/queries.ts';
import {devices, users} from '../../db/schema/accounts.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterSortKey, nameCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {matchesNameOrEmail} from '../users/directory.ts';
import type {Device, DeviceQuery} from './schemas.ts';

async function selectDevices(
  {db, user, deviceId}: RequestContext,
  condition: SQL | undefined,
  limit: number,
): Promise<Device[]> {
  const rows = await db
    .select({...getTableColumns(devices), userName: users.name})
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(and(eq(users.orgId, user.orgId), condition))
    .orderBy(users.name, devices.id)
    .limit(limit);
  return rows.map(row => ({...row, isCurrent: row.id === deviceId}));
}

/** A union, because an OR across two tables could use neither search index. */
function matchesUserOrModel({db}: RequestContext, query: string): SQL {
  const idsByUser = db
    .select({id: devices.id})
    .from(devices)
    .innerJoin(users, eq(users.id, devices.userId))
    .where(matchesNameOrEmail(query));
  const idsByModel = db.select({id: devices.id}).from(devices).where(containsText(devices.model, query));
  return inArray(devices.id, idsByUser.unionAll(idsByModel));
}

export async function listDevices(
  context: RequestContext,
  {query, userId, status, cursor, limit}: DeviceQuery,
): Promise<Page<Device>> {
  const sortKey = decodeCursor(nameCursorSchema, cursor);
  const condition = and(
    query ? matchesUserOrModel(context, query) : undefined,
    userId ? eq(devices.userId, userId) : undefined,
    status && eq(devices.status, status),
    // The sort key spans two tables, so only this bound lets the scan of users_name_index start at the cursor.
    sortKey && gte(users.name, sortKey[0]),
    isAfterSortKey([users.name, devices.id], 'asc', sortKey),
  );
  return toPage(await selectDevices(context, condition, limit + 1), limit, device => [device.userName, device.id]);
}

export async function getDevice(context: RequestContext, deviceId: string): Promise<Device> {
  const [device] = await selectDevices(context, eq(devices.id, deviceId), 1);
  if (!device) {
    throw createNotFoundError('device', deviceId);
  }
  return device;
}
