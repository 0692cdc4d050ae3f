import type {PublicContext, RequestContext} from '../../context.ts';
import {runTransaction} from '../../db/transaction.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertIpAllowed} from '../auth/allowList.ts';
import {publishOrganisationChange} from '../organisations/publishOrganisationChange.ts';
import {getOrganisationByDomain} from '../organisations/queries.ts';
import {getCurrentUser} from '../users/directory.ts';
import {findSsoConfiguration, removeSsoConfiguration, saveSsoConfiguration} from './configuration.ts';
import {resolveConfiguration} from './resolveConfiguration.ts';
import {createServiceProviderMetadata} from './saml.ts';
import {getCertificateExpiry} from './samlMetadata.ts';
import type {SsoChanges, SsoSettings} from './schemas.ts';
import {getServiceProvider} from './urls.ts';

export async function getSamlMetadata(context: PublicContext, domain: string): Promise<string> {
  assertIpAllowed(await getOrganisationByDomain(context, domain), context.ip);
  return createServiceProviderMetadata(getServiceProvider(context.config, domain));
}

export async function getSsoSettings(context: RequestContext): Promise<SsoSettings> {
  const {organisation} = await getCurrentUser(context, context.user.id);
  const configuration = await findSsoConfiguration(context, context.user.orgId);
  const provider = configuration?.provider;
  return {
    ssoType: organisation.ssoType,
    createsMembers: configuration?.createsMembers ?? false,
    serviceProvider: getServiceProvider(context.config, organisation.domain),
    saml:
      provider?.ssoType === 'saml' ? {...provider, certificateExpiresAt: getCertificateExpiry(provider)} : undefined,
    oidc: provider?.ssoType === 'oauth' ? {issuer: provider.issuer, clientId: provider.clientId} : undefined,
  };
}

/** Ends no session, so that the administrator can correct a mistake. */
export async function updateSsoSettings(context: RequestContext, changes: SsoChanges): Promise<SsoSettings> {
  const {orgId} = context.user;
  const configuration =
    changes.ssoType === 'password' ? undefined : await resolveConfiguration(context, orgId, changes);
  return runTransaction(context, async transaction => {
    if (configuration) {
      await saveSsoConfiguration(transaction, configuration);
    } else {
      await removeSsoConfiguration(transaction, orgId);
    }
    await recordAuditEntry(transaction, {
      action: 'sso_change',
      targetType: 'organisation',
      targetId: orgId,
      details: {ssoType: changes.ssoType, createsMembers: configuration?.createsMembers ?? false},
    });
    publishOrganisationChange(transaction);
    return getSsoSettings(transaction);
  });
}
