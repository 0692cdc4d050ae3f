import type {RequestContext} from '../../context.ts';

export async function removeEventAttendance(
  _transaction: RequestContext,
  _workspaceId: string,
  _userId: string,
): Promise<void> {}
