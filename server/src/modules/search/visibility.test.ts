import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createTestAttachment} from '../../../test/attachmentFactories.ts';
import {createChatTeam, sendTestMessage} from '../../../test/chatFactories.ts';
import {createTestTeam, createTestWorkspace} from '../../../test/factories.ts';
import {createTestEvent, createTestTask, postOrder} from '../../../test/planningFactories.ts';
import {createTextDocument, fetchResultIds, storeTestText} from '../../../test/searchFactories.ts';
import {db} from '../../../test/testServer.ts';
import {channelMembers} from '../../db/schema/chat.ts';
import {permissions} from '../../db/schema/documents.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';

const WORD = 'Demurrage';

const team = await createChatTeam();
const {admin, manager, member, nonMember, workspace, channel} = team;
const colleagues = [admin, manager, member, nonMember];
const otherTeam = await createTestTeam();
const workspaces = [workspace, await createTestWorkspace(manager, [], 'Sales')];

const documents = [
  await createTextDocument(team, `${WORD}.txt`, 'Notes'),
  await createTextDocument({manager, workspace: workspaces[1]}, 'Notes.txt', WORD),
];
const attachment = await storeTestText(await createTestAttachment(member), WORD);
const message = await sendTestMessage(member, channel, {body: WORD, attachmentDocId: attachment.id});
const quote = await createTestAttachment(member, {filename: `${WORD} quote.txt`});
const order = (await postOrder(member, manager, {supplier: WORD, attachmentDocId: quote.id}).expect(201)).body;
const task = await createTestTask(manager, workspaces[0], {title: WORD});
const event = await createTestEvent(manager, workspaces[1], {title: WORD});

/** Each item that contains the word, with the route that opens it. */
const pathsById = {
  [documents[0].id]: `/documents/${documents[0].id}`,
  [documents[1].id]: `/documents/${documents[1].id}`,
  [attachment.id]: `/documents/${attachment.id}`,
  [order.attachmentDocId]: `/documents/${order.attachmentDocId}`,
  [message.id]: `/channels/${channel.id}/messages`,
  [order.id]: `/purchase-orders/${order.id}`,
  [task.id]: `/tasks/${task.id}`,
  [event.id]: `/events/${event.id}`,
};

const principals = [
  ...colleagues.map(({id}) => ({principalType: 'user', principalId: id})),
  ...workspaces.map(({id}) => ({principalType: 'workspace', principalId: id})),
  ...['member', 'manager', 'admin'].map(role => ({principalType: 'role', principalId: role})),
];

const accessArbitrary = fc.record({
  user: fc.constantFrom(...colleagues, otherTeam.admin),
  workspaceRows: fc.subarray(
    workspaces.flatMap(({id}) => colleagues.map(user => ({workspaceId: id, userId: user.id}))),
  ),
  channelRows: fc.subarray(colleagues.map(user => ({channelId: channel.id, userId: user.id}))),
  grants: fc.subarray(
    documents.flatMap(({id, workspaceId}) =>
      principals.map(principal => ({...principal, documentId: id, workspaceId, level: 'view'})),
    ),
    {maxLength: 6},
  ),
});

async function replaceRows(table, rows) {
  await db.delete(table);
  if (rows.length > 0) {
    await db.insert(table).values(rows);
  }
}

/** Stores random memberships and grants, and calls `assertResults` with a user and the items that they can open. */
function assertForRandomAccess(assertResults) {
  const property = fc.asyncProperty(accessArbitrary, async ({user, workspaceRows, channelRows, grants}) => {
    await replaceRows(workspaceMembers, workspaceRows);
    await replaceRows(channelMembers, channelRows);
    await replaceRows(permissions, grants);
    const responses = await Promise.all(Object.values(pathsById).map(path => user.get(path)));
    const openableIds = Object.keys(pathsById).filter((_id, index) => responses[index].status === 200);
    await assertResults(user, openableIds);
  });
  return fc.assert(property, {seed: 8, numRuns: 30});
}

test('search lists exactly the matching items that the user can open', async () => {
  await assertForRandomAccess(async (user, openableIds) => {
    expect((await fetchResultIds(user, WORD)).sort()).toEqual(openableIds.sort());
  });
});

test('a page that the newest entries fill has only items that the user can open', async () => {
  await assertForRandomAccess(async (user, openableIds) => {
    expect(openableIds).toEqual(expect.arrayContaining(await fetchResultIds(user, WORD, {limitPerType: 1})));
  });
});
