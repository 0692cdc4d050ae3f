import {useConnectionStore} from '../stores/useConnectionStore';

export const NEEDS_CONNECTION_LABEL = 'Needs connection';

export function useIsOnline(): boolean {
  return useConnectionStore(state => state.isOnline);
}

/** Whether a control with the `needsConnection` prop is disabled now. */
export function useIsConnectionMissing(needsConnection = false): boolean {
  return useConnectionStore(state => needsConnection && !state.isOnline);
}
