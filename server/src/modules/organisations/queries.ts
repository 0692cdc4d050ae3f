import {and, eq, exists, inArray} from 'drizzle-orm';
import type {Dependencies, RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {devices, organisations, users, type OrganisationRow} from '../../db/schema/accounts.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import type {Organisation, OrganisationCounts} from './schemas.ts';

export async function getOrganisation({db, user, ip}: RequestContext): Promise<Organisation> {
  const organisation = getFirstRow(await db.select().from(organisations).where(eq(organisations.id, user.orgId)));
  return {...organisation, callerIp: ip};
}

/** Does not apply the allow list. */
export async function getOrganisationByDomain(
  {db}: Pick<Dependencies, 'db'>,
  domain: string,
): Promise<OrganisationRow> {
  const [organisation] = await db.select().from(organisations).where(eq(organisations.domain, domain));
  if (!organisation) {
    throw createNotFoundError('organisation with domain', domain);
  }
  return organisation;
}

export async function getOrganisationCounts({db, user}: RequestContext): Promise<OrganisationCounts> {
  const isInOrganisation = eq(users.orgId, user.orgId);
  const isActiveUser = and(isInOrganisation, eq(users.active, true));
  const hasDevice = exists(db.select().from(devices).where(eq(devices.userId, users.id)));
  const userIds = db.select({id: users.id}).from(users).where(isInOrganisation);
  return {
    activeUserCount: await db.$count(users, isActiveUser),
    signedInUserCount: await db.$count(users, and(isActiveUser, hasDevice)),
    activeDeviceCount: await db.$count(devices, and(inArray(devices.userId, userIds), eq(devices.status, 'active'))),
    pendingDeletionCount: await db.$count(users, and(isInOrganisation, eq(users.deletionStatus, 'pending'))),
  };
}
