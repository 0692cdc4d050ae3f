import type {Dependencies} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {organisations, users, type OrganisationRow, type UserRow} from '../../db/schema/accounts.ts';
import {ApiError} from '../../http/ApiError.ts';
import {insertAuditEntry} from '../audit/recordAuditEntry.ts';

interface NewOrganisation {
  name: string;
  domain: string;
  adminName: string;
  adminEmail: string;
}

export function createOrganisation(
  {db, clock}: Pick<Dependencies, 'db' | 'clock'>,
  {name, domain, adminName, adminEmail}: NewOrganisation,
): Promise<{organisation: OrganisationRow; administrator: UserRow}> {
  return db.transaction(async transaction => {
    const [organisation] = await transaction
      .insert(organisations)
      .values({name, domain})
      .onConflictDoNothing()
      .returning();
    if (!organisation) {
      throw new ApiError('conflict', `an organisation with domain "${domain}" already exists`);
    }
    const orgId = organisation.id;
    const administrator = getFirstRow(
      await transaction.insert(users).values({orgId, name: adminName, email: adminEmail, role: 'admin'}).returning(),
    );
    await insertAuditEntry(
      {db: transaction, clock},
      {orgId, action: 'creation', targetType: 'organisation', targetId: orgId},
    );
    return {organisation, administrator};
  });
}
