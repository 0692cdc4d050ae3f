import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {getCurrentUser, listUsers, type ListUsersParams, type User} from '../../api/generated';
import {useAppServices} from '../useAppServices';
import {createPagedQueryOptions, type PagedQuery, type PagedQueryOptions} from './paging';

export type UserFilter = Pick<ListUsersParams, 'query' | 'workspaceId' | 'minimumRole'>;

export function getUsersQueryOptions({query, ...filter}: UserFilter): PagedQueryOptions<User> {
  const params = {...filter, query: query || undefined};
  return createPagedQueryOptions(['user', 'list', params], cursor => listUsers({...params, cursor}));
}

export function useUsers(filter: UserFilter): PagedQuery<User> {
  return useInfiniteQuery(getUsersQueryOptions(filter));
}

/** Keeps the session's user current, so that a new name or role applies without signing in again. */
export function useCurrentUserSync(): void {
  const {session} = useAppServices();
  useQuery({
    queryKey: ['user', 'current'],
    notifyOnChangeProps: [],
    async queryFn() {
      const user = await getCurrentUser();
      session.updateUser(user);
      return user;
    },
  });
}
