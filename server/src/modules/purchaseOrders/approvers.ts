import type {RequestContext} from '../../context.ts';
import {createFieldError} from '../../http/ApiError.ts';
import {assertActiveManager} from '../users/managers.ts';

export async function assertEligibleApprover(
  context: RequestContext,
  approverId: string,
  requesterId: string,
): Promise<void> {
  if (approverId === requesterId) {
    throw createFieldError('approverId', 'must not be the requester');
  }
  await assertActiveManager(context, approverId, 'approverId');
}
