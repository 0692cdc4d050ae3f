import {expect, test} from 'vitest';
import {createTestTeam, signInTestUser} from '../../../test/factories.ts';
import {createTestTask, postTask} from '../../../test/planningFactories.ts';
import {testClock} from '../../../test/testServer.ts';

/** At 00:30 on 15 March in Kolkata, which is still 14 March in UTC and in Los Angeles. */
function createTeamAtFixedTime() {
  testClock.set('2027-03-14T19:00:00Z');
  return createTestTeam();
}

async function createOverdueTask() {
  const {member, workspace} = await createTeamAtFixedTime();
  const task = await createTestTask(member, workspace, {dueDate: '2027-03-15'});
  testClock.set('2027-03-20T12:00:00Z');
  return {member: await signInTestUser(member), taskPath: `/tasks/${task.id}`};
}

test.each([
  ['todo', 400],
  ['in_progress', 400],
  ['done', 201],
])('a past due date with status %s returns %i', async (status, expectedStatus) => {
  const {member, workspace} = await createTeamAtFixedTime();

  expect((await postTask(member, workspace, {dueDate: '2027-03-13', status})).status).toBe(expectedStatus);
});

test.each([
  ['America/Los_Angeles', 201],
  ['Asia/Kolkata', 400],
])("today is the caller's date: 14 March from %s returns %i", async (timeZone, expectedStatus) => {
  const {member, workspace} = await createTeamAtFixedTime();

  const response = await postTask(member, workspace, {dueDate: '2027-03-14'}).set('X-Time-Zone', timeZone);

  expect(response.status).toBe(expectedStatus);
});

test('15 March picked at 00:30 in Kolkata is 15 March in Los Angeles', async () => {
  const {member, manager, workspace} = await createTeamAtFixedTime();
  await postTask(member, workspace, {dueDate: '2027-03-15'}).set('X-Time-Zone', 'Asia/Kolkata');

  const response = await manager.get('/tasks').set('X-Time-Zone', 'America/Los_Angeles');

  expect(response.body.items).toMatchObject([{dueDate: '2027-03-15'}]);
});

test.each([{title: 'Recount'}, {status: 'in_progress'}, {dueDate: '2027-03-15'}, {dueDate: null}])(
  'an overdue task accepts the change %j',
  async changes => {
    const {member, taskPath} = await createOverdueTask();

    expect((await member.patch(taskPath, changes)).body).toMatchObject(changes);
  },
);

test('an overdue task cannot move to another past date', async () => {
  const {member, taskPath} = await createOverdueTask();

  expect((await member.patch(taskPath, {dueDate: '2027-03-16'})).body.fieldErrors).toHaveProperty('dueDate');
});

test.each([
  [{status: 'todo'}, 400],
  [{status: 'todo', dueDate: '2027-03-20'}, 200],
])('reopening a task that is past its due date with %j returns %i', async (changes, expectedStatus) => {
  const {member, taskPath} = await createOverdueTask();
  await member.patch(taskPath, {status: 'done'});

  expect((await member.patch(taskPath, changes)).status).toBe(expectedStatus);
});

test.each(['2027-02-30', '2027-03-15T00:00:00Z', '9999-12-31', '15/03/2027'])(
  'refuses the due date %s',
  async dueDate => {
    const {member, workspace} = await createTeamAtFixedTime();

    expect((await postTask(member, workspace, {dueDate, status: 'done'})).body.fieldErrors).toHaveProperty('dueDate');
  },
);
