import {expect, test} from 'vitest';
import {createTestTeam} from '../../../test/factories.ts';
import {createTestTask} from '../../../test/planningFactories.ts';
import {testClock, testServer} from '../../../test/testServer.ts';
import {listDueTasks} from './queries.ts';

const getTitles = page => page.items.map(task => task.title);

async function createTaskList() {
  testClock.set('2027-03-01T12:00:00Z');
  const team = await createTestTeam();
  const {manager, member, workspace} = team;
  await createTestTask(member, workspace, {title: 'Done first', status: 'done', dueDate: '2027-03-02'});
  await createTestTask(member, workspace, {title: 'Undated'});
  await createTestTask(manager, workspace, {title: '18 March', dueDate: '2027-03-18', assigneeId: member.id});
  await createTestTask(member, workspace, {title: '17 March', dueDate: '2027-03-17', status: 'in_progress'});
  await createTestTask(member, workspace, {title: '5 March', dueDate: '2027-03-05'});
  testClock.advance(60_000);
  await createTestTask(manager, workspace, {title: 'Done last', status: 'done'});
  return team;
}

test('pages list open tasks by due date before done tasks by recency', async () => {
  const {member} = await createTaskList();
  const firstPage = (await member.get('/tasks', {limit: 3})).body;

  const secondPage = (await member.get('/tasks', {limit: 3, cursor: firstPage.nextCursor})).body;

  expect([firstPage, secondPage].map(getTitles)).toEqual([
    ['5 March', '17 March', '18 March'],
    ['Undated', 'Done last', 'Done first'],
  ]);
});

test.each([
  ['status', () => ({status: 'in_progress'}), ['17 March']],
  ['isDone', () => ({isDone: true}), ['Done last', 'Done first']],
  ['assigneeId', ({manager}) => ({assigneeId: manager.id}), ['Done last']],
  ['creatorId', ({manager}) => ({creatorId: manager.id}), ['18 March', 'Done last']],
  ['dueFrom and dueTo', () => ({dueFrom: '2027-03-05', dueTo: '2027-03-17'}), ['5 March', '17 March']],
  [
    'due dates of open tasks',
    () => ({isDone: false, dueFrom: '2027-03-17', dueTo: '2027-03-18'}),
    ['17 March', '18 March'],
  ],
])('filters by %s', async (_filterName, createQuery, expectedTitles) => {
  const team = await createTaskList();

  expect(getTitles((await team.member.get('/tasks', createQuery(team))).body)).toEqual(expectedTitles);
});

test('a filter returns no task from a workspace that the caller is not in', async () => {
  const {nonMember, workspace} = await createTaskList();

  expect((await nonMember.get('/tasks', {workspaceId: workspace.id})).body.items).toEqual([]);
});

test('the due tasks are the open ones that are overdue or due within seven days', async () => {
  const {member} = await createTaskList();
  testClock.set('2027-03-10T12:00:00Z');

  const page = await listDueTasks({...testServer.dependencies, user: member, timeZone: 'UTC'}, 10);

  expect(getTitles(page)).toEqual(['5 March', '17 March']);
});
