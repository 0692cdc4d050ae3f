import {screen} from '@testing-library/react-native';
import {openAdminScreen} from '../../../../../test/admin';
import {fillField, pressButton} from '../../../../../test/renderApp';

async function createApiKey() {
  const {device} = await openAdminScreen('API keys');
  await pressButton('New API key');
  await fillField('Name', 'Accounting');
  await pressButton('Create key');
  return device;
}

test('a new API key can be copied', async () => {
  const {nativeServices} = await createApiKey();
  const copyText = jest.spyOn(nativeServices.clipboard, 'copyText');

  await pressButton('Copy key');

  expect(copyText).toHaveBeenCalledWith(screen.getByText(/^portico_/).props.children);
});

test('an API key can be revoked', async () => {
  await createApiKey();
  await pressButton('Done');

  await pressButton('Revoke Accounting');
  await pressButton('Revoke key');

  expect(await screen.findByText('Revoked')).toBeVisible();
});
