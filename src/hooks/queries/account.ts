import {useInfiniteQuery, useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  changePassword,
  confirmAuthenticator,
  createAuthenticatorKey,
  getAccount,
  getMyDeletionRequest,
  listMyDevices,
  removeAuthenticator,
  replaceRecoveryCodes,
  requestDataDeletion,
  revokeMyDevice,
  updateAccount,
  type Account,
  type AccountChanges,
  type AuthenticatorKey,
  type DeletionRequest,
  type Device,
  type MfaCodeBody,
  type PasswordChange,
  type RecoveryCodeSet,
} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useAccount(): UseQueryResult<Account> {
  return useQuery({queryKey: ['account', 'settings'], queryFn: () => getAccount()});
}

export function useUpdateAccount(): ServerMutation<Account, AccountChanges> {
  return useServerMutation('account', updateAccount);
}

export function useChangePassword(): ServerMutation<void, PasswordChange> {
  return useMutation({mutationFn: changePassword, meta: {successMessage: 'Password changed', isErrorHandled: true}});
}

export function useCreateAuthenticatorKey(): ServerMutation<AuthenticatorKey> {
  return useMutation({mutationFn: createAuthenticatorKey});
}

export function useConfirmAuthenticator(): ServerMutation<RecoveryCodeSet, MfaCodeBody> {
  return useServerMutation('account', confirmAuthenticator, {isErrorHandled: true});
}

export function useReplaceRecoveryCodes(): ServerMutation<RecoveryCodeSet, MfaCodeBody> {
  return useServerMutation('account', replaceRecoveryCodes, {isErrorHandled: true});
}

export function useRemoveAuthenticator(): ServerMutation<void, MfaCodeBody> {
  return useServerMutation('account', removeAuthenticator, {
    successMessage: 'Authenticator removed',
    isErrorHandled: true,
  });
}

export function useMyDevices(): PagedQuery<Device> {
  return useInfiniteQuery(createPagedQueryOptions(['account', 'devices'], cursor => listMyDevices({cursor})));
}

export function useRevokeMyDevice(): ServerMutation<Device, string> {
  return useServerMutation('account', revokeMyDevice, {successMessage: 'Device revoked', isErrorHandled: true});
}

export function useDeletionRequest(): UseQueryResult<DeletionRequest> {
  return useQuery({queryKey: ['account', 'deletionRequest'], queryFn: () => getMyDeletionRequest()});
}

export function useRequestDataDeletion(): ServerMutation<DeletionRequest> {
  return useServerMutation('account', requestDataDeletion, {successMessage: 'Request sent', isErrorHandled: true});
}
