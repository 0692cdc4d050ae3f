import type {ReactElement} from 'react';
import EventRow from '../../../components/events/EventRow';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import {isTaskOverdue} from '../../../components/tasks/taskLabels';
import type {CalendarDay, CalendarTarget, TargetSelection} from './calendarDays';

interface DayItemsProps extends TargetSelection {
  day: CalendarDay;
}

export default function DayItems({day, selectedTarget, onOpenTarget}: DayItemsProps): ReactElement {
  function getRowProps(target: CalendarTarget): {isSelected: boolean; onPress: () => void} {
    return {isSelected: JSON.stringify(target) === JSON.stringify(selectedTarget), onPress: () => onOpenTarget(target)};
  }

  return (
    <RowGroup>
      {day.events.map(event => (
        <EventRow
          key={`${event.id}:${event.start}`}
          event={event}
          date={day.id}
          {...getRowProps({eventId: event.id, occurrenceStart: event.start})}
        />
      ))}
      {day.tasks.map(task => (
        <ListRow
          key={task.id}
          title={task.title}
          caption={isTaskOverdue(task) ? 'Task overdue' : 'Task due'}
          leading={
            <IconDisc isSquare icon="checkbox-marked-circle-outline" tone={isTaskOverdue(task) ? 'danger' : 'accent'} />
          }
          hasChevron
          {...getRowProps({taskId: task.id})}
        />
      ))}
    </RowGroup>
  );
}
