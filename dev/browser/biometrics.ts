import type {BiometricResult, Biometrics, BiometricType} from '../../src/types/nativeServices';
import {openDialog} from './dialog';

const BIOMETRIC_TYPES: BiometricType[] = ['face', 'fingerprint', 'iris'];
const SCAN_LABELS = {success: 'Matching scan', failure: 'Failed scan', lockout: 'Lockout'};

// `?biometrics=` selects what is enrolled. The built preview, which the end-to-end tests open, defaults to nothing.
const defaultType = import.meta.env.DEV ? 'fingerprint' : 'none';
const selectedType = new URLSearchParams(location.search).get('biometrics') ?? defaultType;
const enrolledType = BIOMETRIC_TYPES.find(type => type === selectedType) ?? null;

async function promptForScan(promptTitle: string): Promise<BiometricResult> {
  if (!enrolledType) {
    return 'unavailable';
  }
  const result = await openDialog(`Simulated prompt: ${promptTitle}`, SCAN_LABELS).returnValue;
  return result === 'success' || result === 'lockout' ? result : 'failure';
}

export const browserBiometrics: Biometrics = {
  getEnrolledType: async () => enrolledType,
  createGate: promptForScan,
  unlockGate: promptForScan,
  removeGate: async () => {},
};
