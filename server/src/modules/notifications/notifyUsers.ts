import {sql} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {definePreparedQuery} from '../../db/database.ts';
import {notifications} from '../../db/schema/notifications.ts';
import {toNotification} from './feed.ts';
import {NOTIFICATION_REASONS, type NotificationReason} from './reasons.ts';
import {notificationSchema} from './schemas.ts';

const getInsertQuery = definePreparedQuery(db => {
  const newRows = db
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      userId: sql`user_id`.as('user_id'),
      actorId: sql`${sql.placeholder('actorId')}::uuid`.as('actor_id'),
      kind: sql`${sql.placeholder('kind')}::notification_kind`.as('kind'),
      reason: sql`${sql.placeholder('reason')}::text`.as('reason'),
      refId: sql`${sql.placeholder('refId')}::uuid`.as('ref_id'),
      title: sql`${sql.placeholder('title')}::text`.as('title'),
      channelId: sql`${sql.placeholder('channelId')}::uuid`.as('channel_id'),
      sequence: sql`${sql.placeholder('sequence')}::integer`.as('sequence'),
      occurrenceStart: sql`${sql.placeholder('occurrenceStart')}::timestamptz`.as('occurrence_start'),
      read: sql`false`.as('read'),
      isEmailPending: sql`${sql.placeholder('isEmailPending')}::boolean`.as('is_email_pending'),
      createdAt: sql`${sql.placeholder('createdAt')}::timestamptz`.as('created_at'),
    })
    .from(sql`unnest(${sql.placeholder('recipientIds')}::uuid[]) as user_id`);
  return db.insert(notifications).select(newRows).returning().prepare('insert_notifications');
});

interface NewNotification {
  reason: NotificationReason;
  refId: string;
  title: string;
  channelId?: string;
  sequence?: number;
  occurrenceStart?: Date;
}

const DEFAULT_VALUES = {channelId: null, sequence: null, occurrenceStart: null};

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
  const {kind} = NOTIFICATION_REASONS[notification.reason];
  const isEmailPending = kind === 'mention' || kind === 'approval' || notification.reason === 'task_assigned';
  const values = {...notification, kind, isEmailPending, actorId: user.id, createdAt: clock.now()};

  for (const row of await getInsertQuery(db).execute({recipientIds, ...DEFAULT_VALUES, ...values})) {
    const payload = notificationSchema.parse(toNotification({actorName: user.name, ...row}));
    eventPublisher.publish([row.userId], 'notification:new', payload);
  }
}
