import type {ReactElement} from 'react';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import {getVisibleData} from '../../../components/states/queryData';
import {useDocument} from '../../../hooks/queries/documents';
import {useVersionDetails} from '../../../hooks/queries/previews';
import type {RootScreenProps} from '../../../types/navigation';
import {formatFileSize} from '../../../utils/bytes';
import {joinCaption} from '../../../utils/text';
import {toVersionFile} from '../../../utils/versionFiles';
import PreviewMenuButton from './PreviewMenuButton';
import PreviewPane from './PreviewPane';

export default function PreviewScreen({route}: RootScreenProps<'Preview'>): ReactElement {
  const {documentId, versionId} = route.params;
  const document = getVisibleData(useDocument(documentId));
  const version = useVersionDetails(documentId, versionId).data;
  const versionFile = document && (version || !versionId) ? toVersionFile(document, version) : undefined;
  return (
    <ScreenLayout
      title={document?.name ?? 'Preview'}
      subtitle={
        versionFile && joinCaption(version && `Version ${version.number}`, formatFileSize(versionFile.sizeBytes))
      }
      actions={document && versionFile && <PreviewMenuButton document={document} version={version} />}>
      <PreviewPane documentId={documentId} versionId={versionId} />
    </ScreenLayout>
  );
}
