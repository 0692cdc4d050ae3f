import {create} from 'zustand';
import type {Document} from '../api/generated';
import type {EncryptedFile} from '../types/encryptedFile';
import type {VersionFile} from '../utils/versionFiles';

/** Stored on the device: a later version of the app must still read every field. */
export interface OfflineItem {
  /** As of the last sync, so its current version may be newer than `version`. */
  document: Document;
  /** The version whose preview `file` holds. */
  version: VersionFile;
  file: EncryptedFile;
  sizeBytes: number;
  savedAt: string;
}

interface OfflineState {
  itemsByDocumentId: Record<string, OfflineItem>;
}

export const useOfflineStore = create<OfflineState>(() => ({itemsByDocumentId: {}}));

export function selectOfflineSizeBytes({itemsByDocumentId}: OfflineState): number {
  return Object.values(itemsByDocumentId).reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0);
}

export function listOfflineItems(): OfflineItem[] {
  return Object.values(useOfflineStore.getState().itemsByDocumentId);
}

export function findOfflineItem(documentId: string): OfflineItem | undefined {
  return useOfflineStore.getState().itemsByDocumentId[documentId];
}

export function setOfflineItem(item: OfflineItem): void {
  useOfflineStore.setState(state => ({itemsByDocumentId: {...state.itemsByDocumentId, [item.document.id]: item}}));
}

export function removeOfflineItem(documentId: string): void {
  const {[documentId]: removedItem, ...itemsByDocumentId} = useOfflineStore.getState().itemsByDocumentId;
  useOfflineStore.setState({itemsByDocumentId});
}
