import {describe, expect, test} from 'vitest';
import {listItems, listNames} from '../../../test/clients.ts';
import {createTestFolder} from '../../../test/documentFactories.ts';
import {createTestDocument, createTestTeam, createTestWorkspace, findAuditEntries} from '../../../test/factories.ts';
import {MAX_FOLDER_DEPTH} from './tree.ts';

async function createTeamFolder() {
  const team = await createTestTeam();
  const rootId = team.workspace.rootFolderId;
  const folder = await createTestFolder(team.member, rootId);
  return {...team, rootId, folder, folderPath: `/folders/${folder.id}`};
}

async function createFolderChain(user, rootId, depth) {
  let parentId = rootId;
  for (let level = 1; level <= depth; level += 1) {
    parentId = (await createTestFolder(user, parentId, `Level ${level}`)).id;
  }
  return parentId;
}

describe('listing folders', () => {
  test('pages through the whole tree by name', async () => {
    const {member, workspace, folder} = await createTeamFolder();
    await createTestFolder(member, folder.id, 'Board packs');
    const query = {workspaceId: workspace.id, limit: 2};

    const {items, nextCursor} = (await member.get('/folders', query)).body;

    expect(items.map(item => item.name)).toEqual(['All files', 'Board packs']);
    expect(await listNames(member, '/folders', {...query, cursor: nextCursor})).toEqual(['Reports']);
  });

  test('returns 404 to an administrator outside the workspace', async () => {
    const {admin, workspace} = await createTeamFolder();

    expect((await admin.get('/folders', {workspaceId: workspace.id})).status).toBe(404);
  });

  test('counts only the documents that the caller can see', async () => {
    const {manager, member, workspace, rootId, folder} = await createTeamFolder();
    await createTestDocument(manager, workspace, {folderId: folder.id});
    await createTestDocument(manager, workspace, {folderId: folder.id, name: 'pay.txt', isPrivate: true});

    const response = await member.get(`/folders/${rootId}/document-counts`);

    expect(response.body.documentCounts).toEqual({[folder.id]: 1});
  });
});

describe('creating a folder', () => {
  test("refuses a sibling's name in another case or normal form", async () => {
    const {member, rootId} = await createTeamFolder();
    await createTestFolder(member, rootId, 'D\u00e9p\u00f4t');

    const response = await member.post('/folders', {parentId: rootId, name: 'DE\u0301PO\u0302T'});

    expect(response.body.code).toBe('name_taken');
  });

  test('refuses a level past the depth limit', async () => {
    const {member, rootId} = await createTeamFolder();
    const parentId = await createFolderChain(member, rootId, MAX_FOLDER_DEPTH);

    const response = await member.post('/folders', {parentId, name: 'Too deep'});

    expect(response.body.fieldErrors.parentId).toContain('limit of 32');
  });

  test('returns 404 outside the workspace', async () => {
    const {nonMember, rootId} = await createTeamFolder();

    expect((await nonMember.post('/folders', {parentId: rootId, name: 'Mine'})).status).toBe(404);
  });

  test("tells the workspace's members", async () => {
    const {manager, member, rootId} = await createTeamFolder();
    const socket = await manager.connectSocket();

    await createTestFolder(member, rootId, 'Contracts');

    await expect.poll(() => socket.getEvents('entity:change')).toContainEqual({entityType: 'folder', entityId: rootId});
  });
});

describe('moving a folder', () => {
  test('changes its parent', async () => {
    const {member, workspace, rootId, folder, folderPath} = await createTeamFolder();
    const archive = await createTestFolder(member, rootId, 'Archive');

    await member.patch(folderPath, {parentId: archive.id}).expect(200);

    expect(await listItems(member, '/folders', {workspaceId: workspace.id})).toContainEqual({
      ...folder,
      parentId: archive.id,
    });
  });

  test.each([0, 2])('refuses a destination %i levels inside the folder', async depth => {
    const {member, folder, folderPath} = await createTeamFolder();

    const response = await member.patch(folderPath, {parentId: await createFolderChain(member, folder.id, depth)});

    expect(response.body.code).toBe('conflict');
  });

  test('accepts one of two simultaneous moves that would form a cycle', async () => {
    const {member, rootId} = await createTeamFolder();
    const moveFolder = async (folder, parent) =>
      (await member.patch(`/folders/${folder.id}`, {parentId: parent.id})).status;

    for (let index = 0; index < 8; index += 1) {
      const first = await createTestFolder(member, rootId, `First ${index}`);
      const second = await createTestFolder(member, rootId, `Second ${index}`);

      const statuses = await Promise.all([moveFolder(first, second), moveFolder(second, first)]);

      expect(statuses.sort()).toEqual([200, 409]);
    }
  });

  test('counts its subtree against the depth limit', async () => {
    const {member, rootId, folder, folderPath} = await createTeamFolder();
    await createTestFolder(member, folder.id);

    const response = await member.patch(folderPath, {
      parentId: await createFolderChain(member, rootId, MAX_FOLDER_DEPTH - 1),
    });

    expect(response.body.fieldErrors.parentId).toContain('limit of 32');
  });

  test('refuses another workspace', async () => {
    const {manager, folderPath} = await createTeamFolder();
    const {rootFolderId} = await createTestWorkspace(manager, [], 'Sales');

    expect((await manager.patch(folderPath, {parentId: rootFolderId})).status).toBe(400);
  });
});

describe('deleting a folder', () => {
  test('refuses one with a subfolder', async () => {
    const {member, folder, folderPath} = await createTeamFolder();
    await createTestFolder(member, folder.id);

    expect((await member.delete(folderPath)).body.code).toBe('folder_not_empty');
  });

  test('refuses one with a document that the caller cannot see', async () => {
    const {manager, member, workspace, folder, folderPath} = await createTeamFolder();
    await createTestDocument(manager, workspace, {folderId: folder.id, isPrivate: true});

    expect((await member.delete(folderPath)).body.code).toBe('folder_not_empty');
  });

  test('never succeeds together with a simultaneous upload into it', async () => {
    const {member, rootId} = await createTeamFolder();

    for (let index = 0; index < 8; index += 1) {
      const {id} = await createTestFolder(member, rootId, `Folder ${index}`);

      const [upload, deletion] = await Promise.all([
        member.upload('/documents', {folderId: id}),
        member.delete(`/folders/${id}`),
      ]);

      expect(['201 409', '404 204']).toContain(`${upload.status} ${deletion.status}`);
    }
  });
});

test.each(['patch', 'delete'])('the root folder refuses %s', async method => {
  const {manager, workspace} = await createTestTeam();

  expect((await manager[method](`/folders/${workspace.rootFolderId}`, {name: 'Top'})).status).toBe(403);
});

test('each change to a folder is audited', async () => {
  const {member, rootId, folder, folderPath} = await createTeamFolder();
  const archive = await createTestFolder(member, rootId, 'Archive');

  await member.patch(folderPath, {name: 'Old reports', parentId: archive.id});
  await member.delete(folderPath);

  for (const action of ['creation', 'rename', 'move', 'deletion']) {
    expect(await findAuditEntries(folder.id, action)).toMatchObject([{actorId: member.id}]);
  }
});
