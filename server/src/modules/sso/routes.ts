import {definePublicRoute, defineRoute} from '../../http/route.ts';
import {signInResultSchema} from '../auth/schemas.ts';
import {exchangeAuthorizationCode} from './authorizationCodes.ts';
import {handleOidcResponse, handleSamlResponse} from './callback.ts';
import {domainParamsSchema, ssoChangesSchema, ssoExchangeSchema, ssoSettingsSchema} from './schemas.ts';
import {getSamlMetadata, getSsoSettings, updateSsoSettings} from './settings.ts';

export const ssoRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/auth/saml/:domain/metadata',
    operationId: 'getSamlMetadata',
    summary: "Get an organisation's SAML service provider metadata",
    params: domainParamsSchema,
    responseContentType: 'text/xml',
    async handle(context, {params, response}) {
      const metadataXml = await getSamlMetadata(context, params.domain);
      response.type('text/xml').send(metadataXml);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/saml/:domain/acs',
    operationId: 'handleSamlResponse',
    summary: 'Receive the form fields SAMLResponse and RelayState, and redirect the browser to the app',
    params: domainParamsSchema,
    status: 303,
    async handle(context, {params, request, response}) {
      const fields = new URLSearchParams(request.is('urlencoded') ? request.body : {});
      response.location(await handleSamlResponse(context, params.domain, fields));
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/auth/oidc/callback',
    operationId: 'handleOidcResponse',
    summary: 'Receive an OpenID Connect authorisation response, and redirect the browser to the app',
    status: 303,
    async handle(context, {request, response}) {
      const {searchParams} = new URL(request.originalUrl, context.config.PUBLIC_URL);
      response.location(await handleOidcResponse(context, searchParams));
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/sso/exchange',
    operationId: 'exchangeAuthorizationCode',
    summary: 'Continue an SSO sign-in with its single-use code and PKCE verifier',
    body: ssoExchangeSchema,
    response: signInResultSchema,
    handle: (context, {body}) => exchangeAuthorizationCode(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/sso',
    operationId: 'getSsoSettings',
    summary: "Get the organisation's sign-in method, without its secrets",
    minimumRole: 'admin',
    response: ssoSettingsSchema,
    handle: getSsoSettings,
  }),
  defineRoute({
    method: 'put',
    path: '/admin/sso',
    operationId: 'updateSsoSettings',
    summary: "Set the organisation's sign-in method, keeping omitted metadata or an omitted client secret",
    minimumRole: 'admin',
    body: ssoChangesSchema,
    response: ssoSettingsSchema,
    handle: (context, {body}) => updateSsoSettings(context, body),
  }),
];
