import {expect, onTestFinished, test, vi} from 'vitest';
import {testServer} from '../../test/testServer.ts';
import {createBatchingQuery} from './batchingQuery.ts';
import {createPool} from './database.ts';

function createTestQuery() {
  const {config, logger} = testServer.dependencies;
  const pool = createPool(config, logger, 1);
  onTestFinished(() => pool.end());
  const query = createBatchingQuery(pool);
  return {pool, selectInteger: async value => (await query('select $1::int as value', [value])).rows[0].value};
}

test('each call of a batch gets its own result', async () => {
  const {selectInteger} = createTestQuery();

  expect(await Promise.all([1, 2, 3].map(selectInteger))).toEqual([1, 2, 3]);
});

test('simultaneous calls take a connection once', async () => {
  const {pool, selectInteger} = createTestQuery();
  const connectSpy = vi.spyOn(pool, 'connect');

  await Promise.all([1, 2, 3].map(selectInteger));

  expect(connectSpy).toHaveBeenCalledOnce();
});

test('a failed statement rejects only its own call', async () => {
  const {selectInteger} = createTestQuery();

  const outcomes = await Promise.allSettled([1, 'invalid', 3].map(selectInteger));

  expect(outcomes.map(outcome => outcome.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('a call succeeds after a failed connection attempt', async () => {
  const {pool, selectInteger} = createTestQuery();
  vi.spyOn(pool, 'connect').mockRejectedValueOnce(new Error('connection refused'));
  await expect(selectInteger(1)).rejects.toThrow('connection refused');

  expect(await selectInteger(2)).toBe(2);
});
