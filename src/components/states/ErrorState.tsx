import type {ReactElement} from 'react';
import {hasErrorCode} from '../../api/ApiError';
import {getErrorMessage} from '../../api/errorMessages';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export default function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  if (hasErrorCode(error, 'not_found', 'forbidden')) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="warning"
        title="No longer available"
        message="It was deleted, or you no longer have access to it."
      />
    );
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
