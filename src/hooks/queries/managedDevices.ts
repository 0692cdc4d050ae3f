import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {listDevices, revokeDevice, type Device, type ListDevicesParams} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export type DeviceFilter = Omit<ListDevicesParams, 'cursor' | 'limit'>;

export function useManagedDevices(filter: DeviceFilter): PagedQuery<Device> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['user', 'devices', filter], cursor => listDevices({...filter, cursor})),
    ...ADMIN_QUERY_OPTIONS,
    placeholderData: keepPreviousData,
  });
}

export function useRevokeDevice(): ServerMutation<Device, string> {
  return useServerMutation('user', revokeDevice, {successMessage: 'Device revoked', isErrorHandled: true});
}
