import {sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import type {AuditEvent} from './recordAuditEntry.ts';

/** Records any number of the caller's `events` in one statement. */
export async function recordAuditEntries(
  {db, clock, user, deviceId, ip}: RequestContext,
  events: AuditEvent[],
): Promise<void> {
  await db.execute(sql`
    insert into audit_entries (org_id, actor_id, device_id, ip, at, action, target_type, target_id, details)
    select ${user.orgId}, ${user.id}, ${deviceId}, ${ip}, ${clock.now()},
      action, "targetType", "targetId", coalesce(details, '{}')
    from json_to_recordset(${JSON.stringify(events)})
      as event(action text, "targetType" text, "targetId" uuid, details jsonb)`);
}
