import {randomBytes} from 'node:crypto';
import path from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {startMailbox} from '../dev/mailbox.ts';
import {createTeamDocument} from '../test/documentFactories.ts';
import {stubPath} from '../test/previews/conversions.ts';
import {testServer} from '../test/testServer.ts';
import {runCommandLine} from './commandLine.ts';

const {environment} = testServer;
const mailbox = await startMailbox(() => {});
await createTeamDocument();

const runCheck = settings => runCommandLine(['check'], {...environment, SMTP_URL: mailbox.smtpUrl, ...settings});

afterAll(mailbox.stop);

test('check passes with working settings', async () => {
  expect(await runCheck()).toBe('Every check passed.');
});

test.each([
  ['DATABASE_URL', 'names a missing database', `${environment.DATABASE_URL}_missing`],
  ['ENCRYPTION_KEY', 'is not the key of the stored files', randomBytes(32).toString('base64')],
  ['STORAGE_DIRECTORY', 'lacks the stored files', path.join(environment.STORAGE_DIRECTORY, 'empty')],
  ['SMTP_URL', 'requires TLS of a server without it', `${mailbox.smtpUrl}?requireTLS=true`],
])('check names %s when it %s', async (name, _description, value) => {
  await expect(runCheck({[name]: value})).rejects.toThrow(name);
});

test('check names LibreOffice when an instance with workers lacks it', async () => {
  stubPath('');

  await expect(runCheck({WORKER_CONCURRENCY: '1'})).rejects.toThrow('LibreOffice (soffice) is not on PATH');
});
