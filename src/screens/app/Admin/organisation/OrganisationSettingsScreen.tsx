import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../../components/skeleton/FormSkeleton';
import QueryView from '../../../../components/states/QueryView';
import {useOrganisation, useTimeZones} from '../../../../hooks/queries/organisation';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import OrganisationForm from './OrganisationForm';

export default function OrganisationSettingsScreen(): ReactElement {
  const organisationQuery = useOrganisation();
  const timeZonesQuery = useTimeZones();
  const organisation = organisationQuery.data;
  const timeZones = timeZonesQuery.data?.items;
  const formQuery = {
    data: organisation && timeZones && {organisation, timeZones},
    error: organisationQuery.error ?? timeZonesQuery.error,
    refetch: () => Promise.all([organisationQuery.refetch(), timeZonesQuery.refetch()]),
  };
  return (
    <ScreenLayout title="Organisation settings" offlineNote={RECONNECT_NOTE}>
      <QueryView query={formQuery} skeleton={<FormSkeleton />}>
        {formProps => <OrganisationForm {...formProps} />}
      </QueryView>
    </ScreenLayout>
  );
}
