import type {Document} from '../../api/generated';
import {formatFileSize} from '../../utils/bytes';
import {formatDay} from '../../utils/dates';
import {joinCaption} from '../../utils/text';

export function formatDocumentCaption({currentVersion, sizeBytes, updatedAt}: Document): string {
  return joinCaption(`Version ${currentVersion}`, formatFileSize(sizeBytes), formatDay(updatedAt));
}
