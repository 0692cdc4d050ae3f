import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button from '../primitives/Button';
import Notice from '../primitives/Notice';
import {getRefusalReason} from './refusalReasons';
import {useAppServices} from '../../hooks/useAppServices';
import type {OutboxEntry} from '../../stores/useOutboxStore';

interface FailureActionsProps {
  entry: OutboxEntry;
  message?: string;
  onDiscard: () => void;
}

export default function FailureActions({
  entry,
  message = getRefusalReason(entry),
  onDiscard,
}: FailureActionsProps): ReactElement {
  const {outbox} = useAppServices();
  return (
    <>
      <Notice tone="danger" icon="alert-circle-outline" message={message} />
      <View className="flex-row gap-3">
        <Button className="flex-1" variant="secondary" label="Discard" onPress={onDiscard} />
        <Button className="flex-1" icon="refresh" label="Retry" onPress={() => outbox.retryEntry(entry.clientId)} />
      </View>
    </>
  );
}
