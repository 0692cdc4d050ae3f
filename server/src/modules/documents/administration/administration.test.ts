import {describe, expect, test} from 'vitest';
import {listItems, listNames} from '../../../../test/clients.ts';
import {createTeamDocument, createTestFolder, setTestGrants} from '../../../../test/documentFactories.ts';
import {
  createTestDocument,
  createTestTeam,
  findAuditEntries,
  signInTestUser,
  updateTestUser,
} from '../../../../test/factories.ts';
import {testClock} from '../../../../test/testServer.ts';
import {DELETED_DOCUMENT_RETENTION_MS} from '../cleanup/retention.ts';

describe('a deleted document', () => {
  async function createDeletedDocument(fields) {
    const team = await createTeamDocument(fields);
    await team.manager.delete(team.documentPath).expect(204);
    return {...team, restorePath: `${team.documentPath}/restore`};
  }

  test('is listed for an administrator', async () => {
    const {admin, manager} = await createDeletedDocument();

    expect(await listItems(admin, '/admin/documents/deleted')).toMatchObject([
      {name: 'notes.txt', workspaceName: 'Operations', deletedByName: manager.name},
    ]);
  });

  test('is restored with its grants', async () => {
    const {admin, member, documentPath, restorePath} = await createDeletedDocument();

    await admin.post(restorePath);

    expect((await member.get(documentPath)).body.level).toBe('view');
  });

  test('has its restoration audited', async () => {
    const {admin, document, restorePath} = await createDeletedDocument();

    await admin.post(restorePath);

    expect(await findAuditEntries(document.id, 'restore')).toMatchObject([{actorId: admin.id}]);
  });

  test('gives the restoring administrator no access', async () => {
    const {admin, documentPath, restorePath} = await createDeletedDocument();

    expect((await admin.post(restorePath)).body).toMatchObject({level: null, deletedAt: null});
    expect((await admin.get(documentPath)).status).toBe(404);
  });

  test('cannot be restored by a manager', async () => {
    const {manager, restorePath} = await createDeletedDocument();

    expect((await manager.post(restorePath)).status).toBe(403);
  });

  test("is out of reach of another organisation's administrator", async () => {
    const [{restorePath}, {admin}] = await Promise.all([createDeletedDocument(), createTestTeam()]);

    expect(await listItems(admin, '/admin/documents/deleted')).toEqual([]);
    expect((await admin.post(restorePath)).status).toBe(404);
  });

  test('cannot be restored after 30 days', async () => {
    const {admin, restorePath} = await createDeletedDocument();

    testClock.advance(DELETED_DOCUMENT_RETENTION_MS);

    expect((await (await signInTestUser(admin)).post(restorePath)).status).toBe(404);
  });

  test('gets a free suffix when its name is taken', async () => {
    const {admin, manager, workspace, restorePath} = await createDeletedDocument();
    await createTestDocument(manager, workspace);
    await createTestDocument(manager, workspace, {name: 'Notes (2).txt'});

    expect((await admin.post(restorePath)).body.name).toBe('notes (3).txt');
  });

  test('stays within the name limit with its suffix', async () => {
    const name = `${'📦'.repeat(125)}.txt`;
    const {admin, manager, workspace, restorePath} = await createDeletedDocument({name});
    await createTestDocument(manager, workspace, {name});

    expect((await admin.post(restorePath)).body.name).toBe(`${'📦'.repeat(123)} (2).txt`);
  });

  test('returns to the root folder when its folder is gone', async () => {
    const {admin, manager, workspace} = await createTestTeam();
    const parent = await createTestFolder(manager, workspace.rootFolderId);
    const folder = await createTestFolder(manager, parent.id);
    const document = await createTestDocument(manager, workspace, {folderId: folder.id});
    await manager.delete(`/documents/${document.id}`);
    await manager.delete(`/folders/${folder.id}`).expect(204);

    expect((await admin.post(`/documents/${document.id}/restore`)).body.folderId).toBe(workspace.rootFolderId);
  });
});

describe('an unmanaged document', () => {
  const appointManager = (admin, document, user) =>
    admin.post(`/admin/documents/${document.id}/manager`, {userId: user.id});

  test.each([
    ['deactivated', ({manager}) => updateTestUser(manager, {active: false})],
    ['demoted', ({manager}) => updateTestUser(manager, {role: 'member'})],
    [
      'removed from the workspace',
      ({admin, manager, workspace}) => admin.delete(`/workspaces/${workspace.id}/members/${manager.id}`),
    ],
  ])('is listed once its only manager is %s', async (_title, removeManager) => {
    const team = await createTeamDocument();

    await removeManager(team);

    expect(await listNames(team.admin, '/admin/documents/unmanaged')).toEqual(['notes.txt']);
  });

  test('is not listed while a role grant covers an administrator', async () => {
    const {admin, manager, document} = await createTeamDocument();
    await setTestGrants(manager, document, [{principalType: 'role', principalId: 'admin', level: 'manage'}]);

    await updateTestUser(manager, {active: false});

    expect(await listNames(admin, '/admin/documents/unmanaged')).toEqual([]);
  });

  test('gets the manager whom an administrator names', async () => {
    const {admin, manager, document, documentPath} = await createTeamDocument();
    await updateTestUser(manager, {active: false});

    await appointManager(admin, document, admin);

    expect((await admin.get(documentPath)).body.level).toBe('manage');
  });

  test('has the appointment of its manager audited', async () => {
    const {admin, manager, document} = await createTeamDocument();
    await updateTestUser(manager, {active: false});

    await appointManager(admin, document, admin);

    expect(await findAuditEntries(document.id, 'permission_change')).toMatchObject([{actorId: admin.id}]);
  });

  test('cannot be given to a member', async () => {
    const {admin, manager, member, document} = await createTeamDocument();
    await updateTestUser(manager, {active: false});

    expect((await appointManager(admin, document, member)).body.fieldErrors).toHaveProperty('userId');
  });

  test('is the only kind that an administrator can name a manager for', async () => {
    const {admin, document} = await createTeamDocument({isPrivate: true});

    expect((await appointManager(admin, document, admin)).status).toBe(404);
  });
});
