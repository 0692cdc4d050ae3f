import {defineCommand} from '../../command.ts';
import {insertAuditEntry} from '../audit/recordAuditEntry.ts';
import {getOrganisationByDomain} from '../organisations/queries.ts';
import {domainSchema} from '../organisations/schemas.ts';
import {removeSsoConfiguration} from './configuration.ts';

export const disableSsoCommand = defineCommand({
  name: 'disable-sso',
  summary: 'Return an organisation to password sign-in',
  options: {domain: domainSchema},
  async run(dependencies, {domain}) {
    const {id: orgId, name} = await getOrganisationByDomain(dependencies, domain);
    await dependencies.db.transaction(async db => {
      await removeSsoConfiguration({db}, orgId);
      await insertAuditEntry(
        {...dependencies, db},
        {orgId, action: 'sso_change', targetType: 'organisation', targetId: orgId, details: {ssoType: 'password'}},
      );
    });
    return `${name} now signs in with passwords. A user without one chooses "Set up or reset password".`;
  },
});
