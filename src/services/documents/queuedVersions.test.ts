import {waitFor} from '@testing-library/react-native';
import {disableSocket} from '../../../test/chatApp';
import {createTeamDocument, uploadTestDocument} from '../../../test/documents';
import {createDevice} from '../../../test/renderApp';
import {useOutboxStore} from '../../stores/useOutboxStore';
import {createAppServices} from '../createAppServices';

let appServices;

async function restartServices({nativeServices, network}) {
  appServices?.stopApp();
  appServices = createAppServices(nativeServices, {serverUrl: network.url});
  await appServices.startApp();
}

/** Queues files of 1, 2 and 3 bytes in airplane mode, each on version 1 of one document. */
async function queueVersionsOffline() {
  const team = await createTeamDocument();
  const {name, folderId} = team.document;
  const device = await createDevice(team.manager);
  await device.setAirplaneMode(true);
  await restartServices(device);
  for (const content of ['a', 'ab', 'abc']) {
    device.setPickedFile(name, content);
    const {file} = await device.nativeServices.filePicker.pickFile('file');
    await appServices.uploads.enqueueUpload(file, {name, folderId, baseVersion: 1});
  }
  return {...team, device};
}

async function expectVersionsInOrder({manager, document}) {
  await waitFor(() => expect(useOutboxStore.getState().entries).toHaveLength(0));
  expect((await manager.get(`/documents/${document.id}/versions`)).items).toMatchObject([
    {number: 4, sizeBytes: 3},
    {number: 3, sizeBytes: 2},
    {number: 2, sizeBytes: 1},
    {number: 1},
  ]);
}

beforeAll(() => void disableSocket());
afterEach(() => appServices.stopApp());

test('versions queued offline are added in order', async () => {
  const team = await queueVersionsOffline();

  await team.device.setAirplaneMode(false);

  await expectVersionsInOrder(team);
});

test('a restart between two queued versions keeps their order', async () => {
  const team = await queueVersionsOffline();
  const {device} = team;
  const holdRequest = jest.fn();
  device.network.interceptRequests(/^POST \/documents$/, ({forward}) => forward());
  device.network.interceptRequests(/^POST \/documents$/, holdRequest);
  await device.setAirplaneMode(false);
  await waitFor(() => expect(holdRequest).toHaveBeenCalled());

  await restartServices(device);

  await expectVersionsInOrder(team);
});

test('each queued version conflicts with a version from another device', async () => {
  const {device, manager, workspace} = await queueVersionsOffline();
  await uploadTestDocument(manager, workspace);

  await device.setAirplaneMode(false);

  const expected = Array(3).fill({errorCode: 'version_conflict'});
  await waitFor(() => expect(useOutboxStore.getState().entries).toMatchObject(expected));
});
