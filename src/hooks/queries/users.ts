import {useInfiniteQuery, useQuery, useQueryClient} from '@tanstack/react-query';
import {getCurrentUser, type User} from '../../api/generated';
import type {DerivedList} from '../../services/cache/paging';
import {getUsersQueryOptions, type UserFilter} from '../../services/directory/directoryQueries';
import {searchCachedUsers} from '../../services/directory/searchCachedUsers';
import {useAppServices} from '../useAppServices';
import {useIsOnline} from '../useIsOnline';

/** Offline, searches the cached users. */
export function useUsers(filter: UserFilter): DerivedList<User> {
  const queryClient = useQueryClient();
  const usersQuery = useInfiniteQuery(getUsersQueryOptions(filter));
  return useIsOnline() ? usersQuery : {...usersQuery, data: searchCachedUsers(queryClient, filter)};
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
