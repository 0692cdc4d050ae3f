import {afterAll, beforeEach, expect, test} from 'vitest';
import {purgeDeletedDocumentsJob} from '../../src/modules/documents/cleanup/purge.ts';
import {sendInvitationJob} from '../../src/modules/users/invitation.ts';
import {testServer} from '../testServer.ts';
import {createInvitee} from './scenarios.ts';
import {printLogOnFailure, RECOVERY_POLL_OPTIONS, startServerProcess} from './serverProcess.ts';
import {startDatabaseProxy} from './tcpProxy.ts';

const database = await startDatabaseProxy();
const server = await startServerProcess({DATABASE_URL: database.url, WORKER_CONCURRENCY: '1'});

const countRows = async (text, job) => (await testServer.dependencies.pool.query(text, [job.name])).rowCount;

const countQueuedJobs = job => countRows('select from graphile_worker.jobs where task_identifier = $1', job);

/** Makes `job` look as if it was last scheduled two hours ago. Resolves with 0 until a worker has registered it. */
const ageSchedule = job =>
  countRows(
    `update graphile_worker._private_known_crontabs
    set known_since = now() - interval '2 hours', last_execution = now() - interval '2 hours' where identifier = $1`,
    job,
  );

const countRecentSchedules = job =>
  countRows(
    `select from graphile_worker._private_known_crontabs
    where identifier = $1 and last_execution > now() - interval '90 minutes'`,
    job,
  );

beforeEach(() => printLogOnFailure(server));
afterAll(database.stop);

test('a job runs although the response that assigned it was lost', async () => {
  const invitee = await createInvitee();
  const payloadText = JSON.stringify({userId: invitee.id});

  await Promise.all([database.failOnText('drop', payloadText), invitee.enqueueInvitation()]);

  await expect.poll(invitee.countMails, RECOVERY_POLL_OPTIONS).toBe(1);
});

test('a job leaves the queue although the write of its outcome was lost', async () => {
  const invitee = await createInvitee();

  await Promise.all([database.failOnText('drop', 'complete_job'), invitee.enqueueInvitation()]);

  await expect.poll(() => countQueuedJobs(sendInvitationJob), RECOVERY_POLL_OPTIONS).toBe(0);
});

test('an hourly job that was due during an outage is scheduled afterwards', async () => {
  await expect.poll(() => ageSchedule(purgeDeletedDocumentsJob)).toBe(1);

  database.startOutage('drop');
  database.endOutage();

  await expect.poll(() => countRecentSchedules(purgeDeletedDocumentsJob), RECOVERY_POLL_OPTIONS).toBe(1);
});
