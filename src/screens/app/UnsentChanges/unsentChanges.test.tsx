import {screen} from '@testing-library/react-native';
import {attachFile, navigateToThread, sendText} from '../../../../test/chatApp';
import {createChatTeam, listServerMessages} from '../../../../test/chatBackend';
import {uploadTestDocument} from '../../../../test/documents';
import {renderAppOffline} from '../../../../test/offline';
import {openFeature} from '../../../../test/planningScreens';
import {fillField, pressButton, pressTab} from '../../../../test/renderApp';

async function renderTeamOffline() {
  const team = await createChatTeam();
  return {...team, device: await renderAppOffline(team.member)};
}

/** Ends on Home, still offline. */
async function enqueueMessage() {
  const team = await renderTeamOffline();
  await navigateToThread();
  await sendText('Boarding now');
  await team.device.launchApp();
  return team;
}

async function openMessageWithFile(fileName) {
  const {device} = await renderTeamOffline();
  await navigateToThread();
  await attachFile(device, fileName);
  await sendText('See attached');
  await pressButton(/1 unsent/);
  return device;
}

/** The member is removed from the channel before their message is sent. */
async function openRefusedMessage() {
  const team = await enqueueMessage();
  const membershipPath = `/channels/${team.channel.id}/members/${team.member.id}`;
  await team.manager.delete(membershipPath);
  await team.device.setAirplaneMode(false);
  await pressButton(/1 could not be sent/);
  return {...team, membershipPath};
}

test.each([
  ['the notice on Home', () => pressButton('Unsent changes')],
  ['the offline banner', () => pressTab('Chat').then(() => pressButton(/1 unsent/))],
  ['Settings', () => openFeature('Settings').then(() => pressButton('Unsent changes'))],
])('%s leads to the waiting message', async (_title, openUnsentChanges) => {
  await enqueueMessage();

  await openUnsentChanges();

  expect(await screen.findByRole('button', {name: /^Message to # ?depot/})).toHaveTextContent(/Waiting.*Boarding now/);
});

test('a discarded change is not sent', async () => {
  const {manager, channel, device} = await enqueueMessage();
  await pressButton('Unsent changes');

  await pressButton('Discard: Message');
  await pressButton('Discard change');
  await screen.findByRole('heading', {name: 'Everything has been sent'});
  await device.setAirplaneMode(false);
  await device.launchApp();
  await navigateToThread();
  await sendText('Landed');
  await screen.findByLabelText(/^Message from you, sent/);

  expect(await listServerMessages(manager, channel)).toMatchObject([{body: 'Landed'}]);
});

test('a message with an attachment is listed as one change', async () => {
  await openMessageWithFile('Notes.txt');

  expect(await screen.findByRole('button', {name: /^Message to/})).toHaveTextContent(/Notes\.txt/);
  expect(screen.queryByText('Upload Notes.txt')).toBeNull();
});

test('discarding a message also discards its attachment', async () => {
  await openMessageWithFile('Notes.txt');

  await pressButton('Discard: Message');
  await screen.findByText('Also discarded: Upload Notes.txt');
  await pressButton('Discard change');

  expect(await screen.findByRole('heading', {name: 'Everything has been sent'})).toBeVisible();
});

test('a refused change shows its reason', async () => {
  await openRefusedMessage();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /The conversation or the attachment is no longer available/,
  );
});

test.each([
  ['task', 'Tasks'],
  ['event', 'Calendar'],
])('a new %s in a workspace that the user has left is refused with that reason', async (noun, featureName) => {
  const {manager, member, workspace, device} = await renderTeamOffline();
  await openFeature(featureName);
  await pressButton(`New ${noun}`);
  await fillField('Title', 'Count stock');
  await pressButton(`Create ${noun}`);
  await pressButton(/1 unsent/);
  await manager.delete(`/workspaces/${workspace.id}/members/${member.id}`);

  await device.setAirplaneMode(false);

  expect(await screen.findByText('Its workspace is no longer available to you.')).toBeVisible();
});

test('Retry sends a refused change', async () => {
  const {manager, channel, membershipPath} = await openRefusedMessage();
  await manager.put(membershipPath);

  await pressButton('Retry: Message');
  await screen.findByRole('heading', {name: 'Everything has been sent'});

  expect(await listServerMessages(manager, channel)).toMatchObject([{body: 'Boarding now'}]);
});

test('a refused change can be discarded', async () => {
  await openRefusedMessage();

  await pressButton('Discard: Message');
  await pressButton('Discard change');

  expect(await screen.findByRole('heading', {name: 'Everything has been sent'})).toBeVisible();
});

test('a refused executable offers no Retry', async () => {
  const device = await openMessageWithFile('setup.exe');

  await device.setAirplaneMode(false);

  await screen.findByText('Programs and scripts cannot be uploaded.');
  expect(screen.queryByRole('button', {name: /^Retry/})).toBeNull();
});

test('an upload with a version conflict offers a choice in place of Retry', async () => {
  const {member, workspace, device} = await renderTeamOffline();
  device.setPickedFile('Plan.txt', 'Offline draft');
  await pressTab('Documents');
  await pressButton('Upload a document');
  await pressButton('File');
  await pressButton(/^Upload$/);
  await pressButton(/1 unsent/);
  await uploadTestDocument(member, workspace);

  await device.setAirplaneMode(false);

  expect(await screen.findByRole('button', {name: 'Choose what to do: Upload Plan.txt'})).toBeVisible();
});
