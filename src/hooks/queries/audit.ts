import {useInfiniteQuery} from '@tanstack/react-query';
import axios from 'axios';
import {listAuditEntries, type AuditEntry, type ExportAuditEntriesParams} from '../../api/generated';
import {createPagedQueryOptions, type PagedQuery} from '../../services/cache/paging';
import {toPlainDate} from '../../utils/dates';
import {useAppServices} from '../useAppServices';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useAuditEntries(params: ExportAuditEntriesParams): PagedQuery<AuditEntry> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['admin', 'audit', params], cursor => listAuditEntries({...params, cursor})),
    ...ADMIN_QUERY_OPTIONS,
  });
}

/** Downloads the matching entries and opens the system's share sheet. */
export function useExportAuditEntries(): ServerMutation<void, ExportAuditEntriesParams> {
  const {offlineFiles} = useAppServices();
  return useServerMutation(
    'admin',
    params =>
      offlineFiles.shareDownload({
        urlPath: axios.getUri({url: '/admin/audit-entries/export', params}),
        name: `Audit log ${toPlainDate(new Date())}.csv`,
        mimeType: 'text/csv',
      }),
    {isErrorHandled: true},
  );
}
