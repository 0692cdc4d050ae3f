import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {expect} from 'vitest';
import {TEST_PASSWORD} from '../../dev/settings.ts';
import {enqueueJob} from '../../src/jobs/job.ts';
import {sendInvitationJob} from '../../src/modules/users/invitation.ts';
import {createDeviceDetails, createTestOrganisation, createTestUser} from '../factories.ts';
import {listStoredKeys, sentMails, testServer} from '../testServer.ts';

export async function createInvitee() {
  const user = await createTestUser(await createTestOrganisation());
  return {
    id: user.id,
    enqueueInvitation: () => enqueueJob(testServer.dependencies, sendInvitationJob, {userId: user.id}),
    countMails: () => sentMails.filter(mail => mail.to === user.email).length,
  };
}

/** Makes a write that runs in a transaction. Resolves with the status. */
export async function postWorkspace(server, manager) {
  return (await server.createClient(manager).post('/workspaces', {name: randomUUID(), memberIds: []})).status;
}

/** Submits the password of a new user whose organisation requires an e-mailed code. */
export async function startSignIn(server) {
  const organisation = await createTestOrganisation({mfaRequired: true});
  const {email} = await createTestUser(organisation);
  const credentials = {domain: organisation.domain, email, password: TEST_PASSWORD, device: createDeviceDetails()};
  return {email, response: await server.createClient().post('/auth/password', credentials)};
}

/** Sends half of an upload, and resolves once the server is storing it. `finishUpload` resolves with the status. */
export async function startUpload(server, user, fields) {
  const content = randomBytes(200_000).toString('hex');
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content]), 'readings.dat');
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const previousKeys = await listStoredKeys();
  const findStorageKey = async () => (await listStoredKeys()).find(key => !previousKeys.includes(key));

  const request = createRequest(`${server.url}/documents`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${user.accessToken}`, 'Content-Type': encodedForm.headers.get('Content-Type')},
  });
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    error => error.code,
  );
  request.write(body.subarray(0, content.length / 2));
  await expect.poll(findStorageKey).toBeDefined();

  return {
    storageKey: await findStorageKey(),
    finishUpload() {
      request.end(body.subarray(content.length / 2));
      return status;
    },
  };
}
