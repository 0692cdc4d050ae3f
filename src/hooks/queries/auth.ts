import {useMutation} from '@tanstack/react-query';
import {
  confirmPasswordReset,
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
import {useAppServices} from '../useAppServices';
import type {ServerMutation} from './useServerMutation';

const meta = {isErrorHandled: true};

/** A step that may complete the sign-in. When it does, the session starts before the mutation resolves. */
function useSignInStep<Variables>(
  sendStep: (variables: Variables, device: DeviceDetails) => Promise<SignInResult>,
): ServerMutation<SignInResult, Variables> {
  const {session, preferences, nativeServices} = useAppServices();
  return useMutation({
    meta,
    async mutationFn(variables) {
      const {platform, model} = nativeServices.deviceInformation;
      const result = await sendStep(variables, {installationId: preferences.getInstallationId(), platform, model});
      if (result.status === 'authenticated') {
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
