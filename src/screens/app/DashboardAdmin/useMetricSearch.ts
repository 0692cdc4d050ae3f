import type {Metric} from '../../../api/generated';
import {useMetrics} from '../../../hooks/queries/metrics';
import type {DerivedList} from '../../../services/cache/paging';
import {BUILT_IN_PREFIX, matchMetricName} from './builtInMetrics';

/** The server searches keys. Built-in metrics are named only in the app, so they are matched here and listed last. */
export function useMetricSearch(query: string): DerivedList<Metric> {
  const metricsQuery = useMetrics(query);
  const builtInQuery = useMetrics(BUILT_IN_PREFIX);
  const customMatches = metricsQuery.data?.filter(metric => !metric.isBuiltIn);
  const builtInMatches = builtInQuery.data?.filter(metric => metric.isBuiltIn && matchMetricName(metric.key, query));
  return {
    ...metricsQuery,
    data: builtInMatches && customMatches?.concat(metricsQuery.hasNextPage ? [] : builtInMatches),
    error: metricsQuery.error ?? builtInQuery.error,
    refetch() {
      void builtInQuery.refetch();
      return metricsQuery.refetch();
    },
  };
}
