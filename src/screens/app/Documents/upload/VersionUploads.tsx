import type {ReactElement} from 'react';
import type {Document} from '../../../../api/generated';
import RowGroup from '../../../../components/primitives/RowGroup';
import {useOutboxEntries} from '../../../../hooks/useOutboxEntries';
import {UPLOAD_KIND} from '../../../../services/documents/uploads';
import {toNameKey} from '../../../../utils/documentNames';
import UploadRow from './UploadRow';

interface VersionUploadsProps {
  document: Document;
}

/** The queued uploads that will become versions of `document`. */
export default function VersionUploads({document}: VersionUploadsProps): ReactElement | null {
  const entries = useOutboxEntries(
    UPLOAD_KIND,
    ({fields}) => fields.folderId === document.folderId && toNameKey(fields.name) === toNameKey(document.name),
  );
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
