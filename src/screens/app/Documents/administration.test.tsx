import {screen} from '@testing-library/react-native';
import {createTeamDocument} from '../../../../test/documents';
import {pressButton, pressControl, pressTab, renderApp} from '../../../../test/renderApp';

async function openAdminList(admin, title) {
  await renderApp(admin);
  await pressTab('More');
  await pressButton('Admin');
  await pressButton(title);
}

test('an administrator restores a deleted document', async () => {
  const {admin, manager, document} = await createTeamDocument();
  await manager.delete(`/documents/${document.id}`);
  await openAdminList(admin, 'Deleted documents');

  await pressButton('Restore');
  await pressButton('Restore document');

  expect(await screen.findByText('No deleted documents')).toBeVisible();
  expect((await manager.get(`/documents/${document.id}`)).deletedAt).toBeNull();
});

test('an administrator names a manager for a document that has none', async () => {
  const {admin, manager, document} = await createTeamDocument();
  await manager.put(`/documents/${document.id}/permissions`, {items: []});
  await openAdminList(admin, 'Documents without a manager');

  await pressButton('Plan.txt');
  await pressControl('radio', 'Amara Diallo');
  await pressButton('Name as manager');

  expect(await screen.findByText('Every document has a manager')).toBeVisible();
  expect((await manager.get(`/documents/${document.id}`)).level).toBe('manage');
});
