import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {openAdminScreen} from '../../../../../test/admin';
import {pressButton, pressControl, pressTab} from '../../../../../test/renderApp';

const CREATION_SENTENCE = 'Amara Diallo created the workspace “Operations”';

async function openAuditLog() {
  const team = await openAdminScreen('Audit log');
  await screen.findByText(CREATION_SENTENCE);
  return team;
}

async function applyFilter(groupLabel, choiceLabel) {
  await pressButton('Filter');
  await pressTab(groupLabel);
  await pressControl('radio', choiceLabel);
  await pressButton('Apply');
}

test('an entry opens with its address', async () => {
  await openAuditLog();

  await pressButton(CREATION_SENTENCE);

  expect(await screen.findByText('127.0.0.1')).toBeOnTheScreen();
});

test.each([
  ['User', 'Amara Diallo'],
  ['Action', 'Creation'],
])('the %s filter leaves the entries of %s', async (groupLabel, choiceLabel) => {
  await openAuditLog();

  await applyFilter(groupLabel, choiceLabel);

  await screen.findByText(CREATION_SENTENCE);
  expect(screen.queryByText('Jonas Weber signed in')).toBeNull();
});

test('the user filter shows e-mail addresses, which tell namesakes apart', async () => {
  const {member} = await openAuditLog();

  await pressButton('Filter');

  expect(await screen.findByText(member.email)).toBeOnTheScreen();
});

test('an end date before the first entry leaves none', async () => {
  await openAuditLog();
  await pressButton('Filter');
  await pressTab('Date');

  await pressButton('To:');
  await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2020, 0, 1));
  await pressButton('Apply');

  expect(await screen.findByText('No entries match')).toBeVisible();
});

test('the export holds the filtered entries', async () => {
  const {device} = await openAuditLog();
  const {shareSheet, fileStore} = device.nativeServices;
  const shareFile = jest.spyOn(shareSheet, 'shareFile').mockImplementation(({path}) => fileStore.readText(path));
  await applyFilter('Action', 'Creation');

  await pressButton('Export log');
  await pressButton('Export CSV');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [, ...entryLines] = (await shareFile.mock.results[0].value).trim().split('\r\n');
  expect(entryLines).toEqual([expect.stringContaining(CREATION_SENTENCE)]);
});
