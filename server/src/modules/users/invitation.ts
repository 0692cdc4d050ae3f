import {z} from 'zod';
import type {RequestContext} from '../../context.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {defineJob, enqueueJob} from '../../jobs/job.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {getCurrentUser} from './directory.ts';
import {getManagedUser} from './managedUsers.ts';

export const sendInvitationJob = defineJob({
  name: 'send_invitation',
  payloadSchema: z.object({userId: z.uuid()}),
  // An import enqueues thousands of these, which must not delay other jobs.
  priority: 10,
  async run(dependencies, {userId}) {
    const {name, email, active, organisation} = await getCurrentUser(dependencies, userId);
    if (!active) {
      return;
    }
    const lastStep =
      organisation.ssoType === 'password' ? 'choose "Set up or reset password"' : 'sign in with your company account';
    await dependencies.mailer.sendMail({
      to: email,
      subject: `Join ${organisation.name} on Portico`,
      text: `Hello ${name},\n\nYou have been added to ${organisation.name} on Portico.\n\nOpen the Portico app, enter ${organisation.domain} and ${lastStep}.\n`,
    });
  },
});

export function resendInvitation(context: RequestContext, userId: string): Promise<void> {
  return runTransaction(context, async transaction => {
    const {active} = await getManagedUser(transaction, userId);
    if (!active) {
      throw new ApiError('conflict', `user ${userId} is deactivated and cannot be invited`);
    }
    await enqueueJob(transaction, sendInvitationJob, {userId});
    await recordAuditEntry(transaction, {action: 'invitation', targetType: 'user', targetId: userId});
  });
}
