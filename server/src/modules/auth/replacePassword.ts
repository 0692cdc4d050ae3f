import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {users} from '../../db/schema/accounts.ts';
import {deleteMailedCodes} from './mailedCodes.ts';
import {hashPassword} from './secrets.ts';

/** Also cancels an unused reset code, and the sign-ins that the previous password started. */
export async function replacePassword({db}: Pick<Dependencies, 'db'>, userId: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.update(users).set({passwordHash}).where(eq(users.id, userId));
  await deleteMailedCodes({db}, userId);
}
