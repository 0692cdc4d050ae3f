import {recordDocumentView} from '../../api/generated';
import type {VersionFile} from '../../utils/versionFiles';
import type {Outbox} from '../outbox/outbox';
import {defineOutboxKind} from '../outbox/types';

const VIEW_KIND = defineOutboxKind<{documentId: string; versionId: string}>('document_view');

/** Returns a function that reports a view of a local copy, which the server cannot audit by itself. */
export function createViewRecorder(outbox: Outbox): (version: VersionFile) => void {
  outbox.registerHandler(VIEW_KIND, {
    sendEntry: ({clientId, createdAt, payload: {documentId, versionId}}) =>
      recordDocumentView(documentId, {clientId, versionId, viewedAt: createdAt}),
  });
  return ({id, documentId}) => {
    outbox.enqueueEntry(VIEW_KIND, {queueKey: 'document-views', payload: {documentId, versionId: id}});
  };
}
