import {expect, test} from 'vitest';
import {createTestWidget, fetchSeries, fetchValues, postPoints} from '../../../../test/dashboardFactories.ts';
import {createTestAdmin} from '../../../../test/factories.ts';
import {testClock} from '../../../../test/testServer.ts';

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

async function createWidgetWithPoints(fields, tuples, timeZone = 'UTC') {
  const admin = await createTestAdmin({timeZone});
  await postPoints(admin, tuples).expect(204);
  return {admin, widget: await createTestWidget(admin, fields)};
}

const UNEVEN_POINTS = [
  ['2026-02-20T09:00:00Z', 7],
  ['2026-03-01T08:00:00Z', 0.1],
  ['2026-03-01T17:00:00Z', 0.2],
  ['2026-03-02T09:00:00Z', 3],
];

test.each([
  ['sum', {'2026-03-01': 0.3, '2026-03-02': 3}],
  ['average', {'2026-03-01': 0.15, '2026-03-02': 3}],
  ['last', {'2026-03-01': 0.2, '2026-03-02': 3}],
])('buckets a month by day with the aggregation %s', async (aggregation, expected) => {
  const {admin, widget} = await createWidgetWithPoints({aggregation}, UNEVEN_POINTS);

  expect(await fetchValues(admin, widget, MARCH)).toEqual(expected);
});

test.each([
  ['sum', 3.3],
  ['average', 1.1],
  ['last', 3],
])('compares the %s of the period with that of the previous one', async (aggregation, currentValue) => {
  const {admin, widget} = await createWidgetWithPoints({aggregation, type: 'kpi'}, UNEVEN_POINTS);

  expect(await fetchSeries(admin, widget, MARCH)).toMatchObject({currentValue, previousValue: 7});
});

test("buckets in the organisation's time zone, whatever the caller's", async () => {
  const {admin, widget} = await createWidgetWithPoints({}, [['2026-03-14T19:00:00Z', 5]], 'Asia/Kolkata');

  const response = await admin.get(`/widgets/${widget.id}/points`, MARCH).set('X-Time-Zone', 'America/Los_Angeles');

  expect(response.body.points).toEqual([{ts: '2026-03-14T18:30:00.000Z', date: '2026-03-15', value: 5, label: null}]);
});

test.each([
  ['Europe/Paris', '2026-10-25', ['2026-10-24T22:00:00Z', '2026-10-25T22:59:00Z']],
  ['CET', '2026-10-25', ['2026-10-24T22:00:00Z', '2026-10-25T22:59:00Z']],
  ['America/Havana', '2026-11-01', ['2026-11-01T04:00:00Z', '2026-11-02T04:59:00Z']],
])('a day of 25 hours in %s is one bucket', async (timeZone, date, instants) => {
  const {admin, widget} = await createWidgetWithPoints(
    {},
    instants.map(ts => [ts, 1]),
    timeZone,
  );

  expect(await fetchValues(admin, widget)).toEqual({[date]: 2});
});

test("a named range ends today in the organisation's time zone", async () => {
  testClock.set('2026-03-14T19:00:00Z');
  const {admin, widget} = await createWidgetWithPoints({}, [], 'Asia/Kolkata');

  expect(await fetchSeries(admin, widget, {range: '7d'})).toMatchObject({from: '2026-03-09', to: '2026-03-15'});
});

test('an instant as the upper bound is exclusive', async () => {
  const {admin, widget} = await createWidgetWithPoints({}, UNEVEN_POINTS);

  const values = await fetchValues(admin, widget, {from: '2026-03-01T00:00:00Z', to: '2026-03-02T00:00:00Z'});

  expect(values).toEqual({'2026-03-01': 0.3});
});

test('a long history is bucketed by month', async () => {
  const tuples = Array.from({length: 3653}, (_, index) => [new Date(Date.UTC(2016, 0, 1 + index)).toISOString(), 1]);
  const {admin, widget} = await createWidgetWithPoints({}, tuples);

  const series = await fetchSeries(admin, widget);

  expect(series).toMatchObject({bucketInterval: 'month', currentValue: 3653});
  expect(series.points).toHaveLength(120);
});

const LABELLED_POINTS = [
  ['2026-03-01', 10, 'Lyon'],
  ['2026-03-01', 4, 'Porto'],
  ['2026-03-02', 3, 'Lyon'],
];

test.each([
  ['sum', {Lyon: 13, Porto: 4}],
  ['average', {Lyon: 6.5, Porto: 4}],
  ['last', {Lyon: 3, Porto: 4}],
])('a pie groups by label with the aggregation %s', async (aggregation, expected) => {
  const {admin, widget} = await createWidgetWithPoints({aggregation, type: 'pie'}, LABELLED_POINTS);

  expect(await fetchValues(admin, widget, MARCH)).toEqual(expected);
});

test('a line with the aggregation last adds the last point of each label', async () => {
  const {admin, widget} = await createWidgetWithPoints({aggregation: 'last'}, LABELLED_POINTS);

  expect(await fetchValues(admin, widget, MARCH)).toEqual({'2026-03-01': 14, '2026-03-02': 7});
});

test('a pie reports the total of the labels past its limit', async () => {
  const tuples = Array.from({length: 203}, (_, index) => ['2026-03-01', index + 1, `Customer ${index}`]);
  const {admin, widget} = await createWidgetWithPoints({type: 'pie'}, tuples);

  expect(await fetchSeries(admin, widget)).toMatchObject({omittedValue: 1 + 2 + 3});
});

test('a KPI keeps its last value through a period without points', async () => {
  const {admin, widget} = await createWidgetWithPoints({type: 'kpi', aggregation: 'last'}, [['2025-11-01', 7]]);

  expect(await fetchSeries(admin, widget, MARCH)).toMatchObject({points: [], currentValue: 7});
});

test('a metric without points has no values', async () => {
  const {admin, widget} = await createWidgetWithPoints({}, []);

  expect(await fetchSeries(admin, widget)).toMatchObject({
    points: [],
    currentValue: null,
    previousValue: null,
    newestPointAt: null,
  });
});

test('a forecast is not the newest point', async () => {
  const {admin, widget} = await createWidgetWithPoints({}, [
    ['2020-01-01', 1],
    ['2999-01-01', 2],
  ]);

  expect(await fetchSeries(admin, widget, MARCH)).toMatchObject({newestPointAt: '2020-01-01T00:00:00.000Z'});
});

test.each([
  ['2026-03-02', true],
  ['2026-03-02T00:00:00Z', false],
])('a newest point at %s in Kolkata has isNewestPointWholeDay %s', async (ts, isNewestPointWholeDay) => {
  const {admin, widget} = await createWidgetWithPoints({}, [[ts, 1]], 'Asia/Kolkata');

  expect(await fetchSeries(admin, widget, MARCH)).toMatchObject({isNewestPointWholeDay});
});

test.each([
  [{from: '2026-03-02', to: '2026-03-01'}, 400],
  [{from: 'yesterday'}, 400],
  [{range: '2w'}, 400],
  [{from: '1000-01-01', to: '8999-12-31'}, 200],
  [{from: '8999-01-01'}, 200],
  [{to: '1000-01-01T00:00:00Z'}, 200],
])('answers the period %j with %i', async (query, status) => {
  const {admin, widget} = await createWidgetWithPoints({}, UNEVEN_POINTS);

  expect((await admin.get(`/widgets/${widget.id}/points`, query)).status).toBe(status);
});

test('the preview matches the saved widget', async () => {
  const {admin, widget} = await createWidgetWithPoints({}, UNEVEN_POINTS);

  const response = await admin.get('/admin/widgets/preview', {metricKey: 'revenue', type: 'line', aggregation: 'sum'});

  expect(response.body).toEqual(await fetchSeries(admin, widget));
});
