import {and, eq} from 'drizzle-orm';
import {DateTime, type DurationLike} from 'luxon';
import {channels} from '../../src/db/schema/chat.ts';
import type {Frequency} from '../../src/db/schema/events.ts';
import {createEvent} from '../../src/modules/events/service.ts';
import type {DemoOrganisation, DemoUsername} from './organisations.ts';

interface DemoEvent {
  title: string;
  workspace: keyof DemoOrganisation['workspaces'];
  /** The first one creates the event. */
  attendees: [DemoUsername, ...DemoUsername[]];
  /** Relative to today. */
  dayOffset: number;
  /** Absent for an all-day event. */
  time?: {hour: number; minute?: number};
  duration: DurationLike;
  frequency?: Frequency;
  channelName?: string;
}

const EVENTS: DemoEvent[] = [
  {
    title: 'Operations stand-up',
    workspace: 'operations',
    attendees: ['amara', 'priya', 'tomas', 'jonas', 'mei', 'kwame'],
    dayOffset: -21,
    time: {hour: 9, minute: 30},
    duration: {minutes: 15},
    frequency: 'weekly',
  },
  {
    title: 'Supplier review',
    workspace: 'operations',
    attendees: ['amara', 'priya', 'jonas', 'mei'],
    dayOffset: 0,
    time: {hour: 14},
    duration: {minutes: 45},
    channelName: 'depot-roll-out',
  },
  {
    title: 'Forklift refresher training',
    workspace: 'operations',
    attendees: ['tomas', 'jonas', 'kwame', 'rafael'],
    dayOffset: 1,
    time: {hour: 8},
    duration: {hours: 3},
  },
  {
    title: 'Lyon depot stocktake',
    workspace: 'operations',
    attendees: ['tomas', 'amara', 'jonas', 'chloe', 'kwame'],
    dayOffset: 4,
    duration: {days: 2},
  },
  {
    title: 'Cash flow forecast',
    workspace: 'finance',
    attendees: ['ingrid', 'priya', 'amara', 'olena'],
    dayOffset: 3,
    time: {hour: 11},
    duration: {hours: 1},
    frequency: 'monthly',
  },
  {
    title: 'Company all-hands',
    workspace: 'company',
    attendees: ['priya', 'amara', 'tomas', 'ingrid', 'jonas', 'mei', 'chloe', 'kwame', 'olena', 'rafael'],
    dayOffset: 12,
    time: {hour: 16},
    duration: {hours: 1},
  },
];

async function seedEvent(demo: DemoOrganisation, demoEvent: DemoEvent): Promise<void> {
  const {title, workspace, attendees, dayOffset, time, duration, frequency, channelName = ''} = demoEvent;
  const {db, clock, timeZone} = demo.createContext(attendees[0]);
  const workspaceId = demo.workspaces[workspace].id;
  const [channel] = await db
    .select({id: channels.id})
    .from(channels)
    .where(and(eq(channels.workspaceId, workspaceId), eq(channels.name, channelName)));
  const day = DateTime.fromJSDate(clock.now(), {zone: timeZone}).plus({days: dayOffset}).startOf('day');
  const start = day.set(time ?? {});
  await createEvent(demo.createContext(attendees[0], {days: Math.max(1, 7 - dayOffset)}), {
    workspaceId,
    title,
    start: start.toJSDate(),
    end: start.plus(duration).toJSDate(),
    timeZone,
    isAllDay: !time,
    recurrence: frequency && {frequency},
    attendeeIds: attendees.map(demo.getUserId),
    channelId: channel?.id,
  });
}

export async function seedEvents(demo: DemoOrganisation): Promise<void> {
  for (const demoEvent of EVENTS) {
    await seedEvent(demo, demoEvent);
  }
}
