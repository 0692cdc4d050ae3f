import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

const BATCH_SIZE = 2000;

/** Maps `rows`, and lets other requests run before, between and after the batches. */
export async function mapInBatches<Row, Result>(rows: Row[], mapRow: (row: Row) => Result): Promise<Result[]> {
  const results: Result[] = [];
  await yieldToEventLoop();
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    results.push(...rows.slice(offset, offset + BATCH_SIZE).map(row => mapRow(row)));
    await yieldToEventLoop();
  }
  return results;
}

export async function filterInBatches<Row>(rows: Row[], isIncluded: (row: Row) => boolean): Promise<Row[]> {
  const inclusions = await mapInBatches(rows, isIncluded);
  return rows.filter((_row, index) => inclusions[index]);
}
