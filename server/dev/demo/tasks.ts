import {and, eq} from 'drizzle-orm';
import {documents} from '../../src/db/schema/documents.ts';
import type {Task} from '../../src/modules/tasks/schemas.ts';
import {createTask, updateTask} from '../../src/modules/tasks/service.ts';
import {addDays, toPlainDate} from '../../src/plainDates.ts';
import type {DemoOrganisation, DemoUsername} from './organisations.ts';

type DemoTask = [
  title: string,
  creator: DemoUsername,
  assignee: DemoUsername,
  /** Relative to today. */
  dueDayOffset: number | null,
  status: Task['status'],
];

const TASKS_BY_WORKSPACE: Record<keyof DemoOrganisation['workspaces'], DemoTask[]> = {
  operations: [
    ['Recount aisle 14 pallets', 'amara', 'jonas', -2, 'in_progress'],
    ['Check the Q4 report figures', 'amara', 'jonas', 0, 'todo'],
    ['Book the forklift inspection', 'tomas', 'jonas', 3, 'todo'],
    ['Label the new racking bays', 'jonas', 'jonas', 12, 'todo'],
    ['Return the loan scanners', 'amara', 'jonas', -4, 'done'],
    ['Sign off the carrier audit', 'priya', 'amara', -1, 'todo'],
    ['Agree next month’s shift rota', 'amara', 'amara', 2, 'in_progress'],
    ['Shortlist night-shift supervisors', 'amara', 'amara', null, 'todo'],
    ['Renew the depot fire certificate', 'priya', 'amara', -6, 'done'],
    ['Get three racking quotes', 'amara', 'mei', -9, 'done'],
    ['Update the customs checklist', 'amara', 'chloe', 5, 'in_progress'],
    ['Repair dock door 3', 'tomas', 'kwame', 1, 'todo'],
    ['Test the cold-room alarms', 'tomas', 'rafael', -13, 'done'],
    ['Grit the loading yard', 'tomas', 'kwame', -1, 'done'],
    ['Calibrate the weighbridge', 'tomas', 'rafael', -4, 'done'],
    ['File the customs declarations', 'tomas', 'chloe', -4, 'done'],
    ['Replace the dock lights', 'tomas', 'kwame', -19, 'done'],
    ['Count the empty pallets', 'tomas', 'mei', -24, 'done'],
  ],
  finance: [
    ['Review the quarterly budget', 'ingrid', 'amara', 0, 'todo'],
    ['Approve the fuel hedging policy', 'ingrid', 'priya', -3, 'todo'],
    ['Reconcile the fuel card statements', 'ingrid', 'olena', 4, 'in_progress'],
    ['Send the payment reminders', 'ingrid', 'olena', -9, 'done'],
    ['Submit the VAT return', 'ingrid', 'olena', -19, 'done'],
  ],
  company: [
    ['Prepare the all-hands slides', 'priya', 'priya', 1, 'in_progress'],
    ['Review administrator access', 'ingrid', 'priya', 6, 'todo'],
    ['Publish the holiday calendar', 'priya', 'priya', -8, 'done'],
  ],
};

const DETAILS_BY_TITLE: Record<string, {description: string; documentName?: string}> = {
  'Check the Q4 report figures': {
    description: 'Compare the consignment totals on page 2 with the depot logs, and comment on anything that differs.',
    documentName: 'Q4 operations report.pdf',
  },
  'Recount aisle 14 pallets': {description: 'The system shows 212 pallets and the last count found 207.'},
  'Sign off the carrier audit': {description: 'Two carriers missed the on-time target. Decide whether to retender.'},
  'Review the quarterly budget': {description: 'Racking and scanners now come out of the Lyon fit-out line.'},
};

async function seedTask(demo: DemoOrganisation, workspaceId: string, demoTask: DemoTask): Promise<void> {
  const [title, creator, assignee, dueDayOffset, status] = demoTask;
  const {description, documentName = ''} = DETAILS_BY_TITLE[title] ?? {};
  const {db, clock, timeZone} = demo.createContext(creator);
  const [document] = await db
    .select({id: documents.id})
    .from(documents)
    .where(and(eq(documents.workspaceId, workspaceId), eq(documents.name, documentName)));
  const overdueDayCount = Math.max(0, -(dueDayOffset ?? 0));
  const {entity: task} = await createTask(demo.createContext(creator, {days: overdueDayCount + 2}), {
    workspaceId,
    title,
    description,
    assigneeId: demo.getUserId(assignee),
    dueDate: dueDayOffset === null ? null : addDays(toPlainDate(clock.now(), timeZone), dueDayOffset),
    documentId: document?.id,
  });
  if (status !== 'todo') {
    await updateTask(demo.createContext(assignee, {days: overdueDayCount + 1}), task.id, {status});
  }
}

export async function seedTasks(demo: DemoOrganisation): Promise<void> {
  for (const workspaceKey of ['operations', 'finance', 'company'] as const) {
    for (const demoTask of TASKS_BY_WORKSPACE[workspaceKey]) {
      await seedTask(demo, demo.workspaces[workspaceKey].id, demoTask);
    }
  }
}
