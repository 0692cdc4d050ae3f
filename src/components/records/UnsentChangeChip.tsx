import type {ReactElement} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {OutboxEntry} from '../../stores/useOutboxStore';
import StatusChip from '../primitives/StatusChip';

interface UnsentChangeChipProps {
  entries: OutboxEntry[];
}

/** Online, a pending change is sent within moments, so it gets no chip. */
export default function UnsentChangeChip({entries}: UnsentChangeChipProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (entries.some(entry => entry.status === 'failed')) {
    return <StatusChip label="Not saved" tone="danger" icon="alert-circle-outline" className="mt-1 self-start" />;
  }
  if (entries.length > 0 && !isOnline) {
    return <StatusChip label="Waiting to send" tone="warning" icon="clock-outline" className="mt-1 self-start" />;
  }
  return null;
}
