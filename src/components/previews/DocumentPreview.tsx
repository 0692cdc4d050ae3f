import {useState, type ComponentType, type ReactElement} from 'react';
import type {Document, PreviewKind} from '../../api/generated';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOfflineItem} from '../../hooks/useOfflineStatus';
import {usePreviewFile} from '../../hooks/usePreviewFile';
import {toVersionFile, type VersionDetails} from '../../utils/versionFiles';
import QueryFallback from '../states/QueryFallback';
import PreviewNote from './PreviewNote';
import PreviewProgress from './PreviewProgress';
import PreviewUnavailable from './PreviewUnavailable';
import ImageViewer from './viewers/ImageViewer';
import PdfViewer from './viewers/PdfViewer';
import TableViewer from './viewers/TableViewer';
import TextViewer from './viewers/TextViewer';
import type {ViewerProps} from './viewers/viewerProps';

const VIEWERS: Record<PreviewKind, ComponentType<ViewerProps>> = {
  pdf: PdfViewer,
  image: ImageViewer,
  text: TextViewer,
  table: TableViewer,
};

interface DocumentPreviewProps extends Pick<ViewerProps, 'onExpand'> {
  document: Document;
  /** Defaults to the current version, or to the offline copy while the current version cannot be loaded. */
  version?: VersionDetails;
}

function ReadyPreview({document, version, onExpand}: DocumentPreviewProps): ReactElement {
  const requestedVersion = toVersionFile(document, version);
  const {file, error, downloadedFraction, retryLoad} = usePreviewFile(requestedVersion, version ? 'exact' : 'latest');
  const [isUnreadable, setIsUnreadable] = useState(false);
  if (!file) {
    const progress = <PreviewProgress title="Loading preview" fraction={downloadedFraction} />;
    const failedLoad = {data: undefined, error, refetch: async () => retryLoad()};
    return error ? <QueryFallback query={failedLoad} skeleton={progress} /> : progress;
  }
  if (isUnreadable || !file.version.previewKind) {
    return <PreviewUnavailable document={document} version={version} />;
  }
  const Viewer = VIEWERS[file.version.previewKind];
  return (
    <>
      {file.version.number < document.currentVersion && (
        <PreviewNote
          message={`This is version ${file.version.number}. The current version is ${document.currentVersion}.`}
        />
      )}
      <Viewer {...file} onExpand={onExpand} onUnreadable={() => setIsUnreadable(true)} />
    </>
  );
}

export default function DocumentPreview({document, version, onExpand}: DocumentPreviewProps): ReactElement {
  const isOnline = useIsOnline();
  const offlineVersion = useOfflineItem(document.id)?.version;
  const shownVersion = version ?? (!isOnline && document.previewStatus !== 'ready' ? offlineVersion : undefined);
  const {id, previewStatus} = toVersionFile(document, shownVersion);
  if (previewStatus === 'pending') {
    const message = isOnline ? 'It will appear here in a moment.' : 'It will appear here when you reconnect.';
    return <PreviewProgress title="Preparing preview" message={message} />;
  }
  if (previewStatus !== 'ready') {
    return <PreviewUnavailable document={document} version={shownVersion} />;
  }
  return <ReadyPreview key={id} document={document} version={shownVersion} onExpand={onExpand} />;
}
