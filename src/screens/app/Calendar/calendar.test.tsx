import {screen, waitFor} from '@testing-library/react-native';
import {createTestTeam} from '../../../../test/backend';
import {createTestEvent, createTestTask, getRelativeDate, getTimeInMonth} from '../../../../test/planning';
import {openFeature, pickDateTime, waitForRemoval, waitForResponse} from '../../../../test/planningScreens';
import {
  createDevice,
  fillField,
  openLink,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
} from '../../../../test/renderApp';
import {formatDayHeading, formatFullDate, toPlainDate} from '../../../utils/dates';

const WEEKLY = {recurrence: {frequency: 'weekly', until: toPlainDate(getTimeInMonth(28))}};

const getDayLabel = dayOfMonth => formatDayHeading(getTimeInMonth(dayOfMonth));

/** Opens the manager's calendar on the 10th, which holds "Stand-up". */
async function openCalendar(eventFields) {
  const team = await createTestTeam();
  const event = await createTestEvent(team, eventFields);
  const device = await renderApp(team.manager);
  await openFeature('Calendar');
  await pressButton(getDayLabel(10));
  await screen.findByRole('button', {name: /^Stand-up/});
  return {...team, device, eventPath: `/events/${event.id}`};
}

async function openCalendarWithFailure(requestPattern) {
  const device = await createDevice((await createTestTeam()).member);
  device.network.interceptRequests(requestPattern, ({respond}) => respond(500, {code: 'internal_error'}), Infinity);
  await device.launchApp();
  await openFeature('Calendar');
}

async function listMarkedDays() {
  const dayButtons = await screen.findAllByLabelText(/, \d+ items?$/);
  return dayButtons.map(button => Number(/\d+/.exec(button.props.accessibilityLabel)));
}

test('a multi-day event marks each of its days', async () => {
  await openCalendar({end: getTimeInMonth(12, 15)});

  expect(await listMarkedDays()).toEqual([10, 11, 12]);
});

test('an overnight event shows each time with its date', async () => {
  await openCalendar({end: getTimeInMonth(11, 6)});

  await pressButton('Stand-up');

  expect(await screen.findByText(`${formatFullDate(getTimeInMonth(10))} 09:00`)).toBeVisible();
  expect(screen.getByText(`${formatFullDate(getTimeInMonth(11))} 06:00`)).toBeVisible();
});

test('an all-day event from another time zone marks only its own date', async () => {
  const [start, end] = [10, 11].map(day => `${toPlainDate(getTimeInMonth(day))}T00:00:00+14:00`);

  await openCalendar({isAllDay: true, timeZone: 'Pacific/Kiritimati', start, end});

  expect(await listMarkedDays()).toEqual([10]);
});

test('a due date in the agenda opens its task', async () => {
  const team = await openCalendar();
  await createTestTask(team, {assigneeId: team.manager.id, dueDate: getRelativeDate(2), description: 'Aisle 14'});

  await pressTab('Agenda');
  await pressButton('Count stock');

  expect(await screen.findByText('Aisle 14')).toBeVisible();
});

test('due dates that fail to load are reported', async () => {
  await openCalendarWithFailure(/^GET \/tasks/);

  expect(await screen.findByText('Your tasks could not be loaded')).toBeVisible();
});

test('channels that fail to load are not reported as absent', async () => {
  await openCalendarWithFailure(/^GET \/channels/);

  await pressButton('New event');

  expect(await screen.findByText('Your channels have not loaded yet.')).toBeVisible();
});

describe('an end before the start', () => {
  async function pickEndBeforeStart() {
    await openCalendar();
    await pressButton('Stand-up');
    await pressButton('Edit');
    await pickDateTime('End time', getTimeInMonth(10, 8));
  }

  test('is marked as soon as it is picked', async () => {
    await pickEndBeforeStart();

    expect(await screen.findByText('The event must end after it starts.')).toBeVisible();
  });

  test('keeps the editor open on saving', async () => {
    await pickEndBeforeStart();

    await pressButton('Save changes');

    expect(await screen.findByText('The event must end after it starts.')).toBeVisible();
  });
});

test('an event that was refused for a deactivated attendee is saved without them', async () => {
  const {device, admin, member, workspace} = await openCalendar();
  await pressButton(getDayLabel(12));
  await pressButton('New event');
  await fillField('Title', 'Stocktake');
  await pressButton('Attendees');
  await pressControl('checkbox', 'Jonas Weber');
  await pressButton('Done');
  await device.setAirplaneMode(true);
  await pressButton('Create event');
  await admin.patch(`/admin/users/${member.id}`, {active: false});
  await device.setAirplaneMode(false);
  await pressButton('Stocktake');
  await screen.findByText(/One of the attendees is no longer/);
  // The new name shows that the device has refetched the workspace, with its memberIds.
  await admin.patch(`/workspaces/${workspace.id}`, {name: 'Logistics'});
  await screen.findByText('Logistics');

  await pressButton('Edit');
  await pressButton('Save changes');

  const [from, to] = [12, 13].map(dayOfMonth => getTimeInMonth(dayOfMonth).toISOString());
  await waitForResponse(admin, `/events?from=${from}&to=${to}`, {items: [{attendees: [{name: 'Amara Diallo'}]}]});
});

test('moving the start keeps the duration', async () => {
  const {member, eventPath} = await openCalendar();
  await pressButton('Stand-up');
  await pressButton('Edit');

  await pickDateTime('Start date', getTimeInMonth(20));
  await pressButton('Save changes');

  const [start, end] = [9, 10].map(hour => getTimeInMonth(20, hour).toISOString());
  await waitForResponse(member, eventPath, {start, end});
});

test('an event that was created offline can be made weekly before it is sent', async () => {
  const {device} = await openCalendar();
  await device.setAirplaneMode(true);
  await pressButton(getDayLabel(12));
  await pressButton('New event');
  await fillField('Title', 'Stocktake');
  await pressControl('switch', 'All day');
  await pressButton('Create event');

  await pressButton('Stocktake');
  await pressButton('Edit');
  await pressTab('Weekly');
  await pressButton('Save changes');
  await screen.findByRole('heading', {name: 'Event'});
  await pressButton('Back');

  expect(await listMarkedDays()).toEqual([10, 12, 19, 26]);
});

describe('an occurrence that is cancelled offline', () => {
  async function cancelOccurrenceOffline() {
    const calendar = await openCalendar(WEEKLY);
    await calendar.device.setAirplaneMode(true);
    await pressButton(getDayLabel(17));
    await pressButton('Stand-up');
    await pressButton('Cancel event');
    await pressButton('Yes, cancel');
    return calendar;
  }

  test('leaves the month at once', async () => {
    await cancelOccurrenceOffline();

    expect(await listMarkedDays()).toEqual([10, 24]);
  });

  test('is cancelled on the server after reconnecting', async () => {
    const {device, member, eventPath} = await cancelOccurrenceOffline();

    await device.setAirplaneMode(false);

    await waitForResponse(member, eventPath, {isCancelled: false, cancelledDates: [toPlainDate(getTimeInMonth(17))]});
  });
});

test('the whole series can be cancelled', async () => {
  const {member, eventPath} = await openCalendar(WEEKLY);
  await pressButton('Stand-up');

  await pressButton('Cancel event');
  await pressControl('radio', 'The whole series');
  await pressButton('Yes, cancel');

  await waitForResponse(member, eventPath, {isCancelled: true, cancelledDates: []});
});

test.each([
  ['Cancelled on this date', `/occurrences/${getRelativeDate(2)}`],
  ['Series cancelled', ''],
])('a series is marked "%s" after DELETE /events/:id%s', async (expectedLabel, pathSuffix) => {
  const team = await createTestTeam();
  const [start, end] = ['09:00', '10:00'].map(time => new Date(`${getRelativeDate(2)}T${time}`));
  const event = await createTestEvent(team, {start, end, recurrence: {frequency: 'weekly'}});
  await team.manager.delete(`/events/${event.id}${pathSuffix}`);
  await renderApp(team.member);
  await openFeature('Calendar');

  await openLink(`portico://events/${event.id}`);

  expect(await screen.findByText(expectedLabel)).toBeVisible();
});

test('an offline edit to an event that was cancelled meanwhile is refused with that reason', async () => {
  const {device, admin, eventPath} = await openCalendar();
  await device.setAirplaneMode(true);
  await pressButton('Stand-up');
  await pressButton('Edit');
  await fillField('Title', 'Briefing');
  await pressButton('Save changes');
  await admin.delete(eventPath);

  await device.setAirplaneMode(false);

  expect(await screen.findByText('Not saved. The event has been cancelled.')).toBeVisible();
});

test('offline, a day in a month that was never loaded is not shown as free', async () => {
  const lastDayOfPreviousMonth = getTimeInMonth(0);
  const {device} = await openCalendar({start: lastDayOfPreviousMonth});
  await device.setAirplaneMode(true);

  await pressButton('Previous month');

  expect(await screen.findByText('No events saved on this device')).toBeVisible();
});

test('a cancellation on another device appears live', async () => {
  const {admin, eventPath} = await openCalendar();

  await admin.delete(eventPath);

  await waitForRemoval('Stand-up');
});

test('"Add to my calendar" shares an iCalendar file', async () => {
  const {fileStore, shareSheet} = (await openCalendar()).device.nativeServices;
  const sharedFiles = [];
  jest.spyOn(shareSheet, 'shareFile').mockImplementation(async file => {
    sharedFiles.push({...file, text: await fileStore.readText(file.path)});
  });
  await pressButton('Stand-up');

  await pressButton('Add to my calendar');

  const expectedFile = {
    name: 'Stand-up.ics',
    mimeType: 'text/calendar',
    text: expect.stringContaining('SUMMARY:Stand-up'),
  };
  await waitFor(() => expect(sharedFiles).toMatchObject([expectedFile]));
});
