import {and, eq, inArray} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError, createNotFoundError} from '../../http/ApiError.ts';
import {defineJob, enqueueJob} from '../../jobs/job.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {assertNotLastAdministrator, listAdministratorIds, publishUserChange} from './administrators.ts';
import {getCurrentUser} from './directory.ts';
import {eraseUser} from './erasure.ts';
import {lockManagedUser} from './managedUsers.ts';
import type {DeletionDecision, DeletionRequest} from './schemas.ts';

// The e-mail does not name the requester, because an erasure cannot reach it.
export const sendDeletionNoticeJob = defineJob({
  name: 'send_deletion_notice',
  payloadSchema: z.object({administratorId: z.uuid()}),
  async run(dependencies, {administratorId}) {
    const {email, organisation} = await getCurrentUser(dependencies, administratorId);
    await dependencies.mailer.sendMail({
      to: email,
      subject: 'A data deletion request needs your review',
      text: `Someone in ${organisation.name} has asked for their personal data to be deleted.\n\nOpen the Portico app, then Admin, then Deletion requests.\n`,
    });
  },
});

export async function getDeletionRequest({db, user}: RequestContext): Promise<DeletionRequest> {
  return getFirstRow(
    await db
      .select({status: users.deletionStatus, requestedAt: users.deletionRequestedAt})
      .from(users)
      .where(eq(users.id, user.id)),
  );
}

/** Changes nothing while an earlier request is pending. */
export function requestDataDeletion(context: RequestContext): Promise<DeletionRequest> {
  return runTransaction(context, async transaction => {
    const {db, user, clock} = transaction;
    const {rowCount} = await db
      .update(users)
      .set({deletionStatus: 'pending', deletionRequestedAt: clock.now()})
      .where(and(eq(users.id, user.id), inArray(users.deletionStatus, ['none', 'rejected'])));
    if (rowCount === 1) {
      await recordAuditEntry(transaction, {action: 'erasure_request', targetType: 'user', targetId: user.id});
      await publishUserChange(transaction, user.id);
      for (const administratorId of await listAdministratorIds(transaction)) {
        await enqueueJob(transaction, sendDeletionNoticeJob, {administratorId});
      }
    }
    return getDeletionRequest(transaction);
  });
}

/** Repeating a decision changes nothing. */
export function decideDeletionRequest(
  context: RequestContext,
  userId: string,
  {status}: DeletionDecision,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const {deletionStatus} = await lockManagedUser(transaction, userId);
    if (deletionStatus === status) {
      return;
    }
    if (deletionStatus === 'none') {
      throw createNotFoundError('deletion request of user', userId);
    }
    if (deletionStatus !== 'pending') {
      throw new ApiError('already_decided', `deletion request of user ${userId} has status "${deletionStatus}"`);
    }
    if (status === 'erased') {
      await assertNotLastAdministrator(transaction, userId);
      await eraseUser(transaction, userId);
    } else {
      await transaction.db.update(users).set({deletionStatus: status}).where(eq(users.id, userId));
    }
    const action = status === 'erased' ? 'erasure' : 'erasure_rejection';
    await recordAuditEntry(transaction, {action, targetType: 'user', targetId: userId});
    await publishUserChange(transaction, userId);
  });
}
