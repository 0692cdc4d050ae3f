import {create} from 'zustand';
import type {ApiErrorCode} from '../api/ApiError';

/** Stored on the device: a later version of the app must still read every field and payload. */
export interface OutboxEntry<Payload = unknown> {
  clientId: string;
  kind: string;
  /** Entries with the same key are sent one at a time, in order. */
  queueKey: string;
  /** The `clientId` of an entry that must be sent first. */
  dependencyId?: string;
  /** Names the change for the user. Absent for bookkeeping, such as a read marker, which is dropped when refused. */
  title?: string;
  payload: Payload;
  createdAt: string;
  status: 'pending' | 'failed';
  attemptCount: number;
  errorCode?: ApiErrorCode;
  /** The first field that the server refused. */
  errorField?: string;
}

interface OutboxState {
  entries: OutboxEntry[];
}

export const useOutboxStore = create<OutboxState>(() => ({entries: []}));
