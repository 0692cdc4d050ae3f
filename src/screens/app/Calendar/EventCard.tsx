import type {ReactElement} from 'react';
import {getDeviceTimeZone} from '../../../api/client';
import type {CalendarEvent} from '../../../api/generated';
import Button from '../../../components/primitives/Button';
import RecordCard from '../../../components/RecordCard';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';
import {formatFullDate} from '../../../utils/dates';
import {formatEventDates, formatEventTimes, FREQUENCY_LABELS} from '../../../utils/eventLabels';

interface EventCardProps {
  event: CalendarEvent;
  onEdit: () => void;
  onCancel: () => void;
}

/** Names the event's time zone when it is another one, because the hour then moves with that zone's clocks. */
function formatRecurrence({recurrence, timeZone, isAllDay}: CalendarEvent): string {
  if (!recurrence) {
    return 'Does not repeat';
  }
  const cityName = timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
  const parts = [
    FREQUENCY_LABELS[recurrence.frequency],
    recurrence.until && `until ${formatFullDate(recurrence.until)}`,
    !isAllDay && timeZone !== getDeviceTimeZone() && `(${cityName} time)`,
  ];
  return parts.filter(Boolean).join(' ');
}

export default function EventCard({event, onEdit, onCancel}: EventCardProps): ReactElement {
  const workspace = useJoinedWorkspaces().find(({id}) => id === event.workspaceId);
  return (
    <RecordCard
      title={event.title}
      caption={workspace?.name ?? ''}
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
            <Button className="flex-1" variant="dangerSubtle" label="Cancel event" onPress={onCancel} />
            <Button className="flex-1" icon="pencil-outline" label="Edit" onPress={onEdit} />
          </>
        )
      }
    />
  );
}
