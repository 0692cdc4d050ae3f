import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type {AddressInfo} from 'node:net';
import {createApp} from './app.ts';
import type {Config} from './config.ts';
import type {Dependencies} from './context.ts';
import type {BaseDependencies} from './dependencies.ts';
import {startWorker} from './jobs/worker.ts';
import {jobs, serverModules, socketHandlers} from './modules/index.ts';
import {acceptConnections} from './realtime/connections.ts';
import {createSocketServer} from './realtime/socketServer.ts';

const IDLE_TIMEOUT_MS = 120_000;
// Longer than the 60 s after which common load balancers drop an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Stops accepting work, waits for requests and jobs in progress, and closes every connection. */
  stop(): Promise<void>;
}

function createHttpServer(config: Config, listener: http.RequestListener): http.Server {
  // A slow upload may take any time as long as it progresses, so only inactivity times out.
  const options = {requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS};
  const server =
    config.TLS_CERT_FILE && config.TLS_KEY_FILE
      ? https.createServer(
          {...options, cert: readFileSync(config.TLS_CERT_FILE), key: readFileSync(config.TLS_KEY_FILE)},
          listener,
        )
      : http.createServer(options, listener);
  return server.setTimeout(IDLE_TIMEOUT_MS);
}

export async function startServer(baseDependencies: BaseDependencies): Promise<RunningServer> {
  const {config} = baseDependencies;
  const socketServer = createSocketServer(baseDependencies);
  const dependencies = {...baseDependencies, eventPublisher: socketServer.eventPublisher};
  for (const serverModule of serverModules) {
    await serverModule.onStart?.(dependencies);
  }

  const httpServer = createHttpServer(config, createApp(dependencies));
  acceptConnections(socketServer.io.attach(httpServer), dependencies, socketHandlers);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const worker = config.WORKER_CONCURRENCY > 0 ? await startWorker(dependencies, jobs) : undefined;

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await worker?.stop();
      await socketServer.close();
      clearTimeout(shutdownTimer);
      await dependencies.pool.end();
    },
  };
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopPromise: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopPromise ??= stop().then(() => process.exit(0));
    });
  }
}
