import type {ReactElement} from 'react';
import DeviceCard from '../../../components/devices/DeviceCard';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import Notice from '../../../components/primitives/Notice';
import RecordSkeleton from '../../../components/skeleton/RecordSkeleton';
import QueryList from '../../../components/states/QueryList';
import {useMyDevices, useRevokeMyDevice} from '../../../hooks/queries/account';

export default function MyDevicesScreen(): ReactElement {
  const devicesQuery = useMyDevices();
  const revokeDevice = useRevokeMyDevice();
  return (
    <ScreenLayout title="My devices" isNarrow>
      <QueryList
        query={devicesQuery}
        variant="cards"
        skeleton={<RecordSkeleton />}
        header={<Notice message="Revoke a device that you have lost or do not recognise." />}
        emptyState={null}
        renderItem={device => <DeviceCard device={device} onRevoke={revokeDevice.mutateAsync} />}
      />
    </ScreenLayout>
  );
}
