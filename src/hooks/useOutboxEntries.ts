import {useShallow} from 'zustand/react/shallow';
import type {OutboxKind} from '../services/outbox/types';
import {useOutboxStore, type OutboxEntry} from '../stores/useOutboxStore';

/** The unsent entries of `kind`, oldest first. Screens show them over the server's data. */
export function useOutboxEntries<Payload>(
  kind: OutboxKind<Payload>,
  matchesPayload: (payload: Payload) => boolean = () => true,
): OutboxEntry<Payload>[] {
  return useOutboxStore(
    useShallow(state => state.entries.filter(kind.matchesEntry).filter(entry => matchesPayload(entry.payload))),
  );
}

export function useUnsentChangeCount(): number {
  return useOutboxStore(state => state.entries.filter(entry => entry.title).length);
}
