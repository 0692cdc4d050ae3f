import {useInfiniteQuery, useQuery, useQueryClient, type UseQueryOptions} from '@tanstack/react-query';
import {useMemo} from 'react';
import {isAccessRefusal} from '../../api/ApiError';
import type {PagedQueryOptions} from '../../services/cache/paging';
import {listCachedRecords, selectListItems} from '../../services/records/recordCache';
import type {RecordChange, RecordType} from '../../services/records/types';
import type {OutboxEntry} from '../../stores/useOutboxStore';
import {useIsOnline} from '../useIsOnline';
import {useOutboxEntries} from '../useOutboxEntries';

export interface RecordQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

export interface RecordListQuery<Item> extends RecordQuery<Item[]> {
  /** This list was never loaded, so `data` holds only the items known from other lists and the outbox. */
  isPartial: boolean;
  hasNextPage: boolean;
  fetchNextPage(options: {cancelRefetch: boolean}): Promise<unknown>;
}

/** A refused edit or deletion is not applied to lists, but keeps its record listed, so that the reason can be read. */
function getListedChange<Item>({status, payload}: OutboxEntry<RecordChange<Item>>): RecordChange<Item> {
  return status === 'failed' && payload.type !== 'create' ? {...payload, type: 'update', changedFields: {}} : payload;
}

/** A list with the unsent changes applied. Offline, a list that was never loaded is made from those that were. */
export function useRecordList<Item extends {id: string}, Filter>(
  recordType: RecordType<Item, Filter>,
  filter: Filter,
  options: PagedQueryOptions<Item>,
): RecordListQuery<Item> {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const entries = useOutboxEntries(recordType.outboxKind);
  const {data: loadedItems, error, refetch, hasNextPage, fetchNextPage} = useInfiniteQuery(options);
  const filterJson = JSON.stringify(filter);

  const data = useMemo(() => {
    if (!loadedItems && isOnline) {
      return undefined;
    }
    const stableFilter: Filter = JSON.parse(filterJson);
    const changedItems = entries.reduce(
      (items, entry) => recordType.applyToList(items, getListedChange(entry), stableFilter),
      loadedItems ?? listCachedRecords<Item>(queryClient, recordType.entityType),
    );
    const items = selectListItems(recordType, changedItems, stableFilter);
    return loadedItems || items.length > 0 ? items : undefined;
  }, [loadedItems, isOnline, entries, filterJson, recordType, queryClient]);

  return {data, isPartial: !loadedItems, error, refetch, hasNextPage, fetchNextPage};
}

export function useUnsentChanges<Item extends {id: string}, Filter>(
  recordType: RecordType<Item, Filter>,
  recordId: string,
): OutboxEntry<RecordChange<Item>>[] {
  return useOutboxEntries(recordType.outboxKind, change => change.record.id === recordId);
}

interface RecordOptions<Item> extends Pick<UseQueryOptions<Item>, 'queryKey' | 'queryFn'> {
  /** Narrows the list items with the record's id to those that can stand in for the response. */
  matchListItem?(item: Item): boolean;
  applyChange(item: Item, change: RecordChange<Item>): Item;
}

/** A record with its unsent changes applied. It is read from a list when that was fetched more recently. */
export function useRecord<Item extends {id: string}, Filter>(
  recordType: RecordType<Item, Filter>,
  recordId: string,
  {matchListItem = () => true, applyChange, ...options}: RecordOptions<Item>,
): RecordQuery<Item> {
  const queryClient = useQueryClient();
  const changes = useUnsentChanges(recordType, recordId).map(entry => entry.payload);
  const isOnServer = !changes.some(change => change.type === 'create');
  const {data, dataUpdatedAt, error, refetch} = useQuery({...options, enabled: isOnServer});
  const listedItem = listCachedRecords<Item>(queryClient, recordType.entityType, dataUpdatedAt).find(
    item => item.id === recordId && matchListItem(item),
  );
  const record = listedItem ?? data ?? changes[0]?.record;
  return {
    data: record && changes.reduce(applyChange, record),
    // The user's unsent text stays readable when the record is gone.
    error: changes.length > 0 && isAccessRefusal(error) ? null : error,
    refetch,
  };
}

/** For an editor, which must keep what was typed when someone else deletes its record. */
export function keepLoadedRecord<Item>(query: RecordQuery<Item>): RecordQuery<Item> {
  return query.data ? {...query, error: null} : query;
}
