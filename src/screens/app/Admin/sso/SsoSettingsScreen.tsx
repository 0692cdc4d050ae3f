import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../../components/skeleton/FormSkeleton';
import QueryView from '../../../../components/states/QueryView';
import {useSsoSettings} from '../../../../hooks/queries/ssoSettings';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import {SSO_STATUS_LABELS} from './ssoLabels';
import SsoSettingsForm from './SsoSettingsForm';

export default function SsoSettingsScreen(): ReactElement {
  const settingsQuery = useSsoSettings();
  return (
    <ScreenLayout
      title="Single sign-on"
      offlineNote={RECONNECT_NOTE}
      subtitle={settingsQuery.data && SSO_STATUS_LABELS[settingsQuery.data.ssoType]}>
      <QueryView query={settingsQuery} skeleton={<FormSkeleton />}>
        {settings => <SsoSettingsForm settings={settings} />}
      </QueryView>
    </ScreenLayout>
  );
}
