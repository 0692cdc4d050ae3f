import {setImmediate} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {awaitSteps} from './transaction.ts';

test('awaitSteps rejects only after the other steps have ended', async () => {
  const finishStep = vi.fn();

  await expect(awaitSteps([Promise.reject(new Error('failed')), setImmediate().then(finishStep)])).rejects.toThrow();

  expect(finishStep).toHaveBeenCalled();
});

test('awaitSteps rejects with the error of the first step, even if a later step rejects sooner', async () => {
  const firstStep = setImmediate().then(() => Promise.reject(new Error('unique violation')));
  const secondStep = Promise.reject(new Error('transaction is aborted'));

  await expect(awaitSteps([firstStep, secondStep])).rejects.toThrow('unique violation');
});
