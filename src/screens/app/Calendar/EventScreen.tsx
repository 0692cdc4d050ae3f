import {startOfHour} from 'date-fns/startOfHour';
import {useState, type ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import type {RootScreenProps} from '../../../types/navigation';
import EventDetail from './EventDetail';

export default function EventScreen({navigation, route}: RootScreenProps<'Event'>): ReactElement {
  const [openedAt] = useState(() => startOfHour(new Date()).toISOString());
  const {eventId, occurrenceStart = openedAt} = route.params;
  return (
    <ScreenLayout isNarrow title="Event">
      <EventDetail eventId={eventId} occurrenceStart={occurrenceStart} onClose={navigation.goBack} />
    </ScreenLayout>
  );
}
