import {z} from 'zod';
import {instantSchema, nameSchema} from '../../http/schemas.ts';
import {deviceDetailsSchema} from '../auth/schemas.ts';
import {domainSchema} from '../organisations/schemas.ts';
import {ssoTypeSchema} from '../users/schemas.ts';

const MAX_VALUE_LENGTH = 2048;

/** For text from a provider, which does not pass through `parseInput`: no control character or lone surrogate. */
export const PRINTABLE_TEXT_PATTERN = /^[^\p{Cc}\p{Cs}]+$/u;

const providerValueSchema = z.string().trim().min(1).max(MAX_VALUE_LENGTH);

/** The `error` parameter of the redirect to the app. */
export const ssoFailureReasonSchema = z.enum([
  'request_expired',
  'invalid_response',
  'provider_refused',
  'provider_unavailable',
  'missing_email',
  'unknown_user',
  'ip_not_allowed',
]);

export const domainParamsSchema = z.object({domain: domainSchema});

export const ssoExchangeSchema = z
  .object({
    authorizationCode: z.string().max(128),
    codeVerifier: z.string().min(43).max(128),
    device: deviceDetailsSchema,
  })
  .meta({id: 'SsoExchange'});

const serviceProviderSchema = z
  .object({entityId: z.string(), acsUrl: z.string(), redirectUri: z.string()})
  .meta({id: 'ServiceProvider'});

export const ssoSettingsSchema = z
  .object({
    ssoType: ssoTypeSchema,
    createsMembers: z.boolean(),
    serviceProvider: serviceProviderSchema,
    saml: z.object({entityId: z.string(), signOnUrl: z.string(), certificateExpiresAt: instantSchema}).optional(),
    oidc: z.object({issuer: z.string(), clientId: z.string()}).optional(),
  })
  .meta({id: 'SsoSettings'});

const samlChangesSchema = z.object({
  ssoType: z.enum(['saml']),
  createsMembers: z.boolean().default(false),
  metadataUrl: providerValueSchema.optional(),
  metadataXml: z.string().trim().min(1).optional(),
});

const oidcChangesSchema = z.object({
  ssoType: z.enum(['oauth']),
  createsMembers: z.boolean().default(false),
  issuer: providerValueSchema.transform(issuer => issuer.replace(/\/\.well-known\/.*$/, '')),
  clientId: nameSchema,
  clientSecret: providerValueSchema.optional(),
});

export const ssoChangesSchema = z
  .discriminatedUnion('ssoType', [z.object({ssoType: z.enum(['password'])}), samlChangesSchema, oidcChangesSchema])
  .meta({id: 'SsoChanges'});

export type SsoFailureReason = z.output<typeof ssoFailureReasonSchema>;
export type SsoExchange = z.output<typeof ssoExchangeSchema>;
export type ServiceProvider = z.input<typeof serviceProviderSchema>;
export type SsoSettings = z.input<typeof ssoSettingsSchema>;
export type SamlChanges = z.output<typeof samlChangesSchema>;
export type OidcChanges = z.output<typeof oidcChangesSchema>;
export type SsoChanges = z.output<typeof ssoChangesSchema>;
