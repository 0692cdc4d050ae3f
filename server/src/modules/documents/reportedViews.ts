import {and, eq, exists, inArray, or} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {applyChangeOnce} from '../../db/applyChangeOnce.ts';
import {auditEntries} from '../../db/schema/audit.ts';
import {documents, documentVersions} from '../../db/schema/documents.ts';
import {createNotFoundError} from '../../http/ApiError.ts';
import {isDocumentReadableBy} from './access.ts';
import {recordDocumentAction} from './audit.ts';
import type {ViewReport} from './schemas.ts';

/** A copy can be viewed offline after its access was withdrawn, so having fetched the document earlier is enough. */
async function getViewedVersionNumber(
  {db, user}: RequestContext,
  documentId: string,
  versionId: string,
): Promise<number> {
  const earlierFetches = db
    .select({id: auditEntries.id})
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.targetId, documentId),
        eq(auditEntries.actorId, user.id),
        inArray(auditEntries.action, ['view', 'download']),
      ),
    );
  const [version] = await db
    .select({number: documentVersions.number})
    .from(documentVersions)
    .innerJoin(documents, eq(documents.id, documentVersions.documentId))
    .where(
      and(
        eq(documentVersions.id, versionId),
        eq(documents.id, documentId),
        or(isDocumentReadableBy(user), exists(earlierFetches)),
      ),
    );
  if (!version) {
    throw createNotFoundError('version', versionId);
  }
  return version.number;
}

export async function recordReportedView(
  context: RequestContext,
  documentId: string,
  {clientId, versionId, viewedAt}: ViewReport,
): Promise<void> {
  await applyChangeOnce(context, clientId, async transaction => {
    const versionNumber = await getViewedVersionNumber(transaction, documentId, versionId);
    // The entry's own time is the server's, because a device's clock cannot be trusted.
    await recordDocumentAction(transaction, 'view', documentId, {versionNumber, viewedAt: viewedAt.toISOString()});
  });
}
