import type {RequestContext} from '../../../context.ts';
import type {PermissionLevel} from '../../../db/schema/workspaces.ts';
import {runTransaction} from '../../../db/transaction.ts';
import {ApiError, createFieldError} from '../../../http/ApiError.ts';
import {notifyUsers} from '../../notifications/notifyUsers.ts';
import {assertActiveUsers} from '../../users/directory.ts';
import {recordDocumentAction} from '../audit.ts';
import type {FiledDocument} from '../policy.ts';
import {lockFiledDocument} from '../queries.ts';
import {publishDocumentChange} from '../readers.ts';
import {filterReaderIds} from './effectiveAccess.ts';
import {saveGrants} from './permissions.ts';
import type {Grant, NewShare} from './schemas.ts';

async function shareWithUsers(
  transaction: RequestContext,
  document: FiledDocument,
  userIds: string[],
  level: PermissionLevel,
): Promise<void> {
  await assertActiveUsers(transaction, userIds, 'userIds');
  const grants = userIds.map((principalId): Grant => ({principalType: 'user', principalId, level}));
  if (document.capabilities.canSetPermissions) {
    await saveGrants(transaction, document, grants, 'raise');
  } else if ((await filterReaderIds(transaction, document.id, userIds, level)).length < userIds.length) {
    throw new ApiError('forbidden', `caller cannot set permissions, so all userIds must already have level "${level}"`);
  }
  for (const {principalType, principalId} of grants) {
    await recordDocumentAction(transaction, 'share', document.id, {principalType, principalId});
  }
  await notifyUsers(transaction, userIds, {reason: 'document_shared', refId: document.id, title: document.name});
  await publishDocumentChange(transaction, document.id);
}

async function recordSentCopy(
  transaction: RequestContext,
  {id, currentVersion}: FiledDocument,
  versionNumber: number = currentVersion,
): Promise<void> {
  if (versionNumber > currentVersion) {
    throw createFieldError('versionNumber', `must not exceed currentVersion (${currentVersion})`);
  }
  await recordDocumentAction(transaction, 'share', id, {isCopy: true, versionNumber});
}

export function shareDocument(
  context: RequestContext,
  documentId: string,
  {userIds, level = 'view', versionNumber}: NewShare,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const document = await lockFiledDocument(transaction, documentId, 'canShare');
    if (userIds) {
      await shareWithUsers(transaction, document, [...new Set(userIds)], level);
    } else {
      await recordSentCopy(transaction, document, versionNumber);
    }
  });
}
