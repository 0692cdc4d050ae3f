import {z} from 'zod';
import {mfaMethodEnum} from '../../db/schema/auth.ts';
import {emailSchema, idSchema, nameSchema} from '../../http/schemas.ts';
import {domainSchema} from '../organisations/schemas.ts';
import {currentUserSchema, ssoTypeSchema} from '../users/schemas.ts';

const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 255;

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** A code as typed or pasted: case, spaces and hyphens are ignored. */
export const codeSchema = z
  .string()
  .max(64)
  .transform(value => value.replace(/[\s-]/g, '').toUpperCase());

export const deviceDetailsSchema = z
  .object({installationId: nameSchema, platform: nameSchema, model: nameSchema})
  .meta({id: 'DeviceDetails'});

export const signInStartSchema = z
  .object({domain: domainSchema, codeChallenge: z.base64url().length(43).optional()})
  .meta({id: 'SignInStart'});

export const signInOptionsSchema = z
  .object({
    organisationName: z.string(),
    domain: z.string(),
    ssoType: ssoTypeSchema,
    authorizationUrl: z.string().optional(),
  })
  .meta({id: 'SignInOptions'});

export const passwordSignInSchema = z
  .object({domain: domainSchema, email: emailSchema, password: passwordSchema, device: deviceDetailsSchema})
  .meta({id: 'PasswordSignIn'});

export const mfaVerificationSchema = z
  .object({challengeId: idSchema, mfaCode: codeSchema})
  .meta({id: 'MfaVerification'});

export const refreshTokenBodySchema = z.object({refreshToken: z.string().max(2048)}).meta({id: 'RefreshTokenBody'});

export const tokenPairSchema = z.object({accessToken: z.string(), refreshToken: z.string()}).meta({id: 'TokenPair'});

const mfaRequiredSchema = z
  .object({
    status: z.enum(['mfa_required']),
    challengeId: idSchema,
    mfaMethod: z.enum(mfaMethodEnum.enumValues).meta({id: 'MfaMethod'}),
  })
  .meta({id: 'MfaRequiredResult'});

const authenticatedSchema = z
  .object({status: z.enum(['authenticated']), ...tokenPairSchema.shape, deviceId: idSchema, user: currentUserSchema})
  .meta({id: 'AuthenticatedResult'});

export const signInResultSchema = z.union([mfaRequiredSchema, authenticatedSchema]).meta({id: 'SignInResult'});

export const passwordResetRequestSchema = z
  .object({domain: domainSchema, email: emailSchema})
  .meta({id: 'PasswordResetRequest'});

export const passwordResetConfirmationSchema = z
  .object({...passwordResetRequestSchema.shape, resetCode: codeSchema, password: newPasswordSchema})
  .meta({id: 'PasswordResetConfirmation'});

export type DeviceDetails = z.output<typeof deviceDetailsSchema>;
export type SignInStart = z.output<typeof signInStartSchema>;
export type SignInOptions = z.input<typeof signInOptionsSchema>;
export type PasswordSignIn = z.output<typeof passwordSignInSchema>;
export type MfaVerification = z.output<typeof mfaVerificationSchema>;
export type TokenPair = z.input<typeof tokenPairSchema>;
export type MfaRequiredResult = z.input<typeof mfaRequiredSchema>;
export type AuthenticatedResult = z.input<typeof authenticatedSchema>;
export type SignInResult = z.input<typeof signInResultSchema>;
export type PasswordResetRequest = z.output<typeof passwordResetRequestSchema>;
export type PasswordResetConfirmation = z.output<typeof passwordResetConfirmationSchema>;
