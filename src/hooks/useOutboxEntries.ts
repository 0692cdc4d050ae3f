import {useShallow} from 'zustand/react/shallow';
import {MESSAGE_KIND} from '../services/chat/outboxKinds';
import type {OutboxKind} from '../services/outbox/types';
import {useOutboxStore, type OutboxEntry} from '../stores/useOutboxStore';

export type TitledOutboxEntry = OutboxEntry & {title: string};

function hasTitle(entry: OutboxEntry): entry is TitledOutboxEntry {
  return entry.title !== undefined;
}

/** A message and the upload of its attachment are one change to the user. */
function selectUserChanges(entries: OutboxEntry[]): TitledOutboxEntry[] {
  const attachmentIds = new Set(entries.filter(MESSAGE_KIND.matchesEntry).map(entry => entry.dependencyId));
  return entries.filter(hasTitle).filter(entry => !attachmentIds.has(entry.clientId));
}

/** The unsent entries of `kind`, oldest first. Screens show them over the server's data. */
export function useOutboxEntries<Payload>(
  kind: OutboxKind<Payload>,
  matchesPayload: (payload: Payload) => boolean = () => true,
): OutboxEntry<Payload>[] {
  return useOutboxStore(
    useShallow(state => state.entries.filter(kind.matchesEntry).filter(entry => matchesPayload(entry.payload))),
  );
}

/** The changes that the user made, without bookkeeping such as read markers. */
export function useTitledOutboxEntries(): TitledOutboxEntry[] {
  return useOutboxStore(useShallow(state => selectUserChanges(state.entries)));
}

export function useUnsentChangeCount(): number {
  return useOutboxStore(state => selectUserChanges(state.entries).length);
}

export function useOutboxEntry(clientId: string): OutboxEntry | undefined {
  return useOutboxStore(state => state.entries.find(entry => entry.clientId === clientId));
}
