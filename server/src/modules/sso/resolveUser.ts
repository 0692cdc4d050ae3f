import type {PublicContext} from '../../context.ts';
import {users, type UserRow} from '../../db/schema/accounts.ts';
import {runTransaction} from '../../db/transaction.ts';
import {emailSchema, nameSchema} from '../../http/schemas.ts';
import {findUserByEmail, recordAccountEvent} from '../auth/accounts.ts';
import type {IdentityClaims} from './protocol.ts';
import type {PendingSignIn} from './requests.ts';
import {PRINTABLE_TEXT_PATTERN} from './schemas.ts';
import {SsoError} from './SsoError.ts';

const nameClaimSchema = nameSchema.regex(PRINTABLE_TEXT_PATTERN);

function createMemberIfMissing(
  context: PublicContext,
  member: Pick<UserRow, 'orgId' | 'email' | 'name'>,
): Promise<void> {
  return runTransaction(context, async transaction => {
    const [user] = await transaction.db
      .insert(users)
      .values({...member, role: 'member'})
      .onConflictDoNothing()
      .returning();
    if (user) {
      await recordAccountEvent(transaction, user, {action: 'creation', details: {role: user.role}});
    }
  });
}

/** Resolves with the active user whom the provider has authenticated. */
export async function resolveUser(
  context: PublicContext,
  {organisation, configuration}: PendingSignIn,
  claims: IdentityClaims,
): Promise<UserRow> {
  const email = emailSchema.safeParse(claims.email).data;
  if (!email) {
    throw new SsoError('missing_email');
  }
  // A public provider authenticates anyone, so only addresses at the organisation's domain join by themselves.
  if (configuration.createsMembers && email.endsWith(`@${organisation.domain}`)) {
    const name = nameClaimSchema.safeParse(claims.name).data ?? email;
    await createMemberIfMissing(context, {orgId: organisation.id, email, name});
  }
  const user = await findUserByEmail(context, organisation.id, email);
  if (!user?.active) {
    throw new SsoError('unknown_user');
  }
  return user;
}
