import type {ReactionType} from '../../src/db/schema/chat.ts';
import type {DemoOrganisation, DemoUsername} from './organisations.ts';

/** Minutes ago, or a number of days ago with a time of day. */
export type DemoTime = number | [days: number, timeOfDay: string];

interface DemoMessageExtras extends Partial<Record<ReactionType, DemoUsername[]>> {
  attachmentTitle?: string;
  /** -1 quotes the previous message. */
  replyOffset?: number;
}

export type DemoMessage = [author: DemoUsername, time: DemoTime, body: string, extras?: DemoMessageExtras];

export interface DemoConversation {
  /** Absent for a direct message. */
  channel?: {name: string; workspace: keyof DemoOrganisation['workspaces']};
  /** The first is the creator. */
  members: [DemoUsername, DemoUsername, ...DemoUsername[]];
  unreadCounts?: Partial<Record<DemoUsername, number>>;
  messages: DemoMessage[];
}

const HANDOVER_NOTES = [
  'Nothing left on the floor.',
  'The Turin trailer left 20 minutes late.',
  'Dock 4 is closed until the leveller is repaired.',
  'Two returns are waiting in the cage.',
  'Scanner 11 needs a new battery.',
  'The cold room stayed at 3 °C throughout.',
  'One driver is still waiting for customs papers.',
];

/** Long enough to page through. */
function createHandoverLog(dayCount: number): DemoMessage[] {
  return Array.from({length: dayCount * 2}, (_, index): DemoMessage => {
    const days = dayCount - Math.floor(index / 2);
    const summary = `${14 + ((index * 5) % 9)} trailers out. ${HANDOVER_NOTES[index % HANDOVER_NOTES.length]}`;
    return index % 2 === 0
      ? ['kwame', [days, '06:05'], `Night shift: ${summary}`]
      : ['rafael', [days, '14:10'], `Day shift: ${summary}`];
  });
}

export const CONVERSATIONS: DemoConversation[] = [
  {
    channel: {name: 'depot-roll-out', workspace: 'operations'},
    members: ['amara', 'priya', 'tomas', 'jonas', 'mei', 'chloe', 'kwame', 'rafael'],
    unreadCounts: {amara: 4, priya: 4, jonas: 3},
    messages: [
      [
        'amara',
        [3, '09:02'],
        'The Lyon lease is signed. We open in six weeks.',
        {celebrate: ['tomas', 'mei', 'priya']},
      ],
      ['tomas', [3, '09:10'], 'Great news. I will tell the carriers today.'],
      ['chloe', [3, '11:34'], 'Do we know yet when the fire inspection is?'],
      ['kwame', [3, '11:52'], 'Floor marking is finished in halls A and B.', {like: ['amara']}],
      ['amara', [3, '13:15'], 'Not yet. @Jonas Weber can you ask the prefecture?', {replyOffset: -2}],
      ['jonas', [2, '08:41'], 'Booked for two weeks from now, at 10:00.', {done: ['amara', 'chloe']}],
      ['jonas', [2, '08:42'], 'Their checklist: https://prefecture.example/fire-safety'],
      ['rafael', [1, '10:20'], 'Wi-Fi reaches every aisle now, except the cold room.'],
      ['amara', [1, '10:31'], 'Scanners must work in there. What would one more access point cost?'],
      ['rafael', [1, '10:48'], 'About €420, fitted. I will raise the order.', {like: ['amara', 'tomas']}],
      ['amara', [1, '10:49'], 'Thanks, go ahead.'],
      ['jonas', 38, 'Racking for Lyon arrived. Two pallets are damaged.', {seen: ['tomas']}],
      [
        'mei',
        30,
        '@Amara Diallo here is the replacement quote.',
        {attachmentTitle: 'Racking quote', like: ['jonas', 'tomas']},
      ],
      ['tomas', 14, '@Jonas Weber please photograph them for the claim.', {replyOffset: -2}],
      ['tomas', 13, 'The carrier gives us 48 hours.'],
    ],
  },
  {
    channel: {name: 'announcements', workspace: 'company'},
    members: ['priya', 'amara', 'tomas', 'ingrid', 'jonas', 'mei', 'chloe', 'kwame', 'olena', 'rafael'],
    unreadCounts: {amara: 1, priya: 1, jonas: 1},
    messages: [
      ['priya', [9, '09:00'], 'Please welcome Olena, who joins Treasury today.', {love: ['ingrid', 'mei', 'chloe']}],
      ['olena', [9, '09:24'], 'Thank you all. I am glad to be here.'],
      ['amara', [5, '16:30'], 'On-time delivery reached 94% last month.', {celebrate: ['priya', 'jonas', 'kwame']}],
      ['priya', [2, '12:05'], 'The new travel policy applies from next month.', {attachmentTitle: 'Travel policy'}],
      ['ingrid', 190, 'Expense claims for last month are due in three days.', {seen: ['mei', 'rafael']}],
    ],
  },
  {
    channel: {name: 'carrier-review', workspace: 'operations'},
    members: ['tomas', 'amara', 'jonas', 'mei', 'chloe'],
    messages: [
      ['tomas', [4, '14:02'], 'Nordlinie missed nine pick-ups this quarter. Is that their fault or ours?'],
      ['chloe', [4, '14:40'], 'Seven are theirs. For the other two our dock was blocked.'],
      ['mei', [4, '15:05'], 'Alpen Cargo can take the Milan lane at the same rate.', {like: ['tomas']}],
      ['amara', [1, '17:12'], 'Let us give Alpen a month on Milan, then decide.', {done: ['tomas', 'mei']}],
    ],
  },
  {
    channel: {name: 'month-end-close', workspace: 'finance'},
    members: ['ingrid', 'priya', 'amara', 'olena'],
    unreadCounts: {priya: 1},
    messages: [
      ['ingrid', [2, '09:15'], 'Three fuel invoices are still unmatched. @Olena Shevchuk can you look?'],
      ['olena', [2, '15:47'], 'Two were duplicates. The third is for the Lyon generator.', {like: ['ingrid']}],
      ['amara', [2, '16:03'], 'That one is ours. Book it to the roll-out.', {replyOffset: -1}],
      ['ingrid', 95, '@Priya Raman the accruals are ready for your review.'],
    ],
  },
  {
    channel: {name: 'shift-handover', workspace: 'operations'},
    members: ['tomas', 'amara', 'priya', 'jonas', 'kwame', 'rafael'],
    messages: createHandoverLog(40),
  },
  {
    members: ['tomas', 'amara'],
    unreadCounts: {amara: 2},
    messages: [
      ['amara', [1, '15:20'], 'Could you chair the operations review next week? I will be in Lyon.'],
      ['tomas', 64, 'Yes, of course.'],
      ['tomas', 63, 'Send me anything that you want on the agenda.'],
    ],
  },
  {
    members: ['jonas', 'amara'],
    unreadCounts: {jonas: 1},
    messages: [
      ['jonas', [1, '11:02'], 'May I take the van to Lyon tomorrow?'],
      ['amara', [1, '11:09'], 'Yes. The keys are at reception.'],
    ],
  },
  {
    members: ['priya', 'amara'],
    messages: [
      ['priya', [3, '17:45'], 'The board asked for one slide on Lyon. Can you draft it?'],
      ['amara', [3, '17:58'], 'You will have it by noon tomorrow.', {love: ['priya']}],
    ],
  },
  {
    members: ['mei', 'jonas'],
    messages: [
      ['mei', [2, '12:10'], 'Lunch at the canteen?'],
      ['jonas', [2, '12:11'], 'As soon as this forklift lets me out.', {laugh: ['mei']}],
    ],
  },
];
