import {useState, type ReactElement} from 'react';
import ScreenLayout from '../../../../components/layout/ScreenLayout';
import IconButton from '../../../../components/primitives/IconButton';
import {RECONNECT_NOTE} from '../../../../hooks/useIsOnline';
import {openSheet} from '../../../../stores/useSheetStore';
import type {RootScreenProps} from '../../../../types/navigation';
import AuditEntryList from './AuditEntryList';
import AuditExportSheet from './AuditExportSheet';
import {describeAuditFilter, type AuditFilter} from './auditFilter';
import AuditFilterSheet from './AuditFilterSheet';

export default function AuditLogScreen({route}: RootScreenProps<'AuditLog'>): ReactElement {
  const [filter, setFilter] = useState<AuditFilter>({actor: route.params?.actor});
  const filterSummary = describeAuditFilter(filter);
  return (
    <ScreenLayout
      title="Audit log"
      offlineNote={RECONNECT_NOTE}
      subtitle={filterSummary}
      actions={
        <>
          <IconButton
            icon="tray-arrow-down"
            label="Export log"
            color="on-brand"
            onPress={() => openSheet(<AuditExportSheet filter={filter} />)}
          />
          <IconButton
            icon="filter-variant"
            label="Filter"
            color="on-brand"
            hasDot={filterSummary !== ''}
            onPress={() => openSheet(<AuditFilterSheet filter={filter} onApply={setFilter} />)}
          />
        </>
      }>
      <AuditEntryList key={filterSummary} filter={filter} onClearFilter={() => setFilter({})} />
    </ScreenLayout>
  );
}
