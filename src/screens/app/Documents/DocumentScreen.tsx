import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import {getVisibleData} from '../../../components/states/queryData';
import {useDocument} from '../../../hooks/queries/documents';
import {useFolderTree} from '../../../hooks/queries/folders';
import type {RootScreenProps} from '../../../types/navigation';
import {splitDocumentName} from '../../../utils/documentNames';
import {joinCaption} from '../../../utils/text';
import DocumentMenuButton from './actions/DocumentMenuButton';
import DocumentDetail from './detail/DocumentDetail';
import {useJoinedWorkspace} from './useJoinedWorkspace';

export default function DocumentScreen({route, navigation}: RootScreenProps<'Document'>): ReactElement {
  const {documentId, section} = route.params;
  const document = getVisibleData(useDocument(documentId));
  const workspace = useJoinedWorkspace(document?.workspaceId);
  const folder = useFolderTree(workspace?.id).data?.findFolder(document?.folderId);
  const {baseName, extension} = splitDocumentName(document?.name ?? 'Document');
  return (
    <ScreenLayout
      isNarrow
      title={baseName}
      subtitle={joinCaption(extension.slice(1).toUpperCase(), folder?.parentId ? folder.name : workspace?.name)}
      actions={document && <DocumentMenuButton document={document} color="on-brand" onDeleted={navigation.goBack} />}>
      <DocumentDetail
        key={`${documentId}:${section}`}
        documentId={documentId}
        initialSection={section}
        onDeleted={navigation.goBack}
      />
    </ScreenLayout>
  );
}
