import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import type {AddressInfo} from 'node:net';
import {createApp} from './app.ts';
import type {Config} from './config.ts';
import type {Dependencies} from './context.ts';
import type {BaseDependencies} from './dependencies.ts';
import {attributeErrorTo, reportFatalError} from './fatalError.ts';
import {startWorker} from './jobs/worker.ts';
import {jobs, serverModules, socketHandlers} from './modules/index.ts';
import {acceptConnections} from './realtime/connections.ts';
import {createSocketServer} from './realtime/socketServer.ts';

const IDLE_TIMEOUT_MS = 120_000;
// Longer than the 60 s after which common load balancers drop an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 15_000;
const DRAIN_POLL_INTERVAL_MS = 100;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Stops accepting work, waits for requests and jobs in progress, and closes every connection. */
  stop(): Promise<void>;
}

async function createHttpServer(config: Config, listener: http.RequestListener): Promise<http.Server> {
  // A slow upload may take any time as long as it progresses, so only inactivity times out.
  const options = {requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS};
  const server =
    config.TLS_CERT_FILE && config.TLS_KEY_FILE
      ? https.createServer(
          {...options, cert: await readFile(config.TLS_CERT_FILE), key: await readFile(config.TLS_KEY_FILE)},
          listener,
        )
      : http.createServer(options, listener);
  return server.setTimeout(IDLE_TIMEOUT_MS);
}

/** Refuses new connections, and closes each open one after its request. */
async function drainRequests(httpServer: http.Server): Promise<void> {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(baseDependencies: BaseDependencies): Promise<RunningServer> {
  const {config} = baseDependencies;
  const socketServer = createSocketServer(baseDependencies);
  const dependencies = {...baseDependencies, eventPublisher: socketServer.eventPublisher};
  for (const serverModule of serverModules) {
    await serverModule.onStart?.(dependencies);
  }

  const httpServer = await createHttpServer(config, createApp(dependencies)).catch(
    attributeErrorTo('TLS_CERT_FILE or TLS_KEY_FILE'),
  );
  acceptConnections(socketServer.io.attach(httpServer), dependencies, socketHandlers);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening').catch(attributeErrorTo('HOST or PORT'));
  const worker = config.WORKER_CONCURRENCY > 0 ? startWorker(dependencies, jobs) : undefined;

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async stop() {
      // The adapter outlives the sockets, because requests and jobs in progress still publish to other instances.
      socketServer.io.engine.close();
      await Promise.all([drainRequests(httpServer), worker?.stop()]);
      await socketServer.close();
      await dependencies.pool.end();
    },
  };
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopPromise: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => reportFatalError(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS);
      stopPromise ??= stop().then(() => process.exit(0), reportFatalError);
    });
  }
}
