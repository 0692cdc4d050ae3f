import type {ReactElement} from 'react';
import FailureActions from '../../../components/records/FailureActions';
import type {UploadPayload} from '../../../services/documents/uploads';
import type {OutboxEntry} from '../../../stores/useOutboxStore';
import {useUploadFailure} from '../Documents/upload/useUploadFailure';

interface UploadFailureActionsProps {
  entry: OutboxEntry<UploadPayload>;
  onDiscard: () => void;
}

/** A retry cannot resolve a conflict in a folder, so an upload with a `folderId` has actions of its own. */
export default function UploadFailureActions({entry, onDiscard}: UploadFailureActionsProps): ReactElement {
  const {message, action} = useUploadFailure(entry);
  return <FailureActions entry={entry} message={message} action={action} onDiscard={onDiscard} />;
}
