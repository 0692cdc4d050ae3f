import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {isAccessRefusal} from '../../../../api/ApiError';
import AttachmentImage from '../../../../components/previews/AttachmentImage';
import {useDocument} from '../../../../hooks/queries/documents';
import {NEEDS_CONNECTION_LABEL, useIsOnline} from '../../../../hooks/useIsOnline';
import {formatFileSize} from '../../../../utils/bytes';
import AttachmentCard from './AttachmentCard';
import {useOpenAttachment} from './useOpenAttachment';

export interface AttachedDocumentProps {
  documentId: string;
  onLongPress: (() => void) | undefined;
}

/** A message holds only the document's id, because not every member of the channel may read the document. */
export default function AttachedDocument({documentId, onLongPress}: AttachedDocumentProps): ReactElement {
  const openAttachment = useOpenAttachment();
  const {data: document, error} = useDocument(documentId);
  const placeholderCaption = useIsOnline() ? 'Tap to open' : NEEDS_CONNECTION_LABEL;
  if (isAccessRefusal(error)) {
    return <AttachmentCard name="Attachment unavailable" caption="It was deleted, or you do not have access." />;
  }
  const name = document?.name ?? 'Attachment';
  return (
    <Pressable
      role="button"
      aria-label={`Open ${name}`}
      onPress={() => openAttachment(documentId)}
      onLongPress={onLongPress}
      className="active:opacity-60">
      {document?.mimeType.startsWith('image/') ? (
        <AttachmentImage documentId={documentId} />
      ) : (
        <AttachmentCard name={name} caption={document ? formatFileSize(document.sizeBytes) : placeholderCaption} />
      )}
    </Pressable>
  );
}
