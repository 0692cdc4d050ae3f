import type {OutboxEntry} from '../../stores/useOutboxStore';

/** Ties the stored `kind` of an entry to the type of its payload. */
export interface OutboxKind<Payload> {
  name: string;
  matchesEntry(entry: OutboxEntry): entry is OutboxEntry<Payload>;
}

export interface OutboxHandler<Payload> {
  /** Sends the change and stores the result in the cache. It may run again, so it passes `clientId` to the server. */
  sendEntry(entry: OutboxEntry<Payload>, signal: AbortSignal): Promise<void>;
  /** Frees what the payload refers to, once the entry is sent or discarded. */
  releaseEntry?(entry: OutboxEntry<Payload>): Promise<void>;
}

export type NewOutboxEntry<Payload> = Pick<OutboxEntry<Payload>, 'queueKey' | 'payload' | 'title' | 'dependencyId'> & {
  clientId?: string;
};

export function defineOutboxKind<Payload>(name: string): OutboxKind<Payload> {
  return {name, matchesEntry: (entry): entry is OutboxEntry<Payload> => entry.kind === name};
}
