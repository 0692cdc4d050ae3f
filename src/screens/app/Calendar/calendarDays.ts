import type {CalendarEvent, Task} from '../../../api/generated';
import {addPlainDays} from '../../../utils/dates';
import {getLocalDates} from '../../../utils/eventPeriods';

export interface CalendarDay {
  /** The `YYYY-MM-DD` date. */
  id: string;
  events: CalendarEvent[];
  tasks: Task[];
}

/** What a row of the calendar opens. */
export type CalendarTarget = {taskId: string} | {eventId: string; occurrenceStart: string};

export interface TargetSelection {
  /** The target in the detail pane. */
  selectedTarget: CalendarTarget | undefined;
  onOpenTarget: (target: CalendarTarget) => void;
}

/** Returns, in order, the days from `firstDate` to `lastDate` that have an item. An event is on each day that it spans. */
export function groupByDay(events: CalendarEvent[], tasks: Task[], firstDate: string, lastDate: string): CalendarDay[] {
  const daysByDate = new Map<string, CalendarDay>();

  function getDay(date: string): CalendarDay {
    const day = daysByDate.get(date) ?? {id: date, events: [], tasks: []};
    daysByDate.set(date, day);
    return day;
  }

  for (const event of events) {
    const {startDate, endDate} = getLocalDates(event);
    let date = startDate < firstDate ? firstDate : startDate;
    while (date <= endDate && date <= lastDate) {
      getDay(date).events.push(event);
      date = addPlainDays(date, 1);
    }
  }
  for (const task of tasks) {
    if (task.dueDate && task.dueDate <= lastDate) {
      getDay(task.dueDate).tasks.push(task);
    }
  }
  return [...daysByDate.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
}
