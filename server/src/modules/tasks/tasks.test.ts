import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createTestDocument, createTestTeam, findAuditEntries, updateTestUser} from '../../../test/factories.ts';
import {createTestTask, listNotificationReasons, postTask} from '../../../test/planningFactories.ts';

/** A team with a task that `manager` assigned to `member`. */
async function createAssignedTask() {
  const team = await createTestTeam();
  const task = await createTestTask(team.manager, team.workspace, {assigneeId: team.member.id});
  return {...team, task, taskPath: `/tasks/${task.id}`};
}

describe('roles', () => {
  test('a member creates a task for themselves', async () => {
    const {member, workspace} = await createTestTeam();

    const response = await postTask(member, workspace);

    expect(response.body).toMatchObject({assigneeId: member.id, creatorId: member.id, status: 'todo', dueDate: null});
  });

  test('a member cannot create a task for someone else', async () => {
    const {member, manager, workspace} = await createTestTeam();

    expect((await postTask(member, workspace, {assigneeId: manager.id})).status).toBe(403);
  });

  test('a member cannot reassign their task to someone else', async () => {
    const {member, manager, taskPath} = await createAssignedTask();

    expect((await member.patch(taskPath, {assigneeId: manager.id})).status).toBe(403);
  });

  test("a member cannot change a colleague's task", async () => {
    const {member, manager, workspace} = await createTestTeam();
    const task = await createTestTask(manager, workspace);

    expect((await member.patch(`/tasks/${task.id}`, {status: 'done'})).status).toBe(403);
  });

  test("a manager changes a member's own task", async () => {
    const {member, manager, workspace} = await createTestTeam();
    const task = await createTestTask(member, workspace);

    expect((await manager.patch(`/tasks/${task.id}`, {title: 'Recount'})).body.title).toBe('Recount');
  });

  test('an assignee cannot delete a task that a manager gave them', async () => {
    const {member, taskPath} = await createAssignedTask();

    expect((await member.delete(taskPath)).status).toBe(403);
  });

  test.each(['get', 'patch', 'delete'])('%s returns 404 to an administrator outside the workspace', async method => {
    const {admin, taskPath} = await createAssignedTask();

    expect((await admin[method](taskPath)).status).toBe(404);
  });

  test('a user outside the workspace cannot create a task in it', async () => {
    const {nonMember, workspace} = await createTestTeam();

    expect((await postTask(nonMember, workspace)).status).toBe(404);
  });
});

describe('references', () => {
  test('refuses an assignee outside the workspace', async () => {
    const {manager, nonMember, workspace} = await createTestTeam();

    const response = await postTask(manager, workspace, {assigneeId: nonMember.id});

    expect(response.body.fieldErrors).toHaveProperty('assigneeId');
  });

  test('refuses a deactivated assignee', async () => {
    const {manager, member, workspace} = await createTestTeam();
    await updateTestUser(member, {active: false});

    const response = await postTask(manager, workspace, {assigneeId: member.id});

    expect(response.body.fieldErrors).toHaveProperty('assigneeId');
  });

  test('refuses a document that the caller cannot read', async () => {
    const {manager, member, workspace} = await createTestTeam();
    const document = await createTestDocument(manager, workspace, {isPrivate: true});

    const response = await postTask(member, workspace, {documentId: document.id});

    expect(response.body.fieldErrors).toHaveProperty('documentId');
  });

  test("a link to a private document does not reveal the document's name to the assignee", async () => {
    const {manager, member, workspace, taskPath} = await createAssignedTask();
    const document = await createTestDocument(manager, workspace, {isPrivate: true, filename: 'Salaries.txt'});
    await manager.patch(taskPath, {documentId: document.id}).expect(200);

    const responses = await Promise.all([member.get(taskPath), member.get(`/documents/${document.id}`)]);

    expect(responses.map(response => response.text).join()).not.toContain('Salaries');
  });
});

describe('effects', () => {
  test('the assignee of a new task is notified', async () => {
    const {member} = await createAssignedTask();

    expect(await listNotificationReasons(member)).toEqual(['task_assigned']);
  });

  test('a later assignee is notified', async () => {
    const {manager, member, workspace} = await createTestTeam();
    const task = await createTestTask(manager, workspace);

    await manager.patch(`/tasks/${task.id}`, {assigneeId: member.id});

    expect(await listNotificationReasons(member)).toEqual(['task_assigned']);
  });

  test('the creator is notified once when the task is done', async () => {
    const {manager, member, taskPath} = await createAssignedTask();

    await member.patch(taskPath, {status: 'done'});
    await member.patch(taskPath, {status: 'done', title: 'Counted'});

    expect(await listNotificationReasons(manager)).toEqual(['task_completed']);
  });

  test('reopening clears completedAt', async () => {
    const {member, taskPath} = await createAssignedTask();
    await member.patch(taskPath, {status: 'done'});

    expect((await member.patch(taskPath, {status: 'todo'})).body.completedAt).toBeNull();
  });

  test('a change reaches the workspace over the socket', async () => {
    const {manager, member, task, taskPath} = await createAssignedTask();
    const socket = await manager.connectSocket();

    await member.patch(taskPath, {status: 'in_progress'});

    await expect.poll(() => socket.getEvents('entity:change')).toContainEqual({entityType: 'task', entityId: task.id});
  });

  test('a deletion is audited', async () => {
    const {manager, task, taskPath} = await createAssignedTask();

    await manager.delete(taskPath);

    expect(await findAuditEntries(task.id, 'deletion')).toMatchObject([{actorId: manager.id, targetType: 'task'}]);
  });
});

describe('retries and concurrency', () => {
  test('simultaneous creates with one clientId make one task', async () => {
    const {member, workspace} = await createTestTeam();
    const clientId = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postTask(member, workspace, {clientId})));

    expect(responses.map(({status, body}) => [status, body.id]).sort()).toEqual([
      [200, clientId],
      [200, clientId],
      [201, clientId],
    ]);
  });

  test("another user's task id is refused as a clientId", async () => {
    const {member, workspace, task} = await createAssignedTask();

    expect((await postTask(member, workspace, {clientId: task.id})).status).toBe(409);
  });

  test('a retried create does not restore a deleted task', async () => {
    const {member, manager, workspace} = await createTestTeam();
    const task = await createTestTask(member, workspace, {clientId: randomUUID()});
    await manager.delete(`/tasks/${task.id}`);

    await postTask(member, workspace, {clientId: task.id});

    expect((await member.get('/tasks')).body.items).toEqual([]);
  });

  test('a retried change does not overwrite a later one', async () => {
    const {member, manager, taskPath} = await createAssignedTask();
    const change = {clientId: randomUUID(), title: 'First title'};
    await member.patch(taskPath, change);
    await manager.patch(taskPath, {title: 'Later title'});

    expect((await member.patch(taskPath, change)).body.title).toBe('Later title');
  });

  test('a refused change can be retried with the same clientId', async () => {
    const {manager, nonMember, workspace, taskPath} = await createAssignedTask();
    const change = {clientId: randomUUID(), assigneeId: nonMember.id};
    await manager.patch(taskPath, change).expect(400);
    await manager.put(`/workspaces/${workspace.id}/members/${nonMember.id}`);

    expect((await manager.patch(taskPath, change)).body.assigneeId).toBe(nonMember.id);
  });

  test('a retried deletion succeeds', async () => {
    const {manager, taskPath} = await createAssignedTask();
    const deletionPath = `${taskPath}?clientId=${randomUUID()}`;
    await manager.delete(deletionPath);

    expect((await manager.delete(deletionPath)).status).toBe(204);
  });

  test('simultaneous changes to different fields are both kept', async () => {
    const {member, manager, taskPath} = await createAssignedTask();

    await Promise.all([member.patch(taskPath, {status: 'in_progress'}), manager.patch(taskPath, {title: 'Recount'})]);

    expect((await member.get(taskPath)).body).toMatchObject({status: 'in_progress', title: 'Recount'});
  });
});
