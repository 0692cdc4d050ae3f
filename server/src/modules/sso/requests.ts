import {and, eq, gt} from 'drizzle-orm';
import type {Dependencies, PublicContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {organisations, type OrganisationRow} from '../../db/schema/accounts.ts';
import {ssoConfigurations, ssoRequests, type SsoConfigurationRow, type SsoRequestRow} from '../../db/schema/sso.ts';
import {idSchema} from '../../http/schemas.ts';
import {countAttempt} from '../auth/throttle.ts';
import {findSsoConfiguration} from './configuration.ts';
import {createOidcProtocol} from './oidc.ts';
import type {SsoProtocol} from './protocol.ts';
import {createSamlProtocol} from './saml.ts';
import {getServiceProvider} from './urls.ts';

const REQUEST_LIFETIME_MS = 15 * 60_000;

export interface PendingSignIn {
  request: SsoRequestRow;
  organisation: OrganisationRow;
  configuration: SsoConfigurationRow;
}

export function createProtocol(
  dependencies: Dependencies,
  {request, organisation, configuration: {provider}}: PendingSignIn,
): SsoProtocol {
  const serviceProvider = getServiceProvider(dependencies.config, organisation.domain);
  return provider.ssoType === 'saml'
    ? createSamlProtocol(dependencies, provider, serviceProvider, request)
    : createOidcProtocol(dependencies, provider, serviceProvider, request);
}

/** Resolves with the provider's authorisation URL, or with undefined when `organisation` has no provider. */
export async function startSsoRequest(
  context: PublicContext,
  organisation: OrganisationRow,
  codeChallenge: string,
): Promise<string | undefined> {
  const configuration = await findSsoConfiguration(context, organisation.id);
  if (!configuration) {
    return undefined;
  }
  await countAttempt(context, 'sso_request', context.ip);
  const expiresAt = new Date(context.clock.now().getTime() + REQUEST_LIFETIME_MS);
  const request = getFirstRow(
    await context.db.insert(ssoRequests).values({orgId: organisation.id, codeChallenge, expiresAt}).returning(),
  );
  return createProtocol(context, {request, organisation, configuration}).createAuthorizationUrl();
}

/** Deletes the request, so that only the first response to it is considered. */
export async function consumeSsoRequest(
  {db, clock}: Dependencies,
  state: string | null,
): Promise<PendingSignIn | undefined> {
  const requestId = idSchema.safeParse(state).data;
  if (!requestId) {
    return undefined;
  }
  const [request] = await db
    .delete(ssoRequests)
    .where(and(eq(ssoRequests.id, requestId), gt(ssoRequests.expiresAt, clock.now())))
    .returning();
  if (!request) {
    return undefined;
  }
  const [row] = await db
    .select({organisation: organisations, configuration: ssoConfigurations})
    .from(organisations)
    .innerJoin(ssoConfigurations, eq(ssoConfigurations.orgId, organisations.id))
    .where(eq(organisations.id, request.orgId));
  return row && {...row, request};
}
