import type {AuthenticatedUser} from '../../context.ts';
import type {PermissionLevel} from '../../db/schema/workspaces.ts';
import {hasMinimumRole} from '../users/policy.ts';
import type {DocumentCapabilities} from './schemas.ts';

export function getDocumentCapabilities(user: AuthenticatedUser, level: PermissionLevel): DocumentCapabilities {
  return {
    canEdit: level !== 'view',
    canShare: level !== 'view',
    canSetPermissions: level === 'manage' && hasMinimumRole(user, 'manager'),
    canDelete: level === 'manage',
  };
}
