import type {ReactElement} from 'react';
import type {Device} from '../../api/generated';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {openSheet} from '../../stores/useSheetStore';
import {formatDay, formatDayAndTime} from '../../utils/dates';
import {joinCaption} from '../../utils/text';
import Button from '../primitives/Button';
import type {StatusChipProps} from '../primitives/StatusChip';
import RecordCard from '../RecordCard';
import ConfirmActionSheet from '../sheets/ConfirmActionSheet';

const PLATFORM_LABELS = new Map([
  ['ios', 'iOS'],
  ['android', 'Android'],
]);

interface DeviceCardProps {
  device: Device;
  /** Called after the user confirms. The confirmation sheet shows a rejection. */
  onRevoke: (deviceId: string) => Promise<unknown>;
}

function getStatusChip({status, isCurrent}: Device): StatusChipProps {
  if (status === 'revoked') {
    return {label: 'Revoked', tone: 'danger', icon: 'cancel'};
  }
  return isCurrent
    ? {label: 'This device', tone: 'accent', icon: 'cellphone'}
    : {label: 'Active', tone: 'success', icon: 'check'};
}

function getRevocationMessage({isCurrent, userId, userName}: Device, currentUserId: string): string {
  if (isCurrent) {
    return 'You will be signed out now. Offline files and unsent changes will be erased.';
  }
  const subject = userId === currentUserId ? 'You lose' : `${userName} loses`;
  return `${subject} access on that device at once. Its offline files and unsent changes are erased as soon as it connects.`;
}

export default function DeviceCard({device, onRevoke}: DeviceCardProps): ReactElement {
  const currentUser = useCurrentUser();

  function confirmRevocation(): void {
    openSheet(
      <ConfirmActionSheet
        icon="cellphone-remove"
        isDestructive
        needsConnection
        title={device.isCurrent ? 'Revoke this device?' : `Revoke ${device.model}?`}
        message={getRevocationMessage(device, currentUser.id)}
        confirmLabel="Revoke device"
        onConfirm={() => onRevoke(device.id)}
      />,
    );
  }

  return (
    <RecordCard
      title={device.model}
      caption={joinCaption(device.userName, PLATFORM_LABELS.get(device.platform))}
      status={getStatusChip(device)}
      fields={[
        {icon: 'clock-outline', label: 'Last seen', value: formatDayAndTime(device.lastSeenAt)},
        {icon: 'calendar-check-outline', label: 'Enrolled', value: formatDay(device.enrolledAt)},
      ]}
      actions={
        device.status === 'active' && (
          <Button
            variant="dangerSubtle"
            icon="cellphone-remove"
            label="Revoke"
            accessibilityLabel={
              device.isCurrent ? 'Revoke this device' : `Revoke ${device.model} of ${device.userName}`
            }
            needsConnection
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
}
