import {screen} from '@testing-library/react-native';
import {createTestTeam} from '../../../../test/backend';
import {waitForSettledFailure} from '../../../../test/offline';
import {createTestTask, getRelativeDate} from '../../../../test/planning';
import {openFeature, pickDateTime, waitForRemoval, waitForResponse} from '../../../../test/planningScreens';
import {createDevice, fillField, pressButton, pressControl, pressTab, renderApp} from '../../../../test/renderApp';

/** Opens the member's list, which holds "Count stock" from the manager. */
async function openTasks(taskFields) {
  const team = await createTestTeam();
  const task = await createTestTask(team, taskFields);
  const device = await renderApp(team.member);
  await openFeature('Tasks');
  await screen.findByRole('button', {name: /^Count stock/});
  return {...team, device, taskPath: `/tasks/${task.id}`};
}

async function createTaskInApp(title) {
  await pressButton('New task');
  await fillField('Title', title);
  await pressButton('Create task');
}

async function renameTaskInApp(title, newTitle) {
  await pressButton(title);
  await pressButton('Edit');
  await fillField('Title', newTitle);
  await pressButton('Save changes');
}

test('one Retry loads the list when the workspaces failed too', async () => {
  const team = await createTestTeam();
  await createTestTask(team);
  const device = await createDevice(team.member);
  const stopFailing = device.network.failRequests(/^GET \/(workspaces|tasks)/);
  await device.launchApp();
  await openFeature('Tasks');
  await waitForSettledFailure(device);
  stopFailing();

  await pressButton('Retry');

  expect(await screen.findByRole('button', {name: /^Count stock/})).toBeVisible();
});

test('one tap marks a task as done', async () => {
  const {manager, taskPath} = await openTasks();

  await pressControl('checkbox', 'Done: Count stock');

  await waitForResponse(manager, taskPath, {status: 'done'});
});

test('reopening a task whose due date has passed asks for a new date', async () => {
  const {manager, taskPath} = await openTasks({status: 'done', dueDate: getRelativeDate(-5)});

  await pressControl('checkbox', 'Done: Count stock');
  await pressButton('Make it due today');

  await waitForResponse(manager, taskPath, {status: 'todo', dueDate: getRelativeDate(0)});
});

test('the due filter hides a later task', async () => {
  await openTasks({dueDate: getRelativeDate(20)});

  await pressButton('Filter tasks');
  await pressTab('Due');
  await pressControl('radio', 'Next 7 days');
  await pressButton('Apply');

  expect(await screen.findByText('No matches')).toBeVisible();
});

test('the editor shows each error beside its field', async () => {
  await openTasks();
  await pressButton('New task');
  await pickDateTime('Due date', new Date(2020, 0, 1));

  await pressButton('Create task');

  expect(await screen.findByText('Enter a title.')).toBeVisible();
  expect(screen.getByText(/^Choose today or a later date/)).toBeVisible();
});

test('leaving the editor with a changed status asks first', async () => {
  await openTasks();
  await pressButton('New task');
  await pressTab('In progress');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("an edit keeps a colleague's change to another field", async () => {
  const {manager, taskPath} = await openTasks();
  await pressButton('Count stock');
  await pressButton('Edit');
  await fillField('Description', 'Aisle 14');
  await manager.patch(taskPath, {title: 'Recount stock'});
  await screen.findAllByText('Recount stock', {includeHiddenElements: true});

  await pressButton('Save changes');

  await waitForResponse(manager, taskPath, {title: 'Recount stock', description: 'Aisle 14'});
});

test('a linked document that the reader cannot open is shown without its name', async () => {
  const {manager, workspace, taskPath} = await openTasks();
  const document = await manager.upload('/documents', {folderId: workspace.rootFolderId, isPrivate: true});
  await manager.patch(taskPath, {documentId: document.id});

  await pressButton('Count stock');

  expect(await screen.findByText('A document that you cannot open')).toBeVisible();
});

describe('queued changes', () => {
  test('a task that was created and edited offline is listed after a restart', async () => {
    const {device} = await openTasks();
    await device.setAirplaneMode(true);
    await createTaskInApp('Order tape');
    await renameTaskInApp('Order tape', 'Order labels');

    await device.launchApp();
    await openFeature('Tasks');

    expect(await screen.findByRole('button', {name: /^Order labels/})).toHaveTextContent(/Waiting to send/);
  });

  test('a task that was created and edited offline reaches the server once, despite a lost response', async () => {
    const {device, member} = await openTasks();
    await device.setAirplaneMode(true);
    await createTaskInApp('Order tape');
    await renameTaskInApp('Order tape', 'Order labels');
    device.network.interceptRequests(/^POST \/tasks/, ({dropResponse}) => dropResponse());

    await device.setAirplaneMode(false);

    await waitForResponse(member, `/tasks?creatorId=${member.id}`, {items: [{title: 'Order labels'}]});
  });

  test('a list that was never loaded shows an offline change', async () => {
    const {device} = await openTasks();
    await device.setAirplaneMode(true);
    await pressControl('checkbox', 'Done: Count stock');

    await pressTab('All');

    expect(await screen.findByRole('checkbox', {name: 'Done: Count stock'})).toBeChecked();
  });

  test('a task that is deleted offline leaves the list at once', async () => {
    const {device} = await openTasks();
    await createTaskInApp('Order tape');
    await pressButton('Order tape');
    await device.setAirplaneMode(true);

    await pressButton('Delete');
    await pressButton('Delete task');

    await waitForRemoval('Order tape');
  });

  test('an edit to a task that was deleted meanwhile stays visible with the reason', async () => {
    const {device, manager, taskPath} = await openTasks();
    await device.setAirplaneMode(true);
    await renameTaskInApp('Count stock', 'Count pallets');
    await manager.delete(taskPath);

    await device.setAirplaneMode(false);

    expect(await screen.findByText('Not saved. This item is no longer available.')).toBeVisible();
    expect(screen.getByText('Count pallets')).toBeVisible();
  });

  /** Opens a new task that the server refused, because its assignee had just left the workspace. */
  async function openRefusedTask() {
    const {manager, member, workspace} = await createTestTeam();
    await renderApp(manager);
    await openFeature('Tasks');
    await pressButton('New task');
    await fillField('Title', 'Order tape');
    await pressButton('Assignee');
    await pressControl('radio', 'Jonas Weber');
    await manager.delete(`/workspaces/${workspace.id}/members/${member.id}`);
    await pressButton('Create task');
    await pressButton('Order tape');
    await screen.findByText(/The assignee is no longer in this workspace/);
    return manager;
  }

  test('a refused new task can be deleted', async () => {
    await openRefusedTask();

    await pressButton('Delete');
    await pressButton('Delete task');

    await waitForRemoval('Order tape');
  });

  test('a refused new task is sent once it is corrected', async () => {
    const manager = await openRefusedTask();

    await pressButton('Edit');
    await pressButton('Assignee');
    await pressControl('radio', 'Priya Raman');
    await pressButton('Save changes');

    await waitForResponse(manager, '/tasks', {items: [{title: 'Order tape', assigneeName: 'Priya Raman'}]});
  });
});
