import {useMutation} from '@tanstack/react-query';
import {getEvent, listEvents, type CalendarEvent} from '../../api/generated';
import {MAX_PAGE_SIZE} from '../../config/limits';
import {createPagedQueryOptions} from '../../services/cache/paging';
import {getMonthEventsQueryOptions} from '../../services/calendar/eventQueries';
import {applyToOccurrence, EVENT_RECORD_TYPE} from '../../services/calendar/eventRecordType';
import {matchesOccurrenceStart} from '../../services/calendar/localOccurrences';
import {getMonthRange, type EventRange} from '../../utils/eventPeriods';
import {useAppServices} from '../useAppServices';
import {useRecord, useRecordList, type RecordListQuery, type RecordQuery} from './records';
import type {ServerMutation} from './useServerMutation';

export function useMonthEvents(dayInMonth: Date): RecordListQuery<CalendarEvent> {
  return useRecordList(EVENT_RECORD_TYPE, getMonthRange(dayInMonth), getMonthEventsQueryOptions(dayInMonth));
}

export function usePagedEvents(range: EventRange): RecordListQuery<CalendarEvent> {
  const options = createPagedQueryOptions(['event', 'list', range], cursor =>
    listEvents({...range, cursor, limit: MAX_PAGE_SIZE}),
  );
  return useRecordList(EVENT_RECORD_TYPE, range, options);
}

/** The event at its occurrence on or after the day of `occurrenceStart`, or else at its first. */
export function useEvent(eventId: string, occurrenceStart: string): RecordQuery<CalendarEvent> {
  return useRecord(EVENT_RECORD_TYPE, eventId, {
    queryKey: ['event', eventId, occurrenceStart],
    queryFn: () => getEvent(eventId, {occurrenceStart}),
    matchListItem: event => matchesOccurrenceStart(event, occurrenceStart),
    applyChange: (event, change) => applyToOccurrence(event, change, occurrenceStart),
  });
}

/** Opens the system's share sheet with the event as an iCalendar file. */
export function useShareEventFile(): ServerMutation<void, CalendarEvent> {
  const {offlineFiles} = useAppServices();
  return useMutation({
    mutationFn: ({id, title}) =>
      offlineFiles.shareDownload({urlPath: `/events/${id}/ics`, name: `${title}.ics`, mimeType: 'text/calendar'}),
  });
}
