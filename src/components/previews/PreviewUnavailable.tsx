import type {ReactElement} from 'react';
import {useFileActions, type FileSelection} from '../documents/useFileActions';
import EmptyState from '../states/EmptyState';

export default function PreviewUnavailable({document, version}: FileSelection): ReactElement {
  const {download, isPending} = useFileActions({document, version});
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
      action={{...download, isLoading: isPending}}
    />
  );
}
