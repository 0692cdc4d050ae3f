import {roleEnum, type Role} from '../../db/schema/accounts.ts';
import {ApiError} from '../../http/ApiError.ts';

export function hasMinimumRole(user: {role: Role}, minimumRole: Role): boolean {
  return roleEnum.enumValues.indexOf(user.role) >= roleEnum.enumValues.indexOf(minimumRole);
}

export function assertMinimumRole(user: {role: Role}, minimumRole: Role): void {
  if (!hasMinimumRole(user, minimumRole)) {
    throw new ApiError('forbidden', `role "${user.role}" is below the required role "${minimumRole}"`);
  }
}
