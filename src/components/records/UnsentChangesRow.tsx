import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTitledOutboxEntries} from '../../hooks/useOutboxEntries';
import {joinCaption} from '../../utils/text';
import IconDisc from '../primitives/IconDisc';
import ListRow from '../primitives/ListRow';

/** Summarises the outbox, and opens its list. */
export default function UnsentChangesRow(): ReactElement {
  const navigation = useNavigation();
  const entries = useTitledOutboxEntries();
  const failedCount = entries.filter(entry => entry.status === 'failed').length;
  const pendingCount = entries.length - failedCount;
  const summary = joinCaption(
    failedCount > 0 && `${failedCount} could not be sent`,
    pendingCount > 0 && `${pendingCount} waiting to be sent`,
  );

  return (
    <ListRow
      title="Unsent changes"
      caption={summary || 'Everything has been sent'}
      leading={
        failedCount > 0 ? (
          <IconDisc icon="cloud-alert-outline" tone="danger" />
        ) : (
          <IconDisc icon="cloud-upload-outline" tone={pendingCount > 0 ? 'warning' : 'accent'} />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('UnsentChanges')}
    />
  );
}
