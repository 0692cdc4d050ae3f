import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {createTestTeam} from '../../../test/factories.ts';
import {createTestEvent, fetchOccurrences} from '../../../test/planningFactories.ts';
import {testServer} from '../../../test/testServer.ts';
import {findNextEvent} from './listOccurrences.ts';

const YEAR_2027 = ['2027-01-01T00:00:00Z', '2028-01-01T00:00:00Z'];

// All day on 15 March.
const KOLKATA_HOLIDAY = {
  isAllDay: true,
  timeZone: 'Asia/Kolkata',
  start: '2027-03-15T00:00:00+05:30',
  end: '2027-03-16T00:00:00+05:30',
};

async function createEventOwner(...eventFields) {
  const {member, workspace} = await createTestTeam();
  await Promise.all(eventFields.map(fields => createTestEvent(member, workspace, fields)));
  return member;
}

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('with the server in %s', serverTimeZone => {
  beforeAll(() => void vi.stubEnv('TZ', serverTimeZone));
  afterAll(() => void vi.unstubAllEnvs());

  test.each([
    [
      'keeps its local time when the clocks go forward',
      {recurrence: {frequency: 'weekly', until: '2027-03-29'}},
      ['2027-03-22T08:30', '2027-03-29T07:30'],
    ],
    [
      'moves a skipped local time forward on that day only',
      {
        start: '2027-03-27T01:30:00Z',
        end: '2027-03-27T02:00:00Z',
        recurrence: {frequency: 'daily', until: '2027-03-29'},
      },
      ['2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30'],
    ],
    [
      'uses the first of a local time that occurs twice',
      {
        start: '2027-10-30T00:30:00Z',
        end: '2027-10-30T01:00:00Z',
        recurrence: {frequency: 'daily', until: '2027-11-01'},
      },
      ['2027-10-30T00:30', '2027-10-31T00:30', '2027-11-01T01:30'],
    ],
    [
      'on the 31st uses the last day of shorter months',
      {
        start: '2027-01-31T09:00:00Z',
        end: '2027-01-31T10:00:00Z',
        recurrence: {frequency: 'monthly', until: '2027-05-30'},
      },
      ['2027-01-31T09:00', '2027-02-28T09:00', '2027-03-31T08:00', '2027-04-30T08:00'],
    ],
    [
      'that began years ago keeps its weekday',
      {
        start: '2001-07-02T07:30:00Z',
        end: '2001-07-02T08:00:00Z',
        recurrence: {frequency: 'weekly', until: '2027-01-11'},
      },
      ['2027-01-04T08:30', '2027-01-11T08:30'],
    ],
  ])('a series %s', async (_rule, fields, expectedStarts) => {
    const occurrences = await fetchOccurrences(await createEventOwner(fields), ...YEAR_2027);

    expect(occurrences.map(occurrence => occurrence.start.slice(0, 16))).toEqual(expectedStarts);
  });

  test.each([
    [14, []],
    [15, [{startDate: '2027-03-15', endDate: '2027-03-15'}]],
  ])("Kolkata's all-day event of 15 March is listed for %i March in Los Angeles as %j", async (day, expected) => {
    const range = [`2027-03-${day}T00:00:00-07:00`, `2027-03-${day + 1}T00:00:00-07:00`];
    const member = await createEventOwner(KOLKATA_HOLIDAY);

    expect(await fetchOccurrences(member, ...range, {timeZone: 'America/Los_Angeles'})).toMatchObject(expected);
  });
});

test('an all-day occurrence is listed on its date where its instants have already passed', async () => {
  const member = await createEventOwner({...KOLKATA_HOLIDAY, recurrence: {frequency: 'daily'}});
  const evening = ['2027-03-20T22:00:00-07:00', '2027-03-21T00:00:00-07:00'];

  const occurrences = await fetchOccurrences(member, ...evening, {timeZone: 'America/Los_Angeles'});

  expect(occurrences).toMatchObject([{startDate: '2027-03-20'}]);
});

test.each([
  [undefined, '2027-03-24', {startDate: '2027-03-22', endDate: '2027-03-27'}],
  [{frequency: 'weekly', until: '2027-03-29'}, '2027-04-03', {startDate: '2027-03-29', endDate: '2027-04-03'}],
])('a multi-day event with recurrence %j is listed on %s', async (recurrence, date, expected) => {
  const member = await createEventOwner({end: '2027-03-27T16:00:00Z', recurrence});

  expect(await fetchOccurrences(member, `${date}T10:00:00Z`, `${date}T11:00:00Z`)).toMatchObject([expected]);
});

test('an event that ends exactly at the start of the range is not listed', async () => {
  const member = await createEventOwner({});

  expect(await fetchOccurrences(member, '2027-03-22T09:00:00Z', '2027-03-23T00:00:00Z')).toEqual([]);
});

test("a range of dates covers those days in the caller's time zone", async () => {
  const member = await createEventOwner({recurrence: {frequency: 'daily'}});

  const occurrences = await fetchOccurrences(member, '2027-03-23', '2027-03-24', {timeZone: 'Pacific/Honolulu'});

  expect(occurrences.map(occurrence => occurrence.start)).toEqual([
    '2027-03-24T08:30:00.000Z',
    '2027-03-25T08:30:00.000Z',
  ]);
});

test.each([
  ['2027-03-24T08:29:59Z', 2],
  ['2027-03-24T08:30:00Z', 3],
  ['2027-03-24T23:59:59Z', 3],
])('a daily series until the instant %s has %i occurrences', async (until, expectedCount) => {
  const member = await createEventOwner({recurrence: {frequency: 'daily', until}});

  expect(await fetchOccurrences(member, ...YEAR_2027)).toHaveLength(expectedCount);
});

test('small pages return the same occurrences as one page', async () => {
  const daily = {recurrence: {frequency: 'daily', until: '2027-03-30'}};
  const member = await createEventOwner({}, {}, {}, {}, daily, daily, {...KOLKATA_HOLIDAY, ...daily});
  const onePage = await fetchOccurrences(member, ...YEAR_2027);

  const smallPages = await fetchOccurrences(member, ...YEAR_2027, {limit: 2});

  expect(smallPages).toHaveLength(4 + 9 + 9 + 16);
  expect(smallPages).toEqual(onePage);
});

test.each(['2026-12-31T00:00:00Z', '2029-01-01T00:00:00Z'])('refuses a range from 2027 to %s', async to => {
  const member = await createEventOwner();

  expect((await member.get('/events', {from: YEAR_2027[0], to})).body.fieldErrors).toHaveProperty('to');
});

test.each([
  ['1000-01-01T00:00:00Z', '1000-01-02T00:00:00Z', 0],
  ['8999-12-31T00:00:00Z', '8999-12-31T23:59:59Z', 1],
])('the extreme range from %s to %s holds %i daily occurrences', async (from, to, expectedCount) => {
  const member = await createEventOwner({recurrence: {frequency: 'daily'}});

  expect(await fetchOccurrences(member, from, to)).toHaveLength(expectedCount);
});

test('occurrenceStart selects the occurrence that an event is read at', async () => {
  const {member, workspace} = await createTestTeam();
  const event = await createTestEvent(member, workspace, {recurrence: {frequency: 'weekly'}});

  const response = await member.get(`/events/${event.id}`, {occurrenceStart: '2027-04-05T07:30:00Z'});

  expect(response.body).toMatchObject({startDate: '2027-04-05', firstOccurrence: {startDate: '2027-03-22'}});
});

test('the next event is the first coming occurrence that the user attends', async () => {
  const {manager, member, workspace} = await createTestTeam();
  await createTestEvent(manager, workspace, {title: 'Not invited', recurrence: {frequency: 'daily'}});
  await createTestEvent(manager, workspace, {attendeeIds: [member.id], recurrence: {frequency: 'weekly'}});
  const clock = {now: () => new Date('2027-03-23T00:00:00Z')};

  const event = await findNextEvent({...testServer.dependencies, clock, user: member, timeZone: 'UTC'});

  expect(event).toMatchObject({title: 'Stand-up', startDate: '2027-03-29'});
});
