import type {ReactElement} from 'react';
import {isRecordUnavailable} from '../../api/ApiError';
import {getErrorMessage} from '../../api/errorMessages';
import EmptyState from './EmptyState';
import UnavailableState from './UnavailableState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  if (isRecordUnavailable(error)) {
    return <UnavailableState message="It was deleted, or you no longer have access to it." />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="This could not be loaded"
      message={getErrorMessage(error)}
      action={{label: 'Retry', icon: 'refresh', onPress: onRetry}}
    />
  );
}
