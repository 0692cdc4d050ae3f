import type {Biometrics} from '../../src/types/nativeServices';

export const browserBiometrics: Biometrics = {
  getEnrolledType: async () => null,
  createGate: async () => 'unavailable',
  unlockGate: async () => 'unavailable',
  removeGate: async () => {},
};
