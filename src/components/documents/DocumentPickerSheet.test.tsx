import {act, screen} from '@testing-library/react-native';
import {createTestTeam} from '../../../test/backend';
import {uploadTestDocument} from '../../../test/documents';
import {createDevice, renderApp} from '../../../test/renderApp';
import {openSheet} from '../../stores/useSheetStore';
import DocumentPickerSheet from './DocumentPickerSheet';

test('a document is listed with its folder', async () => {
  const {manager, workspace} = await createTestTeam();
  const folder = await manager.post('/folders', {parentId: workspace.rootFolderId, name: 'Reports'});
  await uploadTestDocument(manager, workspace, {folderId: folder.id});
  await renderApp(manager);
  await screen.findByRole('tab', {name: /^Home/});

  await act(async () => openSheet(<DocumentPickerSheet workspaceId={workspace.id} onPick={jest.fn()} />));

  expect(await screen.findByText('All files › Reports')).toBeOnTheScreen();
});

test('a failed load of the workspaces is not shown as no documents', async () => {
  const device = await createDevice((await createTestTeam()).manager);
  device.network.failRequests(/^GET \/workspaces/);
  await device.launchApp();
  await screen.findByRole('tab', {name: /^Home/});

  await act(async () => openSheet(<DocumentPickerSheet onPick={jest.fn()} />));

  await screen.findByText('This could not be loaded');
  expect(screen.queryByText('No documents yet')).toBeNull();
});
