import {isBehindUntrustedProxy} from '../../http/clientIp.ts';
import {defineRoute} from '../../http/route.ts';
import {getOrganisation, getOrganisationCounts} from './queries.ts';
import {
  organisationChangesSchema,
  organisationCountsSchema,
  organisationSchema,
  timeZonePageSchema,
} from './schemas.ts';
import {listTimeZones} from './timeZones.ts';
import {updateOrganisation} from './updateOrganisation.ts';

export const organisationRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/organisation',
    operationId: 'getOrganisation',
    summary: "Get the organisation's settings",
    minimumRole: 'admin',
    response: organisationSchema,
    handle: getOrganisation,
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/organisation',
    operationId: 'updateOrganisation',
    summary: "Change the organisation's name, time zone, MFA requirement or IP allow list",
    minimumRole: 'admin',
    body: organisationChangesSchema,
    response: organisationSchema,
    handle: (context, {body, request}) =>
      updateOrganisation(context, body, isBehindUntrustedProxy(request, context.config.TRUSTED_PROXIES)),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/organisation/counts',
    operationId: 'getOrganisationCounts',
    summary: 'Count users, devices and pending deletion requests',
    minimumRole: 'admin',
    response: organisationCountsSchema,
    handle: getOrganisationCounts,
  }),
  defineRoute({
    method: 'get',
    path: '/admin/time-zones',
    operationId: 'listTimeZones',
    summary: 'List the time zones that an organisation can use',
    minimumRole: 'admin',
    response: timeZonePageSchema,
    handle: listTimeZones,
  }),
];
