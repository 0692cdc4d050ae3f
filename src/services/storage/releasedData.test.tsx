// The fixture holds what release 1.0.0 wrote to a device. It is never regenerated: a change of format needs a migration.
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {navigateToThread} from '../../../test/chatApp';
import fixture from '../../../test/fixtures/device-1.0.0.json';
import {pressButton, pressTab} from '../../../test/renderApp';
import {createStoredDevice} from '../../../test/storedDevice';
import {useOutboxStore} from '../../stores/useOutboxStore';
import {createAppServices} from '../createAppServices';

describe('the outbox of release 1.0.0', () => {
  let records;

  beforeAll(async () => {
    records = await createStoredDevice(fixture);
    const {nativeServices, network} = records.device;
    const appServices = createAppServices(nativeServices, {serverUrl: network.url});
    await appServices.startApp();
    await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
    appServices.stopApp();
  });

  test.each([
    ['a message', ({channel}) => `/channels/${channel.id}/messages?limit=1`, [{body: 'Boarding'}]],
    ['a comment', ({document}) => `/documents/${document.id}/comments`, [{body: 'Agreed'}]],
    ['changes to tasks', () => '/tasks', [{status: 'done'}]],
    ['an event', () => '/events?from=2027-01-10T00:00:00Z&to=2027-01-11T00:00:00Z', [{title: 'Stand-up'}]],
    ["a notification's read marker", () => '/notifications', [{read: true}]],
    [
      'an upload',
      ({folder}) => `/documents?folderId=${folder.id}`,
      [{name: 'Notes.txt', sizeBytes: 10}, {name: 'Plan.txt'}],
    ],
  ])('delivers %s', async (_name, getPath, expectedItems) => {
    const {items} = await records.member.get(getPath(records));

    expect(items).toMatchObject(expectedItems);
  });

  test('delivers a layout', async () => {
    const {layout} = await records.member.get(`/dashboards/${records.dashboard.id}`);

    expect(layout.hidden).toEqual([records.costsWidget.id]);
  });
});

test('an offline copy of release 1.0.0 opens in airplane mode', async () => {
  const {device} = await createStoredDevice(fixture);
  await device.setAirplaneMode(true);
  await device.launchApp();

  await pressTab('Documents');
  await fireEvent.press(await screen.findByLabelText('Offline'));
  await pressButton('Plan.txt');

  expect(await screen.findByText('First draft')).toBeOnTheScreen();
});

test('a draft of release 1.0.0 returns to the composer', async () => {
  const {device} = await createStoredDevice(fixture);
  await device.launchApp();

  await navigateToThread();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a sentence');
});
