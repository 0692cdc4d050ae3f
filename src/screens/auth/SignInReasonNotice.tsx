import type {ReactElement} from 'react';
import {ERROR_MESSAGES} from '../../api/errorMessages';
import Notice from '../../components/primitives/Notice';
import {useLockStore} from '../../stores/useLockStore';
import {useSessionStore, type SessionEndReason} from '../../stores/useSessionStore';

const LOCKED_MESSAGE =
  'Sign in again to unlock Portico. If someone else signs in, your data is removed from this device.';

const END_REASON_MESSAGES: Partial<Record<SessionEndReason, string>> = {
  expiry: ERROR_MESSAGES.unauthenticated,
  revocation: ERROR_MESSAGES.device_revoked,
};

/** Says why a user who did not sign out has to sign in. */
export default function SignInReasonNotice(): ReactElement | null {
  const isLocked = useLockStore(state => state.isLocked);
  const endReason = useSessionStore(state => state.endReason);
  const message = isLocked ? LOCKED_MESSAGE : endReason && END_REASON_MESSAGES[endReason];
  return message ? <Notice tone="warning" message={message} /> : null;
}
