import type {DateTime} from 'luxon';
import type {Point} from '../../src/modules/metrics/writePoints.ts';

interface DemoSeries {
  metricKey: string;
  label?: string;
  baseValue: number;
  /** The typical day-to-day deviation, as a fraction of `baseValue`. */
  variation: number;
  fractionDigits?: number;
}

const DEMO_SERIES: DemoSeries[] = [
  {metricKey: 'Revenue', baseValue: 19_000, variation: 0.2},
  {metricKey: 'Gross margin', baseValue: 31, variation: 0.05, fractionDigits: 1},
  {metricKey: 'Spend', label: 'Freight', baseValue: 5500, variation: 0.2},
  {metricKey: 'Spend', label: 'Payroll', baseValue: 4100, variation: 0.04},
  {metricKey: 'Spend', label: 'Warehousing', baseValue: 2200, variation: 0.1},
  {metricKey: 'Spend', label: 'Travel', baseValue: 1200, variation: 0.3},
  {metricKey: 'Net cash flow', baseValue: 1900, variation: 3},
  {metricKey: 'On-time delivery', baseValue: 94, variation: 0.016, fractionDigits: 1},
  {metricKey: 'Dock wait', baseValue: 34, variation: 0.15},
  {metricKey: 'Pallets', label: 'Lyon', baseValue: 410, variation: 0.22},
  {metricKey: 'Pallets', label: 'Rotterdam', baseValue: 330, variation: 0.22},
  {metricKey: 'Pallets', label: 'Porto', baseValue: 190, variation: 0.25},
  {metricKey: 'Pallets', label: 'Gdańsk', baseValue: 120, variation: 0.3},
];

/** Returns a value from -1 to 1 that depends only on `seed`, so that a day keeps its figure across restarts. */
function computeNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** Returns the starts of the `dayCount` days before today. */
export function listPastDays(now: DateTime, dayCount: number): DateTime[] {
  return Array.from({length: dayCount}, (_, index) => now.startOf('day').minus({days: dayCount - index}));
}

/** Returns one point of each demo series for `day`. `deviation` shifts them by that fraction of their variation. */
export function createDailyPoints(day: DateTime, deviation = 0): Point[] {
  const dayNumber = Math.round(day.toMillis() / 86_400_000);
  return DEMO_SERIES.map(({metricKey, label = '', baseValue, variation, fractionDigits = 0}, index) => {
    // The labels of one metric rise and fall together.
    const phase = DEMO_SERIES.findIndex(series => series.metricKey === metricKey);
    const trend = Math.sin(dayNumber / 67 + phase) + 0.5 * Math.sin(dayNumber / 7 + phase * 2);
    const value = baseValue * (1 + variation * (trend + deviation + 0.4 * computeNoise(dayNumber + index * 1000)));
    return {
      metricKey,
      label,
      ts: day.toJSDate(),
      plainDate: day.toFormat('yyyy-MM-dd'),
      value: Number(value.toFixed(fractionDigits)),
    };
  });
}
