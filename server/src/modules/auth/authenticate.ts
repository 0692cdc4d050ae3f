import {eq, sql} from 'drizzle-orm';
import type {PublicContext, RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {devices, organisations, users} from '../../db/schema/accounts.ts';
import {sessions} from '../../db/schema/auth.ts';
import {ApiError} from '../../http/ApiError.ts';
import {consumeRateLimit} from '../../http/rateLimit.ts';
import {assertIpAllowed} from './allowList.ts';
import {verifyAccessToken} from './tokens.ts';

export type SessionIdentity = Pick<RequestContext, 'organisation' | 'user' | 'deviceId' | 'sessionId'>;

const getSessionQuery = definePreparedQuery(db =>
  db
    .select({
      endedAt: sessions.endedAt,
      device: {id: devices.id, status: devices.status},
      isUserActive: users.active,
      user: {id: users.id, orgId: users.orgId, name: users.name, email: users.email, role: users.role},
      organisation: {id: organisations.id, timeZone: organisations.timeZone, ipAllowList: organisations.ipAllowList},
    })
    .from(sessions)
    .innerJoin(devices, eq(devices.id, sessions.deviceId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('get_session'),
);

export async function authoriseSession(
  {db, ip}: Pick<PublicContext, 'db' | 'ip'>,
  sessionId: string,
): Promise<SessionIdentity> {
  const [session] = await getSessionQuery(db).execute({sessionId});
  if (!session) {
    throw new ApiError('unauthenticated', `session ${sessionId} does not exist`);
  }
  // Revocation comes first: a stolen device must wipe itself, whatever its network or the state of its session.
  if (session.device.status === 'revoked' || !session.isUserActive) {
    throw new ApiError('device_revoked', `device ${session.device.id} is revoked`);
  }
  if (session.endedAt) {
    throw new ApiError('unauthenticated', `session ${sessionId} has ended`);
  }
  assertIpAllowed(session.organisation, ip);
  return {organisation: session.organisation, user: session.user, deviceId: session.device.id, sessionId};
}

/** Authorises one request or socket event from the database, and counts it against the user's rate limit. */
export async function createRequestContext(context: PublicContext, sessionId: string): Promise<RequestContext> {
  const identity = await authoriseSession(context, sessionId);
  await consumeRateLimit(context.requestLimiter, identity.user.id);
  return {...context, ...identity};
}

export async function authenticateAccessToken(context: PublicContext, accessToken: string): Promise<RequestContext> {
  const {sessionId} = await verifyAccessToken(context, accessToken);
  return createRequestContext(context, sessionId);
}
