import {useEffect, type ReactElement} from 'react';
import Notice from '../primitives/Notice';
import ConfirmActionSheet from '../sheets/ConfirmActionSheet';
import {useAppServices} from '../../hooks/useAppServices';
import {useCloseSheet} from '../../hooks/useCloseSheet';
import {MESSAGE_KIND} from '../../services/chat/outboxKinds';
import {collectDependentIds, findRootId} from '../../services/outbox/entries';
import {useOutboxStore, type OutboxEntry} from '../../stores/useOutboxStore';

interface DiscardChangeSheetProps {
  entry: OutboxEntry;
  /** What the sheet calls the entry. */
  noun?: 'change' | 'message' | 'comment' | 'upload';
  onDiscarded?: () => void;
}

export default function DiscardChangeSheet({
  entry,
  noun = 'change',
  onDiscarded,
}: DiscardChangeSheetProps): ReactElement {
  const {outbox} = useAppServices();
  const closeSheet = useCloseSheet();
  const entries = useOutboxStore(state => state.entries);
  // A message's queued attachment has no use without it.
  const discardedId = MESSAGE_KIND.matchesEntry(entry) ? findRootId(entries, entry.clientId) : entry.clientId;
  const discardedIds = collectDependentIds(entries, discardedId);
  const otherTitles = entries
    .filter(({clientId}) => clientId !== entry.clientId && discardedIds.has(clientId))
    .map(({title}) => title);

  // An entry that is delivered while the sheet is open can no longer be discarded.
  const isQueued = entries.some(({clientId}) => clientId === entry.clientId);
  useEffect(() => {
    if (!isQueued) {
      closeSheet();
    }
  }, [isQueued, closeSheet]);

  return (
    <ConfirmActionSheet
      icon="trash-can-outline"
      isDestructive
      title={`Discard this ${noun}?`}
      message="It will not be sent. This can't be undone."
      cancelLabel="Keep it"
      confirmLabel={`Discard ${noun}`}
      onConfirm={() => {
        outbox.discardEntry(discardedId);
        onDiscarded?.();
      }}>
      {otherTitles.length > 0 && (
        <Notice tone="warning" message={`Also discarded: ${[...new Set(otherTitles)].join(', ')}`} />
      )}
    </ConfirmActionSheet>
  );
}
