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
  return (
    <ScreenLayout title="Organisation settings" offlineNote={RECONNECT_NOTE}>
      <QueryView query={organisationQuery} skeleton={<FormSkeleton />}>
        {organisation => (
          <QueryView query={timeZonesQuery} skeleton={<FormSkeleton />}>
            {({items}) => <OrganisationForm organisation={organisation} timeZones={items} />}
          </QueryView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
