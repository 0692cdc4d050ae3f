// ical-generator's event builder writes neither RDATE nor a skipped local time, so only its text encoding is used.
import {escape as escapeText, foldLines} from 'ical-generator';
import type {EventRow} from '../../../db/schema/events.ts';
import {addDays, toPlainDate} from '../../../plainDates.ts';
import {createRange, generateOccurrences} from '../range.ts';
import type {Period} from '../schemas.ts';
import {formatUtcInstant, toBasicFormat, wrapComponent} from './format.ts';
import {buildRecurrenceLines, formatLocalStart} from './recurrenceLines.ts';
import {buildTimeZoneComponent, listTransitions} from './timeZone.ts';

/** How far ahead the file lists clock changes and short months. */
const HORIZON_DAY_COUNT = 3653;
const MAX_OCCURRENCE_DAY_COUNT = 31;
const CLOCK_CHANGE_MS = 3_600_000;

function getHorizonDate({start, until}: EventRow, now: Date): string {
  const horizonDate = addDays(toPlainDate(Math.max(start.getTime(), now.getTime()), 'utc'), HORIZON_DAY_COUNT);
  return until && until < horizonDate ? addDays(until, MAX_OCCURRENCE_DAY_COUNT) : horizonDate;
}

function buildEventComponent(event: EventRow, now: Date, timeLines: string[]): string[] {
  return wrapComponent('VEVENT', [
    `UID:${event.id}`,
    `SEQUENCE:${event.revision}`,
    `DTSTAMP:${formatUtcInstant(now)}`,
    `SUMMARY:${escapeText(event.title, false)}`,
    `STATUS:${event.cancelledAt ? 'CANCELLED' : 'CONFIRMED'}`,
    ...timeLines,
  ]);
}

function buildUtcLines({start, end}: Period): string[] {
  return [`DTSTART:${formatUtcInstant(start)}`, `DTEND:${formatUtcInstant(end)}`];
}

function listOccurrencesAt(event: EventRow, transition: Date): Period[] {
  const from = new Date(transition.getTime() - CLOCK_CHANGE_MS - 1);
  const to = new Date(transition.getTime() + CLOCK_CHANGE_MS);
  return [...generateOccurrences(event, createRange(from, to, event.timeZone))];
}

function buildTimedSeries(event: EventRow, now: Date): string[] {
  const {start, end, startDate, timeZone} = event;
  const firstDate = addDays(startDate, -2);
  const horizonDate = getHorizonDate(event, now);
  const transitions = listTransitions(timeZone, firstDate, horizonDate);
  // Readers disagree about an occurrence that meets a clock change, so each such occurrence is stated in UTC.
  const overrides = transitions.flatMap(transition => listOccurrencesAt(event, transition));
  return [
    ...buildTimeZoneComponent(timeZone, firstDate, transitions),
    ...buildEventComponent(event, now, [
      formatLocalStart('DTSTART', event, startDate),
      `DURATION:PT${Math.ceil((end.getTime() - start.getTime()) / 1000)}S`,
      ...buildRecurrenceLines(event, horizonDate),
    ]),
    ...overrides.flatMap(period =>
      buildEventComponent(event, now, [
        formatLocalStart('RECURRENCE-ID', event, period.startDate),
        ...buildUtcLines(period),
      ]),
    ),
  ];
}

function buildComponents(event: EventRow, now: Date): string[] {
  if (event.isAllDay) {
    return buildEventComponent(event, now, [
      formatLocalStart('DTSTART', event, event.startDate),
      `DTEND;VALUE=DATE:${toBasicFormat(addDays(event.endDate, 1))}`,
      ...buildRecurrenceLines(event, getHorizonDate(event, now)),
    ]);
  }
  return event.frequency ? buildTimedSeries(event, now) : buildEventComponent(event, now, buildUtcLines(event));
}

/** The event as an iCalendar file (RFC 5545). */
export function buildIcs(event: EventRow, now: Date): string {
  const lines = wrapComponent('VCALENDAR', [
    'VERSION:2.0',
    'PRODID:-//Portico//Calendar//EN',
    ...buildComponents(event, now),
  ]);
  return `${foldLines(lines.join('\r\n'))}\r\n`;
}
