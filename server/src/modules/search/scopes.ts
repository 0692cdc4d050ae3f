import {sql, type SQL} from 'drizzle-orm';
import type {AuthenticatedUser} from '../../context.ts';
import {channelMembers} from '../../db/schema/chat.ts';
import {permissions} from '../../db/schema/documents.ts';
import {workspaceMembers} from '../../db/schema/workspaces.ts';

export function selectOrganisationScope(user: AuthenticatedUser): SQL {
  return sql`select ${user.orgId}::uuid`;
}

export function selectChannelScopes(user: AuthenticatedUser): SQL {
  return sql`select channel_id from ${channelMembers} where user_id = ${user.id}`;
}

export function selectWorkspaceScopes(user: AuthenticatedUser): SQL {
  return sql`select workspace_id from ${workspaceMembers} where user_id = ${user.id}`;
}

/**
 * The workspaces with a document granted to `user`, and the organisation, which is the scope of attachments.
 * The recursion steps from one workspace to the next in the index, and so does not read every grant.
 */
export function selectDocumentScopes(user: AuthenticatedUser): SQL {
  return sql`
    with recursive granted (principal_id, workspace_id) as (
      select unnest(array(${selectWorkspaceScopes(user)})::text[] || array[${user.id}, ${user.role}]),
        uuid '00000000-0000-0000-0000-000000000000'
      union all
      select principal_id, (
        select workspace_id from ${permissions}
        where principal_id = granted.principal_id and workspace_id > granted.workspace_id
        order by workspace_id limit 1)
      from granted where workspace_id is not null)
    select workspace_id from granted where workspace_id is not null
    union ${selectOrganisationScope(user)}`;
}
