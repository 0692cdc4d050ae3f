import {expect, test} from 'vitest';
import {mapInBatches} from './mapInBatches.ts';

const rows = Array.from({length: 5000}, (_value, index) => index);

test('maps every row in order', async () => {
  expect(await mapInBatches(rows, String)).toEqual(rows.map(String));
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
