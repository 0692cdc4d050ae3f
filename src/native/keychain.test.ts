import {Platform} from 'react-native';
import {getGenericPassword, getSupportedBiometryType, setGenericPassword} from 'react-native-keychain';
import {biometrics} from './biometrics';
import {secureStore} from './secureStore';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    getSupportedBiometryType: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

beforeEach(() => {
  setGenericPassword.mockReset();
  getGenericPassword.mockReset().mockResolvedValue({password: 'stored value'});
  getSupportedBiometryType.mockResolvedValue('Fingerprint');
});

describe('secureStore', () => {
  test('returns null for a missing item', async () => {
    getGenericPassword.mockResolvedValue(false);

    expect(await secureStore.getItem('tokens')).toBeNull();
  });

  test('stores an item ungated, for this device only', async () => {
    await secureStore.setItem('tokens', 'value');

    expect(setGenericPassword).toHaveBeenCalledWith('tokens', 'value', {
      service: 'portico.tokens',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});

describe('biometrics', () => {
  test.each([
    ['FaceID', 'face'],
    ['TouchID', 'fingerprint'],
    ['Iris', 'iris'],
    [null, null],
  ])('translates the biometry type %s to %s', async (biometryType, expected) => {
    getSupportedBiometryType.mockResolvedValue(biometryType);

    expect(await biometrics.getEnrolledType()).toBe(expected);
  });

  test.each([
    ['E_AUTH_CANCELED', 'failure'],
    ['E_AUTH_ERROR', 'failure'],
    ['E_INTERNAL_ERROR', 'failure'],
    ['E_BIOMETRIC_LOCKOUT', 'lockout'],
    ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockout'],
    ['E_AUTH_INVALIDATED', 'unavailable'],
    ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
  ])('translates the error %s to %s', async (code, expected) => {
    getGenericPassword.mockRejectedValue({code});

    expect(await biometrics.unlockGate('Unlock')).toBe(expected);
  });

  test('reports a missing gate as unavailable', async () => {
    getGenericPassword.mockResolvedValue(false);

    expect(await biometrics.unlockGate('Unlock')).toBe('unavailable');
  });

  test('stores no gate without an enrolled biometric', async () => {
    getSupportedBiometryType.mockResolvedValue(null);

    expect(await biometrics.createGate('Turn on')).toBe('unavailable');
    expect(setGenericPassword).not.toHaveBeenCalled();
  });

  test('reports a cancelled write of the gate as a failure', async () => {
    setGenericPassword.mockRejectedValue({code: 'E_AUTH_CANCELED'});

    expect(await biometrics.createGate('Turn on')).toBe('failure');
  });

  test('reads a new gate back only where the write does not prompt', async () => {
    expect(await biometrics.createGate('Turn on')).toBe('success');
    expect(getGenericPassword).toHaveBeenCalledTimes(Platform.select({ios: 1, android: 0}));
  });
});
