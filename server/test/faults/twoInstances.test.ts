import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {startOidcProvider} from '../../dev/identityProviders/oidcProvider.ts';
import {startSamlProvider} from '../../dev/identityProviders/samlProvider.ts';
import {createChatTeam, sendTestMessage, waitForEvents} from '../chatFactories.ts';
import {receiveMailedCode} from '../clients.ts';
import {createTestWidget, postPoints} from '../dashboardFactories.ts';
import {authoriseAtProvider, createSsoOrganisation, exchangeCode} from '../sso.ts';
import {testServer} from '../testServer.ts';
import {startSignIn} from './scenarios.ts';
import {startServerProcess, waitForDelivery} from './serverProcess.ts';

const [first, second] = await Promise.all([startServerProcess(), startServerProcess()]);

beforeEach(async () => void (await waitForDelivery(first, second)));

test('a message reaches a socket on the other instance', async () => {
  const {manager, member, channel} = await createChatTeam();
  const socket = await second.createClient(member).connectSocket();

  const message = await sendTestMessage(first.createClient(manager), channel);

  expect(await waitForEvents(socket, 'message:new')).toEqual([message]);
});

test('a notification reaches a socket on the other instance', async () => {
  const {manager, member, workspace} = await createChatTeam();
  const socket = await second.createClient(member).connectSocket();
  const task = {workspaceId: workspace.id, title: 'Count the stock', assigneeId: member.id};

  await first.createClient(manager).post('/tasks', task).expect(201);

  expect(await waitForEvents(socket, 'notification:new')).toMatchObject([{kind: 'task'}]);
});

test('a metric update reaches a socket on the other instance', async () => {
  const {admin, member} = await createChatTeam();
  const {metricKey} = await createTestWidget(admin);
  const socket = await second.createClient(member).connectSocket();

  await postPoints(first.createClient(admin), [[new Date().toISOString(), 42]], metricKey).expect(204);

  expect(await waitForEvents(socket, 'metric:update')).toEqual([{metricKey}]);
});

test('a revocation closes the socket on the other instance', async () => {
  const {admin, member} = await createChatTeam();
  const socket = await second.createClient(member).connectSocket();

  await first.createClient(admin).post(`/admin/devices/${member.deviceId}/revoke`).expect(200);

  await expect.poll(() => socket.connected).toBe(false);
  expect(socket.getEvents('session:error')).toMatchObject([{code: 'device_revoked'}]);
});

// The provider's callback goes to PUBLIC_URL, which is a third instance.
test.each([
  ['SAML', startSamlProvider],
  ['OpenID Connect', startOidcProvider],
])('a sign-in with %s finishes on the other instance', async (_protocolName, startProvider) => {
  const provider = await startProvider(testServer.url);
  onTestFinished(provider.stop);
  const {organisation, admin} = await createSsoOrganisation(provider.settings);
  const authorisation = await authoriseAtProvider(organisation, admin.email, first.createClient());

  const response = await exchangeCode(authorisation, second.createClient());

  expect(response.body).toMatchObject({status: 'authenticated', user: {id: admin.id}});
});

test('a sign-in with a password finishes on the other instance', async () => {
  const {email, response} = await startSignIn(first);
  const verification = {challengeId: response.body.challengeId, mfaCode: await receiveMailedCode(email)};

  const {body: session} = await second.createClient().post('/auth/mfa', verification);

  expect((await first.createClient(session).get('/me')).body).toMatchObject({email});
});
