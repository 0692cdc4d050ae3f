import {keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createUser,
  decideDeletionRequest,
  getManagedUser,
  listManagedUsers,
  resendInvitation,
  resetUserMfa,
  updateUser,
  type DeletionDecision,
  type ListManagedUsersParams,
  type ManagedUser,
  type NewUser,
  type User,
  type UserChanges,
} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export type ManagedUserFilter = Omit<ListManagedUsersParams, 'cursor' | 'limit'>;

export function useManagedUsers(filter: ManagedUserFilter): PagedQuery<ManagedUser> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['user', 'managed', 'list', filter], cursor => listManagedUsers({...filter, cursor})),
    ...ADMIN_QUERY_OPTIONS,
    placeholderData: keepPreviousData,
  });
}

export function useManagedUser(userId: string): UseQueryResult<ManagedUser> {
  return useQuery({
    ...ADMIN_QUERY_OPTIONS,
    queryKey: ['user', 'managed', userId],
    queryFn: () => getManagedUser(userId),
  });
}

/** Adds a user when `userId` is undefined. */
export function useSaveUser(userId: string | undefined): ServerMutation<User, NewUser> {
  return useServerMutation(
    'user',
    ({name, email, role}) => (userId ? updateUser(userId, {name, email}) : createUser({name, email, role})),
    {successMessage: userId ? 'Changes saved' : 'Invitation sent', isErrorHandled: true},
  );
}

export function useUpdateUser(userId: string): ServerMutation<ManagedUser, UserChanges> {
  return useServerMutation('user', changes => updateUser(userId, changes), {
    successMessage: 'Changes saved',
    isErrorHandled: true,
  });
}

export function useResendInvitation(): ServerMutation<void, string> {
  return useServerMutation('admin', resendInvitation, {successMessage: 'Invitation sent'});
}

export function useResetUserMfa(): ServerMutation<void, string> {
  return useServerMutation('user', resetUserMfa, {successMessage: 'Authenticator removed', isErrorHandled: true});
}

export function useDecideDeletionRequest(status: DeletionDecision['status']): ServerMutation<void, string> {
  return useServerMutation('user', userId => decideDeletionRequest(userId, {status}), {
    successMessage: status === 'erased' ? 'Personal data erased' : 'Request declined',
    isErrorHandled: true,
  });
}
