import {fileURLToPath} from 'node:url';
import {isLoopbackUrl, parseConfig} from '../src/config.ts';
import {migrateDatabase} from '../src/db/migrate.ts';
import {createBaseDependencies} from '../src/dependencies.ts';
import {reportFatalError} from '../src/fatalError.ts';
import type {Mail} from '../src/mail/mailer.ts';
import {startServer, stopOnSignal} from '../src/server.ts';
import {createDatabaseIfMissing, loadDatabaseUrl} from './databases.ts';
import {seedDemoData} from './demo/index.ts';
import {TEST_LOGINS} from './demo/organisations.ts';
import {SSO_TEST_LOGINS, startSsoOrganisations} from './demo/ssoOrganisations.ts';
import {findMailedCode, startMailbox} from './mailbox.ts';
import {startMetricFeed} from './metricFeed.ts';
import {DEVELOPMENT_SETTINGS, TEST_PASSWORD} from './settings.ts';

function printMail(mail: Mail): void {
  const code = findMailedCode(mail);
  console.log(`E-mail to ${mail.to}: ${mail.subject}${code ? `: ${code}` : ''}`);
}

async function main(): Promise<void> {
  await createDatabaseIfMissing(loadDatabaseUrl());
  const mailbox = await startMailbox(printMail);
  const config = parseConfig({
    ...DEVELOPMENT_SETTINGS,
    SMTP_URL: mailbox.smtpUrl,
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    STORAGE_DIRECTORY: fileURLToPath(new URL('../.data/files', import.meta.url)),
    ...process.env,
  });
  const baseDependencies = createBaseDependencies(config);
  await migrateDatabase(baseDependencies);
  const server = await startServer(baseDependencies);
  stopOnSignal(server.stop);
  await seedDemoData(server.dependencies);
  // The local providers use HTTP, which the server accepts only while it is on loopback itself.
  if (isLoopbackUrl(new URL(config.PUBLIC_URL))) {
    await startSsoOrganisations(server.dependencies);
  }
  startMetricFeed(server.dependencies);

  console.log(`Server:  ${config.PUBLIC_URL}`);
  console.log(`Preview: http://localhost:${process.env.PREVIEW_PORT ?? 5173}`);
  console.log(`Test logins, with the password ${TEST_PASSWORD} (e-mailed codes are printed here):`);
  for (const {email, description} of [...TEST_LOGINS, ...SSO_TEST_LOGINS]) {
    console.log(`  ${email.padEnd(32)}${description}`);
  }
}

main().catch(reportFatalError);
