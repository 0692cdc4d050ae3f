import {screen, waitFor} from '@testing-library/react-native';
import {createTestUser} from '../../../test/backend';
import {attachFile, navigateToThread, sendText} from '../../../test/chatApp';
import {createChatTeam, listServerMessages} from '../../../test/chatBackend';
import {openDocumentDetail, uploadTestDocument} from '../../../test/documents';
import {waitForPrefetch} from '../../../test/offline';
import {createTestTask, getRelativeDate} from '../../../test/planning';
import {fillField, pressButton, pressControl, pressDrawerItem, setAppState} from '../../../test/renderApp';

const INACTIVITY_LIMIT_MS = 30 * 86_400_000;

/** The member's device holds a cache, an offline file, an unsent message and a draft, each with the word "Secret". */
async function createUsedDevice() {
  const team = await createChatTeam();
  await createTestTask(team, {title: 'Secret task', dueDate: getRelativeDate(1)});
  await uploadTestDocument(team.manager, team.workspace, {filename: 'Secret.txt'});
  const device = await openDocumentDetail(team.member, 'Secret.txt');
  await pressControl('switch', 'Keep offline');
  await screen.findByText('Version 1 is on this device');
  await waitForPrefetch(device);
  await device.setAirplaneMode(true);
  await device.launchApp();
  await navigateToThread();
  await sendText('Secret message');
  await fillField('Message', 'Secret draft');
  await attachFile(device, 'Secret attachment.txt');
  return {...team, device};
}

async function signOut(device) {
  await device.launchApp();
  await pressDrawerItem('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}

async function expireSession(device) {
  const tokens = JSON.parse(device.keychain.get('keychain/tokens'));
  device.keychain.set('keychain/tokens', JSON.stringify({...tokens, receivedAt: Date.now() - INACTIVITY_LIMIT_MS}));
  await device.launchApp();
}

async function signIn(device, {email, password}) {
  await fillField('Organisation domain', email);
  await device.setAirplaneMode(false);
  await pressButton('Continue');
  await fillField('Password', password);
  await pressButton(/^Sign in$/);
  await screen.findByRole('button', {name: /unread messages$/});
}

test.each([
  ['a sign-out', signOut],
  ['an expired session', expireSession],
])("after %s, the next user's device holds nothing of the previous user", async (_title, endSession) => {
  const {organisation, device} = await createUsedDevice();
  const readStorage = () => JSON.stringify([...device.storedValues]);
  expect(readStorage()).toMatch(/Secret task/);
  await endSession(device);

  await signIn(device, await createTestUser(organisation, 'member', 'Noor Haddad'));
  await setAppState('background');

  expect(screen.queryByText(/Secret|Jonas|Unsent/, {includeHiddenElements: true})).toBeNull();
  expect(readStorage()).not.toMatch(/Secret/);
  expect([...device.files.keys()]).toEqual([]);
});

test('after an expired session, the same user keeps their unsent message', async () => {
  const {manager, member, channel, device} = await createUsedDevice();
  await expireSession(device);

  await signIn(device, member);

  await waitFor(async () =>
    expect(await listServerMessages(manager, channel)).toMatchObject([{body: 'Secret message'}]),
  );
});
