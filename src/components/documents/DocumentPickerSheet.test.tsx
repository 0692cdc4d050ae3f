import {act, screen} from '@testing-library/react-native';
import {createTestTeam} from '../../../test/backend';
import {uploadTestDocument} from '../../../test/documents';
import {renderApp} from '../../../test/renderApp';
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
