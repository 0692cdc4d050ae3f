import {create} from 'zustand';
import type {CurrentUser} from '../api/generated';

export type SessionEndReason = 'sign_out' | 'expiry' | 'revocation';

interface SessionState {
  status: 'restoring' | 'signed_out' | 'signed_in';
  user: CurrentUser | null;
  deviceId: string | null;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  user: null,
  deviceId: null,
  endReason: null,
}));
