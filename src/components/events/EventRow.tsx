import type {ReactElement} from 'react';
import type {CalendarEvent} from '../../api/generated';
import {useUnsentChanges} from '../../hooks/queries/records';
import {EVENT_RECORD_TYPE} from '../../services/calendar/eventRecordType';
import {prefixChannelName} from '../../utils/chatLabels';
import {formatDay} from '../../utils/dates';
import {formatTimesOnDate, FREQUENCY_LABELS} from '../../utils/eventLabels';
import {getLocalDates} from '../../utils/eventPeriods';
import {joinCaption} from '../../utils/text';
import IconDisc from '../primitives/IconDisc';
import ListRow from '../primitives/ListRow';
import UnsentChangeChip from '../records/UnsentChangeChip';

interface EventRowProps {
  event: CalendarEvent;
  /** The day under whose heading the row is listed. Without it, the caption names the event's first day. */
  date?: string;
  onPress: () => void;
  isSelected?: boolean;
}

export default function EventRow({event, date, onPress, isSelected}: EventRowProps): ReactElement {
  const entries = useUnsentChanges(EVENT_RECORD_TYPE, event.id);
  const {startDate} = getLocalDates(event);
  const {recurrence, channelName} = event;
  return (
    <ListRow
      title={event.title}
      caption={joinCaption(
        !date && formatDay(startDate),
        formatTimesOnDate(event, date ?? startDate),
        recurrence && FREQUENCY_LABELS[recurrence.frequency],
        channelName && prefixChannelName(channelName),
      )}
      leading={<IconDisc isSquare tone="success" icon={recurrence ? 'calendar-sync' : 'calendar-clock'} />}
      hasChevron
      isSelected={isSelected}
      onPress={onPress}>
      <UnsentChangeChip entries={entries} />
    </ListRow>
  );
}
