import {keepPreviousData, useInfiniteQuery, type QueryKey} from '@tanstack/react-query';
import {createPagedQueryOptions, type Page, type PagedQuery} from '../../services/cache/paging';
import {useIsOnline} from '../useIsOnline';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';

/** A filtered list. While `filter.query` is typed, the previous results stay until the new ones arrive. */
export function useAdminSearch<Item, Filter extends {query?: string}>(
  listKey: QueryKey,
  filter: Filter,
  fetchPage: (params: Filter & {cursor?: string}) => Promise<Page<Item>>,
): PagedQuery<Item> {
  // Offline no results arrive, and the previous ones would pass for matches.
  const keepsPreviousResults = useIsOnline() && Boolean(filter.query);
  return useInfiniteQuery({
    ...createPagedQueryOptions([...listKey, filter], cursor => fetchPage({...filter, cursor})),
    ...ADMIN_QUERY_OPTIONS,
    placeholderData: keepsPreviousResults ? keepPreviousData : undefined,
  });
}
