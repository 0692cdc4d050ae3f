import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import express from 'express';
import {TOTP} from 'otpauth';
import {findMailedCode} from '../../dev/mailbox.ts';
import {createDocx} from '../../dev/officeFiles.ts';
import {createReportPdf} from '../../dev/reportPdf.ts';
import {TEST_PASSWORD} from '../../dev/settings.ts';
import {organisations, users} from '../../src/db/schema/accounts.ts';
import {hashPassword} from '../../src/modules/auth/secrets.ts';
import {createSession} from '../../src/modules/auth/sessions.ts';
import {createSsoControls} from './ssoControls.ts';

/** What the app's tests need besides the API: accounts, the mailbox, the CLI and fixtures. */
export async function createControlApp({dependencies, environment, mails}) {
  const {db} = dependencies;
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const app = express().use(express.json());

  app.post('/organisations', async ({body}, response) => {
    const [organisation] = await db.insert(organisations).values(body).returning();
    response.json(organisation);
  });

  app.post('/users', async ({body}, response) => {
    const [user] = await db
      .insert(users)
      .values({passwordHash, ...body})
      .returning();
    response.json({...user, password: TEST_PASSWORD});
  });

  // With `ageMs` of ten minutes or more, the access token has already expired.
  app.post('/sessions', async ({body: {userId, ageMs = 0}}, response) => {
    const context = {
      ...dependencies,
      clock: {now: () => new Date(Date.now() - ageMs)},
      ip: '127.0.0.1',
      timeZone: 'UTC',
    };
    response.json(
      await createSession(context, userId, {installationId: randomUUID(), platform: 'ios', model: 'Test phone'}),
    );
  });

  app.post('/mailed-codes', ({body}, response) => {
    const mailIndex = mails.findIndex(mail => mail.to === body.email && findMailedCode(mail));
    response.json({code: mailIndex === -1 ? null : findMailedCode(mails.splice(mailIndex, 1)[0])});
  });

  app.post('/totp-codes', ({body: {secret, offsetMs = 0}}, response) => {
    response.json({code: new TOTP({secret}).generate({timestamp: Date.now() + offsetMs})});
  });

  app.post('/cli', async ({body}, response) => {
    response.json(
      await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli.ts', ...body.args], {env: environment}),
    );
  });

  app.post('/docx-files', ({body}, response) => {
    response.json({base64: createDocx(body.text).toString('base64')});
  });

  app.post('/report-pdfs', async ({body}, response) => {
    response.json({base64: (await createReportPdf(body)).toString('base64')});
  });

  app.use(createSsoControls(dependencies.config.PUBLIC_URL));

  return app;
}
