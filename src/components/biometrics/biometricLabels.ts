import type {BiometricResult, BiometricType} from '../../types/nativeServices';
import type {IconName} from '../primitives/Icon';

interface BiometricLabel {
  icon: IconName;
  /** Follows "your". */
  noun: string;
}

const BIOMETRIC_LABELS: Record<BiometricType, BiometricLabel> = {
  face: {icon: 'face-recognition', noun: 'face'},
  fingerprint: {icon: 'fingerprint', noun: 'fingerprint'},
  iris: {icon: 'eye-outline', noun: 'iris'},
};

export const ENABLE_FAILURE_MESSAGES: Record<Exclude<BiometricResult, 'success'>, string> = {
  failure: 'The scan was not completed, so biometric unlock is still off.',
  lockout: 'Your device has paused scanning after too many attempts. Try again later.',
  unavailable: 'Biometric unlock is not available. Check the settings of your device.',
};

export function getBiometricLabel(enrolledType: BiometricType | null | undefined): BiometricLabel {
  return enrolledType ? BIOMETRIC_LABELS[enrolledType] : {icon: 'fingerprint', noun: 'face or fingerprint'};
}
