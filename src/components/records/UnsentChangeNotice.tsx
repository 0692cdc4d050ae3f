import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAppServices} from '../../hooks/useAppServices';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RecordChange} from '../../services/records/types';
import type {OutboxEntry} from '../../stores/useOutboxStore';
import {openSheet} from '../../stores/useSheetStore';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Notice from '../primitives/Notice';
import ConfirmActionSheet from '../sheets/ConfirmActionSheet';
import {getRefusalReason} from './refusalReasons';

interface UnsentChangeNoticeProps {
  entries: OutboxEntry<RecordChange<unknown>>[];
  /** Called when the user discards a record that never reached the server. */
  onRecordDiscarded: () => void;
}

export default function UnsentChangeNotice({entries, onRecordDiscarded}: UnsentChangeNoticeProps): ReactElement | null {
  const {outbox} = useAppServices();
  const isOnline = useIsOnline();
  const failedEntry = entries.find(entry => entry.status === 'failed');

  if (!failedEntry) {
    return entries.length > 0 && !isOnline ? (
      <Notice tone="warning" icon="clock-outline" message="Your changes will be sent when you reconnect." />
    ) : null;
  }
  const {clientId, payload} = failedEntry;

  function discardChange(): void {
    outbox.discardEntry(clientId);
    if (payload.type === 'create') {
      onRecordDiscarded();
    }
  }

  function confirmDiscard(): void {
    openSheet(
      <ConfirmActionSheet
        icon="trash-can-outline"
        isDestructive
        title="Discard this change?"
        message="What you entered will be lost."
        confirmLabel="Discard change"
        onConfirm={discardChange}
      />,
    );
  }

  return (
    <Card className="gap-3">
      <Notice tone="danger" icon="alert-circle-outline" message={`Not saved. ${getRefusalReason(failedEntry)}`} />
      <View className="flex-row gap-3">
        <Button className="flex-1" variant="secondary" label="Discard" onPress={confirmDiscard} />
        <Button className="flex-1" icon="refresh" label="Retry" onPress={() => outbox.retryEntry(clientId)} />
      </View>
    </Card>
  );
}
