import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  createTestDocument,
  createTestTeam,
  createTestUser,
  findAuditEntries,
  updateTestUser,
} from '../../../test/factories.ts';
import {createPendingOrder, listNotificationReasons, postOrder} from '../../../test/planningFactories.ts';

test("a member's order starts as pending", async () => {
  const {order, member} = await createPendingOrder();

  expect(order).toMatchObject({number: 'PO-0001', status: 'pending', requesterId: member.id, decidedAt: null});
});

test('the approver is notified', async () => {
  const {manager} = await createPendingOrder();

  expect(await listNotificationReasons(manager)).toEqual(['approval_requested']);
});

test('raising an order is audited', async () => {
  const {order, member} = await createPendingOrder();

  expect(await findAuditEntries(order.id, 'creation')).toMatchObject([{actorId: member.id}]);
});

test('simultaneous orders get consecutive numbers', async () => {
  const {member, manager} = await createTestTeam();
  const digits = [1, 2, 3, 4, 5, 6, 7, 8];

  const responses = await Promise.all(digits.map(() => postOrder(member, manager)));

  expect(responses.map(response => response.body.number).sort()).toEqual(digits.map(digit => `PO-000${digit}`));
});

test('a retried create raises one order', async () => {
  const {member, manager} = await createTestTeam();
  const clientId = randomUUID();

  await Promise.all([postOrder(member, manager, {clientId}), postOrder(member, manager, {clientId})]);

  expect((await member.get('/purchase-orders')).body.items).toMatchObject([{id: clientId}]);
});

describe('amounts', () => {
  test.each([
    ['12480.5', 'EUR', '12480.50'],
    ['007', 'USD', '7.00'],
    ['356000', 'JPY', '356000'],
    ['1.25', 'KWD', '1.250'],
    ['999999999999999.99', 'EUR', '999999999999999.99'],
  ])('%s %s is stored as %s', async (amount, currency, expectedAmount) => {
    const {member, manager} = await createTestTeam();

    expect((await postOrder(member, manager, {amount, currency})).body.amount).toBe(expectedAmount);
  });

  test.each([
    ['0.00', 'EUR'],
    ['-5', 'EUR'],
    ['1.005', 'EUR'],
    ['10.5', 'JPY'],
    ['12,50', 'EUR'],
    ['1e3', 'EUR'],
    ['1000000000000000', 'EUR'],
    [12.5, 'EUR'],
  ])('%j %s is refused', async (amount, currency) => {
    const {member, manager} = await createTestTeam();

    expect((await postOrder(member, manager, {amount, currency})).body.fieldErrors).toHaveProperty('amount');
  });

  test('an unknown currency is refused', async () => {
    const {member, manager} = await createTestTeam();

    expect((await postOrder(member, manager, {currency: 'ABC'})).body.fieldErrors).toHaveProperty('currency');
  });
});

test.each([
  ['the requester', async ({manager}) => manager],
  ['a member', async ({member}) => member],
  ["another organisation's manager", async () => (await createTestTeam()).manager],
  ['a deactivated administrator', async ({admin}) => updateTestUser(admin, {active: false}).then(() => admin)],
])('%s cannot be the approver', async (_description, getApprover) => {
  const team = await createTestTeam();

  expect((await postOrder(team.manager, await getApprover(team))).body.fieldErrors).toHaveProperty('approverId');
});

describe('attachments', () => {
  test('the approver reads a filed document as it was when the order was raised', async () => {
    const {member, admin, workspace} = await createTestTeam();
    const document = await createTestDocument(member, workspace, {content: 'First quote'});
    const order = (await postOrder(member, admin, {attachmentDocId: document.id})).body;
    await createTestDocument(member, workspace, {content: 'Higher quote'});

    const attachment = (await admin.get(`/documents/${order.attachmentDocId}`)).body;

    expect(attachment).toMatchObject({name: order.attachmentName, sha256: document.sha256});
  });

  test('a document that the requester cannot read is refused', async () => {
    const {member, manager, workspace} = await createTestTeam();
    const document = await createTestDocument(manager, workspace, {isPrivate: true});

    expect((await postOrder(member, manager, {attachmentDocId: document.id})).status).toBe(404);
  });
});

describe('readers', () => {
  test.each([
    ['the requester', 1, async ({member}) => member],
    ['the approver', 1, async ({manager}) => manager],
    ['an administrator', 1, async ({admin}) => admin],
    ['another manager', 0, ({organisation}) => createTestUser(organisation, 'manager')],
    ["another organisation's administrator", 0, async () => (await createTestTeam()).admin],
  ])('%s can read %i orders', async (_description, expectedCount, getReader) => {
    const team = await createPendingOrder();
    const reader = await getReader(team);

    expect((await reader.get('/purchase-orders')).body.items).toHaveLength(expectedCount);
    expect((await reader.get(team.orderPath)).status).toBe(expectedCount === 1 ? 200 : 404);
  });

  test('the cursor continues the list, newest first', async () => {
    const {member, manager} = await createPendingOrder();
    await postOrder(member, manager);
    const firstPage = (await manager.get('/purchase-orders', {limit: 1})).body;

    const response = await manager.get('/purchase-orders', {limit: 1, cursor: firstPage.nextCursor});

    expect(response.body).toMatchObject({items: [{number: 'PO-0001'}], nextCursor: null});
  });
});
