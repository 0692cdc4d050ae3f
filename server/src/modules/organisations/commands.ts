import {defineCommand} from '../../command.ts';
import {emailSchema, nameSchema} from '../../http/schemas.ts';
import {clearIpAllowList} from './clearIpAllowList.ts';
import {createOrganisation} from './createOrganisation.ts';
import {getOrganisationByDomain} from './queries.ts';
import {domainSchema} from './schemas.ts';

export const organisationCommands = [
  defineCommand({
    name: 'create-organisation',
    summary: 'Create an empty organisation and its first administrator',
    options: {name: nameSchema, domain: domainSchema, 'admin-name': nameSchema, 'admin-email': emailSchema},
    async run(dependencies, options) {
      const {organisation, administrator} = await createOrganisation(dependencies, {
        name: options.name,
        domain: options.domain,
        adminName: options['admin-name'],
        adminEmail: options['admin-email'],
      });
      return `Created ${organisation.name}. In the app, ${administrator.email} enters ${organisation.domain} and chooses "Set up or reset password".`;
    },
  }),
  defineCommand({
    name: 'clear-ip-allow-list',
    summary: 'Admit every network again, after a list has locked the administrators out',
    options: {domain: domainSchema},
    async run(dependencies, {domain}) {
      const organisation = await getOrganisationByDomain(dependencies, domain);
      await clearIpAllowList(dependencies, organisation);
      return `${organisation.name} now admits every network. Removed: ${organisation.ipAllowList.join(', ') || 'nothing'}.`;
    },
  }),
];
