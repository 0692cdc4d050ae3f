import {screen} from '@testing-library/react-native';
import {createTeamDocument, openDocumentDetail} from './documents';
import {pressButton, pressControl} from './renderApp';

export const SVG_IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" width="4" height="3"/>';

/** Lists the files under the device's `temporaryDirectory` or `persistentDirectory`. */
export function listDeviceFiles(device, directoryName) {
  const directory = device.nativeServices.fileStore[directoryName];
  return [...device.files.keys()].filter(path => path.startsWith(directory));
}

export function readDeviceFile(device, path) {
  return Buffer.from(device.files.get(path)).toString();
}

/** Uploads a file, and opens its full-screen preview as the team's manager. */
export async function openPreview(filename, content) {
  const team = await createTeamDocument({filename, content});
  const device = await openDocumentDetail(team.manager, filename);
  await pressButton('Open preview');
  await screen.findByRole('button', {name: 'File actions'});
  return {...team, device};
}

/** Has the team's member keep "Plan.txt", which reads "First draft", offline. Its detail stays open. */
export async function keepDocumentOffline() {
  const team = await createTeamDocument({content: 'First draft'});
  const device = await openDocumentDetail(team.member);
  await pressControl('switch', 'Keep offline');
  await screen.findByText('Version 1 is on this device');
  return {...team, device};
}
