import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import type {Workspace} from '../../../api/generated';
import FileTypeDisc from '../../../components/documents/FileTypeDisc';
import SplitLayout from '../../../components/layout/SplitLayout';
import FloatingButton from '../../../components/primitives/FloatingButton';
import ListRow from '../../../components/primitives/ListRow';
import RowGroup from '../../../components/primitives/RowGroup';
import FileSourceSheet from '../../../components/sheets/FileSourceSheet';
import EmptyState from '../../../components/states/EmptyState';
import QueryList from '../../../components/states/QueryList';
import {useDocuments} from '../../../hooks/queries/documents';
import {useAppServices} from '../../../hooks/useAppServices';
import {useDetailSelection} from '../../../hooks/useDetailSelection';
import {useOutboxEntries} from '../../../hooks/useOutboxEntries';
import {UPLOAD_KIND} from '../../../services/documents/uploads';
import {openSheet} from '../../../stores/useSheetStore';
import type {PickedFile} from '../../../types/nativeFiles';
import {formatFileSize} from '../../../utils/bytes';
import {formatDay} from '../../../utils/dates';
import {joinCaption} from '../../../utils/text';
import DocumentDetail from './DocumentDetail';
import UploadRow from './UploadRow';

interface FolderBrowserProps {
  workspace: Workspace;
}

export default function FolderBrowser({workspace}: FolderBrowserProps): ReactElement {
  const navigation = useNavigation();
  const {uploads} = useAppServices();
  const folderId = workspace.rootFolderId;
  const documentsQuery = useDocuments({folderId});
  const uploadEntries = useOutboxEntries(UPLOAD_KIND, ({fields}) => fields.folderId === folderId);
  const {selectedId, openDetail} = useDetailSelection(documentId => navigation.navigate('Document', {documentId}));
  const enqueueUpload = useMutation({
    mutationFn: (file: PickedFile) => uploads.enqueueUpload(file, {name: file.name, folderId, baseVersion: 0}),
  });
  const openSourceSheet = (): void =>
    openSheet(<FileSourceSheet title="Upload a document" onPick={enqueueUpload.mutate} />);

  const uploadRows = (
    <RowGroup>
      {uploadEntries.map(entry => (
        <UploadRow key={entry.clientId} entry={entry} />
      ))}
    </RowGroup>
  );
  const emptyState = (
    <EmptyState
      icon="folder-open-outline"
      title="No documents yet"
      message={`Everyone in ${workspace.name} can read what you upload here.`}
      action={{label: 'Upload a document', icon: 'upload', onPress: openSourceSheet}}
    />
  );

  return (
    <SplitLayout
      detail={
        selectedId ? (
          <DocumentDetail key={selectedId} documentId={selectedId} />
        ) : (
          <EmptyState icon="file-document-outline" title="Choose a document" message="Its preview appears here." />
        )
      }>
      <QueryList
        query={documentsQuery}
        header={uploadEntries.length > 0 ? uploadRows : undefined}
        emptyState={uploadEntries.length > 0 ? null : emptyState}
        renderItem={({id, name, currentVersion, sizeBytes, updatedAt}) => (
          <ListRow
            title={name}
            caption={joinCaption(`Version ${currentVersion}`, formatFileSize(sizeBytes), formatDay(updatedAt))}
            leading={<FileTypeDisc name={name} />}
            isSelected={id === selectedId}
            onPress={() => openDetail(id)}
          />
        )}
      />
      <FloatingButton label="Upload" onPress={openSourceSheet} />
    </SplitLayout>
  );
}
