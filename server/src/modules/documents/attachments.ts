import type {RequestContext} from '../../context.ts';
import {getFirstRow} from '../../db/queries.ts';
import {documents} from '../../db/schema/documents.ts';
import {recordDocumentAction} from './audit.ts';
import {insertCurrentVersion} from './insertVersion.ts';
import {toNameKey} from './names.ts';
import {getDocument} from './queries.ts';
import {getReadableVersion} from './versions.ts';

/**
 * Returns the id of an attachment that the caller owns and that holds the document's current version.
 * The caller's own attachment needs no copy. Throws `not_found` unless the caller can read the document.
 */
export async function copyAsAttachment(transaction: RequestContext, documentId: string): Promise<string> {
  const {db, user, clock} = transaction;
  const {folderId, ownerId, name, mimeType, currentVersionId} = await getDocument(transaction, documentId);
  if (folderId === null && ownerId === user.id) {
    return documentId;
  }
  const version = await getReadableVersion(transaction, currentVersionId);
  const attachment = getFirstRow(
    await db
      .insert(documents)
      .values({
        orgId: user.orgId,
        name,
        nameKey: toNameKey(name),
        mimeType,
        currentVersion: 1,
        ownerId: user.id,
        updatedAt: clock.now(),
      })
      .returning(),
  );
  await insertCurrentVersion(transaction, attachment, version);
  await recordDocumentAction(transaction, 'share', documentId, {
    isCopy: true,
    versionNumber: version.number,
    attachmentId: attachment.id,
  });
  return attachment.id;
}
