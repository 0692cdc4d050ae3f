import {expect, test} from 'vitest';
import {createTestTeam} from '../../../test/factories.ts';

test.each([
  [{name: 'Larch'}, 'Test admin renamed the organisation'],
  [{timeZone: 'America/New_York'}, 'Test admin changed the time zone to America/New York'],
  [{mfaRequired: false}, 'Test admin turned off verification codes at sign-in'],
  [{ipAllowList: ['127.0.0.0/8']}, 'Test admin limited access to 1 network (1 added, 0 removed)'],
])('the change %j is audited as "%s"', async (changes, expected) => {
  const {admin} = await createTestTeam();

  await admin.patch('/admin/organisation', changes).expect(200);

  expect((await admin.get('/admin/audit-entries')).body.items[0].description).toBe(expected);
});

test('a change leaves the other settings as they were', async () => {
  const {admin} = await createTestTeam();
  const settings = {timeZone: 'Asia/Kolkata', mfaRequired: false, ipAllowList: ['127.0.0.0/8']};
  await admin.patch('/admin/organisation', settings);

  await admin.patch('/admin/organisation', {name: 'Larch'});

  expect((await admin.get('/admin/organisation')).body).toMatchObject({...settings, name: 'Larch'});
});

test('a change is published to a member', async () => {
  const {admin, member} = await createTestTeam();
  const socket = await member.connectSocket();

  await admin.patch('/admin/organisation', {name: 'Larch'}).expect(200);

  await expect.poll(() => socket.getEvents('entity:change')).toContainEqual({entityType: 'user', entityId: admin.id});
});

test.each(['Mars/Olympus', 'IST', '+05:30'])('the time zone %s is refused', async timeZone => {
  const {admin} = await createTestTeam();

  expect((await admin.patch('/admin/organisation', {timeZone})).body.fieldErrors).toHaveProperty('timeZone');
});

test('time zones are listed under their current names', async () => {
  const {admin} = await createTestTeam();

  expect((await admin.get('/admin/time-zones')).body.items).toContainEqual({name: 'Asia/Kolkata', offsetMinutes: 330});
});
