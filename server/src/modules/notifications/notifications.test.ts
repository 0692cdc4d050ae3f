import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createChatTeam, sendTestMessage, waitForEvents} from '../../../test/chatFactories.ts';
import {createTestTeam, updateTestUser} from '../../../test/factories.ts';
import {db, runDueJobs, sentMails, testClock, testServer} from '../../../test/testServer.ts';
import {devices} from '../../db/schema/accounts.ts';
import {enqueueJob} from '../../jobs/job.ts';
import {notifyUsers} from './notifyUsers.ts';
import {scheduleUnreadEmailsJob} from './unreadEmail.ts';

const MINUTE_MS = 60_000;

const listNotifications = async (user, query) => (await user.get('/notifications', query)).body.items;
const getUnreadCount = async user => (await user.get('/notifications/unread')).body.unreadCount;

/** A team whose manager has notified the member once for each reason, a second apart. */
async function createNotifiedTeam(reasons) {
  const team = await createTestTeam();
  for (const reason of reasons) {
    testClock.advance(1000);
    await notifyUsers({...testServer.dependencies, user: team.manager}, [team.member.id, team.manager.id], {
      reason,
      refId: randomUUID(),
      title: 'Confidential',
    });
  }
  return team;
}

async function listMailsAfter(delayMs, user) {
  testClock.advance(delayMs);
  await enqueueJob(testServer.dependencies, scheduleUnreadEmailsJob, {});
  await runDueJobs();
  return sentMails.filter(mail => mail.to === user.email);
}

test('the actor is not notified', async () => {
  const {manager} = await createNotifiedTeam(['task_assigned']);

  expect(await listNotifications(manager)).toEqual([]);
});

test('the socket event equals the feed item', async () => {
  const {manager, member, channel} = await createChatTeam();
  const socket = await member.connectSocket();

  await sendTestMessage(manager, channel, {mentions: [member.id]});

  expect(await waitForEvents(socket, 'notification:new')).toEqual(await listNotifications(member));
});

test('the feed filters by kind', async () => {
  const {member} = await createNotifiedTeam(['task_assigned', 'document_shared', 'event_invited']);

  expect(await listNotifications(member, {kind: 'share'})).toMatchObject([{targetType: 'document'}]);
});

test('the cursor continues the feed, newest first', async () => {
  const {member} = await createNotifiedTeam(['task_assigned', 'document_shared']);
  const {nextCursor: cursor} = (await member.get('/notifications', {limit: 1})).body;

  expect(await listNotifications(member, {cursor})).toMatchObject([{kind: 'task'}]);
});

test.each([
  ['no selection', () => ({}), 0],
  ['an empty list', () => ({notificationIds: []}), 3],
  ['one id', ([notification]) => ({notificationIds: [notification.id]}), 2],
  ['createdUntil', ([, notification]) => ({createdUntil: notification.createdAt}), 1],
])('marking as read with %s leaves the others unread', async (_title, createSelection, expectedCount) => {
  const {member} = await createNotifiedTeam(['task_assigned', 'document_shared', 'event_invited']);

  await member.post('/notifications/read', createSelection(await listNotifications(member)));

  expect(await getUnreadCount(member)).toBe(expectedCount);
});

test("nobody marks another user's notification as read", async () => {
  const {admin, member} = await createNotifiedTeam(['task_assigned']);
  const [notification] = await listNotifications(member);

  await admin.post('/notifications/read', {notificationIds: [notification.id]});

  expect(await getUnreadCount(member)).toBe(1);
});

test('reading a channel marks its mentions up to that position as read', async () => {
  const {manager, member, channel} = await createChatTeam();
  await sendTestMessage(manager, channel, {mentions: [member.id]});
  await sendTestMessage(manager, channel, {mentions: [member.id]});

  await member.put(`/channels/${channel.id}/read`, {sequence: 1});

  expect(await listNotifications(member, {read: false})).toMatchObject([{sequence: 2}]);
});

test("a push token is stored on the caller's device", async () => {
  const {member} = await createTestTeam();

  await member.put('/notifications/push-token', {pushToken: 'token'});

  expect(await db.select().from(devices).where(eq(devices.id, member.deviceId))).toMatchObject([{pushToken: 'token'}]);
});

test('notifications unread for 15 minutes go out in one e-mail', async () => {
  const {member} = await createNotifiedTeam(['comment_mention', 'task_assigned', 'approval_requested']);

  const mails = await listMailsAfter(15 * MINUTE_MS, member);

  expect(mails).toMatchObject([{text: expect.stringContaining('Mentions: 1\nTasks: 1\nApprovals: 1')}]);
});

test('the e-mail holds no content', async () => {
  const {member} = await createNotifiedTeam(['task_assigned']);

  const [mail] = await listMailsAfter(15 * MINUTE_MS, member);

  expect(mail.subject + mail.text).not.toMatch(/Confidential|Test manager/);
});

test('a notification is e-mailed only once', async () => {
  const {member} = await createNotifiedTeam(['task_assigned']);
  await listMailsAfter(15 * MINUTE_MS, member);

  expect(await listMailsAfter(15 * MINUTE_MS, member)).toHaveLength(1);
});

test.each([
  ['task_assigned', 14],
  ['document_shared', 15],
])('no e-mail goes out for %s after %i minutes', async (reason, minuteCount) => {
  const {member} = await createNotifiedTeam([reason]);

  expect(await listMailsAfter(minuteCount * MINUTE_MS, member)).toEqual([]);
});

test.each([
  ['has read the notification', user => user.post('/notifications/read', {})],
  ['has turned e-mails off', user => updateTestUser(user, {emailNotificationsEnabled: false})],
  ['is deactivated', user => updateTestUser(user, {active: false})],
])('no e-mail goes to a user who %s', async (_title, changeUser) => {
  const {member} = await createNotifiedTeam(['task_assigned']);

  await changeUser(member);

  expect(await listMailsAfter(15 * MINUTE_MS, member)).toEqual([]);
});
