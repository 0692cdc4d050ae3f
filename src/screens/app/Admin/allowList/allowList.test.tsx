import {screen, waitFor} from '@testing-library/react-native';
import {openAdminScreen} from '../../../../../test/admin';
import {createTestTeam} from '../../../../../test/backend';
import {fillField, pressButton, pressTab, renderApp} from '../../../../../test/renderApp';

const REFUSAL_MESSAGE = 'Your network is not allowed by your organisation';
const OTHER_NETWORK = '203.0.113.0/24';

async function saveRange(range) {
  await openAdminScreen('IP allow list');
  await pressButton('Add a network');
  await fillField('Address or range', range);
  await pressButton('Add');
  await pressButton('Save list');
}

test('an administrator adds their own address with one press', async () => {
  const {admin} = await openAdminScreen('IP allow list');

  await pressButton('Add to list');
  await pressButton('Save list');

  await screen.findByText(/^Portico works only from/);
  expect((await admin.get('/admin/organisation')).ipAllowList).toEqual(['127.0.0.1/32']);
});

test('saving keeps a range that was added meanwhile', async () => {
  const {admin} = await openAdminScreen('IP allow list');
  await pressButton('Add to list');
  await admin.patch('/admin/organisation', {ipAllowList: ['127.0.0.0/8']});
  await screen.findByText(/^Portico works only from/);

  await pressButton('Save list');

  await waitFor(async () =>
    expect((await admin.get('/admin/organisation')).ipAllowList).toEqual(['127.0.0.0/8', '127.0.0.1/32']),
  );
});

test('a list that excludes the administrator is saved after a confirmation', async () => {
  await saveRange(OTHER_NETWORK);
  await screen.findByText('This list locks you out');

  await pressButton('Save anyway');

  expect(await screen.findByText(REFUSAL_MESSAGE)).toBeVisible();
});

test('a range that the server refuses is marked', async () => {
  await saveRange('2001:db8:1/48');

  expect(await screen.findByText('Not valid')).toBeVisible();
});

test('on an excluded network the refusal replaces the cached documents', async () => {
  const {admin, manager, member, workspace} = await createTestTeam();
  await manager.upload('/documents', {folderId: workspace.rootFolderId});
  await renderApp(member);
  await pressTab('Documents');
  await screen.findByText('notes.txt');

  await admin.patch('/admin/organisation', {ipAllowList: [OTHER_NETWORK], confirmLockout: true});

  expect(await screen.findByText(REFUSAL_MESSAGE)).toBeVisible();
  expect(screen.queryByText('notes.txt')).toBeNull();
});
