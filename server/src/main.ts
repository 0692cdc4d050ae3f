import {parseConfig} from './config.ts';
import {createBaseDependencies} from './dependencies.ts';
import {assertDatabaseReady, findServiceProblems} from './diagnostics.ts';
import {reportFatalError} from './fatalError.ts';
import {startServer, stopOnSignal} from './server.ts';

async function main(): Promise<void> {
  const dependencies = createBaseDependencies(parseConfig(process.env));
  const {config, logger} = dependencies;
  await assertDatabaseReady(dependencies);
  // Not fatal: an outage of the storage or the SMTP server leaves most features working.
  for (const problem of await findServiceProblems(dependencies)) {
    logger.error(problem);
  }
  const server = await startServer(dependencies);
  stopOnSignal(server.stop);
  logger.info({host: config.HOST, port: server.port}, 'listening');
}

main().catch(reportFatalError);
