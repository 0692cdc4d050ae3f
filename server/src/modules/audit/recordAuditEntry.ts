import type {Dependencies, RequestContext} from '../../context.ts';
import {insertRow} from '../../db/insertRow.ts';
import {auditEntries} from '../../db/schema/audit.ts';
import type {AuditAction, AuditDetails, AuditTargetType} from './actions.ts';

export interface AuditEvent {
  action: AuditAction;
  targetType: AuditTargetType;
  targetId: string;
  details?: AuditDetails;
}

interface AuditOrigin {
  orgId: string;
  actorId?: string;
  deviceId?: string;
  ip?: string;
}

/** Records an event that has no signed-in caller: a sign-in, a job or a CLI command. */
export async function insertAuditEntry(
  {db, clock}: Pick<Dependencies, 'db' | 'clock'>,
  entry: AuditEvent & AuditOrigin,
): Promise<void> {
  await insertRow(db, auditEntries, {...entry, at: clock.now()});
}

/** Records what the caller did. Pass the transaction that writes the change. */
export function recordAuditEntry(context: RequestContext, event: AuditEvent): Promise<void> {
  const {user, deviceId, ip} = context;
  return insertAuditEntry(context, {...event, orgId: user.orgId, actorId: user.id, deviceId, ip});
}
