import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {lockKey} from '../../db/queries.ts';
import {organisations} from '../../db/schema/accounts.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {recordAuditEntry, type AuditEvent} from '../audit/recordAuditEntry.ts';
import {isIpAllowed} from '../auth/allowList.ts';
import {rebuildMetricRollups} from '../metrics/rebuildMetricRollups.ts';
import {publishOrganisationChange} from './publishOrganisationChange.ts';
import {getOrganisation} from './queries.ts';
import type {Organisation, OrganisationChanges} from './schemas.ts';
import {resolveTimeZone} from './timeZones.ts';

function assertAllowListIsSafe(
  ip: string,
  {ipAllowList = [], confirmLockout}: OrganisationChanges,
  isBehindUntrustedProxy: boolean,
): void {
  if (ipAllowList.length > 0 && isBehindUntrustedProxy) {
    throw new ApiError(
      'untrusted_proxy',
      `ipAllowList cannot be saved through proxy ${ip} until it is in TRUSTED_PROXIES and sets X-Forwarded-For`,
    );
  }
  if (!isIpAllowed(ipAllowList, ip) && !confirmLockout) {
    throw new ApiError('allow_list_excludes_caller', `ipAllowList excludes ip ${ip}; set confirmLockout to save it`);
  }
}

function listAuditEvents(previous: Organisation, updated: Organisation): AuditEvent[] {
  const target = {targetType: 'organisation', targetId: updated.id} as const;
  const {name, timeZone, mfaRequired, ipAllowList} = updated;
  const addedCount = ipAllowList.filter(cidr => !previous.ipAllowList.includes(cidr)).length;
  const removedCount = previous.ipAllowList.filter(cidr => !ipAllowList.includes(cidr)).length;
  const events: AuditEvent[] = [];
  if (name !== previous.name) {
    events.push({...target, action: 'rename'});
  }
  if (timeZone !== previous.timeZone) {
    events.push({...target, action: 'update', details: {timeZone}});
  }
  if (mfaRequired !== previous.mfaRequired) {
    events.push({...target, action: 'update', details: {mfaRequired}});
  }
  if (addedCount + removedCount > 0) {
    const details = {rangeCount: ipAllowList.length, addedCount, removedCount};
    events.push({...target, action: 'ip_allow_list_change', details});
  }
  return events;
}

export function updateOrganisation(
  context: RequestContext,
  changes: OrganisationChanges,
  isBehindUntrustedProxy: boolean,
): Promise<Organisation> {
  const {orgId} = context.user;
  return runTransaction(context, async transaction => {
    assertAllowListIsSafe(context.ip, changes, isBehindUntrustedProxy);
    await lockKey(transaction.db, `organisation:${orgId}`);
    const previous = await getOrganisation(transaction);
    const values = {
      name: changes.name ?? previous.name,
      timeZone: changes.timeZone ? await resolveTimeZone(transaction, changes.timeZone) : previous.timeZone,
      mfaRequired: changes.mfaRequired ?? previous.mfaRequired,
      ipAllowList: [...new Set(changes.ipAllowList ?? previous.ipAllowList)],
    };
    await transaction.db.update(organisations).set(values).where(eq(organisations.id, orgId));
    const updated = {...previous, ...values};
    for (const event of listAuditEvents(previous, updated)) {
      await recordAuditEntry(transaction, event);
    }
    if (updated.timeZone !== previous.timeZone) {
      await rebuildMetricRollups(transaction, orgId);
    }
    if (changes.ipAllowList) {
      transaction.eventPublisher.revalidateSockets({orgId});
    }
    publishOrganisationChange(transaction);
    return updated;
  });
}
