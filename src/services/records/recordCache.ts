import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {RecordChange, RecordType} from './types';

type ListData<Item> = InfiniteData<{items: Item[]}>;

/** The records of the cached lists that were fetched after `minUpdatedAt`, from the most recent list on. */
export function listCachedRecords<Item>(queryClient: QueryClient, entityType: string, minUpdatedAt = 0): Item[] {
  return queryClient
    .getQueryCache()
    .findAll({queryKey: [entityType, 'list'], predicate: query => query.state.dataUpdatedAt > minUpdatedAt})
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(query => queryClient.getQueryData<ListData<Item>>(query.queryKey)?.pages ?? [])
    .flatMap(page => page.items);
}

/** Builds the list for `filter` from `items`. Of items with the same key, the first is used. */
export function selectListItems<Item extends {id: string}, Filter>(
  {getItemKey, matchFilter, compareItems}: RecordType<Item, Filter>,
  items: Item[],
  filter: Filter,
): Item[] {
  const itemsByKey = new Map([...items].reverse().map(item => [getItemKey(item), item]));
  return [...itemsByKey.values()].filter(item => matchFilter(item, filter)).sort(compareItems);
}

/** Also updates the lists that are not on screen, since the user may next open them offline. */
export function applyToCachedLists<Item extends {id: string}, Filter>(
  queryClient: QueryClient,
  recordType: RecordType<Item, Filter>,
  change: RecordChange<Item>,
): void {
  for (const {queryKey, state} of queryClient.getQueryCache().findAll({queryKey: [recordType.entityType, 'list']})) {
    const data = queryClient.getQueryData<ListData<Item>>(queryKey);
    if (data) {
      const previousItems = data.pages.flatMap(page => page.items);
      const filter = queryKey[2] as Filter;
      const items = selectListItems(recordType, recordType.applyToList(previousItems, change, filter), filter);
      // The emptied pages keep their cursors, so that a refetch loads as many pages as before.
      const pages = data.pages.map((page, index) => ({...page, items: index === 0 ? items : []}));
      queryClient.setQueryData(queryKey, {...data, pages}, {updatedAt: state.dataUpdatedAt});
    }
  }
}
