import type {ReactElement} from 'react';
import UnsentChangesRow from '../../../components/records/UnsentChangesRow';
import RowGroup from '../../../components/primitives/RowGroup';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useTitledOutboxEntries} from '../../../hooks/useOutboxEntries';

// Online, most changes are sent within moments, and a notice for each would make the page jump.
const MIN_PENDING_AGE_MS = 10_000;

export default function UnsentChangesNotice(): ReactElement | null {
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  const isVisible = useTitledOutboxEntries().some(
    ({status, createdAt}) =>
      !isOnline || status === 'failed' || now.getTime() - Date.parse(createdAt) > MIN_PENDING_AGE_MS,
  );

  return isVisible ? (
    <RowGroup>
      <UnsentChangesRow />
    </RowGroup>
  ) : null;
}
