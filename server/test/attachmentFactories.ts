import {randomUUID} from 'node:crypto';
import {channelMembers, channels, messages} from '../src/db/schema/chat.ts';
import {purchaseOrders} from '../src/db/schema/purchaseOrders.ts';
import {copyAsAttachment} from '../src/modules/documents/attachments.ts';
import {db, testServer} from './testServer.ts';

export async function createTestAttachment(user, fields = {}) {
  return (await user.upload('/documents', fields).expect(201)).body;
}

export async function attachToMessage(author, recipient, document) {
  const [{id: channelId}] = await db
    .insert(channels)
    .values({orgId: author.orgId, kind: 'direct', name: ''})
    .returning();
  await db.insert(channelMembers).values([author, recipient].map(user => ({channelId, userId: user.id})));
  await db.insert(messages).values({
    channelId,
    authorId: author.id,
    clientId: randomUUID(),
    sequence: 1,
    changeSequence: 1,
    body: '',
    attachmentDocId: document.id,
    sentAt: new Date(),
  });
}

/** Returns the id of the order's attachment. */
export async function attachToOrder(requester, approver, document) {
  const attachmentDocId = await copyAsAttachment({...testServer.dependencies, user: requester}, document.id);
  await db.insert(purchaseOrders).values({
    orgId: requester.orgId,
    number: randomUUID(),
    supplier: 'Nordic Racking',
    description: 'Racking',
    amount: '120.00',
    currency: 'EUR',
    requesterId: requester.id,
    approverId: approver.id,
    attachmentDocId,
  });
  return attachmentDocId;
}
