import type {ReactElement} from 'react';
import StatusChip from '../primitives/StatusChip';

/** Goes under a row's caption. */
export default function NewerVersionChip(): ReactElement {
  return <StatusChip label="Newer version available" tone="warning" icon="update" className="mt-1 self-start" />;
}
