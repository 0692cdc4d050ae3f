import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  getOrganisation,
  getOrganisationCounts,
  listTimeZones,
  updateOrganisation,
  type Organisation,
  type OrganisationChanges,
  type OrganisationCounts,
  type TimeZonePage,
} from '../../api/generated';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

// The organisation is part of the current user, so the server reports a change to it as a `user` change.
export function useOrganisation(): UseQueryResult<Organisation> {
  return useQuery({...ADMIN_QUERY_OPTIONS, queryKey: ['user', 'organisation'], queryFn: () => getOrganisation()});
}

export function useOrganisationCounts(): UseQueryResult<OrganisationCounts> {
  return useQuery({...ADMIN_QUERY_OPTIONS, queryKey: ['user', 'counts'], queryFn: () => getOrganisationCounts()});
}

/** From the server, because Hermes has no `Intl.supportedValuesOf`. */
export function useTimeZones(): UseQueryResult<TimeZonePage> {
  return useQuery({...ADMIN_QUERY_OPTIONS, queryKey: ['admin', 'timeZones'], queryFn: () => listTimeZones()});
}

export function useUpdateOrganisation(): ServerMutation<Organisation, OrganisationChanges> {
  return useServerMutation('user', updateOrganisation, {successMessage: 'Changes saved', isErrorHandled: true});
}
