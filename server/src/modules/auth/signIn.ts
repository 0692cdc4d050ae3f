import {eq} from 'drizzle-orm';
import type {PublicContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {organisations, type UserRow} from '../../db/schema/accounts.ts';
import {ApiError} from '../../http/ApiError.ts';
import {getOrganisationByDomain} from '../organisations/queries.ts';
import {startSsoRequest} from '../sso/requests.ts';
import {findPasswordUser, recordPasswordFailure} from './accounts.ts';
import {assertIpAllowed} from './allowList.ts';
import {findConfirmedAuthenticator} from './authenticator.ts';
import {createMfaChallenge} from './mfa.ts';
import type {DeviceDetails, PasswordSignIn, SignInOptions, SignInResult, SignInStart} from './schemas.ts';
import {verifyPassword} from './secrets.ts';
import {createSession} from './sessions.ts';
import {verifyWithThrottle} from './throttle.ts';

export async function startSignIn(
  context: PublicContext,
  {domain, codeChallenge}: SignInStart,
): Promise<SignInOptions> {
  const organisation = await getOrganisationByDomain(context, domain);
  assertIpAllowed(organisation, context.ip);
  const authorizationUrl = codeChallenge && (await startSsoRequest(context, organisation, codeChallenge));
  return {organisationName: organisation.name, domain, ssoType: organisation.ssoType, authorizationUrl};
}

/** Continues a sign-in whose password or SSO step has succeeded. An authenticator applies even without `mfaRequired`. */
export async function completeFirstFactor(
  context: PublicContext,
  user: UserRow,
  device: DeviceDetails,
): Promise<SignInResult> {
  if (await findConfirmedAuthenticator(context, user.id)) {
    return createMfaChallenge(context, user, device, 'totp');
  }
  const {mfaRequired} = getFirstRow(
    await context.db.select().from(organisations).where(eq(organisations.id, user.orgId)),
  );
  return mfaRequired ? createMfaChallenge(context, user, device, 'email') : createSession(context, user.id, device);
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
  await recordPasswordFailure(context, domain, email);
  throw new ApiError('invalid_credentials', 'email or password is incorrect');
}
