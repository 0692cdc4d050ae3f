import {addYears} from 'date-fns/addYears';
import type {CalendarEvent} from '../../api/generated';
import {getLocalInterval} from '../../utils/eventPeriods';
import {selectListItems} from '../records/recordCache';
import type {RecordChange} from '../records/types';
import {EVENT_RECORD_TYPE} from './eventRecordType';

/**
 * The server's rule, after `changes`: the next occurrence that the user attends or created. One in progress counts only
 * when no later one exists.
 */
export function selectNextEvent(
  events: CalendarEvent[],
  changes: RecordChange<CalendarEvent>[],
  userId: string,
  now: Date,
): CalendarEvent | undefined {
  const range = {from: now.toISOString(), to: addYears(now, 1).toISOString()};
  const changedEvents = changes.reduce((items, change) => EVENT_RECORD_TYPE.applyToList(items, change, range), events);
  const ownEvents = selectListItems(EVENT_RECORD_TYPE, changedEvents, range).filter(
    ({creatorId, attendeeIds}) => creatorId === userId || attendeeIds.includes(userId),
  );
  return ownEvents.find(event => getLocalInterval(event, event.isAllDay).start >= now) ?? ownEvents.at(-1);
}
