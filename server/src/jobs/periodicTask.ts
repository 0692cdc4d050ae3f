import type {Logger} from 'pino';

/** Runs `task` in this process, now and every `intervalMs`. Returns a function that stops it. */
export function startPeriodicTask(logger: Logger, intervalMs: number, task: () => Promise<void>): () => void {
  const runTask = (): Promise<void> => task().catch(error => logger.warn({error}, 'periodic task failed'));
  const timer = setInterval(runTask, intervalMs).unref();
  void runTask();
  return () => clearInterval(timer);
}
