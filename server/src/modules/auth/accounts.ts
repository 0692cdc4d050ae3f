import {and, eq} from 'drizzle-orm';
import type {PublicContext} from '../../context.ts';
import {organisations, users, type OrganisationRow, type UserRow} from '../../db/schema/accounts.ts';
import {insertAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertIpAllowed} from './allowList.ts';

/** Throws `ip_not_allowed` when the organisation exists and excludes the caller's address. */
export async function findOrganisationByDomain(
  {db, ip}: PublicContext,
  domain: string,
): Promise<OrganisationRow | undefined> {
  const [organisation] = await db.select().from(organisations).where(eq(organisations.domain, domain));
  if (organisation) {
    assertIpAllowed(organisation, ip);
  }
  return organisation;
}

/** Finds an active user who may use a password. Under SSO nobody may. */
export async function findPasswordUser(
  context: PublicContext,
  {domain, email}: {domain: string; email: string},
): Promise<UserRow | undefined> {
  const organisation = await findOrganisationByDomain(context, domain);
  if (organisation?.ssoType !== 'password') {
    return undefined;
  }
  const [user] = await context.db
    .select()
    .from(users)
    .where(and(eq(users.orgId, organisation.id), eq(users.email, email), eq(users.active, true)));
  return user;
}

export function recordSignInFailure(
  context: PublicContext,
  user: {id: string; orgId: string},
  factor: string,
): Promise<void> {
  return insertAuditEntry(context, {
    orgId: user.orgId,
    actorId: user.id,
    ip: context.ip,
    action: 'sign_in_failure',
    targetType: 'user',
    targetId: user.id,
    details: {factor},
  });
}
