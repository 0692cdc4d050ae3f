import type {ServerModule} from '../serverModule.ts';
import {refreshBuiltInMetricsJob, snapshotBuiltInMetricsJob} from './builtInJobs.ts';
import {metricRoutes} from './routes.ts';
import {metricUpdateSchema} from './schemas.ts';

export const metricsModule: ServerModule = {
  routes: metricRoutes,
  jobs: [refreshBuiltInMetricsJob, snapshotBuiltInMetricsJob],
  componentSchemas: {MetricUpdate: metricUpdateSchema},
};
