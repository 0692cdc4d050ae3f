import {listDevices, revokeDevice, type Device, type ListDevicesParams} from '../../api/generated';
import type {PagedQuery} from '../../services/cache/paging';
import {useAdminSearch} from './useAdminSearch';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export type DeviceFilter = Omit<ListDevicesParams, 'cursor' | 'limit'>;

export function useManagedDevices(filter: DeviceFilter): PagedQuery<Device> {
  return useAdminSearch(['user', 'devices'], filter, listDevices);
}

export function useRevokeDevice(): ServerMutation<Device, string> {
  return useServerMutation('user', revokeDevice, {successMessage: 'Device revoked', isErrorHandled: true});
}
