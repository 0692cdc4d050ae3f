import type {ReactElement} from 'react';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import SectionTitle from '../../../components/primitives/SectionTitle';
import RowsSkeleton from '../../../components/skeleton/RowsSkeleton';
import QueryList from '../../../components/states/QueryList';
import {useMonthEvents} from '../../../hooks/queries/events';
import {formatDayHeading, toDate} from '../../../utils/dates';
import {getMonthRange} from '../../../utils/eventPeriods';
import type {TargetSelection} from './calendarDays';
import DayItems from './DayItems';
import MissingDueDatesRow from './MissingDueDatesRow';
import MonthGrid from './MonthGrid';
import {useCalendarDays} from './useCalendarDays';

interface MonthViewProps extends TargetSelection {
  selectedDate: string;
  onSelectDate: (date: string) => void;
  onCreateEvent: () => void;
}

export default function MonthView({
  selectedDate,
  onSelectDate,
  onCreateEvent,
  ...selection
}: MonthViewProps): ReactElement {
  const selectedDay = toDate(selectedDate);
  const daysQuery = useCalendarDays(useMonthEvents(selectedDay), getMonthRange(selectedDay));
  return (
    <QueryList
      variant="cards"
      query={{...daysQuery, data: daysQuery.data?.filter(day => day.id === selectedDate)}}
      header={
        <>
          <MonthGrid selectedDate={selectedDate} days={daysQuery.data ?? []} onSelectDate={onSelectDate} />
          {daysQuery.isMissingDueDates && <MissingDueDatesRow onRetry={daysQuery.refetch} />}
          <SectionTitle>{formatDayHeading(selectedDate)}</SectionTitle>
        </>
      }
      skeleton={<RowsSkeleton rowCount={2} />}
      emptyState={
        <RowGroup>
          <ListRow
            title={daysQuery.isPartial ? 'No events saved on this device' : 'Nothing planned'}
            caption="Add an event on this day"
            leading={<IconDisc isSquare icon="calendar-plus" tone="neutral" />}
            onPress={onCreateEvent}
          />
        </RowGroup>
      }
      renderItem={day => <DayItems day={day} {...selection} />}
    />
  );
}
