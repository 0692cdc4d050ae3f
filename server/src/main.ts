import {parseConfig} from './config.ts';
import {createBaseDependencies} from './dependencies.ts';
import {reportFatalError} from './fatalError.ts';
import {startServer, stopOnSignal} from './server.ts';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await startServer(createBaseDependencies(config));
  stopOnSignal(server.stop);
  server.dependencies.logger.info({host: config.HOST, port: server.port}, 'listening');
}

main().catch(reportFatalError);
