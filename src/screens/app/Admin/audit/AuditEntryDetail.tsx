import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AuditEntry} from '../../../../api/generated';
import StatusChip from '../../../../components/primitives/StatusChip';
import Text from '../../../../components/primitives/Text';
import {toDate} from '../../../../utils/dates';
import {AUDIT_ACTION_STYLES} from './auditActions';

interface AuditEntryDetailProps {
  entry: AuditEntry;
}

export default function AuditEntryDetail({entry}: AuditEntryDetailProps): ReactElement {
  const fields = [
    {label: 'Time', value: format(toDate(entry.at), 'EEE d MMM yyyy, HH:mm:ss')},
    {label: 'Account', value: entry.actorEmail},
    {label: 'Device', value: entry.deviceModel},
    {label: 'IP address', value: entry.ip},
  ].filter(field => field.value);
  return (
    <View className="gap-3">
      <StatusChip className="self-start" {...AUDIT_ACTION_STYLES[entry.action]} />
      <Text role="heading" variant="cardTitle" selectable>
        {entry.description}
      </Text>
      {fields.map(({label, value}) => (
        <View
          key={label}
          accessible
          className="flex-row flex-wrap justify-between gap-x-3 border-t border-divider pt-3">
          <Text className="text-foreground-muted">{label}</Text>
          <Text variant="rowTitle" selectable className="max-w-full">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
