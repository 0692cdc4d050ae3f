import {screen} from '@testing-library/react-native';
import {createTestTeam, createTestUser} from '../../../../../test/backend';
import {
  createTeamDocument,
  openDocumentDetail,
  uploadTestDocument,
  waitUntilSheetsClose,
} from '../../../../../test/documents';
import {pressButton, pressControl, pressTab} from '../../../../../test/renderApp';

async function openColleagueList(user) {
  await openDocumentDetail(user);
  await pressButton('Share');
  await pressButton('Share with a colleague');
}

async function openPermissions() {
  const team = await createTeamDocument();
  await openDocumentDetail(team.manager);
  await pressButton('Permissions');
  return team;
}

test('a manager shares a document at the chosen level', async () => {
  const {manager, member, document} = await createTeamDocument({isPrivate: true});
  await openColleagueList(manager);

  await pressTab('Can edit');
  await pressControl('checkbox', 'Jonas Weber');
  await pressButton('Share (1)');

  await waitUntilSheetsClose();
  expect((await member.get(`/documents/${document.id}`)).level).toBe('edit');
});

test('the backdrop cannot dismiss a selection of colleagues', async () => {
  await openColleagueList((await createTeamDocument()).manager);

  await pressControl('checkbox', 'Jonas Weber');

  expect(screen.queryByRole('button', {name: 'Close sheet'})).not.toBeOnTheScreen();
});

test('a member can share with existing readers only', async () => {
  const {organisation, member, workspace} = await createTestTeam();
  await createTestUser(organisation, 'member', 'Mei Tanaka');
  await uploadTestDocument(member, workspace);

  await openColleagueList(member);

  expect(await screen.findByRole('checkbox', {name: 'Priya Raman'})).toBeOnTheScreen();
  expect(screen.queryByText('Mei Tanaka')).toBeNull();
});

test('a role grant appears as the reason for access', async () => {
  await openPermissions();

  await pressButton('Give access');
  await pressButton('A role');
  await pressControl('radio', 'All members in the organisation');
  await pressControl('radio', 'Can edit');
  await pressButton('Save');

  await pressTab('Who has access');
  expect(await screen.findByText('Given to all members in the organisation')).toBeVisible();
});

test("removing the workspace's grant ends its members' access", async () => {
  const {member, document} = await openPermissions();

  await pressButton('Everyone in Operations');
  await pressControl('radio', 'Remove access');
  await pressButton('Save');

  await waitUntilSheetsClose();
  await expect(member.get(`/documents/${document.id}`)).rejects.toThrow('404');
});

test('a manager is warned before lowering their own level', async () => {
  await openPermissions();
  await screen.findByText('You');

  await pressButton('Amara Diallo');
  await pressControl('radio', 'Can view');

  expect(screen.getByText(/You will no longer manage this document/)).toBeOnTheScreen();
});
