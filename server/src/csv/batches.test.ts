import {expect, test} from 'vitest';
import {filterInBatches, mapInBatches} from './batches.ts';

const rows = Array.from({length: 5000}, (_value, index) => index);

test('maps every row in order', async () => {
  expect(await mapInBatches(rows, String)).toEqual(rows.map(String));
});

test('keeps the matching rows in order', async () => {
  expect(await filterInBatches(rows, row => row % 2000 === 0)).toEqual([0, 2000, 4000]);
});

test('lets another callback run before the last row', async () => {
  let hasCallbackRun = false;

  const results = await mapInBatches(rows, row => {
    if (row === 0) {
      setImmediate(() => (hasCallbackRun = true));
    }
    return hasCallbackRun;
  });

  expect(results.at(-1)).toBe(true);
});
