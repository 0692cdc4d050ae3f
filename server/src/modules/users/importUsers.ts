import {buffer} from 'node:stream/consumers';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {users, type Role} from '../../db/schema/accounts.ts';
import {runTransaction} from '../../db/transaction.ts';
import type {MultipartUpload} from '../../http/multipart.ts';
import {enqueueJobs} from '../../jobs/job.ts';
import {publishEntityChange} from '../../realtime/eventPublisher.ts';
import {recordAuditEntries} from '../audit/recordAuditEntries.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';
import {getManagedWorkspace} from '../workspaces/queries.ts';
import type {Workspace} from '../workspaces/schemas.ts';
import {publishUserChange} from './administrators.ts';
import {sendInvitationJob} from './invitation.ts';
import type {NewUser, UserImportFields, UserImportResult} from './schemas.ts';
import {parseUserFile} from './userFile.ts';

const SAMPLE_USER_COUNT = 20;

function isInFile({user}: RequestContext, fileUsers: NewUser[]): SQL | undefined {
  const emails = fileUsers.map(({email}) => email);
  return and(eq(users.orgId, user.orgId), sql`${users.email} = any(${sql.param(emails)}::text[])`);
}

function createImportResult(newUsers: NewUser[], rowCount: number): UserImportResult {
  const filterByRole = (role: Role): NewUser[] => newUsers.filter(user => user.role === role);
  const [admins, managers, members] = [filterByRole('admin'), filterByRole('manager'), filterByRole('member')];
  return {
    importedCount: newUsers.length,
    skippedCount: rowCount - newUsers.length,
    importedCountByRole: {admin: admins.length, manager: managers.length, member: members.length},
    sampleUsers: [...admins, ...managers, ...members].slice(0, SAMPLE_USER_COUNT),
  };
}

async function filterNewUsers(context: RequestContext, fileUsers: NewUser[]): Promise<NewUser[]> {
  const rows = await context.db.select({email: users.email}).from(users).where(isInFile(context, fileUsers));
  const existingEmails = new Set(rows.map(row => row.email));
  return fileUsers.filter(({email}) => !existingEmails.has(email));
}

async function insertNewUsers(transaction: RequestContext, fileUsers: NewUser[]): Promise<NewUser[]> {
  // Sorted, so that two imports of overlapping files wait for each other instead of deadlocking.
  const {rows} = await transaction.db.execute<NewUser & {id: string}>(sql`
    insert into users (org_id, name, email, role)
    select ${transaction.user.orgId}, name, email, role
    from json_populate_recordset(null::users, ${JSON.stringify(fileUsers)})
    order by email
    on conflict do nothing
    returning id, name, email, role`);
  await recordAuditEntries(
    transaction,
    rows.map(({id, role}) => ({action: 'creation', targetType: 'user', targetId: id, details: {role}})),
  );
  const invitations = rows.map(({id}) => ({userId: id}));
  await enqueueJobs(transaction, sendInvitationJob, invitations);
  return rows;
}

async function addToWorkspace(transaction: RequestContext, workspace: Workspace, fileUsers: NewUser[]): Promise<void> {
  const {rows} = await transaction.db.execute<{userId: string}>(sql`
    insert into workspace_members (workspace_id, user_id)
    select ${workspace.id}, id from users where active and ${isInFile(transaction, fileUsers)}
    order by email
    on conflict do nothing
    returning user_id as "userId"`);
  await recordAuditEntries(
    transaction,
    rows.map(details => ({action: 'member_addition', targetType: 'workspace', targetId: workspace.id, details})),
  );
  const memberIds = [...workspace.memberIds, ...rows.map(row => row.userId)];
  publishEntityChange(transaction, memberIds, {entityType: 'workspace', entityId: workspace.id});
}

/** Adds and invites the users whose address is new. An existing user keeps their name, role and status. */
export async function importUsers(
  context: RequestContext,
  {fields, content}: MultipartUpload<UserImportFields>,
): Promise<UserImportResult> {
  const workspace = fields.workspaceId ? await getManagedWorkspace(context, fields.workspaceId) : undefined;
  const {fileUsers, rowCount} = await parseUserFile(await buffer(content));
  if (fields.dryRun) {
    return createImportResult(await filterNewUsers(context, fileUsers), rowCount);
  }
  return runTransaction(context, async transaction => {
    const result = createImportResult(await insertNewUsers(transaction, fileUsers), rowCount);
    if (workspace) {
      await addToWorkspace(transaction, workspace, fileUsers);
    }
    await recordAuditEntry(transaction, {
      action: 'import',
      targetType: 'organisation',
      targetId: context.user.orgId,
      details: {userCount: result.importedCount, skippedCount: result.skippedCount},
    });
    await publishUserChange(transaction, context.user.id);
    return result;
  });
}
