import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ERROR_MESSAGES} from '../../../api/errorMessages';
import Button from '../../../components/primitives/Button';
import Notice from '../../../components/primitives/Notice';
import {useUnsentLayout} from '../../../hooks/queries/dashboards';
import {useAppServices} from '../../../hooks/useAppServices';

interface UnsavedLayoutNoticeProps {
  dashboardId: string;
}

export default function UnsavedLayoutNotice({dashboardId}: UnsavedLayoutNoticeProps): ReactElement | null {
  const {outbox} = useAppServices();
  const entry = useUnsentLayout(dashboardId);
  if (!entry?.errorCode) {
    return null;
  }
  return (
    <View>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={`Your layout was not saved. ${ERROR_MESSAGES[entry.errorCode]}`}
      />
      <View className="flex-row justify-end">
        <Button variant="link" label="Discard" onPress={() => outbox.discardEntry(entry.clientId)} />
        <Button variant="link" label="Retry" onPress={() => outbox.retryEntry(entry.clientId)} />
      </View>
    </View>
  );
}
