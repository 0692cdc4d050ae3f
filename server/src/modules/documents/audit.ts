import type {RequestContext} from '../../context.ts';
import type {AuditAction, AuditDetails} from '../audit/actions.ts';
import {recordAuditEntry} from '../audit/recordAuditEntry.ts';

export function recordDocumentAction(
  context: RequestContext,
  action: AuditAction,
  documentId: string,
  details?: AuditDetails,
): Promise<void> {
  return recordAuditEntry(context, {action, targetType: 'document', targetId: documentId, details});
}
