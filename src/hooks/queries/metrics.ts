import {useInfiniteQuery, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  createApiKey,
  deleteMetric,
  deleteMetricPoint,
  ingestMetricPoints,
  listApiKeys,
  listMetricPoints,
  listMetrics,
  revokeApiKey,
  type ApiKey,
  type CreatedApiKey,
  type ImportMetricPointsBody,
  type Metric,
  type MetricImportResult,
  type MetricPoint,
  type NewMetricPoint,
} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';
import {useAppServices} from '../useAppServices';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

const IMPORT_PATH = '/admin/metrics/import';

export type ImportFields = Partial<Record<keyof Omit<ImportMetricPointsBody, 'file' | 'dryRun'>, string>>;

export function useMetrics(query: string): PagedQuery<Metric> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['metric', {query}], cursor => listMetrics({query, cursor})),
    ...ADMIN_QUERY_OPTIONS,
  });
}

export function useMetricPoints(metric: Metric): PagedQuery<MetricPoint & {id: string}> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['metric', metric.key, 'points'], async cursor => {
      const page = await listMetricPoints(metric.id, {cursor});
      return {...page, items: page.items.map(point => ({...point, id: `${point.ts}${point.label ?? ''}`}))};
    }),
    ...ADMIN_QUERY_OPTIONS,
  });
}

export function useAddMetricPoint(): ServerMutation<void, NewMetricPoint> {
  return useServerMutation('metric', point => ingestMetricPoints({points: [point]}), {
    successMessage: 'Value saved',
    isErrorHandled: true,
  });
}

export function useDeleteMetricPoint(metricId: string): ServerMutation<void, MetricPoint> {
  return useServerMutation('metric', ({ts, label}) => deleteMetricPoint(metricId, {ts, label: label ?? ''}), {
    successMessage: 'Value deleted',
    isErrorHandled: true,
  });
}

export function useDeleteMetric(metricId: string): ServerMutation<void> {
  return useServerMutation('metric', () => deleteMetric(metricId), {
    successMessage: 'Metric deleted',
    isErrorHandled: true,
  });
}

export function useMetricImportPreview(filePath: string, fields: ImportFields): UseQueryResult<MetricImportResult> {
  const {transfers} = useAppServices();
  return useQuery({
    ...ADMIN_QUERY_OPTIONS,
    // An invalidation would upload the file again.
    staleTime: 'static',
    queryKey: ['admin', 'metricImport', filePath, fields],
    queryFn: () =>
      transfers.uploadFromPath<MetricImportResult>({urlPath: IMPORT_PATH, filePath, fields: {...fields, dryRun: true}}),
  });
}

export function useImportMetricPoints(filePath: string): ServerMutation<MetricImportResult, ImportFields> {
  const {transfers} = useAppServices();
  return useServerMutation(
    'metric',
    fields => transfers.uploadFromPath<MetricImportResult>({urlPath: IMPORT_PATH, filePath, fields}),
    {successMessage: 'Values imported', isErrorHandled: true},
  );
}

export function useApiKeys(): PagedQuery<ApiKey> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['admin', 'apiKeys'], cursor => listApiKeys({cursor})),
    ...ADMIN_QUERY_OPTIONS,
  });
}

export function useCreateApiKey(): ServerMutation<CreatedApiKey, string> {
  return useServerMutation('admin', name => createApiKey({name}), {isErrorHandled: true});
}

export function useRevokeApiKey(): ServerMutation<ApiKey, string> {
  return useServerMutation('admin', revokeApiKey, {successMessage: 'Key revoked', isErrorHandled: true});
}
