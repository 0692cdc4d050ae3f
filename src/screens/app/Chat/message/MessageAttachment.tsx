import type {ReactElement} from 'react';
import ProgressBar from '../../../../components/primitives/ProgressBar';
import {useOutboxEntries} from '../../../../hooks/useOutboxEntries';
import {UPLOAD_KIND} from '../../../../services/documents/uploads';
import {useUploadProgressStore} from '../../../../stores/useUploadProgressStore';
import {formatFileSize} from '../../../../utils/bytes';
import AttachedDocument, {type AttachedDocumentProps} from './AttachedDocument';
import AttachmentCard from './AttachmentCard';

/** An attachment's queued upload, and afterwards the document that it became. */
export default function MessageAttachment({documentId, onLongPress}: AttachedDocumentProps): ReactElement {
  const upload = useOutboxEntries(UPLOAD_KIND).find(entry => entry.clientId === documentId);
  const fraction = useUploadProgressStore(state => state[documentId]);
  if (!upload) {
    return <AttachedDocument documentId={documentId} onLongPress={onLongPress} />;
  }
  const {fields, sizeBytes} = upload.payload;
  return (
    <AttachmentCard name={fields.name} caption={formatFileSize(sizeBytes)}>
      {fraction !== undefined && (
        <ProgressBar className="mt-1" fraction={fraction} label={`Upload of ${fields.name}`} />
      )}
    </AttachmentCard>
  );
}
