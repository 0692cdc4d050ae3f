import type {ReactElement} from 'react';
import {getDeviceTimeZone} from '../../../api/client';
import type {CalendarEvent} from '../../../api/generated';
import Button from '../../../components/primitives/Button';
import RecordCard, {type RecordField} from '../../../components/RecordCard';
import {useJoinedWorkspaces} from '../../../hooks/queries/workspaces';
import {formatFullDate, formatTime} from '../../../utils/dates';
import {formatEventDates, formatEventTimes, FREQUENCY_LABELS} from '../../../utils/eventLabels';
import {getLocalDates} from '../../../utils/eventPeriods';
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

function formatCancellation({recurrence, cancelledDates, startDate}: CalendarEvent): string {
  if (!recurrence) {
    return 'Cancelled';
  }
  return cancelledDates.includes(startDate) ? 'Cancelled on this date' : 'Series cancelled';
}

/** Beside a range of dates, a range of times would read as the hours of each day. */
function listPeriodFields(event: CalendarEvent): RecordField[] {
  const {startDate, endDate} = getLocalDates(event);
  if (event.isAllDay || startDate === endDate) {
    return [
      {icon: 'calendar-outline', label: 'Date', value: formatEventDates(event)},
      {icon: 'clock-outline', label: 'Time', value: formatEventTimes(event)},
    ];
  }
  const formatInstant = (instant: string): string => `${formatFullDate(instant)}\n${formatTime(instant)}`;
  return [
    {icon: 'calendar-start-outline', label: 'Starts', value: formatInstant(event.start)},
    {icon: 'calendar-end-outline', label: 'Ends', value: formatInstant(event.end)},
  ];
}

export default function EventCard({event, onEdit, onCancel}: EventCardProps): ReactElement {
  const workspace = useJoinedWorkspaces().find(({id}) => id === event.workspaceId);
  const isFromOtherZone = !event.isAllDay && event.timeZone !== getDeviceTimeZone();
  return (
    <RecordCard
      title={event.title}
      caption={joinCaption(workspace?.name, isFromOtherZone && 'Shown in your time zone')}
      status={event.isCancelled ? {label: formatCancellation(event), tone: 'danger', icon: 'close'} : undefined}
      fields={[
        ...listPeriodFields(event),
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
