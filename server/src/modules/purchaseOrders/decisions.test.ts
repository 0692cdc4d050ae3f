import {describe, expect, test} from 'vitest';
import {createTestUser, findAuditEntries, updateTestUser} from '../../../test/factories.ts';
import {createPendingOrder, listNotificationReasons, postOrder} from '../../../test/planningFactories.ts';

const APPROVAL = {status: 'approved'};
const REJECTION = {status: 'rejected', comment: 'Over budget'};

describe('deciding', () => {
  test.each([APPROVAL, REJECTION])('the approver decides a pending order with %j', async decision => {
    const {manager, orderPath} = await createPendingOrder();

    const response = await manager.post(`${orderPath}/decision`, decision);

    expect(response.body).toMatchObject({...decision, decidedAt: expect.any(String), capabilities: {canDecide: false}});
  });

  test.each([undefined, null, '', ' \n\u00a0'])('a rejection with the comment %j is refused', async comment => {
    const {manager, orderPath} = await createPendingOrder();

    const response = await manager.post(`${orderPath}/decision`, {status: 'rejected', comment});

    expect(response.body.fieldErrors).toHaveProperty('comment');
  });

  test.each([
    ['member', 403],
    ['admin', 403],
    ['nonMember', 404],
  ])('%s, who is not the approver, gets %i', async (userKey, expectedStatus) => {
    const team = await createPendingOrder();

    expect((await team[userKey].post(`${team.orderPath}/decision`, APPROVAL)).status).toBe(expectedStatus);
  });

  test('an approver who has become a member cannot decide', async () => {
    const {manager, orderPath} = await createPendingOrder();
    await updateTestUser(manager, {role: 'member'});

    expect((await manager.post(`${orderPath}/decision`, APPROVAL)).status).toBe(403);
  });

  test.each([
    [APPROVAL, REJECTION, 'already_decided'],
    [REJECTION, APPROVAL, 'already_decided'],
    [REJECTION, {status: 'pending'}, 'validation_failed'],
  ])('after %j, %j gets %s', async (firstDecision, secondDecision, expectedCode) => {
    const {manager, orderPath} = await createPendingOrder();
    await manager.post(`${orderPath}/decision`, firstDecision);

    expect((await manager.post(`${orderPath}/decision`, secondDecision)).body.code).toBe(expectedCode);
  });

  test('repeating a decision returns the same result', async () => {
    const {manager, orderPath} = await createPendingOrder();
    const firstResponse = await manager.post(`${orderPath}/decision`, REJECTION);

    const secondResponse = await manager.post(`${orderPath}/decision`, {...REJECTION, comment: 'Another reason'});

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  test('of simultaneous opposite decisions exactly one takes effect', async () => {
    const {manager, order, orderPath} = await createPendingOrder();
    const decisions = [APPROVAL, REJECTION, APPROVAL, REJECTION, APPROVAL, REJECTION];

    const responses = await Promise.all(decisions.map(decision => manager.post(`${orderPath}/decision`, decision)));

    const {status} = (await manager.get(orderPath)).body;
    expect(responses.map(response => response.status)).toEqual(
      decisions.map(sent => (sent.status === status ? 200 : 409)),
    );
    expect(await findAuditEntries(order.id, 'approval')).toMatchObject([{actorId: manager.id, details: {status}}]);
  });

  test.each([
    [APPROVAL, 'order_approved'],
    [REJECTION, 'order_rejected'],
  ])('the requester is notified of %j', async (decision, expectedReason) => {
    const {manager, member, orderPath} = await createPendingOrder();

    await manager.post(`${orderPath}/decision`, decision);

    expect(await listNotificationReasons(member)).toEqual([expectedReason]);
  });

  test.each(['member', 'admin'])('a decision reaches the %s over the socket', async userKey => {
    const team = await createPendingOrder();
    const socket = await team[userKey].connectSocket();

    await team.manager.post(`${team.orderPath}/decision`, APPROVAL);

    await expect
      .poll(() => socket.getEvents('entity:change'))
      .toContainEqual({entityType: 'purchase_order', entityId: team.order.id});
  });

  test.each([
    ['/purchase-orders?status=pending', {items: [{number: 'PO-0002'}]}],
    ['/purchase-orders?isDecided=true', {items: [{number: 'PO-0001'}]}],
    ['/purchase-orders/approval-count', {count: 1}],
  ])('after the first of two orders is decided, %s returns %j', async (path, expected) => {
    const {manager, member, orderPath} = await createPendingOrder();
    await postOrder(member, manager);

    await manager.post(`${orderPath}/decision`, APPROVAL);

    expect((await manager.get(path)).body).toMatchObject(expected);
  });
});

describe('reassigning', () => {
  async function createReassignedOrder(actorKey) {
    const team = await createPendingOrder();
    const newApprover = await createTestUser(team.organisation, 'manager', {name: 'New approver'});
    await team[actorKey].put(`${team.orderPath}/approver`, {approverId: newApprover.id}).expect(204);
    return {...team, newApprover};
  }

  test.each(['manager', 'admin'])('the new approver decides an order that the %s reassigned', async actorKey => {
    const {newApprover, orderPath} = await createReassignedOrder(actorKey);

    const response = await newApprover.post(`${orderPath}/decision`, APPROVAL);

    expect(response.body.history).toMatchObject([
      {action: 'requested', actorName: 'Test member', approverName: 'Test manager'},
      {action: 'reassigned', actorName: `Test ${actorKey}`, approverName: 'New approver'},
      {action: 'approved', actorName: 'New approver'},
    ]);
  });

  test('the former approver can no longer decide', async () => {
    const {manager, orderPath} = await createReassignedOrder('manager');

    expect((await manager.post(`${orderPath}/decision`, APPROVAL)).status).toBe(404);
  });

  test('everyone concerned is notified', async () => {
    const {member, manager, newApprover} = await createReassignedOrder('admin');

    expect(await Promise.all([member, manager, newApprover].map(listNotificationReasons))).toEqual([
      ['approval_reassigned'],
      ['approval_reassigned', 'approval_requested'],
      ['approval_requested'],
    ]);
  });

  test('a reassignment is audited', async () => {
    const {order, newApprover} = await createReassignedOrder('admin');

    expect(await findAuditEntries(order.id, 'reassignment')).toMatchObject([{details: {approverId: newApprover.id}}]);
  });

  test('the requester cannot reassign', async () => {
    const {member, admin, orderPath} = await createPendingOrder();

    expect((await member.put(`${orderPath}/approver`, {approverId: admin.id})).status).toBe(403);
  });

  test('an administrator cannot take over their own order', async () => {
    const {admin, manager} = await createPendingOrder();
    const order = (await postOrder(admin, manager)).body;

    const response = await admin.put(`/purchase-orders/${order.id}/approver`, {approverId: admin.id});

    expect(response.body.fieldErrors).toHaveProperty('approverId');
  });

  test('a decided order cannot be reassigned', async () => {
    const {manager, admin, orderPath} = await createPendingOrder();
    await manager.post(`${orderPath}/decision`, APPROVAL);

    expect((await manager.put(`${orderPath}/approver`, {approverId: admin.id})).body.code).toBe('already_decided');
  });
});
