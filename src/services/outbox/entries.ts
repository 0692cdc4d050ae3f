import {useOutboxStore, type OutboxEntry} from '../../stores/useOutboxStore';
import type {OutboxKind} from './types';

export function listOutboxEntries<Payload>(kind: OutboxKind<Payload>): OutboxEntry<Payload>[] {
  return useOutboxStore.getState().entries.filter(kind.matchesEntry);
}

/** Returns the first pending entry of each queue, unless that entry still waits for its dependency. */
export function selectSendableEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const queueHeads = new Map<string, OutboxEntry>();
  for (const entry of entries) {
    if (entry.status === 'pending' && !queueHeads.has(entry.queueKey)) {
      queueHeads.set(entry.queueKey, entry);
    }
  }
  return [...queueHeads.values()].filter(entry => !findDependency(entries, entry));
}

export function findDependency(
  entries: OutboxEntry[],
  {dependencyId}: {dependencyId?: string},
): OutboxEntry | undefined {
  return entries.find(entry => entry.clientId === dependencyId);
}

/** Returns `clientId` and the ids of all entries that depend on it. A dependency always precedes its dependents. */
export function collectDependentIds(entries: OutboxEntry[], clientId: string): Set<string> {
  const clientIds = new Set([clientId]);
  for (const entry of entries) {
    if (entry.dependencyId && clientIds.has(entry.dependencyId)) {
      clientIds.add(entry.clientId);
    }
  }
  return clientIds;
}

/** Follows dependencies from `clientId` to the first entry that has none in the outbox. */
export function findRootId(entries: OutboxEntry[], clientId: string): string {
  const entry = entries.find(candidate => candidate.clientId === clientId);
  const dependency = entry && findDependency(entries, entry);
  return dependency ? findRootId(entries, dependency.clientId) : clientId;
}

/** A file that was refused for its type or size would be refused again. */
export function canRetryEntry({status, errorCode}: OutboxEntry): boolean {
  return status === 'failed' && errorCode !== 'executable_refused' && errorCode !== 'file_too_large';
}
