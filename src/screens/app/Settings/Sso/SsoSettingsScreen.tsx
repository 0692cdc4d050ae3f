import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../../components/skeleton/FormSkeleton';
import QueryView from '../../../../components/states/QueryView';
import {useSsoSettings} from '../../../../hooks/queries/ssoSettings';
import SsoSettingsForm from './SsoSettingsForm';

const STATUS_LABELS = {password: 'Off', saml: 'On, through SAML', oauth: 'On, through OpenID Connect'};

export default function SsoSettingsScreen(): ReactElement {
  const settingsQuery = useSsoSettings();
  return (
    <ScreenLayout title="Single sign-on" subtitle={settingsQuery.data && STATUS_LABELS[settingsQuery.data.ssoType]}>
      <QueryView query={settingsQuery} skeleton={<FormSkeleton />}>
        {settings => <SsoSettingsForm settings={settings} />}
      </QueryView>
    </ScreenLayout>
  );
}
