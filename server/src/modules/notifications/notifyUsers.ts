import type {RequestContext} from '../../context.ts';
import {notifications} from '../../db/schema/notifications.ts';
import {NOTIFICATION_REASONS, type NotificationReason} from './reasons.ts';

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
  if (recipientIds.length === 0) {
    return;
  }
  const {kind, targetType} = NOTIFICATION_REASONS[notification.reason];
  const rows = await db
    .insert(notifications)
    .values(recipientIds.map(userId => ({...notification, userId, kind, actorId: user.id, createdAt: clock.now()})))
    .returning();
  for (const row of rows) {
    eventPublisher.publish([row.userId], 'notification:new', {...row, targetType, actorName: user.name});
  }
}
