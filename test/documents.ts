import {screen, waitFor} from '@testing-library/react-native';
import {useSheetStore} from '../src/stores/useSheetStore';
import {createTestTeam} from './backend';
import {pressButton, pressTab, renderApp} from './renderApp';

export function uploadTestDocument(user, workspace, fields = {}) {
  return user.upload('/documents', {folderId: workspace.rootFolderId, filename: 'Plan.txt', ...fields});
}

/** A team, and the document "Plan.txt" that its manager uploaded. The workspace has `view` on it. */
export async function createTeamDocument(fields) {
  const team = await createTestTeam();
  return {...team, document: await uploadTestDocument(team.manager, team.workspace, fields)};
}

export async function openDocumentsTab(user) {
  const device = await renderApp(user);
  await pressTab('Documents');
  await screen.findByLabelText('Search documents');
  return device;
}

export async function openDocumentDetail(user, name = 'Plan.txt') {
  const device = await openDocumentsTab(user);
  await pressButton(name);
  await screen.findByText('Current');
  return device;
}

export async function pickUploadFile(device, name = 'Plan.txt', content = 'My draft') {
  device.setPickedFile(name, content);
  await pressButton('Add a document or folder');
  await pressButton('File');
  await screen.findByLabelText('Name');
}

export function waitUntilSheetsClose() {
  return waitFor(() => expect(useSheetStore.getState().sheets.length).toBe(0));
}
