import {screen, waitFor} from '@testing-library/react-native';
import {createTestTeam, createTestUser} from '../../../../../test/backend';
import {
  createTeamDocument,
  openDocumentsTab,
  uploadTestDocument,
  waitUntilSheetsClose,
} from '../../../../../test/documents';
import {
  fillField,
  pressButton,
  pressControl,
  pressHardwareBack,
  pressTab,
  renderApp,
} from '../../../../../test/renderApp';

/** "Plan.txt" is in the root folder, and "Audit.txt" is in "Reports". */
async function openTree() {
  const team = await createTeamDocument();
  const folder = await team.manager.post('/folders', {parentId: team.workspace.rootFolderId, name: 'Reports'});
  await uploadTestDocument(team.manager, team.workspace, {folderId: folder.id, filename: 'Audit.txt'});
  const device = await openDocumentsTab(team.manager);
  await screen.findByText('Plan.txt');
  return {...team, folder, device};
}

test('a member creates a folder', async () => {
  await openDocumentsTab((await createTestTeam()).member);

  await pressButton('Add a document or folder');
  await pressButton('New folder');
  await fillField('Name', 'Contracts');
  await pressButton('Create');

  expect(await screen.findByRole('button', {name: /^Contracts/})).toBeVisible();
});

test.each([
  ['a breadcrumb', () => pressButton('All files')],
  ["Android's back button", pressHardwareBack],
])('%s opens the parent folder', async (_title, openParentFolder) => {
  await openTree();
  await pressButton('Reports');
  await screen.findByText('Audit.txt');

  await openParentFolder();

  expect(await screen.findByText('Plan.txt')).toBeVisible();
});

test('a folder that is not empty says why it cannot be deleted', async () => {
  await openTree();

  await pressButton('Actions for Reports');
  await pressButton('Delete');
  await pressButton('Delete folder');

  expect(await screen.findByText(/This folder is not empty/)).toBeOnTheScreen();
});

test('a folder moves into another', async () => {
  const {manager, workspace} = await openTree();
  await manager.post('/folders', {parentId: workspace.rootFolderId, name: 'Archive'});

  await pressButton('Actions for Archive');
  await pressButton('Move');
  await pressButton('Reports');
  await pressButton('Move here');

  expect(await screen.findByText('2 items')).toBeVisible();
  expect(screen.queryByText('Archive')).toBeNull();
});

test('a document moves into a folder', async () => {
  await openTree();

  await pressButton('Actions for Plan.txt');
  await pressButton('Move');
  await pressButton('Reports');
  await pressButton('Move here');

  expect(await screen.findByText('2 items')).toBeVisible();
  expect(screen.queryByText('Plan.txt')).toBeNull();
});

test('a renamed document keeps its extension', async () => {
  await openTree();

  await pressButton('Actions for Plan.txt');
  await pressButton('Rename');
  await fillField('Name', 'Roadmap');
  await pressButton('Rename');

  expect(await screen.findByText('Roadmap.txt')).toBeVisible();
});

test('documents can be sorted by name', async () => {
  const {manager, workspace} = await createTeamDocument();
  await uploadTestDocument(manager, workspace, {filename: 'Zones.txt'});
  await openDocumentsTab(manager);

  await pressButton('Sort');
  await pressControl('radio', 'By name');

  await waitUntilSheetsClose();
  expect((await screen.findAllByText(/\.txt$/)).map(text => text.props.children)).toEqual(['Plan.txt', 'Zones.txt']);
});

test('offline, the documents stay listed in an order that was never fetched', async () => {
  const {device} = await openTree();
  await device.setAirplaneMode(true);

  await pressButton('Sort');
  await pressControl('radio', 'By name');

  await waitUntilSheetsClose();
  expect(screen.getByText('Plan.txt')).toBeVisible();
});

test('a search finds a document in another folder, with its location', async () => {
  await openTree();

  await fillField('Search documents', 'aud');

  expect(await screen.findByRole('button', {name: /^Audit\.txt/})).toHaveTextContent(/All files › Reports/);
});

test('offline, a search covers the cached documents', async () => {
  const {device} = await openTree();
  await device.setAirplaneMode(true);

  await fillField('Search documents', 'plan');

  await waitFor(() => expect(screen.getByRole('button', {name: /^Plan\.txt/})).toHaveTextContent(/All files/));
});

test('offline, a search without a cached match does not say that none exists', async () => {
  const {device} = await openTree();
  await device.setAirplaneMode(true);

  await fillField('Search documents', 'audit');

  expect(await screen.findByText('Not available offline')).toBeVisible();
});

test('a document leaves the open list when its access is withdrawn', async () => {
  const {manager, member, document} = await createTeamDocument();
  await openDocumentsTab(member);
  await screen.findByText('Plan.txt');

  await manager.put(`/documents/${document.id}/permissions`, {items: []});

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

test('a user without a workspace finds a document under "Shared with me"', async () => {
  const {organisation, manager, document} = await createTeamDocument();
  const colleague = await createTestUser(organisation, 'member', 'Mei Tanaka');
  await manager.post(`/documents/${document.id}/shares`, {userIds: [colleague.id]});
  await renderApp(colleague);

  await pressTab('Documents');
  await pressButton('Shared with me');

  expect(await screen.findByText('Plan.txt')).toBeVisible();
});
