import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import RowGroup from '../../../../components/primitives/RowGroup';
import {useOutboxEntries} from '../../../../hooks/useOutboxEntries';
import {matchesDocument, UPLOAD_KIND} from '../../../../services/documents/uploads';
import UploadRow from './UploadRow';

interface VersionUploadsProps {
  document: Document;
}

/** The queued uploads that will become versions of `document`. */
export default function VersionUploads({document}: VersionUploadsProps): ReactElement | null {
  const entries = useOutboxEntries(UPLOAD_KIND, ({fields}) => matchesDocument(fields, document));
  if (entries.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {entries.map(entry => (
        <UploadRow key={entry.clientId} entry={entry} />
      ))}
    </RowGroup>
  );
}
