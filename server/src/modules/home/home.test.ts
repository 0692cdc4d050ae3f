import {describe, expect, test} from 'vitest';
import {createChatTeam, sendTestMessages} from '../../../test/chatFactories.ts';
import {createTestDashboard, createTestWidget} from '../../../test/dashboardFactories.ts';
import {createTestAdmin, createTestDocument, createTestTeam} from '../../../test/factories.ts';
import {createPendingOrder, createTestEvent, createTestTask} from '../../../test/planningFactories.ts';
import {testClock} from '../../../test/testServer.ts';
import {MAX_DUE_TASK_COUNT} from './schemas.ts';

async function fetchHome(user, timeZone = 'UTC') {
  return (await user.get('/home').set('X-Time-Zone', timeZone).expect(200)).body;
}

function createTeamOnFirstOfMarch() {
  testClock.set('2027-03-01T20:00:00Z');
  return createTestTeam();
}

async function createEstablishedTeam() {
  const team = await createChatTeam();
  await createTestDocument(team.member, team.workspace);
  await createTestDashboard(team.admin);
  return team;
}

test("is empty for a user who has no part in the organisation's work", async () => {
  const {manager, nonMember, workspace} = await createTeamOnFirstOfMarch();
  await createTestTask(manager, workspace, {dueDate: '2027-03-02'});
  await createTestEvent(manager, workspace);

  expect(await fetchHome(nonMember)).toEqual({
    unreadMessageCount: 0,
    unreadNotificationCount: 0,
    approvalCount: 0,
    pinnedWidgets: [],
    dueTasks: [],
    hasMoreDueTasks: false,
    nextEvent: null,
    firstSteps: null,
  });
});

test('counts unread messages', async () => {
  const {manager, member, channel} = await createChatTeam();

  await sendTestMessages(manager, channel, 2);

  expect((await fetchHome(member)).unreadMessageCount).toBe(2);
});

test.each(['approvalCount', 'unreadNotificationCount'])("a new order raises its approver's %s", async field => {
  const {manager} = await createPendingOrder();

  expect((await fetchHome(manager))[field]).toBe(1);
});

test('lists the pinned widgets', async () => {
  const admin = await createTestAdmin();
  const {id, dashboardId} = await createTestWidget(admin);
  await createTestWidget(admin, {dashboardId, title: 'Not pinned'});

  await admin.put(`/dashboards/${dashboardId}/layout`, {widgetOrder: [], hidden: [], pinnedWidgetIds: [id]});

  expect((await fetchHome(admin)).pinnedWidgets).toMatchObject([{id}]);
});

test.each([
  ['UTC', ['2027-03-08']],
  ['Asia/Tokyo', ['2027-03-08', '2027-03-09']],
])('lists the tasks due within 7 days of today in %s', async (timeZone, expectedDates) => {
  const {member, workspace} = await createTeamOnFirstOfMarch();
  for (const dueDate of ['2027-03-10', '2027-03-09', '2027-03-08']) {
    await createTestTask(member, workspace, {dueDate});
  }

  const {dueTasks} = await fetchHome(member, timeZone);

  expect(dueTasks.map(task => task.dueDate)).toEqual(expectedDates);
});

test('reports due tasks past the limit with hasMoreDueTasks', async () => {
  const {member, workspace} = await createTeamOnFirstOfMarch();
  for (let index = 0; index <= MAX_DUE_TASK_COUNT; index += 1) {
    await createTestTask(member, workspace, {dueDate: '2027-03-02'});
  }

  const {dueTasks, hasMoreDueTasks} = await fetchHome(member);

  expect([dueTasks.length, hasMoreDueTasks]).toEqual([MAX_DUE_TASK_COUNT, true]);
});

test('returns the next event that the caller attends', async () => {
  const {manager, member, workspace} = await createTeamOnFirstOfMarch();
  await createTestEvent(manager, workspace, {start: '2027-03-02T09:00:00Z', end: '2027-03-02T10:00:00Z'});

  const {id} = await createTestEvent(manager, workspace, {attendeeIds: [member.id]});

  expect((await fetchHome(member)).nextEvent).toMatchObject({id});
});

describe('firstSteps', () => {
  test('are all done in an established organisation', async () => {
    const {admin} = await createEstablishedTeam();

    expect(Object.values((await fetchHome(admin)).firstSteps)).toEqual(Array(5).fill(true));
  });

  test("ignore another organisation's data", async () => {
    await createEstablishedTeam();

    const {firstSteps} = await fetchHome(await createTestAdmin());

    expect(Object.values(firstSteps)).toEqual(Array(5).fill(false));
  });

  test('do not count a direct message as a channel', async () => {
    const {admin, member} = await createTestTeam();

    await admin.post('/channels/direct', {userId: member.id}).expect(201);

    expect((await fetchHome(admin)).firstSteps.hasChannel).toBe(false);
  });
});
