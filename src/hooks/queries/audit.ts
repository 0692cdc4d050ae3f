import {useInfiniteQuery} from '@tanstack/react-query';
import axios from 'axios';
import {listAuditEntries, type AuditEntry, type ExportAuditEntriesParams} from '../../api/generated';
import {toPlainDate} from '../../utils/dates';
import {useAppServices} from '../useAppServices';
import {ADMIN_QUERY_OPTIONS} from './adminQueryOptions';
import {createPagedQueryOptions, type PagedQuery} from './paging';
import {useServerMutation, type ServerMutation} from './useServerMutation';

export function useAuditEntries(params: ExportAuditEntriesParams): PagedQuery<AuditEntry> {
  return useInfiniteQuery({
    ...createPagedQueryOptions(['admin', 'audit', params], cursor => listAuditEntries({...params, cursor})),
    ...ADMIN_QUERY_OPTIONS,
  });
}

/** Downloads the matching entries and opens the system's save dialog. */
export function useExportAuditEntries(): ServerMutation<void, ExportAuditEntriesParams> {
  const {transfers, localFiles, nativeServices} = useAppServices();
  const {filePicker, fileStore, toast} = nativeServices;
  return useServerMutation('admin', async params => {
    const path = localFiles.createTemporaryPath('csv');
    const name = `Audit log ${toPlainDate(new Date())}.csv`;
    const urlPath = axios.getUri({url: '/admin/audit-entries/export', params});
    await transfers.downloadToPath({urlPath, destinationPath: path});
    try {
      if (await filePicker.saveFile({path, name, mimeType: 'text/csv'})) {
        toast.showMessage('Audit log saved');
      }
    } finally {
      await fileStore.removePath(path);
    }
  });
}
