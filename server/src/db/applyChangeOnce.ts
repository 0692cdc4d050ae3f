import type {RequestContext} from '../context.ts';
import {insertRowIfAbsent} from './insertRow.ts';
import {appliedChanges} from './schema/appliedChanges.ts';
import {runTransaction} from './transaction.ts';

/** A simultaneous repeat waits here for the first transaction, and gets the claim only if that one rolls back. */
async function claimClientId({db, user}: RequestContext, clientId: string): Promise<boolean> {
  return (await insertRowIfAbsent(db, appliedChanges, {userId: user.id, clientId})) !== undefined;
}

/** Runs `applyChange` in a transaction, unless the caller has already applied a change with this `clientId`. */
export function applyChangeOnce(
  context: RequestContext,
  clientId: string | undefined,
  applyChange: (transaction: RequestContext) => Promise<void>,
): Promise<{isReplay: boolean}> {
  return runTransaction(context, async transaction => {
    const isReplay = clientId !== undefined && !(await claimClientId(transaction, clientId));
    if (!isReplay) {
      await applyChange(transaction);
    }
    return {isReplay};
  });
}
