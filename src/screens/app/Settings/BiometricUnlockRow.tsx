import type {ReactElement} from 'react';
import {ENABLE_FAILURE_MESSAGES, getBiometricLabel} from '../../../components/biometrics/biometricLabels';
import IconDisc from '../../../components/primitives/IconDisc';
import SwitchRow from '../../../components/primitives/SwitchRow';
import {useDisableBiometrics, useEnableBiometrics, useEnrolledBiometricType} from '../../../hooks/queries/biometrics';
import {useNativeServices} from '../../../hooks/useAppServices';
import {useLockStore} from '../../../stores/useLockStore';

export default function BiometricUnlockRow(): ReactElement {
  const {toast} = useNativeServices();
  const isEnabled = useLockStore(state => state.isEnabled);
  const enrolledType = useEnrolledBiometricType();
  const enableBiometrics = useEnableBiometrics();
  const disableBiometrics = useDisableBiometrics();
  const {icon, noun} = getBiometricLabel(enrolledType);
  const isUnavailable = enrolledType === null && !isEnabled;

  function toggleBiometrics(): void {
    if (isEnabled) {
      disableBiometrics.mutate();
    } else {
      enableBiometrics.mutate(undefined, {
        onSuccess: result => result !== 'success' && toast.showMessage(ENABLE_FAILURE_MESSAGES[result]),
      });
    }
  }

  return (
    <SwitchRow
      title="Biometric unlock"
      caption={
        isUnavailable
          ? "Set up a fingerprint or face in your device's settings first"
          : `Lock Portico with your ${noun}`
      }
      leading={<IconDisc icon={icon} />}
      value={isEnabled}
      isDisabled={isUnavailable || enableBiometrics.isPending}
      onChange={toggleBiometrics}
    />
  );
}
