import {createBucketAxis, formatAge, formatDayAge} from './metricDates';

test.each([
  ['day', 31, '2 Jan 2026'],
  ['month', 2, 'January 2026'],
  ['quarter', 2, 'Q1 2026'],
  ['year', 2, '2026'],
])('names the last %s of a period', (bucketInterval, bucketCount, expected) => {
  const axis = createBucketAxis({from: '2025-12-03', to: '2026-01-02', bucketInterval});

  expect([axis.bucketCount, axis.formatBucket(bucketCount - 1)]).toEqual([bucketCount, expected]);
});

test.each([
  ['2026-01-09', 'January 2026, from 9 Jan'],
  ['2026-01-01', 'January 2026'],
])('names the first month of a period from %s "%s"', (from, expected) => {
  expect(createBucketAxis({from, to: '2026-12-31', bucketInterval: 'month'}).formatBucket(0)).toBe(expected);
});

test.each([
  ['2026-03-15T12:05:00Z', 'just now'],
  ['2026-03-15T11:55:00Z', '5 min ago'],
  ['2026-03-12T01:00:00Z', '3 days ago'],
])('at noon on 15 March, %s is "%s"', (instant, expected) => {
  expect(formatAge(instant, Date.parse('2026-03-15T12:00:00Z'))).toBe(expected);
});

test.each([
  ['2026-03-15T00:00:00+05:30', 'today'],
  ['2026-03-14T00:00:00+05:30', 'yesterday'],
  ['2026-03-12T00:00:00+05:30', '3 days ago'],
])('at noon on 15 March, the day from %s is "%s"', (dayStart, expected) => {
  expect(formatDayAge(dayStart, Date.parse('2026-03-15T12:00:00Z'))).toBe(expected);
});
