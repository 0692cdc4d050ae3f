import type {AuthenticatedUser} from '../../context.ts';
import {levelEnum, type PermissionLevel} from '../../db/schema/workspaces.ts';
import {ApiError} from '../../http/ApiError.ts';
import {hasMinimumRole} from '../users/policy.ts';
import type {Document, DocumentCapabilities} from './schemas.ts';

export type FiledDocument = Document & {workspaceId: string; folderId: string};

function hasMinimumLevel(level: PermissionLevel | null, minimumLevel: PermissionLevel): boolean {
  return level !== null && levelEnum.enumValues.indexOf(level) >= levelEnum.enumValues.indexOf(minimumLevel);
}

export function getDocumentCapabilities(
  user: AuthenticatedUser,
  {level, folderId}: {level: PermissionLevel | null; folderId: string | null},
): DocumentCapabilities {
  return {
    canComment: level !== null && folderId !== null,
    canEdit: hasMinimumLevel(level, 'edit'),
    canShare: hasMinimumLevel(level, 'edit'),
    canSetPermissions: level === 'manage' && hasMinimumRole(user, 'manager'),
    canDelete: level === 'manage',
  };
}

/** An attachment has no capability, so a document that passes is in a folder. */
export function assertCapability(
  document: Document,
  capability: keyof DocumentCapabilities,
): asserts document is FiledDocument {
  if (!document.capabilities[capability]) {
    throw new ApiError(
      'forbidden',
      `caller with level "${document.level}" lacks ${capability} on document ${document.id}`,
    );
  }
}
