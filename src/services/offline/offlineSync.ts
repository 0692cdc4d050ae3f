import type {QueryCacheNotifyEvent} from '@tanstack/react-query';
import {isRecordUnavailable} from '../../api/ApiError';
import {getDocument, type EntityChange} from '../../api/generated';
import {findOfflineItem, listOfflineItems, setOfflineItem} from '../../stores/useOfflineStore';
import type {CoreServices} from '../coreServices';
import type {OfflineCopies} from './offlineCopies';

export interface OfflineSync {
  /** Asks the server about every offline document. It notes newer versions and removes what is no longer readable. */
  syncCopies(): Promise<void>;
}

export function createOfflineSync({realtime, queryClient}: CoreServices, offlineCopies: OfflineCopies): OfflineSync {
  // Any other failure leaves the copy as it is until the next sync.
  async function syncCopy(documentId: string): Promise<void> {
    if (!findOfflineItem(documentId)) {
      return;
    }
    try {
      const document = await getDocument(documentId);
      const item = findOfflineItem(documentId);
      if (item && document.currentVersion >= item.document.currentVersion) {
        setOfflineItem({...item, document});
      }
    } catch (error) {
      if (isRecordUnavailable(error)) {
        await offlineCopies.removeCopy(documentId);
      }
    }
  }

  async function syncCopies(): Promise<void> {
    for (const {document} of listOfflineItems()) {
      await syncCopy(document.id);
    }
  }

  function handleEntityChange({entityType, entityId}: EntityChange): void {
    if (entityType === 'document') {
      void syncCopy(entityId);
    } else if (entityType === 'user' || entityType === 'workspace') {
      void syncCopies();
    }
  }

  function handleQueryEvent(event: QueryCacheNotifyEvent): void {
    const [entityType, entityId] = event.query.queryKey;
    const isRefusal =
      event.type === 'updated' && event.action.type === 'error' && isRecordUnavailable(event.action.error);
    if (isRefusal && entityType === 'document') {
      void syncCopy(entityId);
    }
  }

  realtime.onConnect(syncCopies);
  realtime.onEvent('entity:change', handleEntityChange);
  queryClient.getQueryCache().subscribe(handleQueryEvent);

  return {syncCopies};
}
