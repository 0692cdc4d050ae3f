import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {CalendarEvent} from '../../../api/generated';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import {useShareEventFile} from '../../../hooks/queries/events';

interface EventLinksProps {
  event: CalendarEvent;
  /** The server writes the calendar file, so it would lack these changes. */
  hasUnsentChanges: boolean;
}

export default function EventLinks({event, hasUnsentChanges}: EventLinksProps): ReactElement {
  const navigation = useNavigation();
  const shareEventFile = useShareEventFile();
  const {channelId, channelName} = event;
  return (
    <RowGroup>
      {channelId && channelName && (
        <ListRow
          title={channelName}
          caption="Open the channel"
          leading={<IconDisc icon="pound" />}
          hasChevron
          onPress={() => navigation.navigate('Thread', {channelId})}
        />
      )}
      <ListRow
        title="Add to my calendar"
        caption={hasUnsentChanges ? 'Available once your changes are saved' : 'Share it with another calendar app'}
        leading={<IconDisc icon="calendar-export" tone="success" />}
        hasChevron
        needsConnection
        isDisabled={hasUnsentChanges || shareEventFile.isPending}
        onPress={() => shareEventFile.mutate(event)}
      />
    </RowGroup>
  );
}
