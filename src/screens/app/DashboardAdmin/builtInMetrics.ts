import type {Widget} from '../../../api/generated';
import {normalizeForSearch} from '../../../utils/text';

/** The name of a built-in metric, with the widget settings that suit it. */
export type BuiltInMetric = Pick<Widget, 'title' | 'unit' | 'aggregation' | 'isLowerBetter'>;

export const BUILT_IN_PREFIX = 'builtin.';
const SPEND_PREFIX = `${BUILT_IN_PREFIX}spend.`;

export const TASK_METRICS = new Map<string, BuiltInMetric>([
  [`${BUILT_IN_PREFIX}tasks.open`, {title: 'Open tasks', unit: '', aggregation: 'last', isLowerBetter: true}],
  [`${BUILT_IN_PREFIX}tasks.overdue`, {title: 'Overdue tasks', unit: '', aggregation: 'last', isLowerBetter: true}],
  [`${BUILT_IN_PREFIX}tasks.completed`, {title: 'Completed tasks', unit: '', aggregation: 'sum', isLowerBetter: false}],
]);

export function findBuiltInMetric(metricKey: string): BuiltInMetric | undefined {
  if (metricKey.startsWith(SPEND_PREFIX)) {
    const currency = metricKey.slice(SPEND_PREFIX.length);
    return {title: `Approved spend in ${currency}`, unit: currency, aggregation: 'sum', isLowerBetter: true};
  }
  return TASK_METRICS.get(metricKey);
}

export function formatMetricName(metricKey: string): string {
  return findBuiltInMetric(metricKey)?.title ?? metricKey;
}

export function matchMetricName(metricKey: string, query: string): boolean {
  return normalizeForSearch(formatMetricName(metricKey)).includes(normalizeForSearch(query));
}

export function isWritableKey(metricKey: string): boolean {
  return metricKey.trim() !== '' && !metricKey.startsWith(BUILT_IN_PREFIX);
}
