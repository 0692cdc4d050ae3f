import {z} from 'zod';
import {notificationKindEnum} from '../../db/schema/notifications.ts';
import {pageQuerySchema} from '../../http/pagination.ts';
import {booleanTextSchema, idListSchema, idSchema, instantInputSchema, instantSchema} from '../../http/schemas.ts';
import {NOTIFICATION_REASONS, type NotificationReason} from './reasons.ts';

const MAX_PUSH_TOKEN_LENGTH = 4096;

const notificationKindSchema = z.enum(notificationKindEnum.enumValues).meta({id: 'NotificationKind'});

export const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: notificationKindSchema,
    reason: z.enum(Object.keys(NOTIFICATION_REASONS) as NotificationReason[]),
    actorName: z.string(),
    title: z.string().meta({description: "The target's name at the time; empty for a direct message"}),
    targetType: z.enum(['message', 'document', 'task', 'event', 'purchase_order']),
    refId: idSchema,
    channelId: idSchema.nullable(),
    sequence: z.int().nullable(),
    occurrenceStart: instantSchema.nullable().meta({description: 'Set when one occurrence of a series was cancelled'}),
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({id: 'Notification'});

export const notificationQuerySchema = pageQuerySchema.extend({
  kind: notificationKindSchema.optional(),
  read: booleanTextSchema.optional(),
});

export const unreadSummarySchema = z
  .object({unreadCount: z.int(), newestCreatedAt: instantSchema.nullable()})
  .meta({id: 'UnreadNotificationSummary'});

export const notificationSelectionSchema = z
  .object({
    notificationIds: idListSchema.optional(),
    createdUntil: instantInputSchema.optional().meta({description: 'Leaves out notifications created after this'}),
  })
  .meta({id: 'NotificationSelection'});

export const pushRegistrationSchema = z
  .object({pushToken: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH)})
  .meta({id: 'PushRegistration'});

export type Notification = z.input<typeof notificationSchema>;
export type NotificationQuery = z.output<typeof notificationQuerySchema>;
export type UnreadSummary = z.input<typeof unreadSummarySchema>;
export type NotificationSelection = z.output<typeof notificationSelectionSchema>;
