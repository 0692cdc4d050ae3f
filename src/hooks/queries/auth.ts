import {useMutation} from '@tanstack/react-query';
import {
  confirmPasswordReset,
  exchangeAuthorizationCode,
  requestPasswordReset,
  signInWithPassword,
  startSignIn,
  verifyMfaCode,
  type DeviceDetails,
  type MfaVerification,
  type PasswordResetConfirmation,
  type PasswordResetRequest,
  type PasswordSignIn,
  type SignInOptions,
  type SignInResult,
} from '../../api/generated';
import {requestAuthorizationCode} from '../../services/session/sso';
import {useAppServices} from '../useAppServices';
import type {ServerMutation} from './useServerMutation';

const meta = {isErrorHandled: true};

/** A step that may complete the sign-in. When it does, the session starts before the mutation resolves. */
function useSignInStep<Result extends SignInResult | null, Variables>(
  sendStep: (variables: Variables, device: DeviceDetails) => Promise<Result>,
): ServerMutation<Result, Variables> {
  const {session, preferences, nativeServices} = useAppServices();
  return useMutation({
    meta,
    async mutationFn(variables) {
      const {platform, model} = nativeServices.deviceInformation;
      const result = await sendStep(variables, {installationId: preferences.getInstallationId(), platform, model});
      if (result?.status === 'authenticated') {
        await session.completeSignIn(result);
      }
      return result;
    },
  });
}

export function useStartSignIn(): ServerMutation<SignInOptions, string> {
  return useMutation({meta, mutationFn: domain => startSignIn({domain})});
}

export function usePasswordSignIn(): ServerMutation<SignInResult, Omit<PasswordSignIn, 'device'>> {
  return useSignInStep((credentials, device) => signInWithPassword({...credentials, device}));
}

/** Takes the domain. The result is null when the user closes the browser. */
export function useSsoSignIn(): ServerMutation<SignInResult | null, string> {
  const {nativeServices} = useAppServices();
  return useSignInStep(async (domain, device) => {
    const grant = await requestAuthorizationCode(nativeServices, domain);
    return grant && exchangeAuthorizationCode({...grant, device});
  });
}

export function useVerifyMfaCode(): ServerMutation<SignInResult, MfaVerification> {
  return useSignInStep(verifyMfaCode);
}

export function useRequestPasswordReset(): ServerMutation<void, PasswordResetRequest> {
  return useMutation({meta, mutationFn: requestPasswordReset});
}

export function useConfirmPasswordReset(): ServerMutation<void, PasswordResetConfirmation> {
  return useMutation({
    meta: {...meta, successMessage: 'Password saved. Sign in with it now.'},
    mutationFn: confirmPasswordReset,
  });
}
