import type {AuthenticatedUser} from '../../context.ts';

export function canManageWorkspace(user: AuthenticatedUser, isMember: boolean): boolean {
  return user.role === 'admin' || (user.role === 'manager' && isMember);
}
