import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createTestWidget, fetchFirstMetric, fetchValues} from '../../../test/dashboardFactories.ts';
import {createTestTeam, signInTestUser} from '../../../test/factories.ts';
import {db, runDueJobs, testClock, testServer} from '../../../test/testServer.ts';
import {purchaseOrders} from '../../db/schema/purchaseOrders.ts';
import {tasks} from '../../db/schema/tasks.ts';
import {scheduleBuiltInMetrics, snapshotBuiltInMetricsJob} from './builtInJobs.ts';

const YESTERDAY = new Date('2026-03-09T15:00:00Z');

async function createTeamWithTasks() {
  testClock.set('2026-03-10T12:00:00Z');
  const team = await createTestTeam();
  const {admin, member, workspace} = team;
  const task = {
    orgId: admin.orgId,
    workspaceId: workspace.id,
    title: 'Audit',
    assigneeId: member.id,
    creatorId: member.id,
  };
  await db
    .insert(tasks)
    .values([
      task,
      {...task, dueDate: '2026-03-09', status: 'in_progress'},
      {...task, dueDate: '2026-03-10'},
      {...task, dueDate: '2026-03-01', status: 'done', completedAt: YESTERDAY},
    ]);
  return team;
}

async function runRefreshJobs() {
  testClock.advance(5000);
  await runDueJobs();
}

test.each([
  ['builtin.tasks.open', {'2026-03-10': 3}],
  ['builtin.tasks.overdue', {'2026-03-10': 1}],
  ['builtin.tasks.completed', {'2026-03-09': 1}],
])('a new widget on %s counts the tasks', async (metricKey, expected) => {
  const {admin} = await createTeamWithTasks();

  expect(await fetchValues(admin, await createTestWidget(admin, {metricKey}))).toEqual(expected);
});

test.each([
  ['builtin.tasks.open', {'2026-03-10': 4}],
  ['builtin.tasks.completed', {}],
])('%s follows a reopened task', async (metricKey, expected) => {
  const {admin} = await createTeamWithTasks();
  const widget = await createTestWidget(admin, {metricKey});

  await db.update(tasks).set({status: 'todo', completedAt: null}).where(eq(tasks.orgId, admin.orgId));
  await scheduleBuiltInMetrics(testServer.dependencies, admin.orgId);
  await runRefreshJobs();

  expect(await fetchValues(admin, widget)).toEqual(expected);
});

test('a task created through the API is counted', async () => {
  const {admin, member, workspace} = await createTeamWithTasks();
  const widget = await createTestWidget(admin, {metricKey: 'builtin.tasks.open'});

  await member.post('/tasks', {workspaceId: workspace.id, title: 'Count pallets', assigneeId: member.id}).expect(201);
  await runRefreshJobs();

  expect(await fetchValues(admin, widget)).toEqual({'2026-03-10': 4});
});

test('the scheduled snapshot adds a day to the history', async () => {
  const {admin} = await createTeamWithTasks();
  const widget = await createTestWidget(admin, {metricKey: 'builtin.tasks.overdue'});

  testClock.set('2026-03-11T00:15:00Z');
  await snapshotBuiltInMetricsJob.run(testServer.dependencies, {});
  await runRefreshJobs();

  expect(await fetchValues(await signInTestUser(admin), widget)).toEqual({'2026-03-10': 1, '2026-03-11': 2});
});

test('spend adds the approved orders of one currency', async () => {
  const {admin, manager, member} = await createTeamWithTasks();
  const order = {
    orgId: admin.orgId,
    supplier: 'Norda',
    description: 'Racking',
    requesterId: member.id,
    approverId: manager.id,
    decidedAt: YESTERDAY,
  };
  const decisions = [
    {amount: '10.10', currency: 'EUR', status: 'approved'},
    {amount: '20.20', currency: 'EUR', status: 'approved'},
    {amount: '500.00', currency: 'EUR', status: 'rejected'},
    {amount: '70.00', currency: 'USD', status: 'approved'},
  ];
  await db.insert(purchaseOrders).values(decisions.map(decision => ({...order, ...decision, number: randomUUID()})));

  const widget = await createTestWidget(admin, {metricKey: 'builtin.spend.EUR'});

  expect(await fetchValues(admin, widget)).toEqual({'2026-03-09': 30.3});
});

test('a built-in metric cannot be deleted', async () => {
  const {admin} = await createTeamWithTasks();
  await createTestWidget(admin, {metricKey: 'builtin.tasks.open'});

  expect((await admin.delete(`/admin/metrics/${(await fetchFirstMetric(admin)).id}`)).status).toBe(403);
});
