import type {PreviewFile} from '../../../services/offline/previewLoader';

export interface ViewerProps extends PreviewFile {
  /** Makes the viewer a thumbnail, without scrolling or zoom, that calls this on a tap. */
  onExpand?: () => void;
  onUnreadable: () => void;
}
