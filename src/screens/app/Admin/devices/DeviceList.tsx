import type {ReactElement} from 'react';
import DeviceCard from '../../../../components/devices/DeviceCard';
import RecordSkeleton from '../../../../components/skeleton/RecordSkeleton';
import QueryList from '../../../../components/states/QueryList';
import {useManagedDevices, useRevokeDevice, type DeviceFilter} from '../../../../hooks/queries/managedDevices';

interface DeviceListProps {
  filter: DeviceFilter;
  header: ReactElement;
  emptyState: ReactElement;
}

export default function DeviceList({filter, header, emptyState}: DeviceListProps): ReactElement {
  const devicesQuery = useManagedDevices(filter);
  const revokeDevice = useRevokeDevice();
  return (
    <QueryList
      query={devicesQuery}
      variant="cards"
      skeleton={<RecordSkeleton />}
      header={header}
      emptyState={emptyState}
      renderItem={device => <DeviceCard device={device} onRevoke={revokeDevice.mutateAsync} />}
    />
  );
}
