import {and, eq, getTableColumns, gte, lte, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {defineFilteredQuery} from '../../db/filteredQuery.ts';
import {tasks, type TaskRow} from '../../db/schema/tasks.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {decodeCursor, isAfterSortKey, toPage, type Page} from '../../http/pagination.ts';
import {idSchema} from '../../http/schemas.ts';
import {addDays, DAY_MS, toPlainDate} from '../../plainDates.ts';
import {selectUserName} from '../users/userName.ts';
import {isInWorkspacesOf} from '../workspaces/membership.ts';
import {getTaskCapabilities} from './policy.ts';
import type {Task, TaskQuery} from './schemas.ts';

const DUE_SOON_DAY_COUNT = 7;
const SORT_COLUMNS = [tasks.isDone, tasks.sortKey, tasks.id];

const cursorSchema = z.tuple([z.boolean(), z.int(), idSchema]);

/** Matches the `tasks` rows that `user` can read: those of their workspaces. */
export function isTaskVisibleTo(user: {id: string | SQLWrapper}): SQL {
  return isInWorkspacesOf(tasks.workspaceId, user.id);
}

const selectTasks = defineFilteredQuery(
  'select_tasks',
  {
    id: eq(tasks.id, sql.placeholder('id')),
    orgId: eq(tasks.orgId, sql.placeholder('orgId')),
    workspaceId: eq(tasks.workspaceId, sql.placeholder('workspaceId')),
    assigneeId: eq(tasks.assigneeId, sql.placeholder('assigneeId')),
    creatorId: eq(tasks.creatorId, sql.placeholder('creatorId')),
    status: eq(tasks.status, sql.placeholder('status')),
    isDone: eq(tasks.isDone, sql.placeholder('isDone')),
    dueFrom: gte(tasks.dueDate, sql.placeholder('dueFrom')),
    dueTo: lte(tasks.dueDate, sql.placeholder('dueTo')),
    minSortKey: gte(tasks.sortKey, sql.placeholder('minSortKey')),
    maxSortKey: lte(tasks.sortKey, sql.placeholder('maxSortKey')),
    lastId: isAfterSortKey(SORT_COLUMNS, 'asc', ['lastIsDone', 'lastSortKey', 'lastId'].map(sql.placeholder)),
  },
  (db, condition) =>
    db
      .select({
        ...getTableColumns(tasks),
        assigneeName: selectUserName(tasks.assigneeId),
        creatorName: selectUserName(tasks.creatorId),
      })
      .from(tasks)
      .where(and(condition, isTaskVisibleTo({id: sql.placeholder('userId')})))
      .orderBy(...SORT_COLUMNS)
      .limit(sql.placeholder('limit')),
);

/** Restates `filter` in the columns that the indexes hold. An open task's `sortKey` is its due date in days. */
function getIndexFilter(filter: Omit<TaskQuery, 'limit'>, orgId: string): Record<string, unknown> {
  const isDone = filter.isDone ?? (filter.status && filter.status === 'done');
  const toSortKey = (date?: string): number | undefined =>
    date && isDone === false ? Date.parse(date) / DAY_MS : undefined;
  return {
    // Beside a narrower filter, orgId would lead the planner to the wrong index.
    orgId: filter.workspaceId || filter.assigneeId || filter.creatorId ? undefined : orgId,
    isDone,
    minSortKey: toSortKey(filter.dueFrom),
    maxSortKey: toSortKey(filter.dueTo),
  };
}

export async function listTasks({db, user}: RequestContext, query: TaskQuery): Promise<Page<Task>> {
  const {cursor, limit, ...filter} = query;
  const [lastIsDone, lastSortKey, lastId] = decodeCursor(cursorSchema, cursor) ?? [];
  const rows = await selectTasks(db, {
    ...filter,
    ...getIndexFilter(filter, user.orgId),
    userId: user.id,
    lastIsDone,
    lastSortKey,
    lastId,
    limit: limit + 1,
  });
  const items = rows.map(row => ({capabilities: getTaskCapabilities(user, row), ...row}));
  return toPage(items, limit, task => [task.isDone, task.sortKey, task.id]);
}

/** The caller's open tasks that are overdue or due within seven days, earliest first. */
export function listDueTasks(context: RequestContext, limit: number): Promise<Page<Task>> {
  const dueTo = addDays(toPlainDate(context.clock.now(), context.timeZone), DUE_SOON_DAY_COUNT);
  return listTasks(context, {assigneeId: context.user.id, isDone: false, dueTo, limit});
}

export async function getTask({db, user}: RequestContext, taskId: string): Promise<Task> {
  const [row] = await selectTasks(db, {id: taskId, userId: user.id, limit: 1});
  if (!row) {
    throw createNotFoundError('task', taskId);
  }
  return {capabilities: getTaskCapabilities(user, row), ...row};
}

export async function lockVisibleTask({db, user}: RequestContext, taskId: string): Promise<TaskRow> {
  const [task] = await db
    .select()
    .from(tasks)
    .where(and(eq(tasks.id, taskId), isTaskVisibleTo(user)))
    .for('update');
  if (!task) {
    throw createNotFoundError('task', taskId);
  }
  return task;
}
