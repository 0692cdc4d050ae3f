import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useLockStore} from '../../stores/useLockStore';
import type {BiometricResult, BiometricType} from '../../types/nativeServices';
import {useAppServices, useNativeServices} from '../useAppServices';
import type {ServerMutation} from './useServerMutation';

/** Undefined until the OS has answered. It is read again on a return from the system settings. */
export function useEnrolledBiometricType(): BiometricType | null | undefined {
  const {biometrics} = useNativeServices();
  const isCovered = useLockStore(state => state.isCovered);
  const [enrolledType, setEnrolledType] = useState<BiometricType | null>();
  useEffect(() => {
    biometrics.getEnrolledType().then(setEnrolledType, () => setEnrolledType(null));
  }, [biometrics, isCovered]);
  return enrolledType;
}

export function useEnableBiometrics(): ServerMutation<BiometricResult> {
  return useMutation({mutationFn: useAppServices().appLock.enableBiometrics});
}

export function useDisableBiometrics(): ServerMutation<void> {
  return useMutation({mutationFn: useAppServices().appLock.disableBiometrics});
}

export function useUnlockApp(): ServerMutation<void> {
  return useMutation({mutationFn: useAppServices().appLock.unlockApp});
}
