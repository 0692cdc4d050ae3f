import {listEvents, type CalendarEvent} from '../../api/generated';
import {getMonthRange} from '../../utils/eventPeriods';
import {createWholeListOptions, type PagedQueryOptions} from '../cache/paging';

export function getMonthEventsQueryOptions(dayInMonth: Date): PagedQueryOptions<CalendarEvent> {
  const range = getMonthRange(dayInMonth);
  return createWholeListOptions(['event', 'list', range], page => listEvents({...range, ...page}));
}
