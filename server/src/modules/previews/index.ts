import type {Dependencies} from '../../context.ts';
import {startPeriodicTask} from '../../jobs/periodicTask.ts';
import type {ServerModule} from '../serverModule.ts';
import {removeStaleDirectories} from './converter/directories.ts';
import {isLibreOfficeInstalled} from './converter/libreOffice.ts';
import {convertPreviewJob, convertSlowPreviewJob} from './convertPreview.ts';
import {extractTextJob} from './extractText.ts';
import {previewRoutes} from './routes.ts';

const SWEEP_INTERVAL_MS = 60_000;

async function prepareConverter({config, logger}: Dependencies): Promise<void> {
  if (config.WORKER_CONCURRENCY === 0) {
    return;
  }
  if (!isLibreOfficeInstalled()) {
    logger.warn('LibreOffice (soffice) is not on PATH, so Office documents will have no preview');
  }
  // Not a queue job: the directories are on this host, and a job runs on any one instance.
  startPeriodicTask(logger, SWEEP_INTERVAL_MS, removeStaleDirectories);
}

export const previewsModule: ServerModule = {
  routes: previewRoutes,
  jobs: [convertPreviewJob, convertSlowPreviewJob, extractTextJob],
  onStart: prepareConverter,
};
