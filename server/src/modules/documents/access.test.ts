import {describe, expect, test} from 'vitest';
import {createTestDocument, createTestTeam, findAuditEntries} from '../../../test/factories.ts';

describe('default grants', () => {
  test.each([
    ['manager', 'manager', 'manage'],
    ['manager', 'member', 'view'],
    ['manager', 'nonMember', undefined],
    ['manager', 'admin', undefined],
    ['member', 'member', 'manage'],
    ['member', 'manager', 'manage'],
  ])('an upload by %s gives %s the level %s', async (uploaderKey, readerKey, expectedLevel) => {
    const team = await createTestTeam();
    const document = await createTestDocument(team[uploaderKey], team.workspace);

    const response = await team[readerKey].get(`/documents/${document.id}`);

    expect(response.body.level).toBe(expectedLevel);
  });

  test('a private upload is not listed for the workspace', async () => {
    const {manager, member, workspace} = await createTestTeam();

    await createTestDocument(manager, workspace, {isPrivate: true});

    expect((await member.get('/documents', {folderId: workspace.rootFolderId})).body.items).toEqual([]);
  });

  test("the workspace's default level applies to a new document", async () => {
    const {manager, member, workspace} = await createTestTeam();
    await manager.patch(`/workspaces/${workspace.id}`, {defaultLevel: 'edit'});

    const document = await createTestDocument(manager, workspace);

    expect((await member.get(`/documents/${document.id}`)).body.level).toBe('edit');
  });
});

describe('GET /versions/:id/file', () => {
  async function createDownload() {
    const {manager, member, workspace} = await createTestTeam();
    const document = await createTestDocument(manager, workspace, {content: '0123456789'});
    return {member, document, filePath: `/versions/${document.currentVersionId}/file`};
  }

  test('returns the uploaded bytes', async () => {
    const {member, filePath} = await createDownload();

    expect(String((await member.download(filePath)).body)).toBe('0123456789');
  });

  test('honours Range', async () => {
    const {member, filePath} = await createDownload();

    const response = await member.download(filePath).set('Range', 'bytes=2-4').expect(206);

    expect(String(response.body)).toBe('234');
  });

  test('is audited', async () => {
    const {member, document, filePath} = await createDownload();

    await member.download(filePath);

    expect(await findAuditEntries(document.id, 'download')).toMatchObject([{actorId: member.id}]);
  });

  test("returns 404 to another organisation's administrator", async () => {
    const [{filePath}, {admin}] = await Promise.all([createDownload(), createTestTeam()]);

    expect((await admin.download(filePath)).status).toBe(404);
  });
});
