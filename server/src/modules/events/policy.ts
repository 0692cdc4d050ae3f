import type {AuthenticatedUser} from '../../context.ts';
import {hasMinimumRole} from '../users/policy.ts';

/** For a member of the event's workspace. */
export function canEditEvent(user: AuthenticatedUser, event: {creatorId: string}): boolean {
  return event.creatorId === user.id || hasMinimumRole(user, 'manager');
}
