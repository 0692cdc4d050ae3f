import type {Dependencies} from '../../src/context.ts';
import {getFirstRow} from '../../src/db/queries.ts';
import {organisations, users} from '../../src/db/schema/accounts.ts';
import {saveSsoConfiguration} from '../../src/modules/sso/configuration.ts';
import {resolveConfiguration} from '../../src/modules/sso/resolveConfiguration.ts';
import {startOidcProvider} from '../identityProviders/oidcProvider.ts';
import {startSamlProvider} from '../identityProviders/samlProvider.ts';
import type {TestLogin} from './organisations.ts';

const SSO_ORGANISATIONS = [
  {
    organisation: {name: 'Halden Marine', domain: 'halden.example'},
    administrator: {name: 'Sigrid Aune', email: 'sigrid@halden.example'},
    protocolName: 'SAML',
    startProvider: startSamlProvider,
    portOffset: 1,
  },
  {
    organisation: {name: 'Oriel Health', domain: 'oriel.example'},
    administrator: {name: 'Omar Siddiqui', email: 'omar@oriel.example'},
    protocolName: 'OpenID Connect',
    startProvider: startOidcProvider,
    portOffset: 2,
  },
];

export const SSO_TEST_LOGINS: TestLogin[] = SSO_ORGANISATIONS.map(({administrator, protocolName}) => ({
  email: administrator.email,
  description: `administrator who signs in through ${protocolName}`,
}));

/** Starts both identity providers. Their keys are new at each start, so their organisations are connected again. */
export async function startSsoOrganisations(dependencies: Dependencies): Promise<void> {
  const {db, config} = dependencies;
  for (const {organisation, administrator, startProvider, portOffset} of SSO_ORGANISATIONS) {
    const {settings} = await startProvider(config.PUBLIC_URL, config.PORT + portOffset);
    const {id: orgId} = getFirstRow(
      await db
        .insert(organisations)
        .values(organisation)
        .onConflictDoUpdate({target: organisations.domain, set: {domain: organisation.domain}})
        .returning(),
    );
    await db
      .insert(users)
      .values({...administrator, orgId, role: 'admin'})
      .onConflictDoNothing();
    await saveSsoConfiguration(dependencies, await resolveConfiguration(dependencies, orgId, settings));
  }
}
