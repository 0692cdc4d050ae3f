import type {ReactElement} from 'react';
import ConfirmActionSheet from '../../../../components/sheets/ConfirmActionSheet';
import {useExportAuditEntries} from '../../../../hooks/queries/audit';
import {describeAuditFilter, toAuditParams, type AuditFilter} from './auditFilter';

interface AuditExportSheetProps {
  filter: AuditFilter;
}

export default function AuditExportSheet({filter}: AuditExportSheetProps): ReactElement {
  const exportEntries = useExportAuditEntries();
  const filterSummary = describeAuditFilter(filter);
  const scope = filterSummary ? `the filtered entries (${filterSummary})` : 'every entry';
  return (
    <ConfirmActionSheet
      icon="table-arrow-down"
      needsConnection
      title="Export the audit log?"
      message={`You get a CSV file with ${scope}. The export is recorded in the log too.`}
      confirmLabel="Export CSV"
      onConfirm={() => exportEntries.mutateAsync(toAuditParams(filter))}
    />
  );
}
