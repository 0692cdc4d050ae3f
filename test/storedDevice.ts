import {randomUUID} from 'node:crypto';
import {createChatTeam, postMessages} from './chatBackend';
import {createTestDashboard} from './dashboards';
import {uploadTestDocument} from './documents';
import {createTestTask} from './planning';
import {createDevice} from './renderApp';

/** Creates the records that a stored device refers to, under the names of its `ids`. */
async function createReferencedRecords() {
  const team = await createChatTeam();
  const {admin, manager, member, workspace, channel} = team;
  const document = await uploadTestDocument(manager, workspace, {content: 'First draft'});
  await postMessages(manager, channel, 3);
  return {
    ...team,
    ...(await createTestDashboard(admin)),
    document,
    version: {id: document.currentVersionId},
    folder: {id: workspace.rootFolderId},
    editedTask: await createTestTask(team),
    deletedTask: await createTestTask({...team, manager: member}),
    notification: (await member.get('/notifications')).items[0],
  };
}

/** Gives a new team's member a device with the contents of `fixture`, in which each id is replaced by that team's. */
export async function createStoredDevice(fixture) {
  const records = await createReferencedRecords();
  let json = JSON.stringify(fixture);
  for (const [recordName, id] of Object.entries(fixture.ids)) {
    json = json.replaceAll(id, records[recordName].id);
  }
  for (const {clientId} of fixture.storedValues['outbox/entries']) {
    json = json.replaceAll(clientId, randomUUID());
  }
  const {keychain, storedValues, files} = JSON.parse(json);
  const device = await createDevice(records.member);
  Object.entries(keychain).forEach(([key, value]) => device.keychain.set(key, value));
  Object.entries(storedValues).forEach(([key, value]) => device.storedValues.set(key, JSON.stringify(value)));
  Object.entries(files).forEach(([path, base64]) =>
    device.files.set(path, new Uint8Array(Buffer.from(base64, 'base64'))),
  );
  return {...records, device};
}
