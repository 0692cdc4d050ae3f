import type {ReactElement} from 'react';
import EmptyState from './EmptyState';

interface NoFilterMatchesStateProps {
  onClearFilter: () => void;
}

export default function NoFilterMatchesState({onClearFilter}: NoFilterMatchesStateProps): ReactElement {
  return (
    <EmptyState
      icon="filter-variant"
      title="No matches"
      message="Nothing here fits the filter."
      action={{label: 'Clear filter', onPress: onClearFilter}}
    />
  );
}
