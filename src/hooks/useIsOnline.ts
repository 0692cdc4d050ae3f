import {useConnectionStore} from '../stores/useConnectionStore';

export const NEEDS_CONNECTION_LABEL = 'Needs connection';

/** The `offlineNote` of a screen whose data is not stored and whose changes are not queued. */
export const RECONNECT_NOTE = 'Reconnect to make changes';

export function useIsOnline(): boolean {
  return useConnectionStore(state => state.isOnline);
}

/** Whether a control with the `needsConnection` prop is disabled now. */
export function useIsConnectionMissing(needsConnection = false): boolean {
  return useConnectionStore(state => needsConnection && !state.isOnline);
}
