import type {ReactElement} from 'react';
import {ENABLE_FAILURE_MESSAGES, getBiometricLabel} from '../../components/biometrics/biometricLabels';
import SignInLayout from '../../components/layout/SignInLayout';
import Notice from '../../components/primitives/Notice';
import {useEnableBiometrics, useEnrolledBiometricType} from '../../hooks/queries/biometrics';
import {dismissBiometricOffer} from '../../stores/useLockStore';
import SignInButton from './SignInButton';
import SignInLink from './SignInLink';

export default function BiometricOfferScreen(): ReactElement {
  const {icon, noun} = getBiometricLabel(useEnrolledBiometricType());
  const {mutate: enableBiometrics, data: result, isPending} = useEnableBiometrics();
  return (
    <SignInLayout
      icon={icon}
      title="Turn on biometric unlock?"
      message={`Portico will lock itself when you are away, and open with your ${noun}.`}>
      {result && result !== 'success' && <Notice tone="warning" message={ENABLE_FAILURE_MESSAGES[result]} />}
      <SignInButton label="Turn on" isLoading={isPending} onPress={enableBiometrics} />
      <SignInLink label="Not now" onPress={dismissBiometricOffer} />
    </SignInLayout>
  );
}
