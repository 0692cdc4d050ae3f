import type {RequestContext} from '../../context.ts';

export async function removeChannelMemberships(
  _transaction: RequestContext,
  _workspaceId: string,
  _userId: string,
): Promise<void> {}
