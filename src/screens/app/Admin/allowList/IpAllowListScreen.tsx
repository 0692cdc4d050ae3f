import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import QueryView from '../../../../components/states/QueryView';
import {useOrganisation} from '../../../../hooks/queries/organisation';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import AllowListForm from './AllowListForm';

export default function IpAllowListScreen(): ReactElement {
  const organisationQuery = useOrganisation();
  return (
    <ScreenLayout title="IP allow list" offlineNote={RECONNECT_NOTE} isNarrow>
      <QueryView query={organisationQuery}>
        {({ipAllowList, callerIp}) => <AllowListForm savedRanges={ipAllowList} callerIp={callerIp} />}
      </QueryView>
    </ScreenLayout>
  );
}
