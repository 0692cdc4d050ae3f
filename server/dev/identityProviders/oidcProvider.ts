import {generateKeyPairSync, randomUUID} from 'node:crypto';
import express from 'express';
import Provider from 'oidc-provider';
import {createMemoryAdapter} from './oidcAdapter.ts';
import {
  areCredentialsValid,
  deliverResponseForPreview,
  deriveName,
  isPreviewRequest,
  renderErrorPage,
  renderLoginPage,
} from './pages.ts';
import {startProviderServer, type IdentityProvider} from './providerServer.ts';

const CLIENT_ID = 'portico';
const CLIENT_SECRET = 'portico-demo-secret';
const LIFETIME_SECONDS = 15 * 60;

function createProvider(issuer: string, redirectUri: string): Provider {
  return new Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [{client_id: CLIENT_ID, client_secret: CLIENT_SECRET, redirect_uris: [redirectUri]}],
    claims: {email: ['email', 'email_verified'], profile: ['name']},
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({sub: email, email, email_verified: true, name: deriveName(email)}),
    }),
    jwks: {keys: [generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey.export({format: 'jwk'})]},
    cookies: {keys: [randomUUID()]},
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(model => [model, LIFETIME_SECONDS]),
    ),
    // The library's own pages load a hosted font.
    features: {devInteractions: {enabled: false}, rpInitiatedLogout: {enabled: false}},
    renderError(context, {error, error_description}) {
      context.body = renderErrorPage(error_description ?? error);
    },
  });
}

/** Starts an OpenID Connect provider whose one client is the server at `serverUrl`. */
export async function startOidcProvider(serverUrl: string, port = 0): Promise<IdentityProvider> {
  const {app, url: issuer, stop} = await startProviderServer(port);
  const redirectUri = `${serverUrl}/auth/oidc/callback`;
  const provider = createProvider(issuer, redirectUri);

  provider.use(async (context, next) => {
    await next();
    const location = String(context.response.get('Location'));
    if (isPreviewRequest(context.req) && location.startsWith(redirectUri)) {
      context.status = 200;
      context.type = 'html';
      context.body = await deliverResponseForPreview(location);
    }
  });

  app.get('/interaction/:id', (_request, response) => response.send(renderLoginPage('OpenID Connect')));
  app.post('/interaction/:id', express.urlencoded(), async (request, response) => {
    if (!areCredentialsValid(request.body)) {
      return response.status(401).send(renderLoginPage('OpenID Connect', true));
    }
    const accountId = request.body.username;
    const grant = new provider.Grant({accountId, clientId: CLIENT_ID});
    grant.addOIDCScope('openid email profile');
    return provider.interactionFinished(request, response, {
      login: {accountId},
      consent: {grantId: await grant.save()},
    });
  });
  app.use(provider.callback());

  return {
    settings: {ssoType: 'oauth', issuer, clientId: CLIENT_ID, clientSecret: CLIENT_SECRET, createsMembers: false},
    stop,
  };
}
