import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {mfaChallenges, passwordResets} from '../../db/schema/auth.ts';

/** Invalidates the user's open MFA challenges and unused password reset code. */
export async function deleteMailedCodes({db}: Pick<Dependencies, 'db'>, userId: string): Promise<void> {
  await db.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await db.delete(mfaChallenges).where(eq(mfaChallenges.userId, userId));
}
