import {describe, expect, test} from 'vitest';
import {listItems} from '../../../../test/clients.ts';
import {createTeamDocument, createUserGrant, setTestGrants} from '../../../../test/documentFactories.ts';
import {createTestDocument, createTestTeam} from '../../../../test/factories.ts';

describe('sharing with a colleague', () => {
  test('grants the level when the sharer can set permissions', async () => {
    const {manager, nonMember, documentPath} = await createTeamDocument();

    await manager.post(`${documentPath}/shares`, {userIds: [nonMember.id], level: 'edit'});

    expect((await nonMember.get(documentPath)).body.level).toBe('edit');
  });

  test('never lowers a level', async () => {
    const {manager, member, document, documentPath} = await createTeamDocument();
    await setTestGrants(manager, document, [createUserGrant(member, 'manage')]);

    await manager.post(`${documentPath}/shares`, {userIds: [member.id]}).expect(204);

    expect((await member.get(documentPath)).body.level).toBe('manage');
  });

  test('notifies the colleague', async () => {
    const {manager, member, document, documentPath} = await createTeamDocument();
    const socket = await member.connectSocket();

    await manager.post(`${documentPath}/shares`, {userIds: [member.id]});

    await expect.poll(() => socket.getEvents('notification:new')).toMatchObject([{kind: 'share', refId: document.id}]);
  });

  test.each([
    ['a reader', 'manager', 'view', 204],
    ['a user without access', 'nonMember', 'view', 403],
    ['themselves at a higher level', 'member', 'manage', 403],
  ])('by a member with edit, for %s, gets the matching status', async (_title, recipientKey, level, expectedStatus) => {
    const team = await createTeamDocument();
    await setTestGrants(team.manager, team.document, [createUserGrant(team.member, 'edit')]);

    const response = await team.member.post(`${team.documentPath}/shares`, {userIds: [team[recipientKey].id], level});

    expect(response.status).toBe(expectedStatus);
  });

  test('refuses a user of another organisation', async () => {
    const [{manager, documentPath}, otherTeam] = await Promise.all([createTeamDocument(), createTestTeam()]);

    expect((await manager.post(`${documentPath}/shares`, {userIds: [otherTeam.member.id]})).status).toBe(400);
  });

  test('needs userIds or isCopy', async () => {
    const {manager, documentPath} = await createTeamDocument();

    expect((await manager.post(`${documentPath}/shares`, {})).status).toBe(400);
  });
});

describe('sending a copy', () => {
  test.each([
    [1, 1],
    [undefined, 2],
  ])('with versionNumber %s is audited as version %i', async (versionNumber, expected) => {
    const {manager, workspace, documentPath} = await createTeamDocument();
    await createTestDocument(manager, workspace);

    await manager.post(`${documentPath}/shares`, {isCopy: true, versionNumber});

    const [activity] = await listItems(manager, `${documentPath}/activity`);
    expect(activity).toMatchObject({action: 'share', versionNumber: expected});
  });

  test('refuses a version that does not exist', async () => {
    const {manager, documentPath} = await createTeamDocument();

    const response = await manager.post(`${documentPath}/shares`, {isCopy: true, versionNumber: 2});

    expect(response.body.fieldErrors).toHaveProperty('versionNumber');
  });
});

describe('permissions', () => {
  test('are listed with the names of their principals', async () => {
    const {manager, documentPath} = await createTeamDocument();

    expect(await listItems(manager, `${documentPath}/permissions`)).toMatchObject([
      {principalType: 'workspace', principalName: 'Operations', level: 'view'},
      {principalType: 'user', principalName: manager.name, level: 'manage'},
    ]);
  });

  test('cannot be set by a member who has manage', async () => {
    const {member, workspace} = await createTestTeam();
    const document = await createTestDocument(member, workspace);

    expect((await member.put(`/documents/${document.id}/permissions`, {items: []})).status).toBe(403);
  });

  test.each([
    ['a user of another organisation', ({member}) => [['user', member.id]]],
    ['a workspace of another organisation', ({workspace}) => [['workspace', workspace.id]]],
    ['an unknown role', () => [['role', 'owner']]],
    ['a malformed id', () => [['user', 'member']]],
    [
      'a repeated principal',
      () => [
        ['role', 'member'],
        ['role', 'member'],
      ],
    ],
  ])('refuse %s', async (_title, getPrincipals) => {
    const [{manager, documentPath}, otherTeam] = await Promise.all([createTeamDocument(), createTestTeam()]);
    const items = getPrincipals(otherTeam).map(([principalType, principalId]) => ({
      principalType,
      principalId,
      level: 'view',
    }));

    expect((await manager.put(`${documentPath}/permissions`, {items})).status).toBe(400);
  });

  test('tell a user who loses access', async () => {
    const {manager, member, document} = await createTeamDocument();
    const socket = await member.connectSocket();

    await setTestGrants(manager, document, []);

    await expect
      .poll(() => socket.getEvents('entity:change'))
      .toContainEqual({entityType: 'document', entityId: document.id});
  });
});

describe('the readers of a document', () => {
  test('are listed with the grant that gives their level', async () => {
    const {manager, member, document, documentPath} = await createTeamDocument();
    const roleGrant = {principalType: 'role', principalId: 'member', level: 'edit'};
    await setTestGrants(manager, document, [createUserGrant(member, 'view'), roleGrant]);

    const items = await listItems(manager, `${documentPath}/access`, {query: member.email});

    expect(items).toMatchObject([{id: member.id, ...roleGrant}]);
  });

  test('are listed without their grants for a caller who cannot set permissions', async () => {
    const {member, documentPath} = await createTeamDocument();

    const items = await listItems(member, `${documentPath}/readers`, {query: 'test member'});

    expect(items).toEqual([{id: member.id, name: member.name, email: member.email}]);
  });

  test('have their grants refused to a caller who cannot set permissions', async () => {
    const {member, documentPath} = await createTeamDocument();

    expect((await member.get(`${documentPath}/access`)).status).toBe(403);
  });
});
