import {useState, type ReactElement} from 'react';
import type {DeviceStatus} from '../../../../api/generated';
import SearchField from '../../../../components/forms/SearchField';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import SegmentedControl from '../../../../components/primitives/SegmentedControl';
import EmptyState from '../../../../components/states/EmptyState';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import DeviceList from './DeviceList';

const STATUS_SEGMENTS = [
  {value: 'active', label: 'Active'},
  {value: 'revoked', label: 'Revoked'},
] as const;

export default function AdminDevicesScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<DeviceStatus>('active');
  return (
    <ScreenLayout title="Devices" offlineNote={RECONNECT_NOTE} isNarrow>
      <DeviceList
        filter={{query, status}}
        header={
          <>
            <SearchField label="Search devices" onSearch={setQuery} />
            <SegmentedControl segments={STATUS_SEGMENTS} value={status} onChange={setStatus} />
          </>
        }
        emptyState={
          query ? (
            <EmptyState icon="cellphone-off" title="No devices found" message="Try another name, address or model." />
          ) : (
            <EmptyState
              icon="cellphone-check"
              title="No revoked devices"
              message="Revoking a device signs it out and erases its offline files."
            />
          )
        }
      />
    </ScreenLayout>
  );
}
