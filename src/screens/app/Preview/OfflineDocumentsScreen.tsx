import {useMemo, type ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import SplitLayout from '../../../components/layout/SplitLayout';
import EmptyState from '../../../components/states/EmptyState';
import NoSelectionState from '../../../components/states/NoSelectionState';
import QueryList from '../../../components/states/QueryList';
import {useAppServices} from '../../../hooks/useAppServices';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {selectOfflineSizeBytes, useOfflineStore, type OfflineItem} from '../../../stores/useOfflineStore';
import type {RootScreenProps} from '../../../types/navigation';
import {formatFileSize} from '../../../utils/bytes';
import {compareNames} from '../../../utils/documentNames';
import {formatCount, joinCaption} from '../../../utils/text';
import OfflineDocumentRow from './OfflineDocumentRow';
import PreviewPane from './PreviewPane';

function toSortedRows(itemsByDocumentId: Record<string, OfflineItem>): {id: string; item: OfflineItem}[] {
  return Object.entries(itemsByDocumentId)
    .map(([id, item]) => ({id, item}))
    .sort((first, second) => compareNames(first.item.document.name, second.item.document.name));
}

export default function OfflineDocumentsScreen({navigation}: RootScreenProps<'OfflineDocuments'>): ReactElement {
  const {offlineFiles} = useAppServices();
  const openTab = useOpenTab();
  const itemsByDocumentId = useOfflineStore(state => state.itemsByDocumentId);
  const sizeBytes = useOfflineStore(selectOfflineSizeBytes);
  const rows = useMemo(() => toSortedRows(itemsByDocumentId), [itemsByDocumentId]);
  const {selection: selectedId, openDetail} = useDetailSelection(documentId =>
    navigation.navigate('Preview', {documentId, versionId: itemsByDocumentId[documentId]?.version.id}),
  );
  const selectedVersion = selectedId ? itemsByDocumentId[selectedId]?.version : undefined;
  return (
    <ScreenLayout
      title="Offline documents"
      subtitle={
        rows.length > 0 ? joinCaption(formatCount(rows.length, 'document'), formatFileSize(sizeBytes)) : undefined
      }>
      <SplitLayout
        detail={
          selectedVersion ? (
            <PreviewPane
              key={selectedVersion.id}
              documentId={selectedVersion.documentId}
              versionId={selectedVersion.id}
            />
          ) : (
            <NoSelectionState icon="file-eye-outline" noun="document" />
          )
        }>
        <QueryList
          query={{data: rows, error: null, refetch: offlineFiles.syncCopies}}
          emptyState={
            <EmptyState
              icon="cloud-download-outline"
              title="Nothing kept offline"
              message="Turn on Keep offline in a document to read it without a connection."
              action={{
                label: 'Browse documents',
                onPress: () => openTab('Documents'),
              }}
            />
          }
          renderItem={({id, item}) => (
            <OfflineDocumentRow item={item} isSelected={id === selectedId} onPress={() => openDetail(id)} />
          )}
        />
      </SplitLayout>
    </ScreenLayout>
  );
}
