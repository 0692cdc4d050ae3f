import {and, eq, inArray} from 'drizzle-orm';
import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {users} from '../../db/schema/accounts.ts';
import {runTransaction} from '../../db/transaction.ts';
import {defineJob, enqueueJob} from '../../jobs/job.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {listAdministratorIds, publishUserChange} from './administrators.ts';
import {getCurrentUser} from './directory.ts';
import type {DeletionRequest} from './schemas.ts';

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
