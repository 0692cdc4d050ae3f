import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {listItems} from '../../../../test/clients.ts';
import {createTeamDocument} from '../../../../test/documentFactories.ts';
import {db, testClock, testServer} from '../../../../test/testServer.ts';
import {notifications} from '../../../db/schema/notifications.ts';
import {eraseUserComments} from '../erasure.ts';

function postComment(user, document, fields = {}) {
  return user.post(`/documents/${document.id}/comments`, {clientId: randomUUID(), body: 'Agreed', ...fields});
}

async function listBodies(user, document) {
  return (await listItems(user, `/documents/${document.id}/comments`)).map(comment => comment.body);
}

function findNotifications(document) {
  return db.select().from(notifications).where(eq(notifications.refId, document.id));
}

test('comments are listed newest first', async () => {
  const {manager, member, document} = await createTeamDocument();
  await postComment(member, document, {body: 'Is this final?'});
  testClock.advance(1000);
  await postComment(manager, document, {body: 'Yes'});

  expect(await listBodies(member, document)).toEqual(['Yes', 'Is this final?']);
});

test('comments are hidden from a user without access', async () => {
  const {nonMember, documentPath} = await createTeamDocument();

  expect((await nonMember.get(`${documentPath}/comments`)).status).toBe(404);
});

test('a mention applies only to a user who can read the document', async () => {
  const {manager, member, nonMember, document} = await createTeamDocument();

  const {body} = await postComment(member, document, {mentions: [manager.id, nonMember.id]});

  expect(body.mentionedUsers).toEqual([{id: manager.id, name: manager.name}]);
  expect(await findNotifications(document)).toMatchObject([{userId: manager.id, kind: 'mention'}]);
});

test('a repeated comment is applied once', async () => {
  const {manager, member, document} = await createTeamDocument();
  const fields = {clientId: randomUUID(), mentions: [manager.id]};

  const responses = await Promise.all([1, 2].map(() => postComment(member, document, fields)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 201]);
  expect(await listBodies(member, document)).toHaveLength(1);
  expect(await findNotifications(document)).toHaveLength(1);
});

test.each([
  ['only spaces', '  '],
  ['more than 16,000 characters', 'a'.repeat(16_001)],
])('a comment of %s is refused', async (_title, body) => {
  const {member, document} = await createTeamDocument();

  expect((await postComment(member, document, {body})).body.fieldErrors).toHaveProperty('body');
});

test.each([
  ['member', ''],
  ['manager', 'Agreed'],
])('only its author can delete a comment: a request by the %s leaves "%s"', async (userKey, expectedBody) => {
  const team = await createTeamDocument();
  const {body: comment} = await postComment(team.member, team.document);

  await team[userKey].delete(`${team.documentPath}/comments/${comment.id}`);

  expect(await listBodies(team.member, team.document)).toEqual([expectedBody]);
});

test("erasing a user removes the text of that user's comments only", async () => {
  const {manager, member, document} = await createTeamDocument();
  await postComment(member, document);
  await postComment(manager, document, {body: 'Thanks'});

  await eraseUserComments(testServer.dependencies, member.id);

  expect((await listBodies(manager, document)).sort()).toEqual(['', 'Thanks']);
});
