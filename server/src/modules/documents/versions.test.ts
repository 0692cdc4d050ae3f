import {randomUUID} from 'node:crypto';
import {parse as parseContentDisposition} from 'content-disposition';
import {describe, expect, test} from 'vitest';
import {listItems, listNames} from '../../../test/clients.ts';
import {createTeamDocument, createUserGrant, setTestGrants} from '../../../test/documentFactories.ts';
import {createTestDocument, createTestTeam} from '../../../test/factories.ts';
import {listStoredKeys} from '../../../test/testServer.ts';

async function listVersionNumbers(user, documentId) {
  return (await listItems(user, `/documents/${documentId}/versions`)).map(version => version.number);
}

describe('uploading the same name', () => {
  test('adds version 2 to the version list', async () => {
    const {manager, workspace, document} = await createTeamDocument();

    const updatedDocument = await createTestDocument(manager, workspace);

    expect(updatedDocument).toMatchObject({id: document.id, currentVersion: 2});
    expect(await listVersionNumbers(manager, document.id)).toEqual([2, 1]);
  });

  test.each([
    ['a decomposed accent', 'Re\u0301sume\u0301.txt'],
    ['another case', 'R\u00c9SUM\u00c9.TXT'],
  ])('recognises %s', async (_title, name) => {
    const {manager, workspace, document} = await createTeamDocument({name: 'R\u00e9sum\u00e9.txt'});

    expect(await createTestDocument(manager, workspace, {name})).toMatchObject({
      id: document.id,
      name: document.name,
      currentVersion: 2,
    });
  });

  test('recognises the capital of a final sigma', async () => {
    const {manager, workspace} = await createTeamDocument({name: 'Ισολογισμός.txt'});

    expect((await createTestDocument(manager, workspace, {name: 'ΙΣΟΛΟΓΙΣΜΌΣ.txt'})).currentVersion).toBe(2);
  });

  test('twenty times at once gives one document with versions 1 to 20', async () => {
    const {manager, workspace} = await createTestTeam();
    const expectedNumbers = Array.from({length: 20}, (_, index) => 20 - index);

    await Promise.all(
      expectedNumbers.map(number => createTestDocument(manager, workspace, {content: `Draft ${number}`})),
    );

    const documents = await listItems(manager, '/documents', {folderId: workspace.rootFolderId});
    expect(documents).toMatchObject([{currentVersion: 20}]);
    expect(await listVersionNumbers(manager, documents[0].id)).toEqual(expectedNumbers);
  });

  test('several times at once with one clientId gives one version', async () => {
    const {manager, workspace} = await createTestTeam();
    const fields = {folderId: workspace.rootFolderId, clientId: randomUUID()};

    const responses = await Promise.all([1, 2, 3].map(() => manager.upload('/documents', fields)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 201]);
    expect(await listVersionNumbers(manager, responses[0].body.id)).toEqual([1]);
  });

  test.each([
    ['baseVersion 0', {baseVersion: 0}],
    ['a baseVersion that is not current', {baseVersion: 2}],
    ['isPrivate', {isPrivate: true}],
    ['isPrivate beside the current baseVersion', {isPrivate: true, baseVersion: 1}],
  ])('with %s gets version_conflict', async (_title, fields) => {
    const {manager, document} = await createTeamDocument();

    const response = await manager.upload('/documents', {folderId: document.folderId, ...fields});

    expect(response.body.code).toBe('version_conflict');
  });

  test('with isPrivate adds a version to a document that nobody else can read', async () => {
    const {manager, workspace} = await createTeamDocument({isPrivate: true});

    expect((await createTestDocument(manager, workspace, {isPrivate: true})).currentVersion).toBe(2);
  });

  test('without edit changes nothing', async () => {
    const {member, document, documentPath} = await createTeamDocument();
    const expectedKeys = await listStoredKeys();

    await member.upload('/documents', {folderId: document.folderId}).expect(403);

    expect((await member.get(documentPath)).body).toMatchObject({currentVersion: 1, updatedAt: document.updatedAt});
    expect(await listStoredKeys()).toEqual(expectedKeys);
  });

  test('after a deletion starts a new document', async () => {
    const {manager, workspace, documentPath} = await createTeamDocument();
    await manager.delete(documentPath);

    expect((await createTestDocument(manager, workspace)).currentVersion).toBe(1);
  });
});

test.each([
  ['the shared name', 'notes.txt', 201],
  ['another name', 'other.txt', 404],
])('an editor outside the workspace who uploads %s gets the matching status', async (_title, name, expectedStatus) => {
  const {manager, nonMember, document} = await createTeamDocument();
  await setTestGrants(manager, document, [createUserGrant(nonMember, 'edit')]);

  expect((await nonMember.upload('/documents', {folderId: document.folderId, name})).status).toBe(expectedStatus);
});

describe('restoring a version', () => {
  test('copies it as a new version', async () => {
    const {manager, workspace, document} = await createTeamDocument({content: 'First draft'});
    await createTestDocument(manager, workspace, {content: 'Second draft'});

    const {body} = await manager.post(`/versions/${document.currentVersionId}/restore`);

    expect(await listVersionNumbers(manager, document.id)).toEqual([3, 2, 1]);
    expect(String((await manager.download(`/versions/${body.currentVersionId}/file`)).body)).toBe('First draft');
  });

  test("keeps its format after the document's extension has changed", async () => {
    const {manager, document, documentPath} = await createTeamDocument({name: 'a.pdf', content: '%PDF-1.7\n'});
    await manager.patch(documentPath, {name: 'Final report'});

    const {body} = await manager.post(`/versions/${document.currentVersionId}/restore`);

    expect(body).toMatchObject({mimeType: 'application/pdf', previewKind: 'pdf'});
  });
});

describe.each(['Q4  plan (final).txt', `50% & "more"; #1 'a'+b.txt`, 'Отчёт 報告 تقرير 📦.txt', 'P/L 2027.txt'])(
  'the name %s',
  name => {
    test('is unchanged in the list', async () => {
      const {member, document} = await createTeamDocument({name});

      expect(await listNames(member, '/documents', {folderId: document.folderId})).toEqual([name]);
    });

    test('is unchanged on download', async () => {
      const {member, document} = await createTeamDocument({name});

      const {headers} = await member.download(`/versions/${document.currentVersionId}/file`);

      expect(parseContentDisposition(headers['content-disposition']).parameters.filename).toBe(name);
    });
  },
);
