import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {Role, User} from '../../api/generated';
import {normalizeForSearch} from '../../utils/text';
import type {Page} from '../cache/paging';
import {
  getUsersQueryOptions,
  getWorkspaceMembersQueryOptions,
  workspacesQueryOptions,
  type UserFilter,
} from './directoryQueries';

const ROLE_RANKS: Record<Role, number> = {member: 0, manager: 1, admin: 2};

const nameCollator = new Intl.Collator();

function listCachedUsers(queryClient: QueryClient, {workspaceId, minimumRole}: UserFilter): User[] {
  const users = [
    getUsersQueryOptions({workspaceId, minimumRole}),
    getUsersQueryOptions({}),
    ...(workspaceId ? [getWorkspaceMembersQueryOptions(workspaceId)] : []),
  ]
    .flatMap(({queryKey}) => queryClient.getQueryData<InfiniteData<Page<User>>>(queryKey)?.pages ?? [])
    .flatMap(page => page.items);
  return [...new Map(users.map(user => [user.id, user])).values()];
}

/** Applies `filter` to the cached users, as the server does to all. Returns undefined when none is cached. */
export function searchCachedUsers(queryClient: QueryClient, filter: UserFilter): User[] | undefined {
  const users = listCachedUsers(queryClient, filter);
  if (users.length === 0) {
    return undefined;
  }
  const {query = '', workspaceId, minimumRole = 'member'} = filter;
  const workspace = queryClient.getQueryData(workspacesQueryOptions.queryKey)?.find(({id}) => id === workspaceId);
  const memberIds = new Set(workspace?.memberIds);
  const searchText = normalizeForSearch(query);
  return users
    .filter(({id}) => !workspaceId || memberIds.has(id))
    .filter(({role}) => ROLE_RANKS[role] >= ROLE_RANKS[minimumRole])
    .filter(({name, email}) => [name, email].some(text => normalizeForSearch(text).includes(searchText)))
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}
