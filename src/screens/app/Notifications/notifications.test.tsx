import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakePushGateway} from '../../../../dev/standIns/pushGateway';
import {createTestTeam} from '../../../../test/backend';
import {waitForSocket} from '../../../../test/chatApp';
import {createChatTeam, postMessage} from '../../../../test/chatBackend';
import {PHONE_PORTRAIT, setWindowSize, TABLET_LANDSCAPE} from '../../../../test/display';
import {createCancelledOccurrence} from '../../../../test/planning';
import {createDevice, pressButton, pressControl, renderApp} from '../../../../test/renderApp';

const MENTION_TITLE = 'Amara Diallo mentioned you';
const SHARE_TITLE = 'Amara Diallo shared a document';

const postMention = ({manager, member, channel}) => postMessage(manager, channel, 'Your turn', {mentions: [member.id]});

/** Opens the feed of a member who has one mention and one shared document. */
async function renderFeed(prepareDevice = () => {}) {
  const team = await createChatTeam();
  const document = await team.manager.upload('/documents', {folderId: team.workspace.rootFolderId});
  await team.manager.post(`/documents/${document.id}/shares`, {userIds: [team.member.id]});
  await postMention(team);
  const device = await createDevice(team.member);
  prepareDevice(device);
  await device.launchApp();
  await pressButton('Open notifications, 2 unread');
  await screen.findByText(MENTION_TITLE);
  return {...team, document, device};
}

test('a tap on a mention opens its message', async () => {
  await renderFeed();

  await pressButton(MENTION_TITLE);

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/Your turn/);
});

test('on a tablet, a mention opens beside the feed', async () => {
  await setWindowSize(TABLET_LANDSCAPE);
  await renderFeed();

  await pressButton(MENTION_TITLE);

  await screen.findByTestId('highlighted-message');
  expect(screen.getByText(SHARE_TITLE)).toBeVisible();
});

test.each([
  ['phone', PHONE_PORTRAIT],
  ['tablet', TABLET_LANDSCAPE],
])('on a %s, a cancellation opens the cancelled occurrence', async (_deviceType, windowSize) => {
  await setWindowSize(windowSize);
  const team = await createTestTeam();
  await createCancelledOccurrence(team);
  await renderApp(team.member);
  await pressButton('Open notifications');

  await pressButton('Amara Diallo cancelled an event');

  expect(await screen.findByText('Cancelled on this date')).toBeVisible();
});

test('a tap on a deleted item says that it is no longer available', async () => {
  const {manager, document} = await renderFeed();
  await manager.delete(`/documents/${document.id}`);

  await pressButton(SHARE_TITLE);

  await waitFor(() => expect(screen.getByText('No longer available')).toBeOnTheScreen());
});

test('the feed filters by kind', async () => {
  await renderFeed();

  await pressButton('Filter');
  await pressControl('radio', 'Shared documents');

  await screen.findByText(SHARE_TITLE);
  expect(screen.queryByText(MENTION_TITLE)).toBeNull();
});

test('a filter without matches can be cleared', async () => {
  await renderFeed();
  await pressButton('Filter');
  await pressControl('radio', 'Events');

  await pressButton('Clear filter');

  expect(await screen.findByText(MENTION_TITLE)).toBeOnTheScreen();
});

test("marking one as read lowers the bell's count, offline too", async () => {
  const {device} = await renderFeed();
  await device.setAirplaneMode(true);

  await pressButton(`Mark as read: ${MENTION_TITLE}`);
  await pressButton('Back');

  expect(await screen.findByLabelText('Open notifications, 1 unread')).toBeOnTheScreen();
});

test('marking all as read while offline leaves a later notification unread', async () => {
  const team = await renderFeed();
  await team.device.setAirplaneMode(true);
  await pressButton('Mark all as read');
  const laterMessage = await postMention(team);

  await team.device.setAirplaneMode(false);

  await waitFor(async () =>
    expect((await team.member.get('/notifications?read=false')).items).toMatchObject([{refId: laterMessage.id}]),
  );
});

test('with permission denied, a banner over the feed opens the system settings', async () => {
  const openSettings = jest.fn();
  await renderFeed(({nativeServices}) =>
    Object.assign(nativeServices.localNotifications, {getPermission: async () => 'denied', openSettings}),
  );

  await pressButton('Open system settings');

  expect(openSettings).toHaveBeenCalled();
});

/** Opens the feed before the system's permission prompt, which resolves with `promptResult`. */
function renderFeedBeforePrompt(promptResult) {
  return renderFeed(({nativeServices}) =>
    Object.assign(nativeServices.localNotifications, {
      getPermission: async () => 'undetermined',
      requestPermission: async () => promptResult,
    }),
  );
}

test('granting the permission removes the banner', async () => {
  await renderFeedBeforePrompt('granted');

  await pressButton('Turn on alerts');

  await waitFor(() => expect(screen.queryByText('Alerts are off')).not.toBeOnTheScreen());
});

test('denying the permission leaves a link to the system settings', async () => {
  await renderFeedBeforePrompt('denied');

  await pressButton('Turn on alerts');

  expect(await screen.findByRole('button', {name: 'Open system settings'})).toBeOnTheScreen();
});

test('a press on a local notification opens its message, from a cold start', async () => {
  const team = await createChatTeam();
  const device = await renderApp(team.member);
  const {localNotifications} = device.nativeServices;
  const displayNotification = jest.spyOn(localNotifications, 'displayNotification');
  await waitForSocket(device);
  await postMention(team);
  await waitFor(() => expect(displayNotification).toHaveBeenCalled());
  jest.spyOn(localNotifications, 'getInitialUrl').mockResolvedValue(displayNotification.mock.lastCall[0].url);

  await device.launchApp();

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(/Your turn/);
});

test('an event from a supplied push gateway is displayed', async () => {
  const device = await createDevice((await createChatTeam()).member);
  const pushGateway = createFakePushGateway();
  device.nativeServices.pushGateway = pushGateway;
  const displayNotification = jest.spyOn(device.nativeServices.localNotifications, 'displayNotification');
  await device.launchApp();
  await waitFor(() => expect(pushGateway.registeredTokens).toHaveLength(1));

  const {id, refId} = await act(async () => pushGateway.emitCannedEvent('approval'));

  expect(displayNotification).toHaveBeenCalledWith({
    id,
    title: 'Amara Diallo asked for your approval',
    body: 'PO-1042',
    url: `portico://purchase-orders/${refId}?notification=${id}`,
  });
});
