import type {Config} from '../../config.ts';
import type {Dependencies} from '../../context.ts';
import type {OidcProvider, SamlProvider, SsoConfigurationRow, SsoProvider} from '../../db/schema/sso.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {encryptSecret} from '../../keys.ts';
import {findSsoConfiguration} from './configuration.ts';
import {assertDiscoverable} from './oidc.ts';
import {fetchSamlMetadata, parseSamlMetadata} from './samlMetadata.ts';
import type {OidcChanges, SamlChanges} from './schemas.ts';

async function resolveSamlProvider(
  config: Config,
  {metadataXml, metadataUrl}: SamlChanges,
  savedProvider?: SsoProvider,
): Promise<SamlProvider> {
  if (metadataXml) {
    return parseSamlMetadata(config, metadataXml, 'metadataXml');
  }
  if (metadataUrl) {
    return fetchSamlMetadata(config, metadataUrl);
  }
  if (savedProvider?.ssoType !== 'saml') {
    throw createFieldError('metadataXml', 'is required unless metadataUrl is set');
  }
  return savedProvider;
}

async function resolveOidcProvider(
  config: Config,
  orgId: string,
  {ssoType, issuer, clientId, clientSecret}: OidcChanges,
  savedProvider?: SsoProvider,
): Promise<OidcProvider> {
  if (clientSecret) {
    const encryptedClientSecret = encryptSecret(config.ENCRYPTION_KEY, orgId, clientSecret);
    const provider = {ssoType, issuer, clientId, encryptedClientSecret};
    await assertDiscoverable(config, orgId, provider);
    return provider;
  }
  // Keeping the secret across a change of issuer would disclose it to the new issuer.
  if (savedProvider?.ssoType !== 'oauth' || savedProvider.issuer !== issuer || savedProvider.clientId !== clientId) {
    throw createFieldError('clientSecret', 'is required for a new issuer or clientId');
  }
  return savedProvider;
}

/** Validates `changes` against the provider, and fills what they omit from the saved configuration. */
export async function resolveConfiguration(
  dependencies: Dependencies,
  orgId: string,
  changes: SamlChanges | OidcChanges,
): Promise<SsoConfigurationRow> {
  const savedProvider = (await findSsoConfiguration(dependencies, orgId))?.provider;
  const provider =
    changes.ssoType === 'saml'
      ? await resolveSamlProvider(dependencies.config, changes, savedProvider)
      : await resolveOidcProvider(dependencies.config, orgId, changes, savedProvider);
  return {orgId, provider, createsMembers: changes.createsMembers};
}
