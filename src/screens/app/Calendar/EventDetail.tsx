import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Avatar from '../../../components/primitives/Avatar';
import ListRow from '../../../components/primitives/ListRow';
import SectionTitle from '../../../components/primitives/SectionTitle';
import UnsentChangeNotice from '../../../components/records/UnsentChangeNotice';
import RecordSkeleton from '../../../components/skeleton/RecordSkeleton';
import QueryList from '../../../components/states/QueryList';
import QueryView from '../../../components/states/QueryView';
import {useEvent} from '../../../hooks/queries/events';
import {useUnsentChanges} from '../../../hooks/queries/records';
import {EVENT_RECORD_TYPE} from '../../../services/calendar/eventRecordType';
import {openSheet} from '../../../stores/useSheetStore';
import {formatCount} from '../../../utils/text';
import CancelEventSheet from './CancelEventSheet';
import EventCard from './EventCard';
import EventLinks from './EventLinks';

interface EventDetailProps {
  eventId: string;
  occurrenceStart: string;
  /** Called when the user cancels the event or this occurrence. */
  onClose: () => void;
}

export default function EventDetail({eventId, occurrenceStart, onClose}: EventDetailProps): ReactElement {
  const navigation = useNavigation();
  const eventQuery = useEvent(eventId, occurrenceStart);
  const entries = useUnsentChanges(EVENT_RECORD_TYPE, eventId);
  return (
    <QueryView query={eventQuery} skeleton={<RecordSkeleton className="m-3" />}>
      {event => (
        <QueryList
          query={{...eventQuery, data: event.attendees}}
          header={
            <>
              <UnsentChangeNotice entries={entries} onRecordDiscarded={onClose} />
              <EventCard
                event={event}
                onEdit={() => navigation.navigate('EditEvent', {eventId, occurrenceStart})}
                onCancel={() => openSheet(<CancelEventSheet event={event} onCancelled={onClose} />)}
              />
              {!event.isCancelled && <EventLinks event={event} hasUnsentChanges={entries.length > 0} />}
              {event.attendees.length > 0 && (
                <SectionTitle>{formatCount(event.attendees.length, 'attendee')}</SectionTitle>
              )}
            </>
          }
          emptyState={null}
          renderItem={({name}) => <ListRow title={name} leading={<Avatar name={name} />} />}
        />
      )}
    </QueryView>
  );
}
