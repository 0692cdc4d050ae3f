import {z} from 'zod';
import {taskStatusEnum} from '../../db/schema/tasks.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {booleanTextSchema, dateSchema, idSchema, instantSchema, nameSchema, textSchema} from '../../http/schemas.ts';

const taskStatusSchema = z.enum(taskStatusEnum.enumValues).meta({id: 'TaskStatus'});

export const taskSchema = z
  .object({
    id: idSchema,
    workspaceId: idSchema,
    title: z.string(),
    description: z.string(),
    assigneeId: idSchema,
    assigneeName: z.string(),
    creatorId: idSchema,
    creatorName: z.string(),
    dueDate: z.iso.date().nullable(),
    status: taskStatusSchema,
    documentId: idSchema.nullable(),
    createdAt: instantSchema,
    completedAt: instantSchema.nullable(),
    capabilities: z.object({canEdit: z.boolean(), canDelete: z.boolean()}),
  })
  .meta({id: 'Task'});

export const taskChangesSchema = z
  .object({
    clientId: idSchema,
    title: nameSchema,
    description: textSchema,
    assigneeId: idSchema,
    dueDate: dateSchema.nullable(),
    status: taskStatusSchema,
    documentId: idSchema.nullable(),
  })
  .partial()
  .meta({id: 'TaskChanges'});

export const newTaskSchema = z
  .object({...taskChangesSchema.shape, workspaceId: idSchema, title: nameSchema, assigneeId: idSchema})
  .meta({id: 'NewTask'});

export const taskQuerySchema = pageQuerySchema.extend({
  workspaceId: idSchema.optional(),
  assigneeId: idSchema.optional(),
  creatorId: idSchema.optional(),
  status: taskStatusSchema.optional(),
  isDone: booleanTextSchema.optional(),
  dueFrom: dateSchema.optional(),
  dueTo: dateSchema.optional(),
});

export const taskDeletionSchema = z.object({clientId: idSchema.optional()});

export type Task = z.input<typeof taskSchema>;
export type NewTask = z.output<typeof newTaskSchema>;
export type TaskChanges = z.output<typeof taskChangesSchema>;
export type TaskQuery = z.output<typeof taskQuerySchema>;
