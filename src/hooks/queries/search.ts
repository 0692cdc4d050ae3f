import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery, useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {listSearchResults, type SearchResult, type SearchResultPage, type SearchTargetType} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';

const GROUP_RESULT_COUNT = 3;
/** Below the default, because the server reads each result's text for its snippet. */
const PAGE_SIZE = 20;

/** Results are always stale, so a screen's query runs again when it is enabled on the user's return. */
const UNCACHED_QUERY_OPTIONS = {staleTime: 0, gcTime: 0, meta: {isTransient: true}};

export interface SearchGroup {
  id: SearchTargetType;
  results: SearchResult[];
  hasMore: boolean;
}

function getSearchKey(query: string, targetType?: SearchTargetType): string[] {
  return ['search', query, targetType ?? 'all'];
}

function groupResults({items}: SearchResultPage): SearchGroup[] {
  return [...new Set(items.map(result => result.targetType))].map(targetType => {
    const results = items.filter(result => result.targetType === targetType);
    return {
      id: targetType,
      results: results.slice(0, GROUP_RESULT_COUNT),
      hasMore: results.length > GROUP_RESULT_COUNT,
    };
  });
}

/** Returns whether the screen is focused. A fetch in progress at the blur is cancelled, or the return would reuse it. */
function useSearchFocus(query: string, targetType?: SearchTargetType): boolean {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      void queryClient.cancelQueries({queryKey: getSearchKey(query, targetType)});
    }
  }, [isFocused, queryClient, query, targetType]);
  return isFocused;
}

/** The first results of each type. Those of the previous `query` stay until the new ones arrive. */
export function useSearchGroups(query: string): UseQueryResult<SearchGroup[]> {
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: getSearchKey(query),
    queryFn: () => listSearchResults({query, limitPerType: GROUP_RESULT_COUNT + 1}),
    select: groupResults,
    placeholderData: keepPreviousData,
    enabled: useSearchFocus(query),
  });
}

export function useSearchResults(query: string, targetType: SearchTargetType): PagedQuery<SearchResult> {
  return useInfiniteQuery({
    ...UNCACHED_QUERY_OPTIONS,
    ...createPagedQueryOptions(getSearchKey(query, targetType), cursor =>
      listSearchResults({query, targetType, cursor, limit: PAGE_SIZE}),
    ),
    enabled: useSearchFocus(query, targetType),
  });
}
