import type {ReactElement} from 'react';
import DocumentPreview from '../../../components/previews/DocumentPreview';
import PreviewProgress from '../../../components/previews/PreviewProgress';
import QueryView from '../../../components/states/QueryView';
import {useDocument} from '../../../hooks/queries/documents';
import {useVersionDetails} from '../../../hooks/queries/previews';
import type {PreviewStackParams} from '../../../types/navigation/previews';

const SKELETON = <PreviewProgress title="Loading preview" />;

export default function PreviewPane({documentId, versionId}: PreviewStackParams['Preview']): ReactElement {
  const documentQuery = useDocument(documentId);
  const versionQuery = useVersionDetails(documentId, versionId);
  return (
    <QueryView query={documentQuery} skeleton={SKELETON}>
      {document =>
        versionId ? (
          <QueryView query={versionQuery} skeleton={SKELETON}>
            {version => <DocumentPreview document={document} version={version} />}
          </QueryView>
        ) : (
          <DocumentPreview document={document} />
        )
      }
    </QueryView>
  );
}
