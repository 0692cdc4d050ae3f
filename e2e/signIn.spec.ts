import {createTestTeam, receiveMailedCode} from '../test/backend';
import {createSsoTeam} from '../test/signInFactors';
import {expect, fillField, pressButton, submitPassword, test} from './fixtures';

const getHomeTab = page => page.getByRole('tab', {name: 'Home'});

for (const [protocolName, ssoType] of Object.entries({SAML: 'saml', 'OpenID Connect': 'oauth'})) {
  test(`after signing in through ${protocolName}, Home opens only with a valid MFA code`, async ({openDevice}) => {
    const {member} = await createSsoTeam(ssoType, {mfaRequired: true});
    const {page} = await openDevice();
    await fillField(page, 'Organisation domain', member.email);
    await pressButton(page, 'Continue');
    const providerPage = page.getByTitle('Sign-in page').contentFrame();
    await fillField(providerPage, 'E-mail address', member.email);
    await fillField(providerPage, 'Password', member.password);
    await pressButton(providerPage, 'Sign in');

    await fillField(page, 'Verification code', '12345');
    await pressButton(page, 'Verify');
    await expect(page.getByRole('alert')).toContainText('That code is not right');
    await expect(getHomeTab(page)).toBeHidden();

    await fillField(page, 'Verification code', await receiveMailedCode(member.email));
    await pressButton(page, 'Verify');
    await expect(getHomeTab(page)).toBeVisible();
  });
}

async function restartWithBiometricUnlock(openDevice) {
  const {page} = await openDevice();
  await page.goto(`${page.url()}?biometrics=fingerprint`);
  await submitPassword(page, (await createTestTeam()).member);
  await pressButton(page, 'Turn on');
  await pressButton(page, 'Matching scan');
  await expect(getHomeTab(page)).toBeVisible();
  await page.reload();
  return page;
}

test('a matching scan unlocks the app after a restart', async ({openDevice}) => {
  const page = await restartWithBiometricUnlock(openDevice);

  await pressButton(page, 'Matching scan');

  await expect(getHomeTab(page)).toBeVisible();
});

test('three failed scans after a restart lead to the full sign-in', async ({openDevice}) => {
  const page = await restartWithBiometricUnlock(openDevice);

  for (const buttonName of ['Failed scan', 'Unlock', 'Failed scan', 'Unlock', 'Failed scan']) {
    await pressButton(page, buttonName);
  }

  await expect(page.getByRole('textbox', {name: 'Organisation domain'})).toBeVisible();
  await expect(getHomeTab(page)).toBeHidden();
});
