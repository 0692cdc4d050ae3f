import type {ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import FormSkeleton from '../../../../components/skeleton/FormSkeleton';
import CurrentWorkspaceView from '../../../../components/workspaces/CurrentWorkspaceView';
import {useAppServices} from '../../../../hooks/useAppServices';
import {useCurrentUser} from '../../../../hooks/useCurrentUser';
import type {RootScreenProps} from '../../../../types/navigation';
import {toPlainDate} from '../../../../utils/dates';
import EventForm from './EventForm';
import {createEventValues, toEventFields, type EventValues} from './eventValues';

export default function NewEventScreen({navigation, route}: RootScreenProps<'NewEvent'>): ReactElement {
  const user = useCurrentUser();
  const {events, nativeServices} = useAppServices();

  function saveEvent(values: EventValues): void {
    events.createEvent(toEventFields(values), user);
    nativeServices.toast.showMessage('Event created');
    navigation.popTo('Calendar', {date: toPlainDate(values.start)});
  }

  return (
    <ScreenLayout title="New event">
      <CurrentWorkspaceView skeleton={<FormSkeleton />}>
        {workspace => (
          <EventForm isNew values={createEventValues(route.params.date, workspace.id, user)} onSave={saveEvent} />
        )}
      </CurrentWorkspaceView>
    </ScreenLayout>
  );
}
