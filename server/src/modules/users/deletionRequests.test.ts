import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {createChatTeam, postMessage, sendTestMessage} from '../../../test/chatFactories.ts';
import {createTeamDocument} from '../../../test/documentFactories.ts';
import {createTestDocument, createTestTeam} from '../../../test/factories.ts';
import {overlapRequests} from '../../../test/locks.ts';
import {db, runDueJobs, sentMails, testServer} from '../../../test/testServer.ts';
import {devices} from '../../db/schema/accounts.ts';
import {notifications} from '../../db/schema/notifications.ts';

const decideRequest = (admin, user, status) => admin.post(`/admin/users/${user.id}/deletion-decision`, {status});

async function eraseOnRequest(admin, user) {
  await user.put('/me/deletion-request').expect(200);
  await decideRequest(admin, user, 'erased').expect(204);
}

async function dumpDatabase() {
  const {rows} = await testServer.dependencies.pool.query(`select schema_to_xml('public', false, false, '') as dump`);
  return rows[0].dump;
}

test('a repeated request e-mails the administrator once', async () => {
  const {admin, member} = await createTestTeam();

  await member.put('/me/deletion-request');
  await member.put('/me/deletion-request');
  await runDueJobs();

  expect(sentMails.filter(mail => mail.to === admin.email)).toHaveLength(1);
});

test("after an erasure no table holds the user's personal data", async () => {
  const {admin, manager, member, workspace} = await createTestTeam();
  await admin.patch(`/admin/users/${member.id}`, {name: 'Ada Okafor'});
  const channel = (await member.post('/channels/direct', {userId: manager.id})).body;
  const document = await createTestDocument(member, workspace);
  const createPost = body => ({clientId: randomUUID(), body, mentions: [manager.id]});
  await member.post(`/channels/${channel.id}/messages`, createPost('A private message')).expect(201);
  await member.post(`/documents/${document.id}/comments`, createPost('A private comment')).expect(201);

  await eraseOnRequest(admin, member);

  const dump = await dumpDatabase();
  const personalData = ['Ada Okafor', member.email, 'A private message', 'A private comment'];
  expect(personalData.filter(text => dump.includes(text))).toEqual([]);
});

test("an erasure removes the user's device details", async () => {
  const {admin, member} = await createTestTeam();

  await eraseOnRequest(admin, member);

  expect(await db.select().from(devices).where(eq(devices.userId, member.id))).toMatchObject([
    {installationId: '', platform: '', model: 'Erased device'},
  ]);
});

test("an erasure removes the user's notifications", async () => {
  const {admin, manager, member, workspace} = await createTestTeam();
  const document = await createTestDocument(manager, workspace);
  await manager.post(`/documents/${document.id}/shares`, {userIds: [member.id]}).expect(204);

  await eraseOnRequest(admin, member);

  expect(await db.$count(notifications, eq(notifications.userId, member.id))).toBe(0);
});

test("an erased user's device is told to wipe", async () => {
  const {admin, member} = await createTestTeam();

  await eraseOnRequest(admin, member);

  expect((await member.get('/me')).body.code).toBe('device_revoked');
});

test.each(['workspace', 'channel'])('an erased user no longer counts as a member of a %s', async entityType => {
  const team = await createChatTeam();

  await eraseOnRequest(team.admin, team.member);

  const {body} = await team.manager.get(`/${entityType}s/${team[entityType].id}`);
  expect(body.memberIds).toEqual([team.manager.id]);
});

test("the readers of a document are told when a comment's author is erased", async () => {
  const {admin, manager, member, document, documentPath} = await createTeamDocument();
  await member.post(`${documentPath}/comments`, {clientId: randomUUID(), body: 'Agreed'}).expect(201);
  const socket = await manager.connectSocket();

  await eraseOnRequest(admin, member);

  await expect
    .poll(() => socket.getEvents('entity:change'))
    .toContainEqual({entityType: 'document', entityId: document.id});
});

test("an erased user's documents remain", async () => {
  const {admin, manager, member, workspace} = await createTestTeam();
  const document = await createTestDocument(member, workspace);

  await eraseOnRequest(admin, member);

  expect((await manager.get(`/documents/${document.id}`)).status).toBe(200);
});

test("an erased user's audit entries remain without their name", async () => {
  const {admin, member} = await createTestTeam();

  await eraseOnRequest(admin, member);

  const {items} = (await admin.get('/admin/audit-entries', {actorId: member.id, action: 'sign_in'})).body;
  expect(items).toMatchObject([{description: 'Deleted user signed in', actorEmail: null}]);
});

test('an erased user cannot be reactivated', async () => {
  const {admin, member} = await createTestTeam();
  await eraseOnRequest(admin, member);

  expect((await admin.patch(`/admin/users/${member.id}`, {active: true})).status).toBe(409);
});

test('a user who has not asked cannot be erased', async () => {
  const {admin, member} = await createTestTeam();

  expect((await decideRequest(admin, member, 'erased')).status).toBe(404);
});

test('the last active administrator cannot be erased', async () => {
  const {admin} = await createTestTeam();
  await admin.put('/me/deletion-request');

  expect((await decideRequest(admin, admin, 'erased')).body.code).toBe('last_admin');
});

test('the requester sees a rejection', async () => {
  const {admin, member} = await createTestTeam();
  await member.put('/me/deletion-request');

  await decideRequest(admin, member, 'rejected').expect(204);

  expect((await member.get('/me/deletion-request')).body.status).toBe('rejected');
});

test('a rejected request cannot be approved', async () => {
  const {admin, member} = await createTestTeam();
  await member.put('/me/deletion-request');
  await decideRequest(admin, member, 'rejected');

  expect((await decideRequest(admin, member, 'erased')).body.code).toBe('already_decided');
});

describe('an erasure that overlaps a write', () => {
  async function createPendingErasure() {
    const team = await createTeamDocument();
    const {body: channel} = await team.member.post('/channels/direct', {userId: team.manager.id});
    await team.member.put('/me/deletion-request').expect(200);
    return {...team, channel, approveErasure: () => decideRequest(team.admin, team.member, 'erased')};
  }

  const lockChannel = channel => sql`select from channels where id = ${channel.id} for update`;
  const lockDevices = user => sql`select from devices where user_id = ${user.id} for update`;

  test.each([
    ['a message by the user', ({member, channel}) => postMessage(member, channel)],
    ['a mention of the user', ({manager, member, channel}) => postMessage(manager, channel, {mentions: [member.id]})],
    [
      'an edit by the user that adds a mention',
      ({manager, member}, message) => member.patch(`/messages/${message.id}`, {body: 'Hi', mentions: [manager.id]}),
    ],
  ])('does not deadlock with %s', async (_title, sendWrite) => {
    const team = await createPendingErasure();
    const message = await sendTestMessage(team.member, team.channel);

    const responses = await overlapRequests(lockChannel(team.channel), [
      () => sendWrite(team, message),
      team.approveErasure,
    ]);

    expect(responses.map(response => response.ok)).toEqual([true, true]);
  });

  test('erases a message that was sent first', async () => {
    const {member, channel, approveErasure} = await createPendingErasure();
    const body = randomUUID();

    await overlapRequests(lockChannel(channel), [() => postMessage(member, channel, {body}), approveErasure]);

    expect((await dumpDatabase()).includes(body)).toBe(false);
  });

  test.each([
    ['message', ({channel}) => `/channels/${channel.id}/messages`],
    ['comment', ({documentPath}) => `${documentPath}/comments`],
  ])('refuses a %s that was sent second', async (_entityType, getPath) => {
    const team = await createPendingErasure();

    const [, response] = await overlapRequests(lockDevices(team.member), [
      team.approveErasure,
      () => team.member.post(getPath(team), {clientId: randomUUID(), body: 'Too late'}),
    ]);

    expect(response.body.code).toBe('device_revoked');
  });
});
