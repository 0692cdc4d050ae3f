import {addDays} from 'date-fns/addDays';
import type {TaskStatus, Workspace} from '../../../api/generated';
import {createChoiceGroup, type FilterGroup} from '../../../components/sheets/ListFilterSheet';
import {TASK_STATUS_OPTIONS} from '../../../components/tasks/taskLabels';
import type {TaskFilter} from '../../../services/tasks/taskFilter';
import type {TaskScope} from '../../../types/navigation/tasks';
import {toPlainDate} from '../../../utils/dates';

type DuePeriod = 'overdue' | 'today' | 'week';

/** What the filter sheet sets. */
export interface TaskChoices {
  status?: TaskStatus;
  duePeriod?: DuePeriod;
  workspaceId?: string;
}

export const SCOPE_SEGMENTS: {value: TaskScope; label: string}[] = [
  {value: 'assignee', label: 'Mine'},
  {value: 'creator', label: 'Assigned by me'},
  {value: 'all', label: 'All'},
];

export function createFilterGroups(workspaces: Workspace[]): FilterGroup<TaskChoices>[] {
  return [
    createChoiceGroup('Status', 'status', [{value: undefined, label: 'Any status'}, ...TASK_STATUS_OPTIONS]),
    createChoiceGroup('Due', 'duePeriod', [
      {value: undefined, label: 'Any time'},
      {value: 'overdue', label: 'Overdue'},
      {value: 'today', label: 'Today'},
      {value: 'week', label: 'Next 7 days'},
    ]),
    createChoiceGroup('Workspace', 'workspaceId', [
      {value: undefined, label: 'All my workspaces'},
      ...workspaces.map(({id, name}) => ({value: id, label: name})),
    ]),
  ];
}

function getDueFilter(duePeriod: DuePeriod): TaskFilter {
  const getDate = (dayOffset: number): string => toPlainDate(addDays(new Date(), dayOffset));
  return duePeriod === 'overdue'
    ? {isDone: false, dueTo: getDate(-1)}
    : {dueFrom: getDate(0), dueTo: getDate(duePeriod === 'week' ? 7 : 0)};
}

export function toTaskFilter(scope: TaskScope, {duePeriod, ...choices}: TaskChoices, userId: string): TaskFilter {
  return {
    ...choices,
    ...(duePeriod && getDueFilter(duePeriod)),
    assigneeId: scope === 'assignee' ? userId : undefined,
    creatorId: scope === 'creator' ? userId : undefined,
  };
}
