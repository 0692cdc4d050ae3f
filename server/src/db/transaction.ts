import {is} from 'drizzle-orm';
import {PgTransaction} from 'drizzle-orm/pg-core';
import type {Dependencies} from '../context.ts';
import type {EventPublisher} from '../realtime/eventPublisher.ts';
import {runPoolTransaction, type Database} from './database.ts';

/**
 * Runs `operation` with a copy of `context` whose `db` is a transaction, or a savepoint if it already is one.
 * Events published through that copy go out after the commit, and are dropped on a rollback.
 */
export async function runTransaction<Context extends Dependencies, Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  const deferredCalls: (() => void)[] = [];
  const eventPublisher: EventPublisher = {
    publish: (...args) => deferredCalls.push(() => context.eventPublisher.publish(...args)),
    revalidateSockets: scope => deferredCalls.push(() => context.eventPublisher.revalidateSockets(scope)),
  };
  const runOperation = (db: Database): Promise<Result> => operation({...context, db, eventPublisher});
  const result = is(context.db, PgTransaction)
    ? await context.db.transaction(runOperation)
    : await runPoolTransaction(context.pool, runOperation);
  deferredCalls.forEach(runCall => runCall());
  return result;
}

/**
 * `Promise.all` for independent steps of one transaction, whose statements then share a round trip. It waits for every
 * step, so that none sends a statement after the rollback, and rejects with the first error in the order of `steps`.
 */
export async function awaitSteps<const Steps extends Promise<unknown>[]>(
  steps: Steps,
): Promise<{-readonly [Index in keyof Steps]: Awaited<Steps[Index]>}> {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
