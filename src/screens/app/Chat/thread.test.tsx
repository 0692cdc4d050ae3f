import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  getListedMessages,
  navigateToThread,
  openMessageActions,
  renderThread,
  sendText,
} from '../../../../test/chatApp';
import {createChatTeam, postMessage, postMessages} from '../../../../test/chatBackend';
import {createDevice, fillField, openLink, pressButton, pressControl, renderApp} from '../../../../test/renderApp';

async function renderThreadWithMessage(authorKey, body) {
  const team = await createChatTeam();
  await postMessage(team[authorKey], team.channel, body);
  return {...team, device: await renderThread(team.member)};
}

test('a colleague picked from the suggestions gets a mention', async () => {
  const {manager, member} = await createChatTeam();
  await renderThread(member);

  await fillField('Message', 'Over to you, @ama');
  await pressButton('Tag Amara Diallo');
  await pressButton('Send');

  await screen.findByLabelText(/^Message from you, sent/);
  expect((await manager.get('/notifications')).items).toMatchObject([{kind: 'mention'}]);
});

test('a draft survives a restart', async () => {
  const device = await renderThread((await createChatTeam()).member);
  await fillField('Message', 'Half a thought');

  await device.launchApp();
  await navigateToThread();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('a marker precedes the first unread message', async () => {
  const {manager, member, channel} = await createChatTeam();
  await postMessages(manager, channel, 3);
  await member.put(`/channels/${channel.id}/read`, {sequence: 1});

  await renderThread(member);

  expect(await screen.findByTestId('message-2')).toHaveTextContent(/^New messages/);
  expect(screen.getAllByText('New messages')).toHaveLength(1);
});

test('a link in a message opens', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderThreadWithMessage('manager', 'See https://example.com/plan.');

  await pressControl('link', 'https://example.com/plan');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/plan');
});

test('a message is a button that opens its actions', async () => {
  await renderThreadWithMessage('manager', 'Lease signed');

  await pressButton(/Lease signed/);

  expect(await screen.findByRole('button', {name: 'Reply'})).toBeOnTheScreen();
});

test("a message's actions open its link", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderThreadWithMessage('manager', 'Compare www.example.com/rates with www.example.com/terms');
  await openMessageActions(/^Compare/);

  await pressButton('https://www.example.com/terms');

  expect(openUrl).toHaveBeenLastCalledWith('https://www.example.com/terms');
});

test("a reply's actions lead to the quoted message", async () => {
  const {manager, member, channel} = await createChatTeam();
  const question = await postMessage(member, channel, 'Who has the keys?');
  await postMessage(manager, channel, 'I do', {replyToId: question.id});
  await renderThread(member);
  await openMessageActions('I do');

  await pressButton('Show quoted message');

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/^Who has the keys/);
});

test('offline, a quote of a message that is not cached says so', async () => {
  const {member, channel} = await createChatTeam();
  const question = await postMessage(member, channel, 'Who has the keys?');
  await postMessages(member, channel, 50);
  await postMessage(member, channel, 'Anyone?', {replyToId: question.id});
  const device = await createDevice(member);
  device.network.interceptRequests(/beforeSequence/, () => {}, Infinity);
  await device.launchApp();
  await navigateToThread();
  await openMessageActions('Anyone?');
  await device.setAirplaneMode(true);

  await pressButton('Show quoted message');

  expect(device.toastMessages).toContain('That message is not available offline.');
});

test('a reply quotes its message', async () => {
  await renderThreadWithMessage('manager', 'Who has the keys?');
  await openMessageActions('Who has the keys?');

  await pressButton('Reply');
  await sendText('I do');

  await screen.findByLabelText(/^Message from you, sent/);
  expect(screen.getByLabelText('In reply to Amara Diallo: Who has the keys?')).toBeOnTheScreen();
});

test('a reaction appears under its message', async () => {
  await renderThreadWithMessage('manager', 'Lease signed');
  await openMessageActions('Lease signed');

  await pressControl('checkbox', 'Celebrate');

  expect(await screen.findByRole('checkbox', {name: 'Celebrate, 1 reaction'})).toBeChecked();
});

test('a message can be copied', async () => {
  const {device} = await renderThreadWithMessage('manager', 'Gate code 4711');
  const copyText = jest.spyOn(device.nativeServices.clipboard, 'copyText');
  await openMessageActions('Gate code 4711');

  await pressButton('Copy text');

  expect(copyText).toHaveBeenCalledWith('Gate code 4711');
});

test('an edit changes the message without losing the draft', async () => {
  await renderThreadWithMessage('member', 'Dock 3');
  await fillField('Message', 'Another thought');
  await openMessageActions('Dock 3');

  await pressButton('Edit');
  await fillField('Message', 'Dock 4');
  await pressButton('Save');

  expect(await screen.findByText('Dock 4')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('Another thought')).toBeOnTheScreen();
});

test('a deleted message leaves a placeholder', async () => {
  await renderThreadWithMessage('member', 'Wrong channel');
  await openMessageActions('Wrong channel');

  await pressButton('Delete');
  await pressButton('Delete message');

  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
});

test('a deleted message is no longer marked as edited', async () => {
  const {manager, member, channel} = await createChatTeam();
  const message = await postMessage(manager, channel, 'Dock 3');
  await manager.patch(`/messages/${message.id}`, {body: 'Dock 4'});
  await manager.delete(`/messages/${message.id}`);

  await renderThread(member);

  expect(await screen.findByTestId('message-1')).not.toHaveTextContent(/Edited/);
});

describe('a thread opened at an old message', () => {
  beforeEach(async () => {
    const {manager, member, channel} = await createChatTeam();
    await postMessages(manager, channel, 90);
    await renderApp(member);
    await openLink(`portico://channels/${channel.id}?sequence=35`);
    await screen.findByText('Message 35');
  });

  test('highlights that message', () => {
    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(/^Message 35/);
  });

  test('pages in both directions', async () => {
    expect(getListedMessages()).toHaveLength(50);

    await fireEvent(screen.getByTestId('message-list'), 'startReached');
    await fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitFor(() => expect(getListedMessages()).toHaveLength(90));
  });
});
