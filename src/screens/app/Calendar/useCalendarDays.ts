import {useMemo} from 'react';
import type {CalendarEvent} from '../../../api/generated';
import type {RecordListQuery} from '../../../hooks/queries/records';
import {useWholeTaskList} from '../../../hooks/queries/tasks';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {toDate} from '../../../utils/dates';
import {getLocalDates, toLocalPeriod, type EventRange} from '../../../utils/eventPeriods';
import {groupByDay, type CalendarDay} from './calendarDays';

interface CalendarDaysQuery extends RecordListQuery<CalendarDay> {
  /** The events loaded and the tasks failed to, so `data` lacks the due dates. */
  isMissingDueDates: boolean;
}

/** Joins the events of `range` with the due dates of the user's open tasks. */
export function useCalendarDays(eventsQuery: RecordListQuery<CalendarEvent>, range: EventRange): CalendarDaysQuery {
  const {startDate, endDate} = toLocalPeriod(toDate(range.from), toDate(range.to));
  const tasksQuery = useWholeTaskList({
    assigneeId: useCurrentUser().id,
    isDone: false,
    dueFrom: startDate,
    dueTo: endDate,
  });
  const {data: events, hasNextPage} = eventsQuery;
  const {data: tasks} = tasksQuery;

  const days = useMemo(() => {
    const lastEvent = events?.at(-1);
    const lastLoadedDate = hasNextPage && lastEvent ? getLocalDates(lastEvent).startDate : endDate;
    return events && groupByDay(events, tasks ?? [], startDate, lastLoadedDate);
  }, [events, tasks, hasNextPage, startDate, endDate]);

  return {
    ...eventsQuery,
    data: days,
    isMissingDueDates: Boolean(events && !tasks && tasksQuery.error),
    refetch: () => Promise.all([eventsQuery.refetch(), tasksQuery.refetch()]),
  };
}
