import type {ReactElement} from 'react';
import StatusChip from '../primitives/StatusChip';

interface NewerVersionChipProps {
  /** Defaults to its position under a row's caption. */
  className?: string;
}

export default function NewerVersionChip({className = 'mt-1 self-start'}: NewerVersionChipProps): ReactElement {
  return <StatusChip label="Newer version available" tone="warning" icon="update" className={className} />;
}
