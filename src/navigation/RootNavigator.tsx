import type {ReactElement} from 'react';
import {CurrentUserContext} from '../hooks/useCurrentUser';
import LaunchScreen from '../screens/auth/LaunchScreen';
import {useSessionStore} from '../stores/useSessionStore';
import AuthNavigator from './AuthNavigator';
import LockBoundary from './LockBoundary';
import SignedInNavigator from './SignedInNavigator';

export default function RootNavigator(): ReactElement {
  const status = useSessionStore(state => state.status);
  const user = useSessionStore(state => state.user);
  if (status === 'signed_in' && user) {
    return (
      <CurrentUserContext value={user}>
        <LockBoundary key={user.id}>
          <SignedInNavigator />
        </LockBoundary>
      </CurrentUserContext>
    );
  }
  return status === 'restoring' ? <LaunchScreen /> : <AuthNavigator />;
}
