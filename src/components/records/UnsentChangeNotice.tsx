import type {ReactElement} from 'react';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RecordChange} from '../../services/records/types';
import type {OutboxEntry} from '../../stores/useOutboxStore';
import {openSheet} from '../../stores/useSheetStore';
import Card from '../primitives/Card';
import Notice from '../primitives/Notice';
import DiscardChangeSheet from './DiscardChangeSheet';
import FailureActions from './FailureActions';
import {getRefusalReason} from './refusalReasons';

interface UnsentChangeNoticeProps {
  entries: OutboxEntry<RecordChange<unknown>>[];
  /** Called when the user discards a record that never reached the server. */
  onRecordDiscarded: () => void;
}

export default function UnsentChangeNotice({entries, onRecordDiscarded}: UnsentChangeNoticeProps): ReactElement | null {
  const isOnline = useIsOnline();
  const failedEntry = entries.find(entry => entry.status === 'failed');

  if (!failedEntry) {
    return entries.length > 0 && !isOnline ? (
      <Notice tone="warning" icon="clock-outline" message="Your changes will be sent when you reconnect." />
    ) : null;
  }
  const onDiscarded = failedEntry.payload.type === 'create' ? onRecordDiscarded : undefined;
  return (
    <Card className="gap-3">
      <FailureActions
        entry={failedEntry}
        message={`Not saved. ${getRefusalReason(failedEntry)}`}
        onDiscard={() => openSheet(<DiscardChangeSheet entry={failedEntry} onDiscarded={onDiscarded} />)}
      />
    </Card>
  );
}
