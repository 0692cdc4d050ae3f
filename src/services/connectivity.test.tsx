import {screen} from '@testing-library/react-native';
import {createTestTeam} from '../../test/backend';
import {renderAppOffline} from '../../test/offline';
import {waitForRemoval} from '../../test/planningScreens';
import {createDevice} from '../../test/renderApp';

test('the app is online when the server responds on a network that the OS reports as unreachable', async () => {
  const device = await createDevice((await createTestTeam()).member);
  device.setConnected(false);

  await device.launchApp();

  await screen.findByText('Nothing is due');
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test.each([
  ['the server is down', ({response}) => response.destroy()],
  ['a captive portal answers', ({response}) => response.writeHead(511).end('<html>Accept the terms</html>')],
])('the app is offline on a connected network when %s', async (_title, handleRequest) => {
  const device = await createDevice((await createTestTeam()).member);
  device.network.interceptRequests(/./, handleRequest, Infinity);

  await device.launchApp();

  expect(await screen.findByText(/^Offline/)).toBeVisible();
});

test("a captive portal's page does not replace cached data", async () => {
  const device = await renderAppOffline((await createTestTeam()).member);
  device.network.interceptRequests(/./, ({response}) => response.end('<html>Accept the terms</html>'), Infinity);
  await device.setAirplaneMode(false);

  await device.launchApp();

  await screen.findByText(/^Offline/);
  expect(screen.getByText('Nothing is due')).toBeVisible();
});

test('the app returns online without a report from the OS', async () => {
  const device = await renderAppOffline((await createTestTeam()).member);

  device.network.setAvailable(true);

  await waitForRemoval(/^Offline/);
});
