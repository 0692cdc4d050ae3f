import ICAL from 'ical.js';
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {createTestTeam} from '../../../../test/factories.ts';
import {createTestEvent, fetchOccurrences} from '../../../../test/planningFactories.ts';

const RANGE = ['2027-01-25T00:00:00Z', '2028-02-29T00:00:00Z'];

async function downloadEvent(user, eventId) {
  const response = await user.get(`/events/${eventId}/ics`).expect(200);
  return new ICAL.Event(new ICAL.Component(ICAL.parse(response.text)).getFirstSubcomponent('vevent'));
}

function expandParsedEvent(parsedEvent, formatTime) {
  const periods = [];
  const iterator = parsedEvent.iterator();
  for (let time = iterator.next(); time && time.toString() < RANGE[1].slice(0, 10); time = iterator.next()) {
    const {startDate, endDate} = parsedEvent.getOccurrenceDetails(time);
    periods.push([formatTime(startDate), formatTime(endDate)]);
  }
  return periods;
}

function createSeries(frequency, start, end, {until = '2028-02-20', timeZone = 'Europe/Paris'} = {}) {
  return {start, end, timeZone, recurrence: {frequency, until}};
}

describe.each(['UTC', 'America/Los_Angeles'])('with the server in %s, ical.js', serverTimeZone => {
  beforeAll(() => void vi.stubEnv('TZ', serverTimeZone));
  afterAll(() => void vi.unstubAllEnvs());

  test.each([
    ['a single event', {}],
    ['a weekly series without an end', {recurrence: {frequency: 'weekly'}}],
    ['a daily series at 02:30', createSeries('daily', '2027-03-20T02:30:00+01:00', '2027-03-20T02:45:00+01:00')],
    ['a night shift', createSeries('weekly', '2027-03-27T22:00:00+01:00', '2027-03-28T06:00:00+02:00')],
    ['a series on the 31st', createSeries('monthly', '2027-01-31T10:00:00+01:00', '2027-01-31T11:00:00+01:00')],
    ['a series on the 30th', createSeries('monthly', '2027-01-30T10:00:00+01:00', '2027-01-30T11:00:00+01:00')],
    [
      'a series that ends on a repeated local time',
      createSeries('daily', '2027-10-29T02:30:00+02:00', '2027-10-29T02:45:00+02:00', {until: '2027-10-31'}),
    ],
    [
      'a series with a half-hour clock change',
      createSeries('weekly', '2027-03-07T02:15:00+11:00', '2027-03-07T03:00:00+11:00', {
        timeZone: 'Australia/Lord_Howe',
      }),
    ],
    [
      'a series without clock changes',
      createSeries('weekly', '2027-03-15T00:30:00+05:30', '2027-03-15T01:00:00+05:30', {timeZone: 'Asia/Kolkata'}),
    ],
  ])('reads %s back to the same instants', async (_description, fields) => {
    const {member, workspace} = await createTestTeam();
    const event = await createTestEvent(member, workspace, fields);
    const occurrences = await fetchOccurrences(member, ...RANGE);

    const periods = expandParsedEvent(await downloadEvent(member, event.id), time => time.toJSDate().toISOString());

    expect(periods[0]).toEqual([event.start, event.end]);
    expect(periods).toEqual(occurrences.map(({start, end}) => [start, end]));
  });

  test('reads an all-day series back to the same dates', async () => {
    const {member, workspace} = await createTestTeam();
    const options = {until: '2027-03-22', timeZone: 'Asia/Kolkata'};
    const series = createSeries('weekly', '2027-03-15T00:00:00+05:30', '2027-03-17T00:00:00+05:30', options);
    const event = await createTestEvent(member, workspace, {...series, isAllDay: true});

    expect(expandParsedEvent(await downloadEvent(member, event.id), String)).toEqual([
      ['2027-03-15', '2027-03-17'],
      ['2027-03-22', '2027-03-24'],
    ]);
  });
});

test.each([
  [
    ['2027-03-24', '2027-03-23'],
    [22, 25],
  ],
  [['2027-03-22'], [23, 24, 25]],
])('the file omits the cancelled occurrences %j', async (cancelledDates, expectedDays) => {
  const {member, workspace} = await createTestTeam();
  const event = await createTestEvent(member, workspace, {recurrence: {frequency: 'daily', until: '2027-03-25'}});
  await Promise.all(cancelledDates.map(date => member.delete(`/events/${event.id}/occurrences/${date}`)));

  const periods = expandParsedEvent(await downloadEvent(member, event.id), time => time.day);

  expect(periods.map(([startDay]) => startDay)).toEqual(expectedDays);
});

test.each(['Budget; Q1, final \\ draft', 'Review\nEND:VEVENT', `Réunion ${'会議🚚'.repeat(40)}`])(
  'the title %j is read back unchanged',
  async title => {
    const {member, workspace} = await createTestTeam();
    const event = await createTestEvent(member, workspace, {title});

    expect((await downloadEvent(member, event.id)).summary).toBe(title);
  },
);
