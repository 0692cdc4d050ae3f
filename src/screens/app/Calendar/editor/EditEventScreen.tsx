import type {ReactElement} from 'react';
import type {CalendarEvent} from '../../../../api/generated';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../../components/skeleton/FormSkeleton';
import QueryView from '../../../../components/states/QueryView';
import {useEvent} from '../../../../hooks/queries/events';
import {keepLoadedRecord} from '../../../../hooks/queries/records';
import {useJoinedWorkspaces} from '../../../../hooks/queries/workspaces';
import {useAppServices} from '../../../../hooks/useAppServices';
import type {RootScreenProps} from '../../../../types/navigation';
import EventForm from './EventForm';
import {getChangedEventFields, toEventValues, type EventValues} from './eventValues';

export default function EditEventScreen({navigation, route}: RootScreenProps<'EditEvent'>): ReactElement {
  const {events} = useAppServices();
  const workspaces = useJoinedWorkspaces();
  const eventQuery = useEvent(route.params.eventId, route.params.occurrenceStart);

  function saveEvent(event: CalendarEvent, values: EventValues, initialValues: EventValues): void {
    // An unsent event can list someone who has since left the workspace, and whom the picker no longer offers.
    const workspace = workspaces.find(({id}) => id === event.workspaceId);
    const attendees = values.attendees.filter(({id}) => workspace?.memberIds.includes(id) ?? true);
    events.updateEvent(event, getChangedEventFields(event.timeZone, initialValues, {...values, attendees}));
    navigation.goBack();
  }

  return (
    <ScreenLayout title="Edit event">
      <QueryView skeleton={<FormSkeleton />} query={keepLoadedRecord(eventQuery)}>
        {event => (
          <EventForm
            values={toEventValues(event)}
            onSave={(values, initialValues) => saveEvent(event, values, initialValues)}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
