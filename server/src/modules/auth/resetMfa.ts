import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {authenticators, mfaChallenges} from '../../db/schema/auth.ts';

/** Returns `userId` to e-mailed codes: removes the authenticator, its recovery codes and open challenges. */
export async function resetMfa({db}: Pick<Dependencies, 'db'>, userId: string): Promise<void> {
  await db.delete(authenticators).where(eq(authenticators.userId, userId));
  await db.delete(mfaChallenges).where(eq(mfaChallenges.userId, userId));
}
