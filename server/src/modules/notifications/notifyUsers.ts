import type {RequestContext} from '../../context.ts';
import {notifications} from '../../db/schema/notifications.ts';
import {toNotification} from './feed.ts';
import {NOTIFICATION_REASONS, type NotificationReason} from './reasons.ts';
import {notificationSchema} from './schemas.ts';

// A statement takes at most 65,535 parameters.
const INSERT_BATCH_SIZE = 2000;

interface NewNotification {
  reason: NotificationReason;
  refId: string;
  title: string;
  channelId?: string;
  sequence?: number;
}

/** Notifies each of `userIds` once, except the caller. Pass the transaction that writes the change. */
export async function notifyUsers(
  context: RequestContext,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  const {db, user, clock, eventPublisher} = context;
  const recipientIds = [...new Set(userIds)].filter(userId => userId !== user.id);
  const {kind} = NOTIFICATION_REASONS[notification.reason];
  const isEmailPending = kind === 'mention' || kind === 'approval' || notification.reason === 'task_assigned';
  const values = {...notification, kind, isEmailPending, actorId: user.id, createdAt: clock.now()};

  for (let offset = 0; offset < recipientIds.length; offset += INSERT_BATCH_SIZE) {
    const rows = await db
      .insert(notifications)
      .values(recipientIds.slice(offset, offset + INSERT_BATCH_SIZE).map(userId => ({...values, userId})))
      .returning();
    for (const row of rows) {
      const payload = notificationSchema.parse(toNotification({...row, actorName: user.name}));
      eventPublisher.publish([row.userId], 'notification:new', payload);
    }
  }
}
