import {queryOptions} from '@tanstack/react-query';
import {listUsers, listWorkspaces, type ListUsersParams, type User} from '../../api/generated';
import {MAX_PAGE_SIZE} from '../../config/limits';
import {createPagedQueryOptions, fetchAllPages, type PagedQueryOptions} from '../cache/paging';

export type UserFilter = Pick<ListUsersParams, 'query' | 'workspaceId' | 'minimumRole'>;

export const workspacesQueryOptions = queryOptions({
  queryKey: ['workspace', 'list'],
  queryFn: () => fetchAllPages(listWorkspaces),
});

export function getUsersQueryOptions({query, ...filter}: UserFilter): PagedQueryOptions<User> {
  // A list without `query` is searched on the device while offline, so its pages are as large as possible.
  const params = query ? {...filter, query} : {...filter, limit: MAX_PAGE_SIZE};
  return {
    ...createPagedQueryOptions(['user', 'list', params], cursor => listUsers({...params, cursor})),
    ...(query && {gcTime: 0, meta: {isTransient: true}}),
  };
}

export function getWorkspaceMembersQueryOptions(workspaceId: string): PagedQueryOptions<User> {
  return createPagedQueryOptions(['workspace', workspaceId, 'members'], cursor =>
    listUsers({workspaceId, cursor, limit: MAX_PAGE_SIZE}),
  );
}
