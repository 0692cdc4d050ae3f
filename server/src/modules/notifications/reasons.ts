/** Why a user is notified. `targetType` says what `refId` refers to. */
export const NOTIFICATION_REASONS = {
  message_mention: {kind: 'mention', targetType: 'message'},
  comment_mention: {kind: 'mention', targetType: 'document'},
  document_shared: {kind: 'share', targetType: 'document'},
  task_assigned: {kind: 'task', targetType: 'task'},
  task_completed: {kind: 'task', targetType: 'task'},
  event_invited: {kind: 'event', targetType: 'event'},
  event_changed: {kind: 'event', targetType: 'event'},
  event_cancelled: {kind: 'event', targetType: 'event'},
  approval_requested: {kind: 'approval', targetType: 'purchase_order'},
  approval_reassigned: {kind: 'approval', targetType: 'purchase_order'},
  order_approved: {kind: 'approval', targetType: 'purchase_order'},
  order_rejected: {kind: 'approval', targetType: 'purchase_order'},
} as const;

export type NotificationReason = keyof typeof NOTIFICATION_REASONS;
