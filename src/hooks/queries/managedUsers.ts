import {useQuery, type UseQueryResult} from '@tanstack/react-query';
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
import type {PagedQuery} from '../../services/cache/paging';
import {pickChangedFields} from '../../utils/changes';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useAdminSearch} from './useAdminSearch';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export type ManagedUserFilter = Omit<ListManagedUsersParams, 'cursor' | 'limit'>;

export function useManagedUsers(filter: ManagedUserFilter): PagedQuery<ManagedUser> {
  return useAdminSearch(['user', 'managed', 'list'], filter, listManagedUsers);
}

export function useManagedUser(userId: string): UseQueryResult<ManagedUser> {
  return useQuery({
    ...ADMIN_QUERY_OPTIONS,
    queryKey: ['user', 'managed', userId],
    queryFn: () => getManagedUser(userId),
  });
}

/** Adds a user when `user` is undefined. Otherwise only the fields that differ from `user` are sent. */
export function useSaveUser(user: (NewUser & {id: string}) | undefined): ServerMutation<User, NewUser> {
  return useServerMutation(
    'user',
    values => (user ? updateUser(user.id, pickChangedFields<NewUser>(user, values)) : createUser(values)),
    {successMessage: user ? 'Changes saved' : 'Invitation sent', isErrorHandled: true},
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
