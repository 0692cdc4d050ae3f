import {useFocusEffect} from '@react-navigation/native';
import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {getHome, type CalendarEvent, type Home, type Task} from '../../api/generated';
import {refreshQueries} from '../../services/cache/refreshQueries';
import {EVENT_RECORD_TYPE} from '../../services/calendar/eventRecordType';
import {selectNextEvent} from '../../services/calendar/nextEvent';
import {listCachedRecords} from '../../services/records/recordCache';
import {matchTaskFilter} from '../../services/tasks/taskFilter';
import {addPlainDays, toPlainDate} from '../../utils/dates';
import {useAppServices} from '../useAppServices';
import {useCurrentTime} from '../useCurrentTime';
import {useCurrentUser} from '../useCurrentUser';
import {useOutboxEntries} from '../useOutboxEntries';
import {useTasks} from './tasks';

// The counts and tasks pass to their features' queries once those have loaded, so only `nextEvent` has to stay current.
const HOME_QUERY_KEY = ['event', 'home'];
// An event's start changes `nextEvent` without a change event from the server.
const REFETCH_INTERVAL_MS = 5 * 60_000;
const DUE_SOON_DAY_COUNT = 7;

export interface DueTasks {
  items: Task[];
  /** Whether the server may have more than `items`. */
  hasMore: boolean;
}

export function useHome(): UseQueryResult<Home> {
  return useQuery({queryKey: HOME_QUERY_KEY, queryFn: () => getHome(), refetchInterval: REFETCH_INTERVAL_MS});
}

/** Keeps `firstSteps` current while the screen is in view. They depend on entities of most types. */
export function useFirstStepsSync(): void {
  const {queryClient, realtime} = useAppServices();
  useFocusEffect(
    useCallback(() => {
      const refreshHome = (): void => void refreshQueries(queryClient, HOME_QUERY_KEY);
      refreshHome();
      return realtime.onEvent('entity:change', refreshHome);
    }, [queryClient, realtime]),
  );
}

/** Selected on the device from the user's task list, so that it includes unsent changes and holds on a later day offline. */
export function useDueTasks({dueTasks, hasMoreDueTasks}: Home): DueTasks {
  const {data: tasks, hasNextPage} = useTasks({assigneeId: useCurrentUser().id});
  const dueTo = addPlainDays(toPlainDate(useCurrentTime()), DUE_SOON_DAY_COUNT);
  if (!tasks) {
    return {items: dueTasks, hasMore: hasMoreDueTasks};
  }
  const items = tasks.filter(task => matchTaskFilter(task, {isDone: false, dueTo}));
  return {items, hasMore: hasNextPage && items.length === tasks.length};
}

/** Includes unsent changes. Once `nextEvent` has started or was cancelled, its successor comes from the cached lists. */
export function useNextEvent({nextEvent}: Home): CalendarEvent | undefined {
  const cachedEvents = listCachedRecords<CalendarEvent>(useQueryClient(), 'event');
  // A cached event that precedes `nextEvent` has been moved or cancelled since its list was fetched.
  const events = nextEvent ? [nextEvent, ...cachedEvents.filter(event => event.start > nextEvent.start)] : [];
  const changes = useOutboxEntries(EVENT_RECORD_TYPE.outboxKind)
    .filter(entry => entry.status === 'pending')
    .map(entry => entry.payload);
  return selectNextEvent(events, changes, useCurrentUser().id, useCurrentTime());
}
