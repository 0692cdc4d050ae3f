import {Router} from 'express';
import {signInAtProvider} from '../ssoBrowser.ts';

// Imported on first use, because most test runs need neither.
const PROVIDER_STARTERS = {
  saml: async serverUrl => (await import('../../dev/identityProviders/samlProvider.ts')).startSamlProvider(serverUrl),
  oauth: async serverUrl => (await import('../../dev/identityProviders/oidcProvider.ts')).startOidcProvider(serverUrl),
};

export function createSsoControls(serverUrl) {
  const providers = {};
  return Router()
    .post('/identity-providers', async ({body: {ssoType}}, response) => {
      providers[ssoType] ??= PROVIDER_STARTERS[ssoType](serverUrl);
      response.json((await providers[ssoType]).settings);
    })
    .post('/provider-sign-ins', async ({body: {authorizationUrl, email}}, response) => {
      response.json({callbackUrl: await signInAtProvider(authorizationUrl, email)});
    });
}
