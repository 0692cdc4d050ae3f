import type {ReactElement} from 'react';
import type {Document, PreviewStatus} from '../../api/generated';
import {useSaveOfflineCopy} from '../../hooks/queries/offlineCopies';
import {useOfflineItem, useOfflineStatus} from '../../hooks/useOfflineStatus';
import IconDisc from '../primitives/IconDisc';
import ListRow from '../primitives/ListRow';
import RowGroup from '../primitives/RowGroup';
import SwitchRow from '../primitives/SwitchRow';
import OfflineSaveProgress from './OfflineSaveProgress';
import {useOfflineCopyRemoval} from './useOfflineCopyRemoval';

const PREVIEW_CAPTIONS: Record<PreviewStatus, string> = {
  ready: 'Read it without a connection',
  pending: 'Available once the preview is ready',
  failed: 'Only for files with a preview',
  unsupported: 'Only for files with a preview',
};

interface KeepOfflineCardProps {
  document: Document;
}

export default function KeepOfflineCard({document}: KeepOfflineCardProps): ReactElement {
  const item = useOfflineItem(document.id);
  const status = useOfflineStatus(document);
  const {mutate: saveCopy} = useSaveOfflineCopy();
  const removeCopy = useOfflineCopyRemoval(document.id);
  const isKept = status !== 'none';
  const hasPreview = document.previewStatus === 'ready';
  const caption = item ? `Version ${item.version.number} is on this device` : PREVIEW_CAPTIONS[document.previewStatus];
  return (
    <RowGroup>
      <SwitchRow
        title="Keep offline"
        caption={status === 'saving' ? undefined : caption}
        leading={<IconDisc icon="cloud-download-outline" tone={isKept ? 'success' : 'accent'} />}
        value={isKept}
        isDisabled={!isKept && !hasPreview}
        needsConnection={!isKept && hasPreview}
        onChange={shouldKeep => (shouldKeep ? saveCopy(document) : removeCopy())}>
        <OfflineSaveProgress documentId={document.id} />
      </SwitchRow>
      {status === 'outdated' && (
        <ListRow
          title="Newer version available"
          caption={
            hasPreview ? `Update to version ${document.currentVersion}` : PREVIEW_CAPTIONS[document.previewStatus]
          }
          leading={<IconDisc icon="update" tone="warning" />}
          hasChevron
          isDisabled={!hasPreview}
          needsConnection
          onPress={() => saveCopy(document)}
        />
      )}
    </RowGroup>
  );
}
