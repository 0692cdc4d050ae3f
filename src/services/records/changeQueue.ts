import {hasErrorCode} from '../../api/ApiError';
import type {OutboxEntry} from '../../stores/useOutboxStore';
import type {CoreServices} from '../coreServices';
import {listOutboxEntries} from '../outbox/entries';
import {applyToCachedLists} from './recordCache';
import type {RecordChange, RecordType} from './types';

function isCorrectable({errorCode}: OutboxEntry): boolean {
  return errorCode === 'validation_failed' || errorCode === 'forbidden';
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

  function listFailedEntries(recordId: string): OutboxEntry<RecordChange<Item>>[] {
    return listOutboxEntries(outboxKind).filter(
      ({status, payload}) => status === 'failed' && payload.record.id === recordId,
    );
  }

  /** An edit is merged with the record's refused edits and replaces them, so that the user can correct them. */
  function enqueueUpdate(change: RecordChange<Item>): void {
    const refusedEntries = listFailedEntries(change.record.id).filter(isCorrectable);
    const changes = [...refusedEntries.map(entry => entry.payload), change];
    refusedEntries.forEach(entry => outbox.discardEntry(entry.clientId));
    enqueueChange(changes.filter(({type}) => type !== 'delete').reduce(mergeChanges));
    changes.filter(({type}) => type === 'delete').forEach(enqueueChange);
  }

  return change => {
    const hasChangedFields = Object.keys(change.changedFields).length > 0;
    if (change.type === 'delete' && !hasChangedFields) {
      // Failed entries would keep the deleted record listed.
      listFailedEntries(change.record.id).forEach(entry => outbox.discardEntry(entry.clientId));
    }
    if (change.type !== 'update') {
      enqueueChange(change);
    } else if (hasChangedFields) {
      enqueueUpdate(change);
    }
  };
}
