import type {RequestContext} from '../../context.ts';
import {createFieldError, createNotFoundError} from '../../http/ApiError.ts';
import {assertActiveUsers} from '../users/directory.ts';
import {listWorkspaceMemberIds} from './membership.ts';

/** Returns the workspace's member ids. Throws `not_found` unless the caller is among them. */
export async function listJoinedWorkspaceMemberIds(context: RequestContext, workspaceId: string): Promise<string[]> {
  const memberIds = await listWorkspaceMemberIds(context, workspaceId);
  if (!memberIds.includes(context.user.id)) {
    throw createNotFoundError('workspace', workspaceId);
  }
  return memberIds;
}

/** Throws a `validation_failed` on `field` unless each of `userIds` is an active user among `memberIds`. */
export async function assertActiveMembers(
  context: RequestContext,
  memberIds: string[],
  userIds: string[],
  field: string,
): Promise<void> {
  const nonMemberId = userIds.find(userId => !memberIds.includes(userId));
  if (nonMemberId) {
    throw createFieldError(field, `${nonMemberId} is not a member of the workspace`);
  }
  if (userIds.some(userId => userId !== context.user.id)) {
    await assertActiveUsers(context, userIds, field);
  }
}
