import {eq} from 'drizzle-orm';
import type {PublicContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {organisations, type UserRow} from '../../db/schema/accounts.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {findOrganisationByDomain, findPasswordUser, recordSignInFailure} from './accounts.ts';
import {createMfaChallenge} from './mfa.ts';
import type {DeviceDetails, PasswordSignIn, SignInOptions, SignInResult, SignInStart} from './schemas.ts';
import {verifyPassword} from './secrets.ts';
import {createSession} from './sessions.ts';
import {verifyWithThrottle} from './throttle.ts';

export async function startSignIn(context: PublicContext, {domain}: SignInStart): Promise<SignInOptions> {
  const organisation = await findOrganisationByDomain(context, domain);
  if (!organisation) {
    throw createNotFoundError('organisation with domain', domain);
  }
  return {organisationName: organisation.name, domain, ssoType: organisation.ssoType};
}

/** Continues a sign-in whose password or SSO step has succeeded. */
export async function completeFirstFactor(
  context: PublicContext,
  user: UserRow,
  device: DeviceDetails,
): Promise<SignInResult> {
  const {mfaRequired} = getFirstRow(
    await context.db.select().from(organisations).where(eq(organisations.id, user.orgId)),
  );
  return mfaRequired ? createMfaChallenge(context, user, device) : createSession(context, user.id, device);
}

export async function signInWithPassword(
  context: PublicContext,
  {domain, email, password, device}: PasswordSignIn,
): Promise<SignInResult> {
  const user = await findPasswordUser(context, {domain, email});
  const isValid = await verifyWithThrottle(context, 'password', `${domain}:${email}`, () =>
    verifyPassword(user?.passwordHash, password),
  );
  if (user && isValid) {
    return completeFirstFactor(context, user, device);
  }
  if (user) {
    await recordSignInFailure(context, user, 'password');
  }
  throw new ApiError('invalid_credentials', 'email or password is incorrect');
}
