import {expect} from 'vitest';
import {db, testServer} from './testServer.ts';

export async function countBlockedQueries() {
  const {rowCount} = await testServer.dependencies.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/**
 * Makes requests overlap in a fixed order. It holds the locks of `lockStatement`, sends each request once the previous
 * one is blocked, and releases the locks when all are. Resolves with the responses.
 */
export async function overlapRequests(lockStatement, requestSenders) {
  const responses = [];
  await db.transaction(async transaction => {
    await transaction.execute(lockStatement);
    for (const sendRequest of requestSenders) {
      // Supertest sends a request only when it is awaited.
      responses.push(Promise.resolve(sendRequest()));
      await expect.poll(countBlockedQueries).toBe(responses.length);
    }
  });
  return Promise.all(responses);
}
