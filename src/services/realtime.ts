import {AppState} from 'react-native';
import {io} from 'socket.io-client';
import {shallow} from 'zustand/shallow';
import {REQUEST_TIMEOUT_MS, sendAuthorised} from '../api/client';
import {parseErrorResponse} from '../api/errorResponse';
import {useConnectionStore} from '../stores/useConnectionStore';
import type {Unsubscribe} from '../types/nativeServices';
import {getBackoffDelayMs} from '../utils/backoff';
import type {SessionService} from './sessionService';

/** Owns the socket. Events arrive at most once, so each `onConnect` listener catches up over REST. */
export interface Realtime extends SessionService {
  isConnected(): boolean;
  onConnect(listener: () => void): Unsubscribe;
  onDisconnect(listener: () => void): Unsubscribe;
  onEvent<Payload>(eventName: string, listener: (payload: Payload) => void): Unsubscribe;
  emitEvent(eventName: string, payload: object): void;
  /** Replaces a connection that has stopped answering. */
  reconnectSocket(): void;
}

export function createRealtime(serverUrl: string): Realtime {
  // Reconnection is ours, because each attempt may first need a token refresh.
  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
  });
  let subscriptions: Unsubscribe[] = [];
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let cancelHandshake: (() => void) | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isConnecting = false;

  function addListener<Payload>(eventName: string, listener: (payload: Payload) => void): Unsubscribe {
    socket.on(eventName, listener);
    return () => socket.off(eventName, listener);
  }

  function shouldConnect(): boolean {
    const {isOnline, isNetworkRefused} = useConnectionStore.getState();
    return isRunning && isOnline && !isNetworkRefused && AppState.currentState !== 'background';
  }

  function sendHandshake(token: string): Promise<void> {
    if (!shouldConnect()) {
      return Promise.resolve();
    }
    const listeners: Unsubscribe[] = [];
    return new Promise<void>((resolve, reject) => {
      cancelHandshake = resolve;
      listeners.push(addListener('connect', resolve));
      listeners.push(addListener<{data?: unknown}>('connect_error', error => reject(parseErrorResponse(error.data))));
      listeners.push(addListener('disconnect', () => reject(parseErrorResponse(undefined))));
      socket.auth = {token};
      socket.connect();
    }).finally(() => listeners.forEach(unsubscribe => unsubscribe()));
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (shouldConnect() && !socket.connected) {
      reconnectTimer = setTimeout(updateConnection, getBackoffDelayMs(failureCount));
    }
  }

  async function connectSocket(): Promise<void> {
    isConnecting = true;
    try {
      await sendAuthorised(sendHandshake);
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isConnecting = false;
    scheduleReconnect();
  }

  function updateConnection(): void {
    clearTimeout(reconnectTimer);
    if (!shouldConnect()) {
      cancelHandshake?.();
      socket.disconnect();
    } else if (!socket.connected && !isConnecting) {
      void connectSocket();
    }
  }

  socket.on('disconnect', scheduleReconnect);

  return {
    isConnected: () => socket.connected,
    onConnect: listener => addListener('connect', listener),
    onDisconnect: listener => addListener('disconnect', listener),
    onEvent: addListener,
    reconnectSocket: () => void socket.disconnect(),
    emitEvent(eventName, payload) {
      // Socket.IO would buffer the event and send it on the next connection, which may be another user's.
      if (socket.connected) {
        socket.emit(eventName, payload);
      }
    },
    start() {
      isRunning = true;
      const appStateSubscription = AppState.addEventListener('change', updateConnection);
      // Each failed handshake starts a reachability check. A result that changes nothing must not skip the backoff.
      const unsubscribeFromConnection = useConnectionStore.subscribe(
        (state, previousState) => !shallow(state, previousState) && updateConnection(),
      );
      subscriptions = [unsubscribeFromConnection, () => appStateSubscription.remove()];
      reconnectTimer = setTimeout(updateConnection, 0);
    },
    stop() {
      isRunning = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
      updateConnection();
    },
  };
}
