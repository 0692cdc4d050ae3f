import type {ReactElement} from 'react';
import {View} from 'react-native';
import Button, {type ButtonProps} from '../primitives/Button';
import Notice from '../primitives/Notice';
import {getRefusalReason} from './refusalReasons';
import {useAppServices} from '../../hooks/useAppServices';
import {canRetryEntry} from '../../services/outbox/entries';
import type {OutboxEntry} from '../../stores/useOutboxStore';

interface FailureActionsProps {
  entry: OutboxEntry;
  message?: string;
  /** Replaces Retry. */
  action?: ButtonProps;
  onDiscard: () => void;
}

export default function FailureActions({
  entry,
  message = getRefusalReason(entry),
  action,
  onDiscard,
}: FailureActionsProps): ReactElement {
  const {outbox} = useAppServices();
  const retryAction = canRetryEntry(entry) && {label: 'Retry', onPress: () => outbox.retryEntry(entry.clientId)};
  const primaryAction = action ?? retryAction;
  return (
    <>
      <Notice tone="danger" icon="alert-circle-outline" message={message} />
      {/* Not a ButtonRow, whose equal widths would wrap a long `action.label`. */}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          label="Discard"
          accessibilityLabel={`Discard: ${entry.title}`}
          className="max-w-full grow"
          onPress={onDiscard}
        />
        {primaryAction && (
          <Button
            {...primaryAction}
            accessibilityLabel={`${primaryAction.label}: ${entry.title}`}
            className="max-w-full grow"
          />
        )}
      </View>
    </>
  );
}
