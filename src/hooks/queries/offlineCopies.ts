import {useMutation} from '@tanstack/react-query';
import type {Document} from '../../api/generated';
import {useAppServices} from '../useAppServices';
import type {ServerMutation} from './useServerMutation';

export function useSaveOfflineCopy(): ServerMutation<void, Document> {
  const {offlineFiles} = useAppServices();
  return useMutation({mutationFn: offlineFiles.saveCopy, meta: {successMessage: 'Available offline'}});
}

export function useRemoveOfflineCopy(): ServerMutation<void, string> {
  const {offlineFiles} = useAppServices();
  return useMutation({mutationFn: offlineFiles.removeCopy, meta: {successMessage: 'Removed from this device'}});
}
