import {and, eq, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {devices} from '../../db/schema/accounts.ts';
import {runTransaction} from '../../db/transaction.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {getDevice} from './queries.ts';
import type {Device} from './schemas.ts';

/** Revokes the active devices of `userId` that match `condition`, and closes their sockets. */
export async function revokeUserDevices(transaction: RequestContext, userId: string, condition?: SQL): Promise<void> {
  const revokedDevices = await transaction.db
    .update(devices)
    .set({status: 'revoked', pushToken: null})
    .where(and(eq(devices.userId, userId), eq(devices.status, 'active'), condition))
    .returning({id: devices.id});
  for (const {id} of revokedDevices) {
    await recordAuditEntry(transaction, {action: 'revocation', targetType: 'device', targetId: id, details: {userId}});
  }
  transaction.eventPublisher.revalidateSockets({userId});
}

export function revokeDevice(context: RequestContext, deviceId: string): Promise<Device> {
  return runTransaction(context, async transaction => {
    const device = await getDevice(transaction, deviceId);
    await revokeUserDevices(transaction, device.userId, eq(devices.id, deviceId));
    return {...device, status: 'revoked'};
  });
}

export async function revokeOwnDevice(context: RequestContext, deviceId: string): Promise<Device> {
  const {userId} = await getDevice(context, deviceId);
  if (userId !== context.user.id) {
    throw createNotFoundError('device', deviceId);
  }
  return revokeDevice(context, deviceId);
}
