import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Home} from '../../../api/generated';
import EventRow from '../../../components/events/EventRow';
import IconDisc from '../../../components/primitives/IconDisc';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import SectionTitle from '../../../components/primitives/SectionTitle';
import {useNextEvent} from '../../../hooks/queries/home';
import {toPlainDate} from '../../../utils/dates';

interface NextEventSectionProps {
  home: Home;
}

export default function NextEventSection({home}: NextEventSectionProps): ReactElement {
  const navigation = useNavigation();
  const event = useNextEvent(home);

  return (
    <View className="gap-3">
      <SectionTitle>Next event</SectionTitle>
      <RowGroup link={{label: 'View calendar', onPress: () => navigation.navigate('Calendar')}}>
        {event ? (
          <EventRow
            event={event}
            onPress={() => navigation.navigate('Event', {eventId: event.id, occurrenceStart: event.start})}
          />
        ) : (
          <ListRow
            title="No upcoming events"
            caption="Add an event"
            leading={<IconDisc isSquare icon="calendar-plus" tone="neutral" />}
            hasChevron
            onPress={() => navigation.navigate('NewEvent', {date: toPlainDate(new Date())})}
          />
        )}
      </RowGroup>
    </View>
  );
}
