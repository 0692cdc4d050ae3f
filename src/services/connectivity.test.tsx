import {screen} from '@testing-library/react-native';
import {createTestTeam} from '../../test/backend';
import {getQueryClient, renderAppOffline, waitForPrefetch} from '../../test/offline';
import {waitForRemoval} from '../../test/planningScreens';
import {createDevice, renderApp} from '../../test/renderApp';

function sendPortalPage({response}) {
  response.writeHead(200, {'Content-Type': 'text/html'}).end('<html>Accept the terms</html>');
}

test('the app is online when the server responds on a network that the OS reports as unreachable', async () => {
  const device = await createDevice((await createTestTeam()).member);
  device.setConnected(false);

  await device.launchApp();

  await screen.findByText('Nothing is due');
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test.each([
  ['the server is down', ({response}) => response.destroy()],
  ['a captive portal answers', sendPortalPage],
])('the app is offline on a connected network when %s', async (_title, handleRequest) => {
  const device = await createDevice((await createTestTeam()).member);
  device.network.interceptRequests(/./, handleRequest, Infinity);

  await device.launchApp();

  expect(await screen.findByText(/^Offline/)).toBeVisible();
});

test("a captive portal's page does not replace cached data", async () => {
  const device = await renderApp((await createTestTeam()).member);
  await waitForPrefetch(device);
  device.network.interceptRequests(/./, sendPortalPage, Infinity);

  void getQueryClient().invalidateQueries();

  await screen.findByText(/^Offline/);
  expect(screen.getByText('Nothing is due')).toBeVisible();
});

test('the app returns online without a report from the OS', async () => {
  const device = await renderAppOffline((await createTestTeam()).member);

  device.network.setAvailable(true);

  await waitForRemoval(/^Offline/);
});
