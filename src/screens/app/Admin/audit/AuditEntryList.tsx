import type {ReactElement} from 'react';
import type {AuditEntry} from '../../../../api/generated';
import ScrollContent from '../../../../components/layout/ScrollContent';
import SplitLayout from '../../../../components/layout/SplitLayout';
import Card from '../../../../components/primitives/Card';
import BottomSheet from '../../../../components/sheets/BottomSheet';
import EmptyState from '../../../../components/states/EmptyState';
import NoSelectionState from '../../../../components/states/NoSelectionState';
import QueryList from '../../../../components/states/QueryList';
import {useAuditEntries} from '../../../../hooks/queries/audit';
import {useDetailSelection} from '../../../../hooks/useDetailSelection';
import {openSheet} from '../../../../stores/useSheetStore';
import AuditEntryDetail from './AuditEntryDetail';
import AuditEntryRow from './AuditEntryRow';
import {toAuditParams, type AuditFilter} from './auditFilter';

interface AuditEntryListProps {
  filter: AuditFilter;
  onClearFilter: () => void;
}

function openEntrySheet(entry: AuditEntry): void {
  openSheet(
    <BottomSheet>
      <AuditEntryDetail entry={entry} />
    </BottomSheet>,
  );
}

export default function AuditEntryList({filter, onClearFilter}: AuditEntryListProps): ReactElement {
  const entriesQuery = useAuditEntries(toAuditParams(filter));
  const {selection: selectedEntry, openDetail} = useDetailSelection(openEntrySheet);
  return (
    <SplitLayout
      detail={
        selectedEntry ? (
          <ScrollContent isForm>
            <Card>
              <AuditEntryDetail entry={selectedEntry} />
            </Card>
          </ScrollContent>
        ) : (
          <NoSelectionState icon="history" noun="entry" />
        )
      }>
      <QueryList
        query={entriesQuery}
        emptyState={
          <EmptyState
            icon="text-search"
            title="No entries match"
            message="Try another person, action or date."
            action={{label: 'Clear filter', onPress: onClearFilter}}
          />
        }
        renderItem={entry => (
          <AuditEntryRow entry={entry} isSelected={entry.id === selectedEntry?.id} onPress={() => openDetail(entry)} />
        )}
      />
    </SplitLayout>
  );
}
