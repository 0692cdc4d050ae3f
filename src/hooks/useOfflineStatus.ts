import type {Document} from '../api/generated';
import {useOfflineProgressStore} from '../stores/useOfflineProgressStore';
import {useOfflineStore, type OfflineItem} from '../stores/useOfflineStore';

export type OfflineStatus = 'none' | 'saving' | 'current' | 'outdated';

export function useOfflineItem(documentId: string): OfflineItem | undefined {
  return useOfflineStore(state => state.itemsByDocumentId[documentId]);
}

export function useOfflineStatus({id, currentVersion}: Pick<Document, 'id' | 'currentVersion'>): OfflineStatus {
  const item = useOfflineItem(id);
  const isSaving = useOfflineProgressStore(state => state[id] !== undefined);
  if (isSaving) {
    return 'saving';
  }
  if (!item) {
    return 'none';
  }
  return item.version.number < Math.max(currentVersion, item.document.currentVersion) ? 'outdated' : 'current';
}
