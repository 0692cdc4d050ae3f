import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {attachToMessage, attachToOrder, createTestAttachment} from '../../../test/attachmentFactories.ts';
import {createTeamDocument} from '../../../test/documentFactories.ts';
import {createTestDocument, createTestTeam} from '../../../test/factories.ts';
import {db} from '../../../test/testServer.ts';
import {listDocumentReaderIds} from './readers.ts';

/** Asserts that exactly `expectedKeys` of the team can open the document, and are told of its changes. */
async function expectReaders(team, document, expectedKeys) {
  for (const userKey of ['admin', 'manager', 'member', 'nonMember']) {
    const response = await team[userKey].get(`/documents/${document.id}`);
    expect(response.status, userKey).toBe(expectedKeys.includes(userKey) ? 200 : 404);
  }
  expect(new Set(await listDocumentReaderIds({db}, document.id))).toEqual(
    new Set(expectedKeys.map(userKey => team[userKey].id)),
  );
}

test("an attachment's id is its clientId", async () => {
  const {member} = await createTestTeam();
  const clientId = randomUUID();

  expect(await createTestAttachment(member, {clientId})).toMatchObject({id: clientId, folderId: null, level: 'view'});
});

test.each([
  ['member', 200],
  ['manager', 409],
])("a member's clientId that the %s sends again gets %i", async (userKey, expectedStatus) => {
  const team = await createTestTeam();
  const {id} = await createTestAttachment(team.member, {clientId: randomUUID()});

  expect((await team[userKey].upload('/documents', {clientId: id})).status).toBe(expectedStatus);
});

test('an unattached upload is readable by its uploader only', async () => {
  const team = await createTestTeam();

  await expectReaders(team, await createTestAttachment(team.member), ['member']);
});

test("a message's attachment is readable by the channel's members", async () => {
  const team = await createTestTeam();
  const attachment = await createTestAttachment(team.member);

  await attachToMessage(team.member, team.nonMember, attachment);

  await expectReaders(team, attachment, ['member', 'nonMember']);
});

test("an order's attachment is readable by those who can read the order", async () => {
  const team = await createTestTeam();
  const attachment = await createTestAttachment(team.member);

  await attachToOrder(team.member, team.manager, attachment);

  await expectReaders(team, attachment, ['member', 'manager', 'admin']);
});

test("attaching another user's upload to a message grants nothing", async () => {
  const team = await createTestTeam();
  const attachment = await createTestAttachment(team.member);

  await attachToMessage(team.manager, team.nonMember, attachment);

  await expectReaders(team, attachment, ['member']);
});

test('attaching a filed document to a message grants nothing', async () => {
  const team = await createTeamDocument({isPrivate: true});

  await attachToMessage(team.manager, team.member, team.document);

  await expectReaders(team, team.document, ['manager']);
});

test("an order's copy of a filed document ignores later versions", async () => {
  const {admin, manager, workspace, document} = await createTeamDocument();
  const attachmentId = await attachToOrder(manager, admin, document);

  await createTestDocument(manager, workspace, {content: 'A higher price'});

  expect((await admin.get(`/documents/${attachmentId}`)).body).toMatchObject({
    currentVersion: 1,
    sha256: document.sha256,
  });
});
