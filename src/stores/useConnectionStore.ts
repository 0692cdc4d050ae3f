import {create} from 'zustand';

interface ConnectionState {
  /** Whether the server is reachable. */
  isOnline: boolean;
  /** Whether the server has refused this network with `ip_not_allowed`. */
  isNetworkRefused: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({isOnline: true, isNetworkRefused: false}));
