import {and, eq, isNull, sql, type SQL} from 'drizzle-orm';
import type {AuthenticatedUser} from '../../context.ts';
import {documents, permissions} from '../../db/schema/documents.ts';
import {workspaceMembers, type PermissionLevel} from '../../db/schema/workspaces.ts';

/** The highest level granted to `user`, their role or one of their workspaces on the `documents` row in scope. */
export function getEffectiveLevel(user: AuthenticatedUser): SQL<PermissionLevel> {
  return sql`(
    select max(${permissions.level}) from ${permissions}
    where ${permissions.documentId} = ${documents.id} and case ${permissions.principalType}
      when 'user' then ${permissions.principalId} = ${user.id}
      when 'role' then ${permissions.principalId} = ${user.role}
      when 'workspace' then ${permissions.principalId} in (
        select workspace_id::text from ${workspaceMembers} where user_id = ${user.id})
    end)`;
}

/** Matches the `documents` rows that `user` can open. */
export function isDocumentReadableBy(user: AuthenticatedUser): SQL | undefined {
  return and(eq(documents.orgId, user.orgId), isNull(documents.deletedAt), sql`${getEffectiveLevel(user)} is not null`);
}
