import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {BiometricResult, Biometrics, BiometricType} from '../types/nativeServices';
import {getErrorCode} from './errorCode';

const GATE_OPTIONS = {service: 'portico.biometric-gate', accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET};

const BIOMETRIC_TYPES: Record<BIOMETRY_TYPE, BiometricType> = {
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
  [BIOMETRY_TYPE.IRIS]: 'iris',
  [BIOMETRY_TYPE.OPTIC_ID]: 'iris',
};

const RESULTS_BY_ERROR_CODE: Record<string, BiometricResult> = {
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'lockout',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'lockout',
  [ERROR_CODE.AUTH_INVALIDATED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'unavailable',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
};

function toFailureResult(error: unknown): BiometricResult {
  return RESULTS_BY_ERROR_CODE[getErrorCode(error)] ?? 'failure';
}

async function getEnrolledType(): Promise<BiometricType | null> {
  const biometryType = await getSupportedBiometryType().catch(() => null);
  return biometryType ? BIOMETRIC_TYPES[biometryType] : null;
}

async function unlockGate(promptTitle: string): Promise<BiometricResult> {
  try {
    const credentials = await getGenericPassword({...GATE_OPTIONS, authenticationPrompt: {title: promptTitle}});
    return credentials ? 'success' : 'unavailable';
  } catch (error) {
    return toFailureResult(error);
  }
}

async function removeGate(): Promise<void> {
  await resetGenericPassword({service: GATE_OPTIONS.service});
}

async function createGate(promptTitle: string): Promise<BiometricResult> {
  // Android cannot gate an item unless a strong biometric is enrolled.
  if (!(await getEnrolledType())) {
    return 'unavailable';
  }
  try {
    // Android would reuse the previous gate's key, which the OS may have invalidated.
    await removeGate();
    await setGenericPassword('gate', 'unlocked', {
      ...GATE_OPTIONS,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
      authenticationPrompt: {title: promptTitle},
    });
  } catch (error) {
    return toFailureResult(error);
  }
  // Android prompts for the write. iOS prompts, and asks for the Face ID permission, only for a read.
  return Platform.OS === 'ios' ? unlockGate(promptTitle) : 'success';
}

export const biometrics: Biometrics = {getEnrolledType, createGate, unlockGate, removeGate};
