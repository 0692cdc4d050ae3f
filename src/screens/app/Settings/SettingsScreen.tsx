import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import Text from '../../../components/primitives/Text';
import {useNativeServices} from '../../../hooks/useAppServices';
import AccountGroup from './AccountGroup';
import AccountSummaryCard from './AccountSummaryCard';
import OfflineDataGroup from './OfflineDataGroup';
import PreferencesGroup from './PreferencesGroup';
import SecurityGroup from './SecurityGroup';

export default function SettingsScreen(): ReactElement {
  const {appVersion} = useNativeServices().deviceInformation;
  return (
    <ScreenLayout title="Settings">
      <ScrollContent isForm>
        <AccountSummaryCard />
        <SecurityGroup />
        <PreferencesGroup />
        <OfflineDataGroup />
        <AccountGroup />
        <Text variant="caption" className="text-center">{`Portico ${appVersion}`}</Text>
      </ScrollContent>
    </ScreenLayout>
  );
}
