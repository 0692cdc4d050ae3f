import {and, eq} from 'drizzle-orm';
import type {Dependencies, PublicContext} from '../../context.ts';
import {organisations, users, type OrganisationRow, type UserRow} from '../../db/schema/accounts.ts';
import type {AuditDetails} from '../audit/actions.ts';
import {insertAuditEntry, type AuditEvent} from '../audit/recordAuditEntry.ts';
import {assertIpAllowed} from './allowList.ts';

/** Throws `ip_not_allowed` when the organisation exists and excludes the caller's address. */
async function findOrganisationByDomain({db, ip}: PublicContext, domain: string): Promise<OrganisationRow | undefined> {
  const [organisation] = await db.select().from(organisations).where(eq(organisations.domain, domain));
  if (organisation) {
    assertIpAllowed(organisation, ip);
  }
  return organisation;
}

export async function findUserByEmail(
  {db}: Pick<Dependencies, 'db'>,
  orgId: string,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.email, email)));
  return user;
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
  const user = await findUserByEmail(context, organisation.id, email);
  return user?.active ? user : undefined;
}

/** Audits an event whose actor and target are both `user`, who need not be signed in. */
export function recordAccountEvent(
  context: PublicContext,
  user: {id: string; orgId: string},
  event: Pick<AuditEvent, 'action' | 'details'> & {deviceId?: string},
): Promise<void> {
  return insertAuditEntry(context, {
    ...event,
    orgId: user.orgId,
    actorId: user.id,
    ip: context.ip,
    targetType: 'user',
    targetId: user.id,
  });
}

/** Without `userId` the entry names only the organisation, because what was typed may be a password. */
export function recordSignInFailure(
  context: PublicContext,
  orgId: string,
  userId: string | undefined,
  details: AuditDetails,
): Promise<void> {
  const event = {action: 'sign_in_failure', details} as const;
  return userId
    ? recordAccountEvent(context, {id: userId, orgId}, event)
    : insertAuditEntry(context, {...event, orgId, ip: context.ip, targetType: 'organisation', targetId: orgId});
}

export async function recordPasswordFailure(context: PublicContext, domain: string, email: string): Promise<void> {
  const organisation = await findOrganisationByDomain(context, domain);
  if (organisation) {
    const user = await findUserByEmail(context, organisation.id, email);
    await recordSignInFailure(context, organisation.id, user?.id, {factor: 'password'});
  }
}
