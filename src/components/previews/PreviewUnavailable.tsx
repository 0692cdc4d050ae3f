import type {ReactElement} from 'react';
import {useSaveFile, type FileSelection} from '../../hooks/useSaveFile';
import EmptyState from '../states/EmptyState';

export default function PreviewUnavailable({document, version}: FileSelection): ReactElement {
  const saveFile = useSaveFile();
  return (
    <EmptyState
      icon="file-hidden"
      tone="neutral"
      title="Preview unavailable"
      message={
        (version ?? document).previewStatus === 'unsupported'
          ? 'Download this file to open it in another app.'
          : 'This file may be password protected, damaged or too large to preview.'
      }
      action={{
        label: 'Download',
        icon: 'download',
        needsConnection: true,
        isLoading: saveFile.isPending,
        onPress: () => saveFile.mutate({document, version}),
      }}
    />
  );
}
