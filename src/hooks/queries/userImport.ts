import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {UserImportResult} from '../../api/generated';
import {useAppServices} from '../useAppServices';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

const IMPORT_PATH = '/admin/users/import';

export function useUserImportPreview(filePath: string): UseQueryResult<UserImportResult> {
  const {transfers} = useAppServices();
  return useQuery({
    ...ADMIN_QUERY_OPTIONS,
    // An invalidation would upload the file again.
    staleTime: 'static',
    queryKey: ['admin', 'userImport', filePath],
    queryFn: () => transfers.uploadFromPath<UserImportResult>({urlPath: IMPORT_PATH, filePath, fields: {dryRun: true}}),
  });
}

export function useImportUsers(filePath: string): ServerMutation<UserImportResult, {workspaceId?: string}> {
  const {transfers} = useAppServices();
  return useServerMutation(
    'user',
    fields => transfers.uploadFromPath<UserImportResult>({urlPath: IMPORT_PATH, filePath, fields}),
    {isErrorHandled: true},
  );
}
