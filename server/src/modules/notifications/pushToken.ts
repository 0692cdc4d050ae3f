import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {devices} from '../../db/schema/accounts.ts';

export async function registerPushToken({db, deviceId}: RequestContext, pushToken: string): Promise<void> {
  await db.update(devices).set({pushToken}).where(eq(devices.id, deviceId));
}
