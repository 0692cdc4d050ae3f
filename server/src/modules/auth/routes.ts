import {definePublicRoute} from '../../http/route.ts';
import {verifyMfaCode} from './mfa.ts';
import {confirmPasswordReset, requestPasswordReset} from './passwordReset.ts';
import {
  mfaVerificationSchema,
  passwordResetConfirmationSchema,
  passwordResetRequestSchema,
  passwordSignInSchema,
  refreshTokenBodySchema,
  signInOptionsSchema,
  signInResultSchema,
  signInStartSchema,
  tokenPairSchema,
} from './schemas.ts';
import {refreshSession, signOut} from './sessions.ts';
import {signInWithPassword, startSignIn} from './signIn.ts';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/start',
    operationId: 'startSignIn',
    summary: "Look up an organisation's sign-in method",
    body: signInStartSchema,
    response: signInOptionsSchema,
    handle: (context, {body}) => startSignIn(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password',
    operationId: 'signInWithPassword',
    summary: 'Sign in with an e-mail address and a password',
    body: passwordSignInSchema,
    response: signInResultSchema,
    handle: (context, {body}) => signInWithPassword(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/mfa',
    operationId: 'verifyMfaCode',
    summary: 'Complete a sign-in with an MFA code',
    body: mfaVerificationSchema,
    response: signInResultSchema,
    handle: (context, {body}) => verifyMfaCode(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
    handle: (context, {body}) => refreshSession(context, body.refreshToken),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'signOut',
    summary: 'End a session',
    body: refreshTokenBodySchema,
    handle: (context, {body}) => signOut(context, body.refreshToken),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset',
    operationId: 'requestPasswordReset',
    summary: 'E-mail a code for setting a password, if the account exists',
    body: passwordResetRequestSchema,
    status: 202,
    handle: (context, {body}) => requestPasswordReset(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    operationId: 'confirmPasswordReset',
    summary: "Set a password with the e-mailed code, ending the user's sessions",
    body: passwordResetConfirmationSchema,
    handle: (context, {body}) => confirmPasswordReset(context, body),
  }),
];
