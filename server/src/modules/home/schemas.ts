import {z} from 'zod';
import {widgetSchema} from '../dashboards/schemas.ts';
import {eventSchema} from '../events/schemas.ts';
import {taskSchema} from '../tasks/schemas.ts';

export const MAX_DUE_TASK_COUNT = 5;

const firstStepsSchema = z
  .object({
    hasWorkspace: z.boolean(),
    hasColleague: z.boolean(),
    hasDocument: z.boolean(),
    hasChannel: z.boolean(),
    hasDashboard: z.boolean(),
  })
  .meta({id: 'FirstSteps'});

export const homeSchema = z
  .object({
    unreadMessageCount: z.int(),
    unreadNotificationCount: z.int(),
    approvalCount: z.int().describe('Pending purchase orders whose approver is the caller'),
    pinnedWidgets: z.array(widgetSchema),
    dueTasks: z
      .array(taskSchema)
      .describe(`The caller's first ${MAX_DUE_TASK_COUNT} open tasks that are overdue or due within 7 days`),
    hasMoreDueTasks: z.boolean(),
    nextEvent: eventSchema.nullable(),
    firstSteps: firstStepsSchema.nullable().describe('Null unless the caller is an administrator'),
  })
  .meta({id: 'Home'});

export type FirstSteps = z.input<typeof firstStepsSchema>;
export type Home = z.input<typeof homeSchema>;
