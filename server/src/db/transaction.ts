import type {Dependencies} from '../context.ts';
import type {EventPublisher} from '../realtime/eventPublisher.ts';

/**
 * Runs `operation` with a copy of `context` whose `db` is a transaction.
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
  const result = await context.db.transaction(db => operation({...context, db, eventPublisher}));
  deferredCalls.forEach(runCall => runCall());
  return result;
}
