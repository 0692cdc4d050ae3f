import type {ReactElement} from 'react';
import EmptyState from './EmptyState';

interface UnavailableStateProps {
  message: string;
}

export default function UnavailableState({message}: UnavailableStateProps): ReactElement {
  return <EmptyState icon="eye-off-outline" tone="warning" title="No longer available" message={message} />;
}
