import type {CurrentUser} from '../api/generated';
import type {SessionEndReason} from '../stores/useSessionStore';

/** A service that runs while a user is signed in. */
export interface SessionService {
  /** Loads what the service stored. It must not wait for the network, because the first screen waits for it. */
  start?(user: CurrentUser): void | Promise<void>;
  /** Cancels timers and subscriptions, and forgets what it holds in memory. */
  stop?(): void;
  /** Removes what the service stored on the device. Also called at a launch without a session. */
  clearData?(reason: SessionEndReason): void | Promise<void>;
}
