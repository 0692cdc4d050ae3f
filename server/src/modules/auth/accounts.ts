import {and, eq} from 'drizzle-orm';
import type {Dependencies, PublicContext} from '../../context.ts';
import {organisations, users, type OrganisationRow, type UserRow} from '../../db/schema/accounts.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {insertAuditEntry, type AuditEvent} from '../audit/recordAuditEntry.ts';
import {assertIpAllowed} from './allowList.ts';

async function findOrganisationByDomain({db}: Pick<Dependencies, 'db'>, domain: string): Promise<OrganisationRow | undefined> {
  const [organisation] = await db.select().from(organisations).where(eq(organisations.domain, domain));
  return organisation;
}

export async function getOrganisationByDomain(dependencies: Pick<Dependencies, 'db'>, domain: string): Promise<OrganisationRow> {
  const organisation = await findOrganisationByDomain(dependencies, domain);
  if (!organisation) {
    throw createNotFoundError('organisation with domain', domain);
  }
  return organisation;
}

export async function findUserByEmail({db}: Pick<Dependencies, 'db'>, orgId: string, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(and(eq(users.orgId, orgId), eq(users.email, email)));
  return user;
}

/** Finds an active user who may use a password. Under SSO nobody may. */
export async function findPasswordUser(
  context: PublicContext,
  {domain, email}: {domain: string; email: string},
): Promise<UserRow | undefined> {
  const organisation = await findOrganisationByDomain(context, domain);
  if (!organisation) {
    return undefined;
  }
  assertIpAllowed(organisation, context.ip);
  const user = await findUserByEmail(context, organisation.id, email);
  return organisation.ssoType === 'password' && user?.active ? user : undefined;
}

/** Audits an event whose actor and target are both `user`, who need not be signed in. */
export function recordAccountEvent(
  context: PublicContext,
  user: {id: string; orgId: string},
  event: Pick<AuditEvent, 'action' | 'details'> & {deviceId?: string},
): Promise<void> {
  return insertAuditEntry(context, {...event, orgId: user.orgId, actorId: user.id, ip: context.ip, targetType: 'user', targetId: user.id});
}

export function recordSignInFailure(context: PublicContext, user: UserRow, factor: 'password' | 'mfa'): Promise<void> {
  return recordAccountEvent(context, user, {action: 'sign_in_failure', details: {factor}});
}
