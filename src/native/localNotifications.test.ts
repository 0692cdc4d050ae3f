import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {keyValueStorage} from './keyValueStorage';
import {listenForNotificationPresses, localNotifications} from './localNotifications';

jest.mock('./keyValueStorage', () => ({
  keyValueStorage: require('../../dev/standIns/storage').createStandInKeyValueStorage(new Map()),
}));
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {HIGH: 4},
  AuthorizationStatus: {NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2},
  EventType: {DISMISSED: 0, PRESS: 1},
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const url = 'portico://tasks/1';
const detail = {notification: {data: {url}}};

function mockAuthorizationStatus(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  notifee.requestPermission.mockResolvedValue({authorizationStatus});
}

beforeAll(listenForNotificationPresses);
beforeEach(() => keyValueStorage.deleteStore('notification-permission'));

test.each(['AUTHORIZED', 'PROVISIONAL'])('reports the status %s as granted', async statusName => {
  mockAuthorizationStatus(AuthorizationStatus[statusName]);

  expect(await localNotifications.getPermission()).toBe('granted');
});

test('reports a permission that was never requested as undetermined', async () => {
  mockAuthorizationStatus(
    Platform.select({ios: AuthorizationStatus.NOT_DETERMINED, android: AuthorizationStatus.DENIED}),
  );

  expect(await localNotifications.getPermission()).toBe('undetermined');
});

test('reports a refused request as denied from then on', async () => {
  mockAuthorizationStatus(AuthorizationStatus.DENIED);

  await localNotifications.requestPermission();

  expect(await localNotifications.getPermission()).toBe('denied');
});

test.each([
  {source: 'onForegroundEvent', typeName: 'PRESS', expected: [url]},
  {source: 'onBackgroundEvent', typeName: 'PRESS', expected: [url]},
  {source: 'onBackgroundEvent', typeName: 'DISMISSED', expected: []},
])('reports $expected for $typeName from $source', async ({source, typeName, expected}) => {
  const pressedUrls = [];
  const unsubscribe = localNotifications.onPress(pressedUrl => pressedUrls.push(pressedUrl));
  const [handleEvent] = notifee[source].mock.lastCall;

  await handleEvent({type: EventType[typeName], detail});
  unsubscribe();

  expect(pressedUrls).toEqual(expected);
});

test.each([
  [detail, url],
  [null, null],
])('reads the initial URL of %j', async (initialNotification, expected) => {
  notifee.getInitialNotification.mockResolvedValue(initialNotification);

  expect(await localNotifications.getInitialUrl()).toBe(expected);
});

test('reports a press that precedes every listener as the initial URL, once', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;

  await handleEvent({type: EventType.PRESS, detail});

  expect([await localNotifications.getInitialUrl(), await localNotifications.getInitialUrl()]).toEqual([url, null]);
});

test('escapes the text where the platform renders HTML', async () => {
  await localNotifications.displayNotification({id: '1', title: 'R&D', body: '<b>now', url});

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject(
    Platform.select({ios: {title: 'R&D', body: '<b>now'}, android: {title: 'R&amp;D', body: '&lt;b>now'}}),
  );
});
