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
const NOTIFICATION_PARAMETER = /[?&]notification=([\da-f-]{36})(?:&|$)/;

export type TargetType = keyof typeof PATHS_BY_TARGET_TYPE;

/** An item that has a screen. A message is its `channel` with a `sequence`. */
export interface Target {
  targetType: TargetType;
  id: string;
  sequence?: number;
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

export function formatLink({target: {targetType, id, sequence}, notificationId}: Link): string {
  const query = [sequence && `sequence=${sequence}`, notificationId && `notification=${notificationId}`]
    .filter(Boolean)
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
  return {target: {targetType, id, sequence}, notificationId: NOTIFICATION_PARAMETER.exec(query)?.[1]};
}
