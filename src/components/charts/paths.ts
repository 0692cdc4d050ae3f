const BAR_RADIUS = 4;
const MIN_BAR_HEIGHT = 1;

export interface Coordinates {
  x: number;
  y: number;
}

/** The angles are fractions of a full turn, clockwise from the top. */
export interface SliceAngles {
  start: number;
  end: number;
}

function formatPair(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createLinePath(points: Coordinates[]): string {
  return points.map(({x, y}, index) => `${index === 0 ? 'M' : 'L'}${formatPair(x, y)}`).join('');
}

export function createAreaPath(points: Coordinates[], baselineY: number): string {
  const [first, last] = [points.at(0), points.at(-1)];
  return first && last ? `${createLinePath([{x: first.x, y: baselineY}, ...points, {x: last.x, y: baselineY}])}Z` : '';
}

/** A bar from the baseline to `y`, centred on `x` and rounded at its free end. A zero value stays visible as a line. */
export function createBarPath({x, y}: Coordinates, width: number, baselineY: number): string {
  const direction = y > baselineY ? 1 : -1;
  const height = Math.max(Math.abs(y - baselineY), MIN_BAR_HEIGHT);
  const radius = Math.min(BAR_RADIUS, width / 2, height);
  const [left, right] = [x - width / 2, x + width / 2];
  const endY = baselineY + direction * height;
  const cornerY = endY - direction * radius;
  return [
    `M${formatPair(left, baselineY)}L${formatPair(left, cornerY)}`,
    `Q${formatPair(left, endY)} ${formatPair(left + radius, endY)}L${formatPair(right - radius, endY)}`,
    `Q${formatPair(right, endY)} ${formatPair(right, cornerY)}L${formatPair(right, baselineY)}Z`,
  ].join('');
}

/** Divides a full turn among the positive values. The other items get an empty slice. */
export function addSliceAngles<Item extends {value: number}>(items: Item[]): (Item & SliceAngles)[] {
  const total = items.reduce((sum, {value}) => sum + Math.max(value, 0), 0) || 1;
  let runningTotal = 0;
  return items.map(item => {
    const start = runningTotal / total;
    runningTotal += Math.max(item.value, 0);
    return {...item, start, end: runningTotal / total};
  });
}

/** A slice of the circle that fills a square of side 2 × `radius`. It has two arcs, since one cannot be a full circle. */
export function createSlicePath({start, end}: SliceAngles, radius: number): string {
  const formatEdgePoint = (angle: number): string =>
    formatPair(radius * (1 + Math.sin(2 * Math.PI * angle)), radius * (1 - Math.cos(2 * Math.PI * angle)));
  const arcs = [(start + end) / 2, end].map(angle => `A${formatPair(radius, radius)} 0 0 1 ${formatEdgePoint(angle)}`);
  return `M${formatPair(radius, radius)}L${formatEdgePoint(start)}${arcs.join('')}Z`;
}

/** Returns the angle of a point around the centre of that circle. */
export function getPointAngle({x, y}: Coordinates, radius: number): number {
  return (Math.atan2(x - radius, radius - y) / (2 * Math.PI) + 1) % 1;
}
