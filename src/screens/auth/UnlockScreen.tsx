import {useEffect, type ReactElement} from 'react';
import {getBiometricLabel} from '../../components/biometrics/biometricLabels';
import SignInLayout from '../../components/layout/SignInLayout';
import Notice from '../../components/primitives/Notice';
import {useEnrolledBiometricType, useUnlockApp} from '../../hooks/queries/biometrics';
import {MAX_UNLOCK_ATTEMPT_COUNT, useLockStore} from '../../stores/useLockStore';
import {formatCount} from '../../utils/text';
import SignInButton from './SignInButton';
import SignInLink from './SignInLink';

interface UnlockScreenProps {
  onSignIn: () => void;
}

export default function UnlockScreen({onSignIn}: UnlockScreenProps): ReactElement {
  const {icon, noun} = getBiometricLabel(useEnrolledBiometricType());
  const remainingAttemptCount = useLockStore(state => state.remainingAttemptCount);
  const isCovered = useLockStore(state => state.isCovered);
  const {mutate: unlockApp, isIdle, isPending} = useUnlockApp();

  // The first prompt needs no press. It waits for the foreground, because the OS would fail it before that.
  useEffect(() => {
    if (isIdle && !isCovered) {
      unlockApp();
    }
  }, [isIdle, isCovered, unlockApp]);

  return (
    <SignInLayout icon={icon} title="Portico is locked" message={`Use your ${noun} to continue.`}>
      {remainingAttemptCount < MAX_UNLOCK_ATTEMPT_COUNT && (
        <Notice
          tone="warning"
          message={`${formatCount(remainingAttemptCount, 'attempt')} left before you need to sign in again.`}
        />
      )}
      <SignInButton label="Unlock" isLoading={isPending} onPress={unlockApp} />
      <SignInLink label="Sign in instead" onPress={onSignIn} />
    </SignInLayout>
  );
}
