import {expect, test} from 'vitest';
import {createTestWidget, fetchFirstMetric, fetchValues, postPoints} from '../../../test/dashboardFactories.ts';
import {createTestAdmin, createTestTeam, findAuditEntries} from '../../../test/factories.ts';

async function createChart(timeZone = 'UTC') {
  const admin = await createTestAdmin({timeZone});
  const widget = await createTestWidget(admin);
  return {admin, fetchChart: () => fetchValues(admin, widget)};
}

function changeTimeZone(admin, timeZone) {
  return admin.patch('/admin/organisation', {timeZone}).expect(200);
}

function createSecondlyTuples(length) {
  return Array.from({length}, (_, index) => [new Date(Date.UTC(2026, 2, 1, 0, 0, index)).toISOString(), 1]);
}

test.each([
  [undefined, undefined],
  [null, ''],
  ['Orléans', 'Orle\u0301ans'],
])('a point with the label %j is replaced by one with the label %j', async (firstLabel, secondLabel) => {
  const {admin, fetchChart} = await createChart();
  await postPoints(admin, [['2026-03-01T10:00:00Z', 5, firstLabel]]).expect(204);

  await postPoints(admin, [['2026-03-01T11:00:00+01:00', '8.25', secondLabel]]).expect(204);

  expect(await fetchChart()).toEqual({'2026-03-01': 8.25});
});

test('names a duplicate within one request by its index', async () => {
  const response = await postPoints(await createTestAdmin(), [
    ['2026-03-01', 1],
    ['2026-03-02', 2],
    ['2026-03-01T00:00:00Z', 3],
  ]);

  expect(response.body.fieldErrors).toEqual({'points.2': 'has the same metricKey, ts and label as points.0'});
});

test.each([
  ['2026-07-01', '2026-06-30T22:00:00.000Z'],
  ['2026-01-15T09:30', '2026-01-15T08:30:00.000Z'],
  ['2026-03-29T09:30:00', '2026-03-29T07:30:00.000Z'],
])("reads %s in the organisation's time zone", async (ts, expected) => {
  const admin = await createTestAdmin({timeZone: 'Europe/Paris'});

  await postPoints(admin, [[ts, 1]]).expect(204);

  const metric = await fetchFirstMetric(admin);
  expect((await admin.get(`/admin/metrics/${metric.id}/points`)).body.items).toMatchObject([{ts: expected}]);
});

test("a metric's last day is in the organisation's time zone", async () => {
  const admin = await createTestAdmin({timeZone: 'Asia/Kolkata'});

  await postPoints(admin, [['2026-03-14T19:00:00Z', 1]]).expect(204);

  expect(await fetchFirstMetric(admin)).toMatchObject({key: 'revenue', lastDay: '2026-03-15'});
});

test.each([
  ['ts', {ts: '2026-02-30'}],
  ['ts', {ts: '0001-01-01T00:00:00Z'}],
  ['value', {value: 1e300}],
  ['value', {value: 'NaN'}],
  ['value', {value: null}],
  ['label', {label: 'a\0b'}],
  ['metricKey', {metricKey: 'builtin.tasks.open'}],
])('refuses an invalid %s in %j', async (field, changes) => {
  const admin = await createTestAdmin();

  const response = await admin.post('/metrics/points', {
    points: [{metricKey: 'revenue', ts: '2026-03-01', value: 1, ...changes}],
  });

  expect(Object.keys(response.body.fieldErrors)).toEqual([`points.0.${field}`]);
});

test.each([
  [5000, 204],
  [5001, 400],
])('a request of %i points returns %i', async (pointCount, status) => {
  expect((await postPoints(await createTestAdmin(), createSecondlyTuples(pointCount))).status).toBe(status);
});

test('concurrent requests for one day are all counted', async () => {
  const {admin, fetchChart} = await createChart();

  await Promise.all(createSecondlyTuples(12).map(tuple => postPoints(admin, [tuple]).expect(204)));

  expect(await fetchChart()).toEqual({'2026-03-01': 12});
});

test('a manager cannot post points', async () => {
  const {manager} = await createTestTeam();

  expect((await postPoints(manager, [['2026-03-01', 1]])).status).toBe(403);
});

test('manual entry is audited', async () => {
  const admin = await createTestAdmin();

  await postPoints(admin, [['2026-03-01', 1]]).expect(204);

  const metric = await fetchFirstMetric(admin);
  expect(await findAuditEntries(metric.id, 'update')).toMatchObject([{actorId: admin.id, details: {pointCount: 1}}]);
});

test('stored points are paged from the newest', async () => {
  const admin = await createTestAdmin();
  await postPoints(admin, [
    ['2026-03-01T08:15:00Z', 1],
    ['2026-03-02', 2],
    ['2026-03-02', 3, 'Lyon'],
  ]);
  const path = `/admin/metrics/${(await fetchFirstMetric(admin)).id}/points`;

  const {nextCursor} = (await admin.get(path, {limit: 1})).body;

  expect((await admin.get(path, {cursor: nextCursor})).body.items).toMatchObject([
    {value: 2, time: null},
    {value: 1, time: '08:15'},
  ]);
});

test.each([
  ['/points?ts=2026-03-01T00:00:00Z&label=Lyon', {'2026-03-01': 1, '2026-03-02': 4}],
  ['/points?ts=2026-03-02T00:00:00Z', {'2026-03-01': 3}],
  ['', {}],
])('deleting "%s" of a metric updates its chart', async (subpath, expected) => {
  const {admin, fetchChart} = await createChart();
  await postPoints(admin, [
    ['2026-03-01', 1],
    ['2026-03-01', 2, 'Lyon'],
    ['2026-03-02', 4],
  ]);

  await admin.delete(`/admin/metrics/${(await fetchFirstMetric(admin)).id}${subpath}`).expect(204);

  expect(await fetchChart()).toEqual(expected);
});

test.each(['/points?ts=2026-03-01T00:00:00Z', ''])('deleting "%s" of a metric is audited', async subpath => {
  const admin = await createTestAdmin();
  await postPoints(admin, [['2026-03-01', 1]]);
  const metric = await fetchFirstMetric(admin);

  await admin.delete(`/admin/metrics/${metric.id}${subpath}`).expect(204);

  expect(await findAuditEntries(metric.id, 'deletion')).toHaveLength(1);
});

test.each([
  ['get', '/points'],
  ['delete', '/points?ts=2026-03-01T00:00:00Z'],
  ['delete', ''],
])(`refuses to %s "%s" of another organisation's metric`, async (method, subpath) => {
  const [admin, foreignAdmin] = await Promise.all([createTestAdmin(), createTestAdmin()]);
  await postPoints(admin, [['2026-03-01', 1]]);

  const response = await foreignAdmin[method](`/admin/metrics/${(await fetchFirstMetric(admin)).id}${subpath}`);

  expect(response.status).toBe(404);
});

test('an instant moves to its day in the new time zone', async () => {
  const {admin, fetchChart} = await createChart();
  await postPoints(admin, [['2026-03-01T02:00:00Z', 5]]);

  await changeTimeZone(admin, 'America/Los_Angeles');

  expect(await fetchChart()).toEqual({'2026-02-28': 5});
});

test('a plain date keeps its day in the new time zone', async () => {
  const {admin, fetchChart} = await createChart();
  await postPoints(admin, [
    ['2026-03-01', 5],
    ['2026-03-02', 6],
  ]);

  await changeTimeZone(admin, 'America/Los_Angeles');
  await postPoints(admin, [['2026-03-02', 7]]);

  expect(await fetchChart()).toEqual({'2026-03-01': 5, '2026-03-02': 7});
});
