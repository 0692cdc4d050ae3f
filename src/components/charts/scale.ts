const ROUND_FACTORS = [1, 2, 5, 10];
// Smaller differences are rounding errors, or too fine for an axis to label.
const MIN_RELATIVE_SPAN = 1e-9;
const MIN_SPAN = 1e-12;
// From this many buckets between date labels, rounding to whole buckets no longer shows as uneven gaps.
const MIN_FRACTIONAL_LABEL_STEP = 4;

export type Extent = [min: number, max: number];

export interface ValueAxis {
  /** From the first tick to the last. */
  domain: Extent;
  ticks: number[];
}

/** Maps `domain` onto `range`. A domain of one value maps to the middle. */
export function createLinearScale([min, max]: Extent, [start, end]: [number, number]): (value: number) => number {
  return value => (min === max ? (start + end) / 2 : start + ((value - min) / (max - min)) * (end - start));
}

/** A bar's length means nothing without zero. A line leaves zero out where that would flatten it. */
export function getValueExtent(values: number[], chartType: 'line' | 'bar'): Extent {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const span = max - min;
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  if (chartType === 'line' && span < magnitude / 2 && span > Math.max(magnitude * MIN_RELATIVE_SPAN, MIN_SPAN)) {
    return [min, max];
  }
  const extent: Extent = [Math.min(min, 0), Math.max(max, 0)];
  return extent[1] - extent[0] > MIN_SPAN ? extent : [0, 1];
}

/** Covers an extent from `getValueExtent` with about `stepCount` steps of 1, 2 or 5 times a power of ten. */
export function createValueAxis([min, max]: Extent, stepCount: number, minStep = 0): ValueAxis {
  const exactStep = Math.max((max - min) / stepCount, minStep);
  const powerOfTen = 10 ** Math.floor(Math.log10(exactStep));
  const step = powerOfTen * (ROUND_FACTORS.find(factor => factor * powerOfTen >= exactStep) ?? 10);
  const getTick = (index: number): number => Number((index * step).toPrecision(14));
  const [firstIndex, lastIndex] = [Math.floor(min / step), Math.ceil(max / step)];
  return {
    domain: [getTick(firstIndex), getTick(lastIndex)],
    ticks: Array.from({length: lastIndex - firstIndex + 1}, (_, offset) => getTick(firstIndex + offset)),
  };
}

/** Spreads at most `maxCount` indexes evenly over `bucketCount` buckets, from the first to the last. */
export function selectLabelIndexes(bucketCount: number, maxCount: number): number[] {
  const labelCount = Math.min(bucketCount, Math.max(2, maxCount));
  const step = (bucketCount - 1) / (labelCount - 1);
  if (labelCount > 2 && step < MIN_FRACTIONAL_LABEL_STEP && !Number.isInteger(step)) {
    return selectLabelIndexes(bucketCount, labelCount - 1);
  }
  const scaleIndex = createLinearScale([0, labelCount - 1], [0, bucketCount - 1]);
  return Array.from({length: labelCount}, (_, index) => Math.round(scaleIndex(index)));
}

export function findNearestPoint<Point extends {x: number}>(points: Point[], x: number): Point | undefined {
  const distances = points.map(point => Math.abs(point.x - x));
  return points[distances.indexOf(Math.min(...distances))];
}
