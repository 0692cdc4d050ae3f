import {useMutation} from '@tanstack/react-query';
import {selectOfflineSizeBytes, useOfflineStore} from '../../stores/useOfflineStore';
import {useAppServices} from '../useAppServices';
import type {ServerMutation} from './useServerMutation';

export function useOfflineDataSize(): {fileSizeBytes: number; cacheSizeBytes: number} {
  const {cachePersistence} = useAppServices();
  return {fileSizeBytes: useOfflineStore(selectOfflineSizeBytes), cacheSizeBytes: cachePersistence.getSizeBytes()};
}

/** The outbox is kept. */
export function useClearOfflineData(): ServerMutation<void> {
  const {offlineFiles, cachePersistence} = useAppServices();
  return useMutation({
    meta: {successMessage: 'Offline data cleared', isErrorHandled: true},
    async mutationFn() {
      await offlineFiles.removeAllFiles();
      cachePersistence.clearCache();
    },
  });
}
