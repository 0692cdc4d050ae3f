import type {ReactElement} from 'react';
import type {UploadPayload} from '../../../../services/documents/uploads';
import type {OutboxEntry} from '../../../../stores/useOutboxStore';
import SendFailure from '../SendFailure';
import {useUploadFailure} from './useUploadFailure';

interface UploadFailureProps {
  entry: OutboxEntry<UploadPayload>;
}

export default function UploadFailure({entry}: UploadFailureProps): ReactElement {
  const {message, action} = useUploadFailure(entry);
  return <SendFailure message={message} action={action} />;
}
