import type {ReactElement} from 'react';
import {getDeviceTimeZone} from '../../../api/client';
import type {CalendarEvent} from '../../../api/generated';
import Button from '../../../components/primitives/Button';
import RecordCard from '../../../components/RecordCard';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';
import {formatFullDate} from '../../../utils/dates';
import {formatEventDates, formatEventTimes, FREQUENCY_LABELS} from '../../../utils/eventLabels';
import {joinCaption} from '../../../utils/text';

interface EventCardProps {
  event: CalendarEvent;
  onEdit: () => void;
  onCancel: () => void;
}

function formatRecurrence({recurrence}: CalendarEvent): string {
  if (!recurrence) {
    return 'Never';
  }
  const frequencyLabel = FREQUENCY_LABELS[recurrence.frequency];
  return recurrence.until ? `${frequencyLabel} until ${formatFullDate(recurrence.until)}` : frequencyLabel;
}

export default function EventCard({event, onEdit, onCancel}: EventCardProps): ReactElement {
  const workspace = useJoinedWorkspaces().find(({id}) => id === event.workspaceId);
  const isFromOtherZone = !event.isAllDay && event.timeZone !== getDeviceTimeZone();
  return (
    <RecordCard
      title={event.title}
      caption={joinCaption(workspace?.name, isFromOtherZone && 'Shown in your time zone')}
      status={event.isCancelled ? {label: 'Cancelled', tone: 'danger', icon: 'close'} : undefined}
      fields={[
        {icon: 'calendar-outline', label: 'Date', value: formatEventDates(event)},
        {icon: 'clock-outline', label: 'Time', value: formatEventTimes(event)},
        {icon: 'repeat', label: 'Repeats', value: formatRecurrence(event)},
        {icon: 'account-outline', label: 'Organiser', value: event.creatorName},
      ]}
      actions={
        event.capabilities.canEdit && (
          <>
            <Button variant="dangerSubtle" label="Cancel event" onPress={onCancel} />
            <Button icon="pencil-outline" label="Edit" onPress={onEdit} />
          </>
        )
      }
    />
  );
}
