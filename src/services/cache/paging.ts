import type {InfiniteData, QueryKey, UseInfiniteQueryOptions, UseInfiniteQueryResult} from '@tanstack/react-query';
import {MAX_PAGE_SIZE} from '../../config/limits';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQueryOptions<Item> = UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, string | null>;

/** `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** A paged query whose `data` may come from elsewhere. */
export type DerivedList<Item> = Pick<PagedQuery<unknown>, 'error' | 'refetch' | 'hasNextPage' | 'fetchNextPage'> & {
  data: Item[] | undefined;
};

function mergePages<Item>({pages}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** Options for `useInfiniteQuery` over a list route. */
export function createPagedQueryOptions<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): PagedQueryOptions<Item> {
  return {
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
  };
}

/** For a list that the app needs whole, and that stays short. */
export async function fetchAllPages<Item>(
  fetchPage: (params: {cursor?: string; limit: number}) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Item> = await fetchPage({cursor, limit: MAX_PAGE_SIZE});
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Loads a short list whole, as one page, so that it is cached like the paged lists of its record type. */
export function createWholeListOptions<Item>(
  listKey: QueryKey,
  fetchPage: (params: {cursor?: string; limit: number}) => Promise<Page<Item>>,
): PagedQueryOptions<Item> {
  return createPagedQueryOptions([...listKey, 'whole'], async () => ({
    items: await fetchAllPages(fetchPage),
    nextCursor: null,
  }));
}
