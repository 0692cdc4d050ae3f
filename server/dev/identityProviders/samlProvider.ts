import express from 'express';
import {
  areCredentialsValid,
  deliverResponseForPreview,
  isPreviewRequest,
  renderAutoSubmitPage,
  renderErrorPage,
  renderLoginPage,
} from './pages.ts';
import {startProviderServer, type IdentityProvider} from './providerServer.ts';
import {createSamlIssuer, createSamlResponse, parseAuthnRequest} from './samlMessages.ts';

/** Starts a SAML 2.0 identity provider for the organisations of the server at `serverUrl`. */
export async function startSamlProvider(serverUrl: string, port = 0): Promise<IdentityProvider> {
  const {app, url, stop} = await startProviderServer(port);
  const issuer = await createSamlIssuer(url);

  app.get('/metadata', (_request, response) => response.type('xml').send(issuer.getMetadata()));
  app.get('/sso', (_request, response) => response.send(renderLoginPage('SAML')));
  app.post('/sso', express.urlencoded(), async (request, response) => {
    if (!areCredentialsValid(request.body)) {
      return response.status(401).send(renderLoginPage('SAML', true));
    }
    const authnRequest = parseAuthnRequest(String(request.query.SAMLRequest));
    const {acsUrl} = authnRequest;
    if (!acsUrl.startsWith(`${serverUrl}/`)) {
      return response.status(400).send(renderErrorPage(`AssertionConsumerServiceURL must be under ${serverUrl}`));
    }
    const fields = new URLSearchParams({
      SAMLResponse: await createSamlResponse(issuer, authnRequest, request.body.username),
      RelayState: String(request.query.RelayState),
    });
    return response.send(
      isPreviewRequest(request)
        ? await deliverResponseForPreview(acsUrl, fields)
        : renderAutoSubmitPage(acsUrl, fields),
    );
  });

  return {settings: {ssoType: 'saml', metadataUrl: `${url}/metadata`, createsMembers: false}, stop};
}
