import {act, screen} from '@testing-library/react-native';
import {navigateToThread, sendText} from '../../../test/chatApp';
import {createChatTeam} from '../../../test/chatBackend';
import {getQueryClient, renderAppOffline} from '../../../test/offline';
import {pressButton} from '../../../test/renderApp';

async function corruptCache() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => getQueryClient().setQueriesData({queryKey: ['workspace']}, () => 'not a list'));
}

test('the app starts again once a cache that fails every start is cleared', async () => {
  await renderAppOffline((await createChatTeam()).member);
  await corruptCache();
  await pressButton('Restart Portico');

  await pressButton('Clear saved records and restart');

  expect(await screen.findByRole('tab', {name: /^Home/})).toBeOnTheScreen();
});

test('clearing the cache after a failed restart keeps unsent changes', async () => {
  await renderAppOffline((await createChatTeam()).member);
  await navigateToThread();
  await sendText('Boarding');
  await corruptCache();
  await pressButton('Restart Portico');

  await pressButton('Clear saved records and restart');

  expect(await screen.findByText('1 waiting to be sent')).toBeOnTheScreen();
});
