import {useState} from 'react';
import type {Document} from '../../../../api/generated';
import {matchesDocument, UPLOAD_KIND, type UploadFields} from '../../../../services/documents/uploads';
import {listOutboxEntries} from '../../../../services/outbox/entries';

/** The queued uploads that will become versions of `document` before a new one. `currentVersion` is 0 for a new name. */
export function usePrecedingUploads(document: Pick<Document, 'folderId' | 'name' | 'currentVersion'>): UploadFields[] {
  // The outbox is read once, so that a sheet does not count its own upload while it closes.
  const [entries] = useState(() => listOutboxEntries(UPLOAD_KIND).filter(entry => entry.status === 'pending'));
  return entries
    .map(entry => entry.payload.fields)
    .filter(fields => matchesDocument(fields, document) && fields.baseVersion === document.currentVersion);
}
