import type {Notification, NotificationKind} from '../../src/api/generated';
import type {PushGateway} from '../../src/types/nativeServices';

const CANNED_EVENTS: Record<NotificationKind, Pick<Notification, 'reason' | 'targetType' | 'title'>> = {
  mention: {reason: 'comment_mention', targetType: 'document', title: 'Carrier audit.pdf'},
  task: {reason: 'task_assigned', targetType: 'task', title: 'Book the forklift inspection'},
  approval: {reason: 'approval_requested', targetType: 'purchase_order', title: 'PO-1042'},
  share: {reason: 'document_shared', targetType: 'document', title: 'Q1 budget.xlsx'},
  event: {reason: 'event_invited', targetType: 'event', title: 'Weekly operations review'},
};

export interface FakePushGateway extends PushGateway {
  registeredTokens: string[];
  /** Delivers a canned notification of `kind`, which the server does not know, and returns it. */
  emitCannedEvent(kind: NotificationKind, overrides?: Partial<Notification>): Notification;
}

/** Pass the result as `nativeServices.pushGateway`. */
export function createFakePushGateway(): FakePushGateway {
  const handlers = new Set<(notification: Notification) => void>();
  const registeredTokens: string[] = [];
  return {
    registeredTokens,
    register: async token => void registeredTokens.push(token),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitCannedEvent(kind, overrides) {
      const notification: Notification = {
        ...CANNED_EVENTS[kind],
        id: crypto.randomUUID(),
        userId: crypto.randomUUID(),
        refId: crypto.randomUUID(),
        kind,
        actorName: 'Amara Diallo',
        channelId: null,
        sequence: null,
        occurrenceStart: null,
        read: false,
        createdAt: new Date().toISOString(),
        ...overrides,
      };
      handlers.forEach(handler => handler(notification));
      return notification;
    },
  };
}
