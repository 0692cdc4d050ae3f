import {addYears} from 'date-fns/addYears';
import {isToday} from 'date-fns/isToday';
import {startOfToday} from 'date-fns/startOfToday';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Text from '../../../components/primitives/Text';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {usePagedEvents} from '../../../hooks/queries/events';
import {formatDayHeading, toDate} from '../../../utils/dates';
import {joinCaption} from '../../../utils/text';
import type {TargetSelection} from './calendarDays';
import DayItems from './DayItems';
import MissingDueDatesRow from './MissingDueDatesRow';
import {useCalendarDays} from './useCalendarDays';

interface AgendaViewProps extends TargetSelection {
  onCreateEvent: () => void;
}

/** The coming year, day by day. */
export default function AgendaView({onCreateEvent, ...selection}: AgendaViewProps): ReactElement {
  const range = {from: startOfToday().toISOString(), to: addYears(startOfToday(), 1).toISOString()};
  const daysQuery = useCalendarDays(usePagedEvents(range), range);
  return (
    <QueryList
      variant="cards"
      query={daysQuery}
      header={daysQuery.isMissingDueDates ? <MissingDueDatesRow onRetry={daysQuery.refetch} /> : undefined}
      emptyState={
        <EmptyState
          icon="calendar-month-outline"
          title="Nothing coming up"
          message="Your workspaces' events and the due dates of your tasks appear here."
          action={{label: 'Create an event', icon: 'plus', onPress: onCreateEvent}}
        />
      }
      renderItem={day => (
        <View className="gap-2">
          <Text role="heading" variant="cardTitle">
            {joinCaption(isToday(toDate(day.id)) && 'Today', formatDayHeading(day.id))}
          </Text>
          <DayItems day={day} {...selection} />
        </View>
      )}
    />
  );
}
