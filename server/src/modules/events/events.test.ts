import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createTestTeam, createTestWorkspace, findAuditEntries} from '../../../test/factories.ts';
import {
  createTestEvent,
  fetchOccurrences,
  listNotificationReasons,
  postEvent,
} from '../../../test/planningFactories.ts';

/** A team with a weekly event, on three Mondays from 22 March, to which `manager` invited `member`. */
async function createInvitation() {
  const team = await createTestTeam();
  const event = await createTestEvent(team.manager, team.workspace, {
    attendeeIds: [team.member.id],
    recurrence: {frequency: 'weekly', until: '2027-04-05'},
  });
  return {...team, event, eventPath: `/events/${event.id}`};
}

async function createPrivateChannel(manager, workspace) {
  return (await manager.post('/channels', {workspaceId: workspace.id, name: 'merger', memberIds: []}).expect(201)).body;
}

async function listStartDates(user) {
  const occurrences = await fetchOccurrences(user, '2027-03-01T00:00:00Z', '2027-05-01T00:00:00Z');
  return occurrences.map(occurrence => occurrence.startDate);
}

describe('validation', () => {
  test.each([
    ['end', {end: '2027-03-22T08:30:00Z'}],
    ['end', {end: '2027-03-22T08:00:00Z'}],
    ['start', {start: '1027-03-22T08:30:00Z'}],
    ['start', {isAllDay: true}],
    ['timeZone', {timeZone: 'Mars/Olympus'}],
    ['recurrence.until', {recurrence: {frequency: 'daily', until: '2027-03-21'}}],
    ['recurrence.frequency', {end: '2027-03-24T09:00:00Z', recurrence: {frequency: 'daily'}}],
  ])('refuses %s in %j', async (field, fields) => {
    const {member, workspace} = await createTestTeam();

    expect((await postEvent(member, workspace, fields)).body.fieldErrors).toHaveProperty([field]);
  });

  test('a change cannot move the start past the stored end', async () => {
    const {manager, eventPath} = await createInvitation();

    expect((await manager.patch(eventPath, {start: '2027-03-22T10:00:00Z'})).body.fieldErrors).toHaveProperty('end');
  });

  test('refuses an attendee outside the workspace', async () => {
    const {member, nonMember, workspace} = await createTestTeam();

    const response = await postEvent(member, workspace, {attendeeIds: [nonMember.id]});

    expect(response.body.fieldErrors).toHaveProperty('attendeeIds');
  });

  test('refuses a channel that the caller is not in', async () => {
    const {manager, member, workspace} = await createTestTeam();
    const channel = await createPrivateChannel(manager, workspace);

    expect((await postEvent(member, workspace, {channelId: channel.id})).body.fieldErrors).toHaveProperty('channelId');
  });

  test("refuses another workspace's channel", async () => {
    const {manager, workspace} = await createTestTeam();
    const channel = await createPrivateChannel(manager, await createTestWorkspace(manager, [], 'Finance'));

    expect((await postEvent(manager, workspace, {channelId: channel.id})).body.fieldErrors).toHaveProperty('channelId');
  });
});

describe('access', () => {
  test('a workspace member sees an event without being invited', async () => {
    const {manager, member, workspace} = await createTestTeam();
    await createTestEvent(manager, workspace);

    expect(await listStartDates(member)).toEqual(['2027-03-22']);
  });

  test('the list of an administrator outside the workspace is empty', async () => {
    const {admin} = await createInvitation();

    expect(await listStartDates(admin)).toEqual([]);
  });

  test.each([
    ['get', ''],
    ['get', '/ics'],
    ['patch', ''],
    ['delete', ''],
  ])('%s /events/:id%s returns 404 outside the workspace', async (method, suffix) => {
    const {admin, eventPath} = await createInvitation();

    expect((await admin[method](eventPath + suffix)).status).toBe(404);
  });

  test.each([
    ['patch', ''],
    ['delete', ''],
    ['delete', '/occurrences/2027-03-29'],
  ])('%s /events/:id%s returns 403 to a member who only attends', async (method, suffix) => {
    const {member, eventPath} = await createInvitation();

    expect((await member[method](eventPath + suffix)).status).toBe(403);
  });

  test.each(['member', 'manager'])("the %s can change the member's event", async userKey => {
    const team = await createTestTeam();
    const event = await createTestEvent(team.member, team.workspace);

    expect((await team[userKey].patch(`/events/${event.id}`, {title: 'Review'})).body.title).toBe('Review');
  });

  test.each([
    ['manager', 'merger'],
    ['member', null],
  ])("the %s reads the name of the manager's channel as %j", async (userKey, expectedName) => {
    const team = await createTestTeam();
    const channel = await createPrivateChannel(team.manager, team.workspace);
    const event = await createTestEvent(team.manager, team.workspace, {channelId: channel.id});

    expect((await team[userKey].get(`/events/${event.id}`)).body.channelName).toBe(expectedName);
  });

  test('leaving the workspace ends attendance', async () => {
    const {manager, member, workspace, eventPath} = await createInvitation();

    await manager.delete(`/workspaces/${workspace.id}/members/${member.id}`);

    expect((await manager.get(eventPath)).body.attendeeIds).toEqual([]);
  });
});

describe('notifications', () => {
  test.each([
    [{start: '2027-03-22T08:00:00Z'}, ['event_changed', 'event_invited']],
    [{attendeeIds: []}, ['event_changed', 'event_invited']],
    [{title: 'Stand-up'}, ['event_invited']],
  ])('after the change %j the attendee has %j', async (changes, expectedReasons) => {
    const {manager, member, eventPath} = await createInvitation();

    await manager.patch(eventPath, changes);

    expect(await listNotificationReasons(member)).toEqual(expectedReasons);
  });

  test('an attendee who is added later is invited', async () => {
    const {manager, member, workspace} = await createTestTeam();
    const event = await createTestEvent(manager, workspace);

    await manager.patch(`/events/${event.id}`, {title: 'Review', attendeeIds: [member.id, member.id]});

    expect(await listNotificationReasons(member)).toEqual(['event_invited']);
  });

  test.each(['', '/occurrences/2027-03-29'])('a repeated DELETE /events/:id%s notifies once', async suffix => {
    const {manager, member, eventPath} = await createInvitation();

    await Promise.all([manager.delete(eventPath + suffix), manager.delete(eventPath + suffix)]);

    expect(await listNotificationReasons(member)).toEqual(['event_cancelled', 'event_invited']);
  });

  test.each([
    ['/occurrences/2027-03-29', '2027-03-29T07:30:00.000Z'],
    ['', null],
  ])('the notification of DELETE /events/:id%s has the occurrenceStart %s', async (suffix, occurrenceStart) => {
    const {manager, member, eventPath} = await createInvitation();

    await manager.delete(eventPath + suffix);

    const {items} = (await member.get('/notifications')).body;
    expect(items).toContainEqual(expect.objectContaining({reason: 'event_cancelled', occurrenceStart}));
  });

  test('a change reaches the workspace over the socket', async () => {
    const {manager, member, event, eventPath} = await createInvitation();
    const socket = await member.connectSocket();

    await manager.patch(eventPath, {title: 'Review'});

    await expect
      .poll(() => socket.getEvents('entity:change'))
      .toContainEqual({entityType: 'event', entityId: event.id});
  });
});

describe('cancellation', () => {
  test.each([
    ['/occurrences/2027-03-29', ['2027-03-22', '2027-04-05']],
    ['/occurrences/2027-03-22', ['2027-03-29', '2027-04-05']],
    ['', []],
  ])('DELETE /events/:id%s leaves %j', async (suffix, expectedDates) => {
    const {manager, member, eventPath} = await createInvitation();

    await manager.delete(eventPath + suffix);

    expect(await listStartDates(member)).toEqual(expectedDates);
  });

  test('a date without an occurrence cannot be cancelled', async () => {
    const {manager, eventPath} = await createInvitation();

    expect((await manager.delete(`${eventPath}/occurrences/2027-03-30`)).status).toBe(404);
  });

  test('a cancelled occurrence stays cancelled when the series moves to another hour', async () => {
    const {manager, eventPath} = await createInvitation();
    await manager.delete(`${eventPath}/occurrences/2027-03-29`);

    await manager.patch(eventPath, {start: '2027-03-22T07:00:00Z'});

    expect(await listStartDates(manager)).toEqual(['2027-03-22', '2027-04-05']);
  });

  test('a cancelled event stays readable as cancelled', async () => {
    const {manager, eventPath} = await createInvitation();

    await manager.delete(eventPath);

    expect((await manager.get(eventPath)).body).toMatchObject({isCancelled: true, capabilities: {canEdit: false}});
  });

  test('a cancelled event cannot be changed', async () => {
    const {manager, eventPath} = await createInvitation();
    await manager.delete(eventPath);

    expect((await manager.patch(eventPath, {title: 'Review'})).status).toBe(409);
  });

  test('a cancellation is audited', async () => {
    const {manager, event, eventPath} = await createInvitation();

    await manager.delete(eventPath);

    expect(await findAuditEntries(event.id, 'deletion')).toMatchObject([{actorId: manager.id}]);
  });
});

describe('retries', () => {
  test('a retried create returns the first event', async () => {
    const {member, workspace} = await createTestTeam();
    const event = await createTestEvent(member, workspace, {clientId: randomUUID()});

    expect(await postEvent(member, workspace, {clientId: event.id})).toMatchObject({status: 200, body: event});
  });

  test('a retried change does not overwrite a later one', async () => {
    const {manager, eventPath} = await createInvitation();
    const change = {clientId: randomUUID(), title: 'First title'};
    await manager.patch(eventPath, change);
    await manager.patch(eventPath, {title: 'Later title'});

    expect((await manager.patch(eventPath, change)).body.title).toBe('Later title');
  });
});
