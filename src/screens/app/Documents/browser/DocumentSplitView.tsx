import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import type {Document} from '../../../../api/generated';
import SplitLayout from '../../../../components/layout/SplitLayout';
import NoSelectionState from '../../../../components/states/NoSelectionState';
import {useDetailSelection} from '../../../../hooks/useDetailSelection';
import DocumentDetail from '../detail/DocumentDetail';
import DocumentRow from './DocumentRow';

/** `location` names the document's folder, in a list that spans several. */
export type DocumentRenderer = (document: Document, location?: string) => ReactElement;

interface DocumentSplitViewProps {
  children: (renderDocument: DocumentRenderer) => ReactNode;
}

/** A list whose rows open their document: beside the list on a tablet, and as a screen on a phone. */
export default function DocumentSplitView({children}: DocumentSplitViewProps): ReactElement {
  const navigation = useNavigation();
  const {
    selection: selectedId,
    openDetail,
    clearSelection,
  } = useDetailSelection(documentId => navigation.navigate('Document', {documentId}));

  const renderDocument: DocumentRenderer = (document, location) => (
    <DocumentRow
      document={document}
      location={location}
      isSelected={document.id === selectedId}
      onPress={() => openDetail(document.id)}
      onDeleted={document.id === selectedId ? clearSelection : undefined}
    />
  );

  return (
    <SplitLayout
      detail={
        selectedId ? (
          <DocumentDetail key={selectedId} documentId={selectedId} hasTitle onDeleted={clearSelection} />
        ) : (
          <NoSelectionState icon="file-document-outline" noun="document" />
        )
      }>
      {children(renderDocument)}
    </SplitLayout>
  );
}
