import type {AuthenticatedUser} from '../../context.ts';
import {hasMinimumRole} from '../users/policy.ts';
import type {Channel} from './schemas.ts';

/** What `user` may do with a channel of which they are a member. */
export function getChannelCapabilities(user: AuthenticatedUser, kind: Channel['kind']): Channel['capabilities'] {
  return {canManage: kind === 'channel' && hasMinimumRole(user, 'manager'), canLeave: kind === 'channel'};
}
