import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getVersion} from '../../api/generated';
import type {VersionDetails} from '../../utils/versionFiles';
import {useOfflineItem} from '../useOfflineStatus';

/** Stays idle without `versionId`. The version of an offline copy is known without the server. */
export function useVersionDetails(documentId: string, versionId: string | undefined): UseQueryResult<VersionDetails> {
  const offlineVersion = useOfflineItem(documentId)?.version;
  return useQuery<VersionDetails>({
    queryKey: ['document', documentId, 'version', versionId],
    queryFn: versionId ? () => getVersion(versionId) : skipToken,
    initialData: offlineVersion?.id === versionId ? offlineVersion : undefined,
  });
}
