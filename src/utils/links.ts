import type {Notification} from '../api/generated';

const PATHS_BY_TARGET_TYPE = {
  channel: 'channels',
  document: 'documents',
  task: 'tasks',
  event: 'events',
  purchase_order: 'purchase-orders',
  dashboard: 'dashboards',
};

// React Native's URL class cannot parse a custom scheme.
const LINK_PATTERN = /^portico:\/\/([a-z-]+)\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(\?[^#]*)?(?:#|$)/;
const SEQUENCE_PARAMETER = /[?&]sequence=(\d{1,9})(?:&|$)/;
const COMMENTS_PARAMETER = /[?&]section=comments(?:&|$)/;
const OCCURRENCE_PARAMETER = /[?&]occurrence=(\d{1,13})(?:&|$)/;
const NOTIFICATION_PARAMETER = /[?&]notification=([\da-f-]{36})(?:&|$)/;

export type TargetType = keyof typeof PATHS_BY_TARGET_TYPE;

/** An item that has a screen. A message is its `channel` with a `sequence`. */
export interface Target {
  targetType: TargetType;
  id: string;
  sequence?: number;
  /** The part of a document's screen to open at. */
  section?: 'comments';
  /** The occurrence of a series to open, in place of the next one. */
  occurrenceStart?: string;
}

export interface Link {
  target: Target;
  /** The notification that opening the link marks as read. */
  notificationId?: string;
}

interface TargetReference {
  targetType: TargetType | 'message';
  id: string;
  channelId?: string | null;
  sequence?: number | null;
}

/** Converts the ids by which a notification or a search result names an item. */
export function toTarget({targetType, id, channelId, sequence}: TargetReference): Target {
  return targetType === 'message'
    ? {targetType: 'channel', id: channelId ?? id, sequence: sequence ?? undefined}
    : {targetType, id};
}

export function getNotificationTarget(notification: Notification): Target {
  return {
    ...toTarget({...notification, id: notification.refId}),
    section: notification.reason === 'comment_mention' ? 'comments' : undefined,
    occurrenceStart: notification.occurrenceStart ?? undefined,
  };
}

export function formatLink({target, notificationId}: Link): string {
  const {targetType, id, sequence, section, occurrenceStart} = target;
  const occurrence = occurrenceStart && Date.parse(occurrenceStart);
  const query = Object.entries({sequence, section, occurrence, notification: notificationId})
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join('&');
  return `portico://${PATHS_BY_TARGET_TYPE[targetType]}/${id}${query && `?${query}`}`;
}

/** Returns undefined for a URL that names no item, such as the sign-in callback. */
export function parseLink(url: string): Link | undefined {
  const [, path, id, query = ''] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  const targetTypes = Object.keys(PATHS_BY_TARGET_TYPE) as TargetType[];
  const targetType = targetTypes.find(candidate => PATHS_BY_TARGET_TYPE[candidate] === path);
  if (!targetType || !id) {
    return undefined;
  }
  const sequence = Number(SEQUENCE_PARAMETER.exec(query)?.[1]) || undefined;
  const section = COMMENTS_PARAMETER.test(query) ? 'comments' : undefined;
  const occurrenceMs = OCCURRENCE_PARAMETER.exec(query)?.[1];
  const occurrenceStart = occurrenceMs && new Date(Number(occurrenceMs)).toISOString();
  return {
    target: {targetType, id, sequence, section, occurrenceStart},
    notificationId: NOTIFICATION_PARAMETER.exec(query)?.[1],
  };
}
