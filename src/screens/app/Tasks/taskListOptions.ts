import type {TaskStatus, Workspace} from '../../../api/generated';
import {createChoiceGroup, type FilterGroup} from '../../../components/sheets/ListFilterSheet';
import {TASK_STATUS_OPTIONS} from '../../../components/tasks/taskLabels';
import type {TaskFilter} from '../../../services/tasks/taskFilter';
import type {TaskScope} from '../../../types/navigation/tasks';
import {addPlainDays, toPlainDate} from '../../../utils/dates';

type DuePeriod = 'overdue' | 'today' | 'week';

/** What the filter sheet sets. */
export interface TaskChoices {
  status?: TaskStatus;
  duePeriod?: DuePeriod;
  workspaceId?: string;
}

export const SCOPE_SEGMENTS: {value: TaskScope; label: string; weight?: number}[] = [
  {value: 'assignee', label: 'Mine'},
  {value: 'creator', label: 'Assigned by me', weight: 1.6},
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

/** A done task is no longer due, so it is listed only when that status is chosen. It is never overdue. */
function getDueFilter(duePeriod: DuePeriod, status: TaskStatus | undefined): TaskFilter {
  const today = toPlainDate(new Date());
  return duePeriod === 'overdue'
    ? {isDone: false, dueTo: addPlainDays(today, -1)}
    : {isDone: status === 'done', dueFrom: today, dueTo: addPlainDays(today, duePeriod === 'week' ? 7 : 0)};
}

export function toTaskFilter(scope: TaskScope, {duePeriod, ...choices}: TaskChoices, userId: string): TaskFilter {
  return {
    ...choices,
    ...(duePeriod && getDueFilter(duePeriod, choices.status)),
    assigneeId: scope === 'assignee' ? userId : undefined,
    creatorId: scope === 'creator' ? userId : undefined,
  };
}
