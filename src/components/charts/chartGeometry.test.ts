import fc from 'fast-check';
import {addSliceAngles, createAreaPath, createBarPath, createLinePath, createSlicePath, getPointAngle} from './paths';
import {computePlotLayout} from './plotLayout';
import {createValueAxis, findNearestPoint, getValueExtent, selectLabelIndexes} from './scale';

const TOLERANCE = 0.01;
const PHONE_PLOT = {unit: '€', width: 330, height: 160, fontSize: 12};

const valueArbitrary = fc.oneof(
  fc.constant(0),
  fc.integer({min: -20, max: 20}),
  fc.double({min: 93, max: 95, noNaN: true}),
  fc.double({min: -1e18, max: 1e18, noNaN: true}),
);
const valuesArbitrary = fc.array(valueArbitrary, {minLength: 1, maxLength: 40});
const typeArbitrary = fc.constantFrom('line', 'bar');
const plotArbitrary = fc.record({
  values: valuesArbitrary,
  type: typeArbitrary,
  width: fc.integer({min: 280, max: 1400}),
  height: fc.integer({min: 160, max: 400}),
});

function assertProperty(...args) {
  fc.assert(fc.property(...args), {seed: 7, numRuns: 300});
}

function computeLayout({values, ...options}) {
  const points = values.map((value, bucketIndex) => ({value, bucketIndex}));
  return computePlotLayout({...PHONE_PLOT, points, bucketCount: Math.max(1, values.length), ...options});
}

function createAllPaths({points, baselineY, barWidth}) {
  const barPaths = points.map(point => createBarPath(point, barWidth, baselineY));
  const slicePaths = addSliceAngles(points).map(slice => createSlicePath(slice, 60));
  return [createLinePath(points), createAreaPath(points, baselineY), ...barPaths, ...slicePaths].join('');
}

const FINITE_PATH = /^[MLQAZ\d. -]*$/;

describe.each(['line', 'bar'])('a %s plot', type => {
  test.each([
    ['no points', []],
    ['one point', [42]],
    ['all zeros', [0, 0, 0]],
    ['equal values', [7.5, 7.5]],
    ['negative values', [-3, -12, -1]],
    ['mixed signs', [-3, 0, 8]],
  ])('of %s has finite paths', (_description, values) => {
    expect(createAllPaths(computeLayout({type, values}))).toMatch(FINITE_PATH);
  });
});

test('every path is finite', () => {
  assertProperty(plotArbitrary, plot => FINITE_PATH.test(createAllPaths(computeLayout(plot))));
});

test('every point lies within the plot', () => {
  assertProperty(plotArbitrary, plot => {
    const {points, left, right, bottom, ticks} = computeLayout(plot);
    const isBetween = (value, min, max) => value >= min - TOLERANCE && value <= max + TOLERANCE;
    return points.every(({x, y}) => isBetween(x, left, right) && isBetween(y, ticks.at(-1).y, bottom));
  });
});

test('a larger value is never drawn lower', () => {
  assertProperty(plotArbitrary, plot => {
    const points = computeLayout(plot).points.sort((first, second) => first.value - second.value);
    return points.slice(1).every((point, index) => point.y <= points[index].y);
  });
});

test('no two ticks share a label', () => {
  assertProperty(plotArbitrary, plot => {
    const {ticks} = computeLayout(plot);
    return new Set(ticks.map(tick => tick.label)).size === ticks.length;
  });
});

test('an axis has from 2 to 7 ticks', () => {
  assertProperty(plotArbitrary, plot => {
    const tickCount = computeLayout(plot).ticks.length;
    return tickCount >= 2 && tickCount <= 7;
  });
});

test('ticks are 1, 2 or 5 times a power of ten apart', () => {
  assertProperty(valuesArbitrary, typeArbitrary, (values, type) => {
    const {ticks} = createValueAxis(getValueExtent(values, type), 4);
    return ticks.slice(1).every((tick, index) => /^[125]\.00e/.test((tick - ticks[index]).toExponential(2)));
  });
});

test('bars start at the tick for zero', () => {
  assertProperty(valuesArbitrary, values => {
    const {ticks, baselineY} = computeLayout({type: 'bar', values});
    return ticks.find(tick => tick.label === '0').y === baselineY;
  });
});

test('a touch on a point selects it', () => {
  assertProperty(plotArbitrary, plot => {
    const {points} = computeLayout(plot);
    return points.every(point => findNearestPoint(points, point.x + 0.4) === point);
  });
});

test('date labels are distinct buckets from the first to the last', () => {
  assertProperty(fc.integer({min: 1, max: 500}), fc.nat(12), (bucketCount, maxCount) => {
    const indexes = selectLabelIndexes(bucketCount, maxCount);
    return indexes[0] === 0 && indexes.at(-1) === bucketCount - 1 && new Set(indexes).size === indexes.length;
  });
});

test("a week's date labels are evenly spaced where five would fit", () => {
  expect(selectLabelIndexes(7, 5)).toEqual([0, 2, 4, 6]);
});

test('slices fill the circle when a value is positive', () => {
  assertProperty(valuesArbitrary, values => {
    const slices = addSliceAngles([...values, 1].map(value => ({value})));
    return slices.every((slice, index) => slice.end === (slices[index + 1]?.start ?? 1));
  });
});

test('a negative value gets no slice', () => {
  expect(addSliceAngles([{value: 3}, {value: -5}, {value: 1}]).map(({start, end}) => end - start)).toEqual([
    0.75, 0, 0.25,
  ]);
});

test('angles run clockwise from the top', () => {
  const edgePoints = [
    {x: 60, y: 0},
    {x: 120, y: 60},
    {x: 0, y: 60},
  ];

  expect(edgePoints.map(point => getPointAngle(point, 60))).toEqual([0, 0.25, 0.75]);
});

test.each([
  [[9000, 22_180, 25_400], '€', ['0', '€10K', '€20K', '€30K']],
  [[92.4, 95.1], '%', ['92%', '93%', '94%', '95%', '96%']],
  [[0, 1, 2], 'tasks', ['0', '1', '2']],
])('a line of %j in %s has round ticks', (values, unit, expected) => {
  expect(computeLayout({type: 'line', values, unit}).ticks.map(tick => tick.label)).toEqual(expected);
});
