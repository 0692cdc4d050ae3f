import {useState, type ReactElement} from 'react';
import UnlockScreen from '../screens/auth/UnlockScreen';
import {useLockStore} from '../stores/useLockStore';
import AuthNavigator from './AuthNavigator';

/** Biometric unlock while attempts remain, and otherwise the full sign-in. */
export default function UnlockNavigator(): ReactElement {
  const canPrompt = useLockStore(state => state.remainingAttemptCount > 0);
  const [isSignInChosen, setIsSignInChosen] = useState(false);
  if (canPrompt && !isSignInChosen) {
    return <UnlockScreen onSignIn={() => setIsSignInChosen(true)} />;
  }
  return <AuthNavigator onCancel={canPrompt ? () => setIsSignInChosen(false) : undefined} />;
}
