import {sql} from 'drizzle-orm';
import {bigint, boolean, check, date, index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {defineInstant} from '../columns.ts';
import {organisations, users} from './accounts.ts';
import {documents} from './documents.ts';
import {workspaces} from './workspaces.ts';

export const taskStatusEnum = pgEnum('task_status', ['todo', 'in_progress', 'done']);

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    workspaceId: uuid()
      .notNull()
      .references(() => workspaces.id),
    title: text().notNull(),
    description: text().notNull().default(''),
    assigneeId: uuid()
      .notNull()
      .references(() => users.id),
    creatorId: uuid()
      .notNull()
      .references(() => users.id),
    dueDate: date(),
    status: taskStatusEnum().notNull().default('todo'),
    documentId: uuid().references(() => documents.id, {onDelete: 'set null'}),
    createdAt: defineInstant().notNull().defaultNow(),
    /** Set while `status` is `done`. */
    completedAt: defineInstant(),
    isDone: boolean()
      .notNull()
      .generatedAlwaysAs(sql`status = 'done'`),
    /** After `isDone`, the list order: open tasks by due date with undated ones last, done tasks newest first. */
    sortKey: bigint({mode: 'number'})
      .notNull()
      .generatedAlwaysAs(
        sql`case when status = 'done'
          then -extract(epoch from coalesce(completed_at, created_at) at time zone 'UTC')::bigint
          else coalesce(due_date, date '9999-12-31') - date '1970-01-01' end`,
      ),
  },
  table => {
    const sortColumns = [table.isDone, table.sortKey, table.id] as const;
    return [
      index('tasks_organisation_index').on(table.orgId, ...sortColumns),
      index('tasks_workspace_index').on(table.workspaceId, ...sortColumns),
      index('tasks_assignee_index').on(table.assigneeId, ...sortColumns),
      index('tasks_creator_index').on(table.creatorId, ...sortColumns),
      index('tasks_document_index')
        .on(table.documentId)
        .where(sql`document_id is not null`),
      check('tasks_completion_check', sql`completed_at is null or status = 'done'`),
    ];
  },
);

export type TaskRow = typeof tasks.$inferSelect;
