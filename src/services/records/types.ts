import type {OutboxKind} from '../outbox/types';

/** A queued change to a task or an event. */
export interface RecordChange<Item> {
  type: 'create' | 'update' | 'delete';
  /** The new record, or the record as the user saw it. A list that lacks the record takes it from here. */
  record: Item;
  /** In a `delete`, names the part to remove, and is empty for the whole record. */
  changedFields: Partial<Item>;
}

/** A kind of record whose changes go through the outbox. Its lists have the query key `[entityType, 'list', filter]`. */
export interface RecordType<Item extends {id: string}, Filter> {
  entityType: 'task' | 'event';
  outboxKind: OutboxKind<RecordChange<Item>>;
  /** Names the change for the user. */
  describeChange(change: RecordChange<Item>): string;
  sendChange(change: RecordChange<Item>, clientId: string): Promise<unknown>;
  /** The result is neither filtered nor sorted. */
  applyToList(items: Item[], change: RecordChange<Item>, filter: Filter): Item[];
  /** Unique within a list. */
  getItemKey(item: Item): string;
  /** With `compareItems`, mirrors how the server builds a list. */
  matchFilter(item: Item, filter: Filter): boolean;
  compareItems(first: Item, second: Item): number;
}
