import {screen, waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {createTestTeam} from '../../../test/backend';
import {waitForSocket} from '../../../test/chatApp';
import {openFeature} from '../../../test/planningScreens';
import {fillField, openLink, pressButton, renderApp} from '../../../test/renderApp';

async function openMissingTask() {
  const device = await renderApp((await createTestTeam()).member);
  await waitForSocket(device);
  await openLink(`portico://tasks/${randomUUID()}`);
  await screen.findByText('No longer available');
  return device;
}

test('"No longer available" stays while the item is fetched again', async () => {
  const device = await openMissingTask();
  const heldRequests = [];
  device.network.interceptRequests(/^GET \/tasks\//, request => heldRequests.push(request));

  device.network.dropConnections();

  await waitFor(() => expect(heldRequests).toHaveLength(1));
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('a form keeps its text while the network is refused', async () => {
  const {manager, member, workspace} = await createTestTeam();
  const device = await renderApp(member);
  await waitForSocket(device);
  await openFeature('Tasks');
  await pressButton('New task');
  await fillField('Title', 'Count stock');
  device.network.interceptRequests(/^GET \/workspaces/, ({respond}) =>
    respond(403, {code: 'ip_not_allowed', message: 'ip is not in ipAllowList'}),
  );
  await manager.patch(`/workspaces/${workspace.id}`, {name: 'Logistics'});
  await screen.findByText('Your network is not allowed by your organisation');

  await pressButton('Retry');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Count stock');
});
