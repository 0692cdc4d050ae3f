import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {listNames} from '../../../test/clients.ts';
import {createTeamDocument, createTestFolder, createUserGrant, setTestGrants} from '../../../test/documentFactories.ts';
import {createTestDocument, createTestUser, createTestWorkspace, findAuditEntries} from '../../../test/factories.ts';

const PDF_FIELDS = {name: 'Report.pdf', content: '%PDF-1.7\n'};
const LOWER_LEVELS = {edit: 'view', manage: 'edit'};

function reportView(user, document, clientId = randomUUID()) {
  return user.post(`/documents/${document.id}/views`, {
    clientId,
    versionId: document.currentVersionId,
    viewedAt: '2027-01-05T09:00:00Z',
  });
}

async function moveToNewFolder(user, {id, folderId}) {
  return user.patch(`/documents/${id}`, {folderId: (await createTestFolder(user, folderId)).id});
}

/** A manager in the workspace who has `level` on the document, or no grant. */
async function createGrantee(level) {
  const {organisation, manager, workspace, document} = await createTeamDocument(PDF_FIELDS);
  const user = await createTestUser(organisation, 'manager');
  await manager.put(`/workspaces/${workspace.id}/members/${user.id}`);
  await setTestGrants(manager, document, level ? [createUserGrant(user, level)] : []);
  return {user, document};
}

describe.each([
  ['previewing', 'view', 'view', (user, document) => user.download(`/versions/${document.currentVersionId}/preview`)],
  ['viewing a local copy', 'view', 'view', reportView],
  ['downloading', 'view', 'download', (user, document) => user.download(`/versions/${document.currentVersionId}/file`)],
  [
    'commenting',
    'view',
    'comment',
    (user, {id}) => user.post(`/documents/${id}/comments`, {clientId: randomUUID(), body: 'Agreed'}),
  ],
  [
    'restoring a version',
    'edit',
    'version_restore',
    (user, document) => user.post(`/versions/${document.currentVersionId}/restore`),
  ],
  ['renaming', 'edit', 'rename', (user, {id}) => user.patch(`/documents/${id}`, {name: 'Final.pdf'})],
  ['moving', 'edit', 'move', moveToNewFolder],
  ['sharing', 'edit', 'share', (user, {id, ownerId}) => user.post(`/documents/${id}/shares`, {userIds: [ownerId]})],
  ['sending a copy', 'edit', 'share', (user, {id}) => user.post(`/documents/${id}/shares`, {isCopy: true})],
  [
    'setting permissions',
    'manage',
    'permission_change',
    (user, {id}) => user.put(`/documents/${id}/permissions`, {items: [createUserGrant(user, 'manage')]}),
  ],
  ['deleting', 'manage', 'deletion', (user, {id}) => user.delete(`/documents/${id}`)],
])('%s', (_title, level, auditAction, sendRequest) => {
  test(`with ${level} is audited as ${auditAction}`, async () => {
    const {user, document} = await createGrantee(level);

    await sendRequest(user, document);

    const entries = await findAuditEntries(document.id, auditAction);
    expect(entries.filter(entry => entry.actorId === user.id)).toHaveLength(1);
  });

  test(`is refused below ${level}`, async () => {
    const {user, document} = await createGrantee(LOWER_LEVELS[level]);

    expect((await sendRequest(user, document)).status).toBe(level === 'view' ? 404 : 403);
  });
});

describe('PATCH /documents/:id', () => {
  test.each(['run.bat', 'run.PS1', 'run.cmd. '])('refuses the executable name "%s"', async name => {
    const {manager, documentPath} = await createTeamDocument({content: '@echo off'});

    expect((await manager.patch(documentPath, {name})).body.code).toBe('executable_refused');
  });

  test("refuses another document's name", async () => {
    const {manager, workspace, documentPath} = await createTeamDocument();
    await createTestDocument(manager, workspace, {name: 'plan.txt'});

    expect((await manager.patch(documentPath, {name: 'Plan.txt'})).body.code).toBe('name_taken');
  });

  test('accepts a change of case', async () => {
    const {manager, document, documentPath} = await createTeamDocument();

    await manager.patch(documentPath, {name: 'Notes.txt'});

    expect(await listNames(manager, '/documents', {folderId: document.folderId})).toEqual(['Notes.txt']);
  });

  test('moves a document to another folder', async () => {
    const {manager, document} = await createTeamDocument();

    const {body} = await moveToNewFolder(manager, document);

    expect(await listNames(manager, '/documents', {folderId: document.folderId})).toEqual([]);
    expect(await listNames(manager, '/documents', {folderId: body.folderId})).toEqual(['notes.txt']);
  });

  test('refuses a folder of another workspace', async () => {
    const {manager, documentPath} = await createTeamDocument();
    const {rootFolderId} = await createTestWorkspace(manager, [], 'Sales');

    expect((await manager.patch(documentPath, {folderId: rootFolderId})).body.fieldErrors).toHaveProperty('folderId');
  });
});

describe('POST /documents/:id/views', () => {
  test('audits a repeated report once', async () => {
    const {member, document} = await createTeamDocument();
    const clientId = randomUUID();

    await Promise.all([1, 2, 3].map(() => reportView(member, document, clientId).expect(204)));

    expect(await findAuditEntries(document.id, 'view')).toMatchObject([
      {details: {viewedAt: '2027-01-05T09:00:00.000Z'}},
    ]);
  });

  test('accepts the view of a copy whose access has since been withdrawn', async () => {
    const {manager, member, document} = await createTeamDocument();
    await member.download(`/versions/${document.currentVersionId}/file`);
    await setTestGrants(manager, document, []);

    expect((await reportView(member, document)).status).toBe(204);
  });

  test("refuses another document's version", async () => {
    const {manager, workspace, document} = await createTeamDocument();
    const {currentVersionId} = await createTestDocument(manager, workspace, {name: 'plan.txt'});

    expect((await reportView(manager, {...document, currentVersionId})).status).toBe(404);
  });
});
