import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {CalendarEvent} from '../../../api/generated';
import ChoiceRow from '../../../components/primitives/ChoiceRow';
import ConfirmActionSheet from '../../../components/sheets/ConfirmActionSheet';
import {useAppServices} from '../../../hooks/useAppServices';
import {formatEventDates} from '../../../utils/eventLabels';

interface CancelEventSheetProps {
  event: CalendarEvent;
  onCancelled: () => void;
}

export default function CancelEventSheet({event, onCancelled}: CancelEventSheetProps): ReactElement {
  const {events, nativeServices} = useAppServices();
  const [isWholeEvent, setIsWholeEvent] = useState(event.recurrence === null);

  function confirmCancellation(): void {
    if (isWholeEvent) {
      events.cancelEvent(event);
    } else {
      events.cancelOccurrence(event);
    }
    nativeServices.toast.showMessage('Event cancelled');
    onCancelled();
  }

  return (
    <ConfirmActionSheet
      icon="calendar-remove-outline"
      isDestructive
      title={`Cancel ${event.title}?`}
      message="Its attendees will be told. This can't be undone."
      cancelLabel="Keep it"
      confirmLabel="Yes, cancel"
      onConfirm={confirmCancellation}>
      {event.recurrence && (
        <View className="-mx-3.5">
          <ChoiceRow
            role="radio"
            title="Only this one"
            caption={formatEventDates(event)}
            isChecked={!isWholeEvent}
            onPress={() => setIsWholeEvent(false)}
          />
          <ChoiceRow
            role="radio"
            title="The whole series"
            caption="Past and future dates"
            isChecked={isWholeEvent}
            onPress={() => setIsWholeEvent(true)}
          />
        </View>
      )}
    </ConfirmActionSheet>
  );
}
