import {describe, expect, test} from 'vitest';
import {listNames} from '../../../test/clients.ts';
import {createTeamDocument, createTestFolder, setTestGrants} from '../../../test/documentFactories.ts';
import {createTestDocument, createTestTeam} from '../../../test/factories.ts';
import {testClock} from '../../../test/testServer.ts';

test.each([
  ['newest', ['c.txt', 'a.txt', 'B.txt']],
  ['oldest', ['B.txt', 'a.txt', 'c.txt']],
  ['name', ['a.txt', 'B.txt', 'c.txt']],
])('the sort "%s" holds across pages', async (sort, expectedNames) => {
  const {manager, workspace} = await createTestTeam();
  for (const name of ['B.txt', 'a.txt', 'c.txt']) {
    testClock.advance(1000);
    await createTestDocument(manager, workspace, {name});
  }
  const query = {folderId: workspace.rootFolderId, sort, limit: 2};

  const {items, nextCursor} = (await manager.get('/documents', query)).body;
  const laterNames = await listNames(manager, '/documents', {...query, cursor: nextCursor});

  expect([...items.map(item => item.name), ...laterNames]).toEqual(expectedNames);
});

describe('searching a workspace by name', () => {
  test.each([
    ['DEPOT', ['Lyon dépôt.txt']],
    ['%', ['50% off.txt']],
    ['_', []],
    ['報告', ['年次報告.txt']],
  ])('for %s finds %j', async (query, expectedNames) => {
    const {manager, workspace} = await createTestTeam();
    const folder = await createTestFolder(manager, workspace.rootFolderId);
    for (const name of ['Lyon dépôt.txt', '50% off.txt', '年次報告.txt']) {
      await createTestDocument(manager, workspace, {name, folderId: folder.id});
    }

    expect(await listNames(manager, '/documents', {workspaceId: workspace.id, query})).toEqual(expectedNames);
  });
});

test.each([
  ['NOTES.txt', ['notes.txt']],
  ['notes', []],
])('the name filter %s finds %j', async (name, expectedNames) => {
  const {member, document} = await createTeamDocument();

  expect(await listNames(member, '/documents', {folderId: document.folderId, name})).toEqual(expectedNames);
});

test('"Shared with me" continues on a second page', async () => {
  const {manager, nonMember, workspace} = await createTestTeam();
  for (const name of ['a.txt', 'b.txt', 'c.txt']) {
    const {id} = await createTestDocument(manager, workspace, {name});
    await manager.post(`/documents/${id}/shares`, {userIds: [nonMember.id]});
  }

  const {nextCursor} = (await nonMember.get('/documents/shared', {sort: 'name', limit: 1})).body;

  expect(await listNames(nonMember, '/documents/shared', {sort: 'name', cursor: nextCursor})).toEqual([
    'b.txt',
    'c.txt',
  ]);
});

test('a list needs a folder or a workspace', async () => {
  const {member} = await createTestTeam();

  expect((await member.get('/documents')).body.fieldErrors).toHaveProperty('folderId');
});

test('a role grant does not reach the same role in another organisation', async () => {
  const [{manager, document}, {member: outsider}] = await Promise.all([createTeamDocument(), createTestTeam()]);

  await setTestGrants(manager, document, [{principalType: 'role', principalId: 'member', level: 'view'}]);

  expect(await listNames(outsider, '/documents', {folderId: document.folderId})).toEqual([]);
  expect(await listNames(outsider, '/documents', {workspaceId: document.workspaceId})).toEqual([]);
  expect(await listNames(outsider, '/documents/shared')).toEqual([]);
  expect((await outsider.get(`/documents/${document.id}`)).status).toBe(404);
});
