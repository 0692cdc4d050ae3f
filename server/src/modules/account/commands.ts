import {defineCommand} from '../../command.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {emailSchema} from '../../http/schemas.ts';
import {insertAuditEntry} from '../audit/recordAuditEntry.ts';
import {findUserByEmail} from '../auth/accounts.ts';
import {resetMfa} from '../auth/resetMfa.ts';
import {getOrganisationByDomain} from '../organisations/queries.ts';
import {domainSchema} from '../organisations/schemas.ts';

export const resetMfaCommand = defineCommand({
  name: 'reset-mfa',
  summary: "Remove a user's authenticator and recovery codes",
  options: {domain: domainSchema, email: emailSchema},
  async run(dependencies, {domain, email}) {
    const {id: orgId} = await getOrganisationByDomain(dependencies, domain);
    const user = await findUserByEmail(dependencies, orgId, email);
    if (!user) {
      throw createNotFoundError('user with email', email);
    }
    await dependencies.db.transaction(async db => {
      await resetMfa({db}, user.id);
      await insertAuditEntry(
        {...dependencies, db},
        {orgId, action: 'mfa_reset', targetType: 'user', targetId: user.id},
      );
    });
    return `${email} now gets sign-in codes by e-mail.`;
  },
});
