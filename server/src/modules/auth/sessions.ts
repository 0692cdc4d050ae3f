import {and, eq, isNull, sql, type SQL} from 'drizzle-orm';
import type {Dependencies, PublicContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {devices, users} from '../../db/schema/accounts.ts';
import {sessions} from '../../db/schema/auth.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {getCurrentUser} from '../users/directory.ts';
import {recordAccountEvent} from './accounts.ts';
import {authoriseSession} from './authenticate.ts';
import type {AuthenticatedResult, DeviceDetails, TokenPair} from './schemas.ts';
import {signTokens, verifyRefreshToken} from './tokens.ts';

const INACTIVITY_LIMIT_MS = 30 * 24 * 60 * 60_000;

async function enrolDevice({db, clock}: Dependencies, userId: string, device: DeviceDetails): Promise<string> {
  const rows = await db
    .insert(devices)
    .values({...device, userId, enrolledAt: clock.now(), lastSeenAt: clock.now()})
    .onConflictDoUpdate({
      target: [devices.userId, devices.installationId],
      targetWhere: sql`status = 'active'`,
      set: {...device, lastSeenAt: clock.now()},
    })
    .returning({id: devices.id});
  return getFirstRow(rows).id;
}

/** Ends the open sessions of `userId` that match `condition`, and closes their sockets. */
export async function endSessions(
  {db, clock, eventPublisher}: Dependencies,
  userId: string,
  condition?: SQL,
): Promise<void> {
  await db
    .update(sessions)
    .set({endedAt: clock.now()})
    .where(and(eq(sessions.userId, userId), isNull(sessions.endedAt), condition));
  eventPublisher.revalidateSockets({userId});
}

/** Completes a sign-in whose factors have all been verified. */
export function createSession(
  context: PublicContext,
  userId: string,
  device: DeviceDetails,
): Promise<AuthenticatedResult> {
  return runTransaction(context, async transaction => {
    const user = await getCurrentUser(transaction, userId);
    const deviceId = await enrolDevice(transaction, userId, device);
    await endSessions(transaction, userId, eq(sessions.deviceId, deviceId));
    const session = getFirstRow(
      await transaction.db.insert(sessions).values({userId, deviceId, lastUsedAt: context.clock.now()}).returning(),
    );
    await recordAccountEvent(transaction, user, {action: 'sign_in', deviceId});
    const tokens = await signTokens(context, user, {sessionId: session.id, generation: session.refreshGeneration});
    return {status: 'authenticated', ...tokens, deviceId, user};
  });
}

/**
 * Exchanges the token of one generation for that of the next. The previous generation stays valid until the newest is
 * first used, so a client that lost a response can repeat its request. An older one means that the token was copied.
 */
export async function refreshSession(context: PublicContext, refreshToken: string): Promise<TokenPair> {
  const {db, clock} = context;
  const {sessionId, generation} = await verifyRefreshToken(context, refreshToken);
  const {user, deviceId} = await authoriseSession(context, sessionId);
  const nextGeneration = generation + 1;
  const [session] = await db
    .update(sessions)
    .set({refreshGeneration: nextGeneration, lastUsedAt: clock.now()})
    .where(
      and(
        eq(sessions.id, sessionId),
        sql`${sessions.refreshGeneration} <= ${nextGeneration}`,
        sql`${sessions.lastUsedAt} > ${new Date(clock.now().getTime() - INACTIVITY_LIMIT_MS)}`,
      ),
    )
    .returning({id: sessions.id});
  if (!session) {
    await endSessions(context, user.id, eq(sessions.id, sessionId));
    throw new ApiError('unauthenticated', 'refreshToken was reused, or its session was inactive for 30 days');
  }
  await db.update(devices).set({lastSeenAt: clock.now()}).where(eq(devices.id, deviceId));
  return signTokens(context, user, {sessionId, generation: nextGeneration});
}

/** Works from any network, because it only removes access. */
export async function signOut(context: PublicContext, refreshToken: string): Promise<void> {
  const {sessionId} = await verifyRefreshToken(context, refreshToken);
  await runTransaction(context, async transaction => {
    const [session] = await transaction.db
      .select({userId: sessions.userId, deviceId: sessions.deviceId, orgId: users.orgId})
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.id, sessionId), isNull(sessions.endedAt)));
    if (session) {
      const {userId, orgId, deviceId} = session;
      await endSessions(transaction, userId, eq(sessions.id, sessionId));
      await recordAccountEvent(transaction, {id: userId, orgId}, {action: 'sign_out', deviceId});
    }
  });
}
