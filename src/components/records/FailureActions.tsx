import type {ReactElement} from 'react';
import Button from '../primitives/Button';
import ButtonRow from '../primitives/ButtonRow';
import Notice from '../primitives/Notice';
import {getRefusalReason} from './refusalReasons';
import {useAppServices} from '../../hooks/useAppServices';
import {canRetryEntry} from '../../services/outbox/entries';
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
      <ButtonRow>
        <Button variant="secondary" label="Discard" onPress={onDiscard} />
        {canRetryEntry(entry) && (
          <Button icon="refresh" label="Retry" onPress={() => outbox.retryEntry(entry.clientId)} />
        )}
      </ButtonRow>
    </>
  );
}
