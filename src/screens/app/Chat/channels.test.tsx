import {screen, waitFor} from '@testing-library/react-native';
import {renderThread, sendText, waitForSocket} from '../../../../test/chatApp';
import {createChatTeam, postMessage} from '../../../../test/chatBackend';
import {fillField, pressButton, pressControl, pressTab, renderApp} from '../../../../test/renderApp';

test('the list shows a new message with its unread count', async () => {
  const {manager, member, channel} = await createChatTeam();
  await waitForSocket(await renderApp(member));
  await pressTab('Chat');

  await postMessage(manager, channel, 'Racking arrived');

  expect(await screen.findByRole('button', {name: /^depot, 1 unread, Amara: Racking arrived/})).toBeOnTheScreen();
});

test('the list names the workspace of a channel whose name another workspace also uses', async () => {
  const {manager} = await createChatTeam();
  const workspace = await manager.post('/workspaces', {name: 'Lyon'});
  await manager.post('/channels', {workspaceId: workspace.id, name: 'depot', memberIds: []});
  await renderApp(manager);

  await pressTab('Chat');

  expect(await screen.findByText('depot · Lyon')).toBeOnTheScreen();
});

async function openNewChannelForm(user) {
  const device = await renderApp(user);
  await pressTab('Chat');
  await pressButton('New conversation');
  await pressButton('Channel');
  return device;
}

test('a manager creates a channel', async () => {
  await openNewChannelForm((await createChatTeam()).manager);

  await fillField('Name', 'launch');
  await pressButton('Members');
  await pressControl('checkbox', 'Jonas Weber');
  await pressButton('Done (1)');
  await pressButton('Create channel');

  expect(await screen.findByRole('heading', {name: '# launch'})).toBeOnTheScreen();
  expect(screen.getByText('2 members')).toBeOnTheScreen();
});

describe('after the response to a new channel is lost', () => {
  async function submitWithLostResponse(manager) {
    const {network} = await openNewChannelForm(manager);
    await fillField('Name', 'launch');
    await pressButton('Members');
    await pressControl('checkbox', 'Jonas Weber');
    await pressButton('Done (1)');
    network.interceptRequests(/^POST \/channels$/, ({dropResponse}) => dropResponse());
    await pressButton('Create channel');
    await screen.findByText(/^Portico cannot be reached/);
  }

  async function listNewChannels(manager) {
    return (await manager.get('/channels')).items.filter(({name}) => name !== 'depot');
  }

  test('creating again makes no second channel', async () => {
    const {manager} = await createChatTeam();
    await submitWithLostResponse(manager);

    await pressButton('Create channel');

    await screen.findByRole('heading', {name: '# launch'});
    expect(await listNewChannels(manager)).toHaveLength(1);
  });

  test('an edited name is applied', async () => {
    const {manager} = await createChatTeam();
    await submitWithLostResponse(manager);
    await fillField('Name', 'opening');

    await pressButton('Create channel');

    await screen.findByRole('heading', {name: '# opening'});
    expect(await listNewChannels(manager)).toMatchObject([{name: 'opening'}]);
  });

  test('a deselected member is removed', async () => {
    const {manager} = await createChatTeam();
    await submitWithLostResponse(manager);
    await pressButton('Members');
    await pressControl('checkbox', 'Jonas Weber');
    await pressButton('Done');

    await pressButton('Create channel');

    await screen.findByRole('heading', {name: '# launch'});
    expect(await listNewChannels(manager)).toMatchObject([{memberIds: [manager.id]}]);
  });

  test('another workspace gets a channel of its own', async () => {
    const {manager} = await createChatTeam();
    const workspace = await manager.post('/workspaces', {name: 'Sales'});
    await submitWithLostResponse(manager);
    await pressButton('Workspace');
    await pressControl('radio', 'Sales');

    await pressButton('Create channel');

    await screen.findByRole('heading', {name: '# launch'});
    expect(await listNewChannels(manager)).toContainEqual(expect.objectContaining({workspaceId: workspace.id}));
  });
});

test.each(['Direct message', 'Channel'])('losing the connection disables "%s" in the open menu', async label => {
  const device = await renderApp((await createChatTeam()).manager);
  await pressTab('Chat');
  await pressButton('New conversation');

  await device.setAirplaneMode(true);

  expect(await screen.findByRole('button', {name: label, disabled: true})).toHaveTextContent(/Needs connection/);
});

test('a member starts a direct message from the directory', async () => {
  const {admin, member} = await createChatTeam();
  await renderApp(member);
  await pressTab('Chat');
  await pressButton('New conversation');

  await pressControl('radio', 'Priya Raman');
  await sendText('Hello Priya');

  await screen.findByLabelText(/^Message from you, sent/);
  expect((await admin.get('/channels')).items).toMatchObject([{kind: 'direct', name: 'Jonas Weber', unreadCount: 1}]);
});

test('a manager renames a channel', async () => {
  await renderThread((await createChatTeam()).manager);
  await pressButton('Channel details');

  await pressButton('Rename channel');
  await fillField('Name', 'lyon');
  await pressButton('Rename');

  expect(await screen.findByText('lyon')).toBeOnTheScreen();
});

test('a manager adds a member', async () => {
  await renderThread((await createChatTeam()).manager);
  await pressButton('Channel details');

  await pressButton('Add members');
  await pressControl('checkbox', 'Priya Raman');
  await pressButton('Add (1)');

  expect(await screen.findByText('3 members')).toBeOnTheScreen();
});

test('the chosen members stay ticked when adding them fails', async () => {
  const {network} = await renderThread((await createChatTeam()).manager);
  network.interceptRequests(/^PUT .*\/members\//, ({respond}) => respond(500, {code: 'internal_error'}));
  await pressButton('Channel details');
  await pressButton('Add members');
  await pressControl('checkbox', 'Priya Raman');

  await pressButton('Add (1)');

  await screen.findByRole('alert');
  expect(screen.getByRole('checkbox', {name: /^Priya Raman/})).toBeChecked();
});

test('a manager removes a member', async () => {
  await renderThread((await createChatTeam()).manager);
  await pressButton('Channel details');

  await pressButton('Jonas Weber');
  await pressButton('Remove from channel');
  await pressButton(/^Remove$/);

  expect(await screen.findByText('1 member')).toBeOnTheScreen();
});

test('leaving a channel returns to a list without it', async () => {
  await renderThread((await createChatTeam()).member);
  await pressButton('Channel details');

  await pressButton('Leave channel');
  await pressButton(/^Leave$/);

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test('the last manager is warned before leaving a channel', async () => {
  await renderThread((await createChatTeam()).manager);
  await pressButton('Channel details');
  await screen.findByText('Jonas Weber');

  await pressButton('Leave channel');

  expect(await screen.findByText(/No manager stays in it/)).toBeOnTheScreen();
});

test('an open thread closes for someone who is removed from its channel', async () => {
  const {manager, member, channel} = await createChatTeam();
  await renderThread(member);

  await manager.delete(`/channels/${channel.id}/members/${member.id}`);

  await waitFor(() => expect(screen.getByText('No longer available')).toBeOnTheScreen());
});
