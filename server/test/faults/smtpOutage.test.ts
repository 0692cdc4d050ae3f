import {afterEach, beforeEach, expect, test} from 'vitest';
import {receiveMailedCode} from '../clients.ts';
import {createInvitee, startSignIn} from './scenarios.ts';
import {printLogOnFailure, RECOVERY_POLL_OPTIONS, smtp, startServerProcess} from './serverProcess.ts';

const server = await startServerProcess({WORKER_CONCURRENCY: '1'});

beforeEach(() => printLogOnFailure(server));
afterEach(smtp.endOutage);

test.each([
  ['drops connections', 'drop'],
  ['does not respond', 'stall'],
])('a sign-in that needs a code gets 503 when the SMTP server %s', async (_description, fault) => {
  smtp.startOutage(fault);

  const {response} = await startSignIn(server);

  expect(response).toMatchObject({status: 503, body: {message: expect.stringContaining('SMTP')}});
});

test('a sign-in gets its code after the outage', async () => {
  smtp.startOutage('drop');
  await startSignIn(server);
  smtp.endOutage();

  const {email} = await startSignIn(server);

  expect(await receiveMailedCode(email)).toMatch(/^\d{6}$/);
});

test('an invitation that failed during the outage is sent afterwards', async () => {
  const invitee = await createInvitee();
  smtp.startOutage('drop');
  await invitee.enqueueInvitation();
  await expect.poll(server.getLog).toContain('"job":"send_invitation"');

  smtp.endOutage();

  await expect.poll(invitee.countMails, RECOVERY_POLL_OPTIONS).toBe(1);
});
