import {boolean, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {organisations, users} from './accounts.ts';

export interface SamlProvider {
  ssoType: 'saml';
  entityId: string;
  signOnUrl: string;
  /** DER in base64. A provider lists two while it rotates its key. */
  certificates: string[];
}

export interface OidcProvider {
  ssoType: 'oauth';
  issuer: string;
  clientId: string;
  encryptedClientSecret: string;
}

export type SsoProvider = SamlProvider | OidcProvider;

/** An organisation has a row unless its `ssoType` is `password`. */
export const ssoConfigurations = pgTable('sso_configurations', {
  orgId: uuid()
    .primaryKey()
    .references(() => organisations.id),
  provider: jsonb().notNull().$type<SsoProvider>(),
  createsMembers: boolean().notNull(),
});

/** A sign-in that waits for the provider's response. Its id is the SAML `RelayState` or the OIDC `state`. */
export const ssoRequests = pgTable('sso_requests', {
  id: uuid().primaryKey().defaultRandom(),
  orgId: uuid()
    .notNull()
    .references(() => organisations.id),
  /** The app's PKCE challenge. */
  codeChallenge: text().notNull(),
  createdAt: defineInstant().notNull().defaultNow(),
  expiresAt: defineInstant().notNull(),
});

export const ssoAuthorizationCodes = pgTable('sso_authorization_codes', {
  codeHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  codeChallenge: text().notNull(),
  expiresAt: defineInstant().notNull(),
});

/** Received assertions, kept until they expire so that a replay is recognised. */
export const samlAssertions = pgTable('saml_assertions', {
  keyHash: text().primaryKey(),
  expiresAt: defineInstant().notNull(),
});

export type SsoConfigurationRow = typeof ssoConfigurations.$inferSelect;
export type SsoRequestRow = typeof ssoRequests.$inferSelect;
