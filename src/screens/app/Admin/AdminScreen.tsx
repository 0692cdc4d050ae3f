import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import RowGroup from '../../../components/primitives/RowGroup';
import {useOrganisation, useOrganisationCounts} from '../../../hooks/queries/organisation';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {RECONNECT_NOTE} from '../../../hooks/useIsOnline';
import {formatCount} from '../../../utils/text';
import AdminLinkRow from './AdminLinkRow';
import OrganisationSummaryCard from './OrganisationSummaryCard';
import {SSO_STATUS_LABELS} from './sso/ssoLabels';

function formatAllowListCaption(ipAllowList: string[] | undefined): string {
  if (!ipAllowList) {
    return 'The networks that can reach Portico';
  }
  return ipAllowList.length === 0
    ? 'Every network is allowed'
    : `Limited to ${formatCount(ipAllowList.length, 'network')}`;
}

export default function AdminScreen(): ReactElement {
  const {ssoType} = useCurrentUser().organisation;
  const allowListCaption = formatAllowListCaption(useOrganisation().data?.ipAllowList);
  const countsQuery = useOrganisationCounts();
  return (
    <ScreenLayout title="Admin" offlineNote={RECONNECT_NOTE}>
      <ScrollContent isForm>
        <OrganisationSummaryCard countsQuery={countsQuery} />
        <RowGroup caption="People">
          <AdminLinkRow screenName="AdminUsers" />
          <AdminLinkRow screenName="DeletionRequests" badgeCount={countsQuery.data?.pendingDeletionCount} />
        </RowGroup>
        <RowGroup caption="Security">
          <AdminLinkRow screenName="AdminDevices" />
          <AdminLinkRow screenName="IpAllowList" caption={allowListCaption} />
          <AdminLinkRow screenName="SsoSettings" caption={SSO_STATUS_LABELS[ssoType]} />
          <AdminLinkRow screenName="AuditLog" />
        </RowGroup>
        <RowGroup caption="Dashboards">
          <AdminLinkRow screenName="AdminDashboards" />
          <AdminLinkRow screenName="AdminMetrics" />
          <AdminLinkRow screenName="ApiKeys" />
        </RowGroup>
        <RowGroup caption="Documents">
          <AdminLinkRow screenName="DeletedDocuments" />
          <AdminLinkRow screenName="UnmanagedDocuments" />
        </RowGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}
