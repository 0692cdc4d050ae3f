import type {ReactElement} from 'react';
import ScrollContent from '../../../components/layout/ScrollContent';
import PreviewCard from '../../../components/previews/PreviewCard';
import QueryView from '../../../components/states/QueryView';
import {useDocument} from '../../../hooks/queries/documents';

interface DocumentDetailProps {
  documentId: string;
}

export default function DocumentDetail({documentId}: DocumentDetailProps): ReactElement {
  return (
    <QueryView query={useDocument(documentId)}>
      {document => (
        <ScrollContent>
          <PreviewCard document={document} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
