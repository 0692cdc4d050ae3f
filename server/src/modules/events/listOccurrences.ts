import type {RequestContext} from '../../context.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {decodeCursor, instantCursorSchema, toPage, type Page} from '../../http/pagination.ts';
import {DAY_MS, toRangeEnd, toRangeStart} from '../../plainDates.ts';
import {selectVisibleEvents, toCalendarEvent, type EventWithNames} from './queries.ts';
import {createRange, generateOccurrences, type Range} from './range.ts';
import type {CalendarEvent, EventRangeQuery, Period} from './schemas.ts';

const MAX_RANGE_DAY_COUNT = 400;
const NEXT_EVENT_CANDIDATE_COUNT = 10;

type SortKey = [start: Date, eventId: string];

interface Occurrence {
  event: EventWithNames;
  period: Period;
  laterPeriods: Iterator<Period, undefined>;
}

function compareSortKeys([firstStart, firstId]: SortKey, [secondStart, secondId]: SortKey): number {
  return firstStart.getTime() - secondStart.getTime() || Number(firstId > secondId) - Number(firstId < secondId);
}

function getSortKey({event, period}: Occurrence): SortKey {
  return [period.start, event.id];
}

function readNextOccurrence(event: EventWithNames, periods: Iterator<Period, undefined>): Occurrence[] {
  const period = periods.next().value;
  return period ? [{event, period, laterPeriods: periods}] : [];
}

/** Yields the occurrences of all `eventRows` in list order. A series is expanded only as far as the caller reads. */
function* mergeOccurrences(eventRows: EventWithNames[], range: Range, minStart?: Date): Generator<Occurrence> {
  const queue = eventRows.flatMap(event => readNextOccurrence(event, generateOccurrences(event, range, minStart)));
  for (;;) {
    const occurrence = queue.sort((first, second) => compareSortKeys(getSortKey(first), getSortKey(second))).shift();
    if (!occurrence) {
      return;
    }
    yield occurrence;
    queue.push(...readNextOccurrence(occurrence.event, occurrence.laterPeriods));
  }
}

function assertRange({from, to}: Range): void {
  const dayCount = (to.getTime() - from.getTime()) / DAY_MS;
  if (dayCount <= 0 || dayCount > MAX_RANGE_DAY_COUNT) {
    throw createFieldError('to', `must be after from (${from.toISOString()}) by at most ${MAX_RANGE_DAY_COUNT} days`);
  }
}

export async function listOccurrences(
  context: RequestContext,
  query: EventRangeQuery,
  filter: {isOwnEvent?: true} = {},
): Promise<Page<CalendarEvent>> {
  const {timeZone} = context;
  const range = createRange(toRangeStart(query.from, timeZone), toRangeEnd(query.to, timeZone), timeZone);
  assertRange(range);
  const lastSortKey = decodeCursor(instantCursorSchema, query.cursor);
  const [lastStart, lastId] = lastSortKey ?? [];
  const values = {...range, ...filter, userId: context.user.id};
  const eventRows = await Promise.all([
    selectVisibleEvents(context.db, {...values, isSingleEventInRange: true, lastStart, lastId, limit: query.limit + 1}),
    selectVisibleEvents(context.db, {...values, isSeriesNearRange: true, limit: null}),
  ]);

  const items: CalendarEvent[] = [];
  for (const occurrence of mergeOccurrences(eventRows.flat(), range, lastStart)) {
    if (!lastSortKey || compareSortKeys(getSortKey(occurrence), lastSortKey) > 0) {
      items.push(toCalendarEvent(context.user, occurrence.event, occurrence.period));
    }
    if (items.length > query.limit) {
      break;
    }
  }
  return toPage(items, query.limit, item => [item.start, item.id]);
}

/** The next occurrence that the caller attends or created. One in progress counts only when no later one exists. */
export async function findNextEvent(context: RequestContext): Promise<CalendarEvent | undefined> {
  const from = context.clock.now();
  const to = new Date(from.getTime() + MAX_RANGE_DAY_COUNT * DAY_MS);
  const {items} = await listOccurrences(context, {from, to, limit: NEXT_EVENT_CANDIDATE_COUNT}, {isOwnEvent: true});
  return items.find(item => item.start >= from) ?? items.at(-1);
}
