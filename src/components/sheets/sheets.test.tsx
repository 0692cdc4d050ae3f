import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {NativeViewGestureHandler} from 'react-native-gesture-handler';
import {createTestTeam} from '../../../test/backend';
import {listAncestors} from '../../../test/display';
import {waitUntilSheetsClose} from '../../../test/documents';
import {createTestTask} from '../../../test/planning';
import {openFeature} from '../../../test/planningScreens';
import {fillField, pressButton, pressHardwareBack, pressTab, renderApp} from '../../../test/renderApp';

// The library's Jest set-up replaces its scroll view with one that has no gesture handler.
jest.unmock('react-native-gesture-handler/lib/module/components/GestureComponents');

async function openTasks() {
  const team = await createTestTeam();
  await createTestTask(team, {assigneeId: team.manager.id});
  await renderApp(team.manager);
  await openFeature('Tasks');
}

async function openAddSheet() {
  const device = await renderApp((await createTestTeam()).manager);
  await pressTab('Documents');
  await pressButton('Add a document or folder');
  return device;
}

test.each([
  ['a people picker', ['New task', 'Assignee'], /^jonasweber@/],
  ['a filter', ['Filter tasks'], 'Any status'],
  ['a confirmation', ['Count stock', 'Delete'], 'Delete this task?'],
])("the content of %s scrolls simultaneously with the sheet's pan gesture", async (_name, buttonNames, text) => {
  await openTasks();
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  const scrollHandler = listAncestors(await screen.findByText(text)).find(
    ({type}) => type === NativeViewGestureHandler,
  );

  expect(scrollHandler?.props.simultaneousHandlers.map(ref => ref.current.handlerName)).toEqual(['PanGestureHandler']);
});

test('a closing sheet ignores a second press', async () => {
  await openAddSheet();
  const menuItem = await screen.findByRole('button', {name: 'New folder'});

  await fireEvent.press(menuItem);
  await fireEvent.press(menuItem);

  expect(await screen.findAllByLabelText('Name', {includeHiddenElements: true})).toHaveLength(1);
});

test('the return key does not submit a prompt again while it is saving', async () => {
  const device = await openAddSheet();
  const heldRequests = [];
  device.network.interceptRequests(/^POST \/folders/, request => heldRequests.push(request));
  await pressButton('New folder');
  await fillField('Name', 'Contracts');
  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await waitFor(() => expect(heldRequests).toHaveLength(1));
  await screen.findByRole('button', {name: 'Create', busy: true});

  await fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  heldRequests[0].forward();
  await waitFor(() => expect(device.toastMessages).toContain('Folder created'));
  expect(device.network.requestLines.filter(line => line === 'POST /folders')).toHaveLength(1);
});

test("Android's back button closes only the top sheet", async () => {
  const device = await openAddSheet();
  device.setPickedFile('Plan.txt', 'First draft');
  await pressButton('File');
  await fillField('Name', 'Budget');
  await pressButton('Folder:');
  await screen.findByText('Choose a folder');

  await pressHardwareBack();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Budget');
});

test("Android's back button reaches the screen again after a sheet has closed", async () => {
  await openTasks();
  await pressButton('Filter tasks');
  await pressButton('Apply');
  await waitUntilSheetsClose();

  await pressHardwareBack();

  expect(await screen.findByRole('tab', {name: /^Home/})).toBeOnTheScreen();
});
