import {createHash, randomBytes} from 'node:crypto';
import {and, eq, gt, ne} from 'drizzle-orm';
import type {Dependencies, PublicContext} from '../../context.ts';
import {organisations, users} from '../../db/schema/accounts.ts';
import {ssoAuthorizationCodes} from '../../db/schema/sso.ts';
import {ApiError} from '../../http/ApiError.ts';
import {assertIpAllowed} from '../auth/allowList.ts';
import type {SignInResult} from '../auth/schemas.ts';
import {hashCode} from '../auth/secrets.ts';
import {completeFirstFactor} from '../auth/signIn.ts';
import type {SsoExchange} from './schemas.ts';

const CODE_LIFETIME_MS = 2 * 60_000;

export async function issueAuthorizationCode(
  {db, clock, config}: Dependencies,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const authorizationCode = randomBytes(32).toString('base64url');
  const expiresAt = new Date(clock.now().getTime() + CODE_LIFETIME_MS);
  await db
    .insert(ssoAuthorizationCodes)
    .values({codeHash: hashCode(config, authorizationCode), userId, codeChallenge, expiresAt});
  return authorizationCode;
}

export async function exchangeAuthorizationCode(
  context: PublicContext,
  {authorizationCode, codeVerifier, device}: SsoExchange,
): Promise<SignInResult> {
  const {db, clock, config} = context;
  const [grant] = await db
    .delete(ssoAuthorizationCodes)
    .where(
      and(
        eq(ssoAuthorizationCodes.codeHash, hashCode(config, authorizationCode)),
        gt(ssoAuthorizationCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (grant?.codeChallenge !== createHash('sha256').update(codeVerifier).digest('base64url')) {
    throw new ApiError('invalid_code', 'authorizationCode is unknown, used or expired, or does not match codeVerifier');
  }
  const [account] = await db
    .select({user: users, organisation: organisations})
    .from(users)
    .innerJoin(organisations, and(eq(organisations.id, users.orgId), ne(organisations.ssoType, 'password')))
    .where(and(eq(users.id, grant.userId), eq(users.active, true)));
  if (!account) {
    throw new ApiError('invalid_code', 'authorizationCode belongs to a user who can no longer sign in through SSO');
  }
  assertIpAllowed(account.organisation, context.ip);
  return completeFirstFactor(context, account.user, device);
}
