import type {Dependencies} from '../../context.ts';
import {startPeriodicTask} from '../../jobs/periodicTask.ts';
import type {ServerModule} from '../serverModule.ts';
import {retryPreviewsCommand} from './commands.ts';
import {removeStaleDirectories} from './converter/directories.ts';
import {convertPreviewJob, convertSlowPreviewJob} from './convertPreview.ts';
import {extractTextJob} from './extractText.ts';
import {previewRoutes} from './routes.ts';

const SWEEP_INTERVAL_MS = 60_000;

/** Not a queue job: the directories are on this host, and a job runs on any one instance. */
async function startDirectorySweep({config, logger}: Dependencies): Promise<void> {
  if (config.WORKER_CONCURRENCY > 0) {
    startPeriodicTask(logger, SWEEP_INTERVAL_MS, removeStaleDirectories);
  }
}

export const previewsModule: ServerModule = {
  routes: previewRoutes,
  jobs: [convertPreviewJob, convertSlowPreviewJob, extractTextJob],
  commands: [retryPreviewsCommand],
  onStart: startDirectorySweep,
};
