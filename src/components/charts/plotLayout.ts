import {formatTick} from '../../utils/metricValues';
import type {Coordinates} from './paths';
import {createLinearScale, createValueAxis, getValueExtent} from './scale';

const TICK_SPACING = 32;
const LABEL_GAP = 8;
// Leaves room for half of the top label and for the marker of a point on the edge.
const EDGE_PADDING = 8;
const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 40;

/** The average width of a character in a label, relative to its font size. */
export const CHARACTER_WIDTH_RATIO = 0.62;
// What a suffix such as "%" or "M" adds to that average.
const SUFFIX_WIDTH_RATIO = 0.2;

export interface ChartPoint {
  bucketIndex: number;
  value: number;
}

export interface PlotOptions {
  type: 'line' | 'bar';
  points: ChartPoint[];
  bucketCount: number;
  unit: string;
  width: number;
  height: number;
  fontSize: number;
}

export type PlottedPoint = ChartPoint & Coordinates;

export interface PlotLayout {
  left: number;
  right: number;
  bottom: number;
  /** Zero, or the edge nearest to it. */
  baselineY: number;
  barWidth: number;
  ticks: {label: string; y: number}[];
  points: PlottedPoint[];
  getBucketX(bucketIndex: number): number;
}

export function computePlotLayout({type, points, bucketCount, unit, width, height, fontSize}: PlotOptions): PlotLayout {
  const bottom = height - fontSize - 2 * LABEL_GAP;
  const values = points.map(point => point.value);
  const stepCount = Math.min(5, Math.floor(bottom / TICK_SPACING));
  const {domain, ticks} = createValueAxis(
    getValueExtent(values, type),
    stepCount,
    values.every(Number.isInteger) ? 1 : 0,
  );
  const scaleValue = createLinearScale(domain, [bottom, EDGE_PADDING]);
  const labelledTicks = ticks.map(tick => ({label: formatTick(tick, unit), y: scaleValue(tick)}));

  const maxLabelLength = Math.max(...labelledTicks.map(tick => tick.label.length));
  const left = (maxLabelLength * CHARACTER_WIDTH_RATIO + SUFFIX_WIDTH_RATIO) * fontSize + LABEL_GAP;
  const right = Math.max(left, width - EDGE_PADDING);
  const bandWidth = type === 'bar' ? (right - left) / bucketCount : 0;
  const getBucketX = createLinearScale([0, bucketCount - 1], [left + bandWidth / 2, right - bandWidth / 2]);
  return {
    left,
    right,
    bottom,
    baselineY: scaleValue(Math.min(Math.max(0, domain[0]), domain[1])),
    barWidth: Math.min(bandWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    ticks: labelledTicks,
    points: points.map(point => ({...point, x: getBucketX(point.bucketIndex), y: scaleValue(point.value)})),
    getBucketX,
  };
}
