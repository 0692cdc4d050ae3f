import {eq} from 'drizzle-orm';
import {notifications} from '../src/db/schema/notifications.ts';
import {createTestTeam} from './factories.ts';
import {db} from './testServer.ts';

export function postTask(user, workspace, fields = {}) {
  return user.post('/tasks', {workspaceId: workspace.id, title: 'Count stock', assigneeId: user.id, ...fields});
}

export async function createTestTask(user, workspace, fields) {
  return (await postTask(user, workspace, fields).expect(201)).body;
}

/** By default, Monday 22 March 2027 from 09:30 to 10:00 in Paris: six days before the clocks go forward there. */
export function postEvent(user, workspace, fields = {}) {
  return user.post('/events', {
    workspaceId: workspace.id,
    title: 'Stand-up',
    start: '2027-03-22T08:30:00Z',
    end: '2027-03-22T09:00:00Z',
    timeZone: 'Europe/Paris',
    attendeeIds: [],
    ...fields,
  });
}

export async function createTestEvent(user, workspace, fields) {
  return (await postEvent(user, workspace, fields).expect(201)).body;
}

/** Reads every page of the range. */
export async function fetchOccurrences(user, from, to, {timeZone = 'UTC', limit = 200} = {}) {
  const occurrences = [];
  let cursor;
  do {
    const {body} = await user.get('/events', {from, to, cursor, limit}).set('X-Time-Zone', timeZone).expect(200);
    occurrences.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return occurrences;
}

export function postOrder(requester, approver, fields = {}) {
  return requester.post('/purchase-orders', {
    supplier: 'Norrland Racking',
    description: 'Replacement racking',
    amount: '12480.00',
    currency: 'EUR',
    approverId: approver.id,
    ...fields,
  });
}

/** A team with an order that `member` raised for `manager`. */
export async function createPendingOrder() {
  const team = await createTestTeam();
  const order = (await postOrder(team.member, team.manager).expect(201)).body;
  return {...team, order, orderPath: `/purchase-orders/${order.id}`};
}

/** In alphabetical order. */
export async function listNotificationReasons(user) {
  const rows = await db.select().from(notifications).where(eq(notifications.userId, user.id));
  return rows.map(row => row.reason).sort();
}
