import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import {useDocument} from '../../../hooks/queries/documents';
import type {RootScreenProps} from '../../../types/navigation';
import DocumentDetail from './DocumentDetail';

export default function DocumentScreen({route}: RootScreenProps<'Document'>): ReactElement {
  const {documentId} = route.params;
  return (
    <ScreenLayout title={useDocument(documentId).data?.name ?? 'Document'}>
      <DocumentDetail documentId={documentId} />
    </ScreenLayout>
  );
}
