import {defineRoute} from '../../http/route.ts';
import {confirmAuthenticator, createAuthenticatorKey, removeAuthenticator, replaceRecoveryCodes} from './enrolment.ts';
import {
  accountChangesSchema,
  accountSchema,
  authenticatorKeySchema,
  mfaCodeBodySchema,
  passwordChangeSchema,
  recoveryCodeSetSchema,
} from './schemas.ts';
import {changePassword, getAccount, updateAccount} from './service.ts';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/account',
    operationId: 'getAccount',
    summary: "Get the caller's account settings",
    response: accountSchema,
    handle: getAccount,
  }),
  defineRoute({
    method: 'patch',
    path: '/me/account',
    operationId: 'updateAccount',
    summary: 'Turn e-mail notifications on or off',
    body: accountChangesSchema,
    response: accountSchema,
    handle: (context, {body}) => updateAccount(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/password',
    operationId: 'changePassword',
    summary: "Change the caller's password, ending their other sessions",
    body: passwordChangeSchema,
    handle: (context, {body}) => changePassword(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/authenticator',
    operationId: 'createAuthenticatorKey',
    summary: 'Create a TOTP key, which takes effect once it is confirmed',
    status: 201,
    response: authenticatorKeySchema,
    handle: createAuthenticatorKey,
  }),
  defineRoute({
    method: 'post',
    path: '/me/authenticator/confirm',
    operationId: 'confirmAuthenticator',
    summary: 'Confirm the TOTP key with one of its codes',
    body: mfaCodeBodySchema,
    response: recoveryCodeSetSchema,
    handle: (context, {body}) => confirmAuthenticator(context, body.mfaCode),
  }),
  defineRoute({
    method: 'post',
    path: '/me/authenticator/recovery-codes',
    operationId: 'replaceRecoveryCodes',
    summary: 'Replace the recovery codes, given a TOTP code or a recovery code',
    body: mfaCodeBodySchema,
    response: recoveryCodeSetSchema,
    handle: (context, {body}) => replaceRecoveryCodes(context, body.mfaCode),
  }),
  defineRoute({
    method: 'post',
    path: '/me/authenticator/remove',
    operationId: 'removeAuthenticator',
    summary: 'Return to e-mailed codes, given a TOTP code or a recovery code',
    body: mfaCodeBodySchema,
    handle: (context, {body}) => removeAuthenticator(context, body.mfaCode),
  }),
];
