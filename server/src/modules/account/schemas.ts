import {z} from 'zod';
import {codeSchema, newPasswordSchema, passwordSchema} from '../auth/schemas.ts';

export const accountSchema = z
  .object({
    emailNotificationsEnabled: z.boolean(),
    hasAuthenticator: z.boolean(),
    recoveryCodeCount: z.int(),
  })
  .meta({id: 'Account'});

export const accountChangesSchema = z.object({emailNotificationsEnabled: z.boolean()}).meta({id: 'AccountChanges'});

export const passwordChangeSchema = z
  .object({currentPassword: passwordSchema, newPassword: newPasswordSchema})
  .meta({id: 'PasswordChange'});

export const authenticatorKeySchema = z
  .object({secret: z.string(), otpauthUrl: z.string()})
  .meta({id: 'AuthenticatorKey'});

export const mfaCodeBodySchema = z.object({mfaCode: codeSchema}).meta({id: 'MfaCodeBody'});

export const recoveryCodeSetSchema = z.object({recoveryCodes: z.array(z.string())}).meta({id: 'RecoveryCodeSet'});

export type Account = z.input<typeof accountSchema>;
export type AccountChanges = z.output<typeof accountChangesSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type AuthenticatorKey = z.input<typeof authenticatorKeySchema>;
export type RecoveryCodeSet = z.input<typeof recoveryCodeSetSchema>;
