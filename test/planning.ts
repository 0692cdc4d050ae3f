// Arranges tasks, events and purchase orders on the test server, for Jest and Playwright alike.
import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';

export function getRelativeDate(dayOffset) {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

/** A local time in the current month, which is the one that the calendar opens on. */
export function getTimeInMonth(dayOfMonth, hour = 0) {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), dayOfMonth, hour);
}

/** The manager assigns it to the member. */
export function createTestTask({manager, member, workspace}, fields = {}) {
  return manager.post('/tasks', {workspaceId: workspace.id, title: 'Count stock', assigneeId: member.id, ...fields});
}

/** The manager invites the member, for 09:00 to 10:00 on the 10th of the current month. */
export function createTestEvent({manager, member, workspace}, fields = {}) {
  return manager.post('/events', {
    workspaceId: workspace.id,
    title: 'Stand-up',
    start: getTimeInMonth(10, 9),
    end: getTimeInMonth(10, 10),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    attendeeIds: [member.id],
    ...fields,
  });
}

/** A weekly event that starts in two days. The manager cancels its third occurrence. */
export async function createCancelledOccurrence(team) {
  const [start, end] = ['09:00', '10:00'].map(time => new Date(`${getRelativeDate(2)}T${time}`));
  const event = await createTestEvent(team, {start, end, recurrence: {frequency: 'weekly'}});
  await team.manager.delete(`/events/${event.id}/occurrences/${getRelativeDate(16)}`);
}

/** The member asks the manager. */
export function createTestOrder({manager, member}, fields = {}) {
  return member.post('/purchase-orders', {
    supplier: 'Norrland Racking',
    description: 'Replacement racking',
    amount: '12480.00',
    currency: 'EUR',
    approverId: manager.id,
    ...fields,
  });
}
