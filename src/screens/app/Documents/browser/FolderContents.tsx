import type {ReactElement} from 'react';
import type {DocumentSort} from '../../../../api/generated';
import EmptyState from '../../../../components/states/EmptyState';
import {useFolderDocuments} from '../../../../hooks/queries/documents';
import {useSubfolderDocumentCounts} from '../../../../hooks/queries/folders';
import {useOutboxEntries} from '../../../../hooks/useOutboxEntries';
import {UPLOAD_KIND} from '../../../../services/documents/uploads';
import {formatCount} from '../../../../utils/text';
import FolderRow from '../folders/FolderRow';
import {toListEntries} from '../listEntries';
import UploadRow from '../upload/UploadRow';
import BrowserList, {type BrowserViewProps} from './BrowserList';
import DocumentShortcuts from './DocumentShortcuts';

interface FolderContentsProps extends BrowserViewProps {
  folderId: string;
  sort: DocumentSort;
  onUpload: () => void;
}

export default function FolderContents({
  workspace,
  tree,
  folderId,
  sort,
  renderDocument,
  onOpenFolder,
  onUpload,
}: FolderContentsProps): ReactElement {
  const isRoot = folderId === workspace.rootFolderId;
  const subfolders = tree.listSubfolders(folderId);
  const counts = useSubfolderDocumentCounts(folderId, subfolders.length);
  const documentsQuery = useFolderDocuments(folderId, sort);
  // A failed upload needs the user's decision, so it shows in every folder.
  const uploads = useOutboxEntries(UPLOAD_KIND, ({fields}) => fields.folderId !== undefined)
    .filter(entry => entry.status === 'failed' || entry.payload.fields.folderId === folderId)
    .map(entry => ({id: entry.clientId, entry}));

  function formatItemCount(subfolderId: string): string | undefined {
    const documentCount = counts?.documentCounts[subfolderId];
    if (documentCount === undefined) {
      return undefined;
    }
    return documentCount === counts?.maxDocumentCount
      ? `${documentCount}+ items`
      : formatCount(documentCount + tree.listSubfolders(subfolderId).length, 'item');
  }

  return (
    <BrowserList
      header={isRoot ? <DocumentShortcuts /> : undefined}
      // A new upload's progress shows at the top of the list.
      scrollResetKey={uploads.filter(({entry}) => entry.status === 'pending').at(-1)?.id}
      leadingEntries={[
        ...toListEntries('uploads', uploads, ({entry}) => <UploadRow entry={entry} />),
        ...toListEntries('folders', subfolders, folder => (
          <FolderRow folder={folder} caption={formatItemCount(folder.id)} onPress={() => onOpenFolder(folder.id)} />
        )),
      ]}
      documentsQuery={documentsQuery}
      renderDocument={renderDocument}
      emptyState={
        <EmptyState
          icon="folder-open-outline"
          title={isRoot ? 'No documents yet' : 'This folder is empty'}
          message={`Add a file or a photo for your colleagues in ${workspace.name}.`}
          action={{label: 'Upload a document', icon: 'upload', onPress: onUpload}}
        />
      }
    />
  );
}
