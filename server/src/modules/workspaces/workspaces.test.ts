import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  createTestDocument,
  createTestTeam,
  createTestUser,
  createTestWorkspace,
  findAuditEntries,
} from '../../../test/factories.ts';

test('the creator joins a new workspace', async () => {
  const {manager} = await createTestTeam();

  const response = await manager.post('/workspaces', {name: 'Finance'});

  expect(response.body.memberIds).toEqual([manager.id]);
});

test('simultaneous creates with one clientId make one workspace', async () => {
  const {manager} = await createTestTeam();
  const body = {clientId: randomUUID(), name: 'Finance'};

  const responses = await Promise.all([manager.post('/workspaces', body), manager.post('/workspaces', body)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
  expect(responses[0].body.id).toBe(responses[1].body.id);
});

test("clientId does not become the workspace's id", async () => {
  const {manager, member} = await createTestTeam();

  const response = await manager.post('/workspaces', {clientId: member.id, name: 'Finance'}).expect(201);

  expect(response.body.id).not.toBe(member.id);
});

test('memberIds omits a deactivated member', async () => {
  const {admin, member, workspace} = await createTestTeam();

  await admin.patch(`/admin/users/${member.id}`, {active: false});

  expect((await admin.get(`/workspaces/${workspace.id}`)).body.memberIds).not.toContain(member.id);
});

test('a member cannot create a workspace', async () => {
  const {member} = await createTestTeam();

  expect((await member.post('/workspaces', {name: 'Finance'})).status).toBe(403);
});

test("refuses another organisation's user as a member", async () => {
  const [{manager}, otherTeam] = await Promise.all([createTestTeam(), createTestTeam()]);

  const response = await manager.post('/workspaces', {name: 'Finance', memberIds: [otherTeam.member.id]});

  expect(response.body.fieldErrors).toHaveProperty('memberIds');
});

test.each([
  ['member', 1],
  ['admin', 1],
  ['nonMember', 0],
])('the list of %s has %i workspaces', async (userKey, expectedCount) => {
  const team = await createTestTeam();

  expect((await team[userKey].get('/workspaces')).body.items).toHaveLength(expectedCount);
});

test('the cursor continues the list in name order', async () => {
  const {manager} = await createTestTeam();
  await createTestWorkspace(manager, [], 'Sales');
  await createTestWorkspace(manager, [], 'Finance');
  const firstPage = (await manager.get('/workspaces', {limit: 2})).body;

  const response = await manager.get('/workspaces', {limit: 2, cursor: firstPage.nextCursor});

  expect(response.body).toMatchObject({items: [{name: 'Sales'}], nextCursor: null});
});

test('a manager renames their workspace', async () => {
  const {manager, member, workspace} = await createTestTeam();

  await manager.patch(`/workspaces/${workspace.id}`, {name: 'Logistics'});

  expect((await member.get(`/workspaces/${workspace.id}`)).body.name).toBe('Logistics');
});

test('an administrator adds a member without being one', async () => {
  const {admin, nonMember, workspace} = await createTestTeam();

  await admin.put(`/workspaces/${workspace.id}/members/${nonMember.id}`);

  expect((await nonMember.get(`/workspaces/${workspace.id}`)).body.isMember).toBe(true);
});

test('a manager outside a workspace cannot join it', async () => {
  const {organisation, workspace} = await createTestTeam();
  const otherManager = await createTestUser(organisation, 'manager');

  expect((await otherManager.put(`/workspaces/${workspace.id}/members/${otherManager.id}`)).status).toBe(404);
});

test('an added member is told over the socket', async () => {
  const {manager, nonMember, workspace} = await createTestTeam();
  const socket = await nonMember.connectSocket();

  await manager.put(`/workspaces/${workspace.id}/members/${nonMember.id}`);

  await expect
    .poll(() => socket.getEvents('entity:change'))
    .toContainEqual({entityType: 'workspace', entityId: workspace.id});
});

test('removing a member is audited', async () => {
  const {manager, member, workspace} = await createTestTeam();

  await manager.delete(`/workspaces/${workspace.id}/members/${member.id}`);

  expect(await findAuditEntries(workspace.id, 'member_removal')).toMatchObject([
    {actorId: manager.id, details: {userId: member.id}},
  ]);
});

test('a removed member loses their own document grants', async () => {
  const {manager, member, workspace} = await createTestTeam();
  const document = await createTestDocument(member, workspace);

  await manager.delete(`/workspaces/${workspace.id}/members/${member.id}`);

  expect((await member.get(`/documents/${document.id}`)).status).toBe(404);
});
