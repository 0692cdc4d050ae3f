import {ApiError} from '../../api/ApiError';
import {useConnectionStore} from '../../stores/useConnectionStore';
import {useOutboxStore, type OutboxEntry} from '../../stores/useOutboxStore';
import type {NativeServices, Unsubscribe} from '../../types/nativeServices';
import {getBackoffDelayMs} from '../../utils/backoff';
import type {SessionService} from '../sessionService';
import {createEncryptedStore} from '../storage/encryptedStore';
import {collectDependentIds, findDependency, findRootId, selectSendableEntries} from './entries';
import {classifyFailure, type FailureType} from './failures';
import type {NewOutboxEntry, OutboxHandler, OutboxKind} from './types';

const MAX_ATTEMPT_COUNT = 3;
const PAUSE_DURATION_MS = 3000;

/** Stores each queued write before it is sent, and sends it until the server has answered. */
export interface Outbox extends SessionService {
  registerHandler<Payload>(kind: OutboxKind<Payload>, handler: OutboxHandler<Payload>): void;
  /** Returns the entry's `clientId`. */
  enqueueEntry<Payload>(kind: OutboxKind<Payload>, entry: NewOutboxEntry<Payload>): string;
  /** The entry keeps its position and status. It must not be in the middle of a send. */
  replacePayload<Payload>(entry: OutboxEntry<Payload>, payload: Payload): void;
  /** Also retries the entries that it depends on, and their dependents. */
  retryEntry(clientId: string): void;
  /** Cancels a send in progress, and also discards the entry's dependents. */
  discardEntry(clientId: string): void;
}

const getEntries = (): OutboxEntry[] => useOutboxStore.getState().entries;

export function createOutbox(nativeServices: NativeServices, checkReachability: () => Promise<boolean>): Outbox {
  const store = createEncryptedStore(nativeServices, 'outbox');
  const handlers = new Map<string, OutboxHandler<unknown>>();
  const sendsByQueueKey = new Map<string, {clientId: string; controller: AbortController}>();
  const timersByQueueKey = new Map<string, ReturnType<typeof setTimeout>>();
  let unsubscribe: Unsubscribe | undefined;

  function saveEntries(entries: OutboxEntry[]): void {
    if (!unsubscribe) {
      throw new ApiError('cancelled', 'outbox is stopped');
    }
    store.writeValue('entries', entries);
    useOutboxStore.setState({entries});
    drainQueues();
  }

  function updateEntries(clientIds: Set<string>, changes: Partial<OutboxEntry>): void {
    saveEntries(getEntries().map(entry => (clientIds.has(entry.clientId) ? {...entry, ...changes} : entry)));
  }

  function removeEntries(clientIds: Set<string>): void {
    const removedEntries = getEntries().filter(entry => clientIds.has(entry.clientId));
    saveEntries(getEntries().filter(entry => !clientIds.has(entry.clientId)));
    removedEntries.forEach(entry => handlers.get(entry.kind)?.releaseEntry?.(entry));
  }

  function scheduleQueue(queueKey: string, delayMs: number): void {
    const timer = setTimeout(() => {
      timersByQueueKey.delete(queueKey);
      drainQueues();
    }, delayMs);
    timersByQueueKey.set(queueKey, timer);
  }

  function clearTimers(): void {
    timersByQueueKey.forEach(timer => clearTimeout(timer));
    timersByQueueKey.clear();
  }

  function recordFailure(entry: OutboxEntry, failureType: FailureType, error: ApiError | undefined): void {
    const attemptCount = entry.attemptCount + 1;
    if (failureType === 'pause') {
      scheduleQueue(entry.queueKey, error?.retryAfterMs ?? PAUSE_DURATION_MS);
    } else if (failureType === 'attempt' && (attemptCount < MAX_ATTEMPT_COUNT || !entry.title)) {
      scheduleQueue(entry.queueKey, getBackoffDelayMs(attemptCount));
      updateEntries(new Set([entry.clientId]), {attemptCount});
    } else if (entry.title) {
      updateEntries(collectDependentIds(getEntries(), entry.clientId), {
        status: 'failed',
        errorCode: error?.code ?? 'internal_error',
        errorField: Object.keys(error?.fieldErrors ?? {})[0],
      });
    } else {
      removeEntries(new Set([entry.clientId]));
    }
  }

  async function sendEntry(entry: OutboxEntry, handler: OutboxHandler<unknown>): Promise<void> {
    const controller = new AbortController();
    sendsByQueueKey.set(entry.queueKey, {clientId: entry.clientId, controller});
    try {
      await handler.sendEntry(entry, controller.signal);
      if (!controller.signal.aborted) {
        removeEntries(new Set([entry.clientId]));
      }
    } catch (error) {
      const failureType = await classifyFailure(error, checkReachability);
      if (!controller.signal.aborted) {
        recordFailure(entry, failureType, error instanceof ApiError ? error : undefined);
      }
    } finally {
      // A discarded entry holds its queue until its request ends, because the next one could overtake it.
      if (sendsByQueueKey.get(entry.queueKey)?.controller === controller) {
        sendsByQueueKey.delete(entry.queueKey);
        drainQueues();
      }
    }
  }

  function drainQueues(): void {
    const {isOnline, isNetworkRefused} = useConnectionStore.getState();
    if (!isOnline || isNetworkRefused) {
      return;
    }
    for (const entry of selectSendableEntries(getEntries())) {
      const handler = handlers.get(entry.kind);
      if (handler && !sendsByQueueKey.has(entry.queueKey) && !timersByQueueKey.has(entry.queueKey)) {
        void sendEntry(entry, handler);
      }
    }
  }

  return {
    registerHandler: (kind, handler) => void handlers.set(kind.name, handler),

    enqueueEntry(kind, {clientId = nativeServices.cryptography.generateUuid(), ...newEntry}) {
      const dependency = findDependency(getEntries(), newEntry);
      const state = {
        status: dependency?.status ?? 'pending',
        errorCode: dependency?.errorCode,
        errorField: dependency?.errorField,
        attemptCount: 0,
      } as const;
      saveEntries([
        ...getEntries(),
        {...newEntry, ...state, clientId, kind: kind.name, createdAt: new Date().toISOString()},
      ]);
      return clientId;
    },

    replacePayload: ({clientId}, payload) => updateEntries(new Set([clientId]), {payload}),

    retryEntry(clientId) {
      const clientIds = collectDependentIds(getEntries(), findRootId(getEntries(), clientId));
      updateEntries(clientIds, {status: 'pending', attemptCount: 0, errorCode: undefined, errorField: undefined});
    },

    discardEntry(clientId) {
      const clientIds = collectDependentIds(getEntries(), clientId);
      sendsByQueueKey.forEach(send => clientIds.has(send.clientId) && send.controller.abort());
      removeEntries(clientIds);
    },

    async start(user) {
      await store.open();
      // An expired session leaves its entries for the same user only.
      if (store.readValue('ownerId') !== user.id) {
        store.removeValue('entries');
        store.writeValue('ownerId', user.id);
      }
      useOutboxStore.setState({entries: store.readValue<OutboxEntry[]>('entries') ?? []});
      unsubscribe = useConnectionStore.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) {
          clearTimers();
        }
        drainQueues();
      });
      drainQueues();
    },

    stop() {
      unsubscribe?.();
      unsubscribe = undefined;
      clearTimers();
      sendsByQueueKey.forEach(send => send.controller.abort());
      sendsByQueueKey.clear();
      useOutboxStore.setState({entries: []});
    },

    clearData: reason => (reason === 'expiry' ? undefined : store.destroy()),
  };
}
