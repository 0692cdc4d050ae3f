import type {PublicContext} from '../../context.ts';
import {recordSignInFailure} from '../auth/accounts.ts';
import {isIpAllowed} from '../auth/allowList.ts';
import {issueAuthorizationCode} from './authorizationCodes.ts';
import {consumeSsoRequest, createProtocol, type PendingSignIn} from './requests.ts';
import {resolveUser} from './resolveUser.ts';
import {SsoError} from './SsoError.ts';
import {createAppCallbackUrl} from './urls.ts';

async function authoriseResponse(
  context: PublicContext,
  signIn: PendingSignIn,
  parameters: URLSearchParams,
): Promise<string> {
  if (!isIpAllowed(signIn.organisation.ipAllowList, context.ip)) {
    throw new SsoError('ip_not_allowed');
  }
  const claims = await createProtocol(context, signIn).verifyResponse(parameters);
  const user = await resolveUser(context, signIn, claims);
  return issueAuthorizationCode(context, user.id, signIn.request.codeChallenge);
}

/** Resolves with the URL that returns the browser to the app, with an authorisation code or the reason for a refusal. */
async function handleResponse(
  context: PublicContext,
  signIn: PendingSignIn | undefined,
  parameters: URLSearchParams,
): Promise<string> {
  if (!signIn) {
    return createAppCallbackUrl({error: 'request_expired'});
  }
  try {
    return createAppCallbackUrl({authorizationCode: await authoriseResponse(context, signIn, parameters)});
  } catch (error) {
    if (!(error instanceof SsoError)) {
      throw error;
    }
    const orgId = signIn.organisation.id;
    context.logger.warn({error, orgId}, 'SSO response was refused');
    await recordSignInFailure(context, orgId, undefined, {factor: 'sso', reason: error.reason});
    return createAppCallbackUrl({error: error.reason});
  }
}

export async function handleSamlResponse(
  context: PublicContext,
  domain: string,
  parameters: URLSearchParams,
): Promise<string> {
  const signIn = await consumeSsoRequest(context, parameters.get('RelayState'));
  return handleResponse(context, signIn?.organisation.domain === domain ? signIn : undefined, parameters);
}

export async function handleOidcResponse(context: PublicContext, parameters: URLSearchParams): Promise<string> {
  return handleResponse(context, await consumeSsoRequest(context, parameters.get('state')), parameters);
}
