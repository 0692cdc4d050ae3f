import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from './renderApp';

export async function submitDomain({email}) {
  await fillField('Organisation domain', email);
  await pressButton('Continue');
}

export async function submitPassword(user) {
  await submitDomain(user);
  await fillField('Password', user.password);
  await pressButton('Sign in');
}

export async function submitMfaCode(mfaCode, label = 'Verification code') {
  await fillField(label, mfaCode);
  await pressButton('Verify');
}

export const findHomeTab = () => screen.findByRole('tab', {name: /^Home/});
export const queryHomeTab = () => screen.queryByRole('tab', {name: /^Home/});

/** Gives `device` a fingerprint. The returned spy decides the result of each unlock prompt. */
export function enrolFingerprint({nativeServices: {biometrics}}) {
  jest.spyOn(biometrics, 'getEnrolledType').mockResolvedValue('fingerprint');
  return jest.spyOn(biometrics, 'unlockGate').mockResolvedValue('failure');
}
