import {z} from 'zod';

export type ServerEventName =
  'message:new' | 'message:update' | 'channel:read' | 'notification:new' | 'metric:update' | 'entity:change';

export type SocketScope = {userId: string} | {orgId: string};

/** User ids, or all users of an organisation. */
export type Audience = string[] | {orgId: string};

export interface EventPublisher {
  /** Sends the event to every connected device of `audience`, on all instances, at most once. */
  publish(audience: Audience, eventName: ServerEventName, payload: object): void;
  /** Authorises the open sockets in `scope` again, and disconnects those that are now refused. */
  revalidateSockets(scope: SocketScope): void;
}

export const entityChangeSchema = z.object({
  entityType: z.enum([
    'user',
    'workspace',
    'folder',
    'document',
    'channel',
    'notification',
    'task',
    'event',
    'purchase_order',
    'dashboard',
  ]),
  entityId: z.uuid(),
});

export type EntityChange = z.output<typeof entityChangeSchema>;

/** Makes the apps of `audience` refetch their queries on `change.entityType`. */
export function publishEntityChange(
  {eventPublisher}: {eventPublisher: EventPublisher},
  audience: Audience,
  change: EntityChange,
): void {
  eventPublisher.publish(audience, 'entity:change', change);
}
