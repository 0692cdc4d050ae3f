import type {ReactElement} from 'react';
import type {AuditEntry} from '../../../../api/generated';
import IconDisc from '../../../../components/primitives/IconDisc';
import ListRow from '../../../../components/primitives/ListRow';
import {formatDayAndTime} from '../../../../utils/dates';
import {joinCaption} from '../../../../utils/text';
import {AUDIT_ACTION_STYLES} from './auditActions';

interface AuditEntryRowProps {
  entry: AuditEntry;
  isSelected: boolean;
  onPress: () => void;
}

export default function AuditEntryRow({entry, isSelected, onPress}: AuditEntryRowProps): ReactElement {
  const {icon, tone} = AUDIT_ACTION_STYLES[entry.action];
  return (
    <ListRow
      title={entry.description}
      isTitleUnabridged
      caption={joinCaption(formatDayAndTime(entry.at), entry.deviceModel ?? entry.ip)}
      leading={<IconDisc icon={icon} tone={tone} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
