import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import QueryView from '../../../../components/states/QueryView';
import {useOrganisation} from '../../../../hooks/queries/organisation';
import AllowListForm from './AllowListForm';

export default function IpAllowListScreen(): ReactElement {
  const organisationQuery = useOrganisation();
  return (
    <ScreenLayout title="IP allow list">
      <QueryView query={organisationQuery}>
        {({ipAllowList, callerIp}) => <AllowListForm savedRanges={ipAllowList} callerIp={callerIp} />}
      </QueryView>
    </ScreenLayout>
  );
}
