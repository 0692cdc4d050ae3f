import type {RequestContext} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {runTransaction} from '../../db/transaction.ts';
import {ApiError} from '../../http/ApiError.ts';
import {enqueueJob} from '../../jobs/job.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {publishUserChange} from './administrators.ts';
import {userColumns} from './directory.ts';
import {sendInvitationJob} from './invitation.ts';
import type {NewUser, User} from './schemas.ts';

export function createEmailTakenError(email: string): ApiError {
  return new ApiError('conflict', `email "${email}" already belongs to a user`, {fieldErrors: {email: 'is taken'}});
}

export function createUser(context: RequestContext, newUser: NewUser): Promise<User> {
  return runTransaction(context, async transaction => {
    const [user] = await transaction.db
      .insert(users)
      .values({...newUser, orgId: context.user.orgId})
      .onConflictDoNothing()
      .returning(userColumns);
    if (!user) {
      throw createEmailTakenError(newUser.email);
    }
    await recordAuditEntry(transaction, {
      action: 'creation',
      targetType: 'user',
      targetId: user.id,
      details: {role: user.role},
    });
    await enqueueJob(transaction, sendInvitationJob, {userId: user.id});
    await publishUserChange(transaction, user.id);
    return user;
  });
}
