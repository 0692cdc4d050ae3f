import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {organisations, type OrganisationRow} from '../../db/schema/accounts.ts';
import {insertAuditEntry} from '../audit/recordAuditEntry.ts';

/** The operator's recovery from a list that excludes every administrator. */
export function clearIpAllowList(
  {db, clock}: Pick<Dependencies, 'db' | 'clock'>,
  {id: orgId, ipAllowList}: OrganisationRow,
): Promise<void> {
  return db.transaction(async transaction => {
    await transaction.update(organisations).set({ipAllowList: []}).where(eq(organisations.id, orgId));
    await insertAuditEntry(
      {db: transaction, clock},
      {
        orgId,
        action: 'ip_allow_list_change',
        targetType: 'organisation',
        targetId: orgId,
        details: {rangeCount: 0, addedCount: 0, removedCount: ipAllowList.length},
      },
    );
  });
}
