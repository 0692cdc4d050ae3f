import {hasErrorCode} from '../../api/ApiError';
import type {OutboxEntry} from '../../stores/useOutboxStore';
import type {CoreServices} from '../coreServices';
import {listOutboxEntries} from '../outbox/entries';
import {applyToCachedLists} from './recordCache';
import type {RecordChange, RecordType} from './types';

function isCorrectable({errorCode, payload}: OutboxEntry<RecordChange<unknown>>): boolean {
  return payload.type !== 'delete' && (errorCode === 'validation_failed' || errorCode === 'forbidden');
}

function mergeChanges<Item>(earlierChange: RecordChange<Item>, laterChange: RecordChange<Item>): RecordChange<Item> {
  return {...earlierChange, changedFields: {...earlierChange.changedFields, ...laterChange.changedFields}};
}

/** Registers the outbox handler for `recordType`, and returns the function that queues a change. */
export function createChangeQueue<Item extends {id: string}, Filter>(
  {outbox, queryClient}: CoreServices,
  recordType: RecordType<Item, Filter>,
): (change: RecordChange<Item>) => void {
  const {entityType, outboxKind} = recordType;

  outbox.registerHandler(outboxKind, {
    async sendEntry({clientId, payload: change}) {
      await recordType.sendChange(change, clientId).catch(error => {
        const isAlreadyDeleted = change.type === 'delete' && hasErrorCode(error, 'not_found');
        if (!isAlreadyDeleted) {
          throw error;
        }
      });
      // A response that is already on its way may predate the change.
      await queryClient.cancelQueries({queryKey: [entityType]});
      applyToCachedLists(queryClient, recordType, change);
      await queryClient.invalidateQueries({queryKey: [entityType]});
    },
  });

  function enqueueChange(change: RecordChange<Item>): void {
    const {id} = change.record;
    outbox.enqueueEntry(outboxKind, {
      // A new record's id is the clientId of the entry that creates it.
      ...(change.type === 'create' ? {clientId: id} : {dependencyId: id}),
      queueKey: `${entityType}:${id}`,
      title: recordType.describeChange(change),
      payload: change,
    });
  }

  /** An edit takes the place of the record's refused entries, so that the user can correct them. */
  function enqueueUpdate(change: RecordChange<Item>): void {
    const refusedEntries = listOutboxEntries(outboxKind).filter(
      entry => entry.payload.record.id === change.record.id && isCorrectable(entry),
    );
    refusedEntries.forEach(entry => outbox.discardEntry(entry.clientId));
    enqueueChange([...refusedEntries.map(entry => entry.payload), change].reduce(mergeChanges));
  }

  return change => {
    if (change.type !== 'update') {
      enqueueChange(change);
    } else if (Object.keys(change.changedFields).length > 0) {
      enqueueUpdate(change);
    }
  };
}
