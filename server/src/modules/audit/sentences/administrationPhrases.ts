import type {AuditAction, AuditDetails} from '../actions.ts';
import {formatQuantity, formatRole, type NamedAuditEntry, type PhraseFormatter} from './nouns.ts';

function formatAllowListChange({rangeCount, addedCount, removedCount}: AuditDetails): string {
  return rangeCount
    ? `limited access to ${formatQuantity(rangeCount, 'network')} (${addedCount} added, ${removedCount} removed)`
    : 'cleared the IP allow list';
}

function formatImport(target: string, {targetType, details}: NamedAuditEntry): string {
  if (targetType === 'organisation') {
    return `imported ${formatQuantity(details.userCount, 'user')} from a file`;
  }
  const values = formatQuantity(details.pointCount, 'value');
  return targetType === 'api_key' ? `sent ${values} with ${target}` : `imported ${values} into ${target}`;
}

function formatRoleChange(target: string, {actorId, targetId, details}: NamedAuditEntry): string {
  const roleNoun = actorId === targetId ? 'their own role' : `the role of ${target}`;
  return `changed ${roleNoun} from ${formatRole(details.previousRole)} to ${formatRole(details.role)}`;
}

function formatRevocation(target: string, {actorId, details, targetName, relatedName}: NamedAuditEntry): string {
  if (actorId === details.userId) {
    return `revoked their own device “${targetName}”`;
  }
  return relatedName ? `revoked ${target} of ${relatedName}` : `revoked ${target}`;
}

export const ADMINISTRATION_PHRASES = {
  invitation: target => `invited ${target} again`,
  role_change: formatRoleChange,
  deactivation: target => `deactivated ${target}`,
  reactivation: target => `reactivated ${target}`,
  revocation: formatRevocation,
  erasure_request: () => 'asked for their personal data to be deleted',
  erasure_rejection: target => `declined the deletion request of ${target}`,
  erasure: () => "erased a user's personal data at their request",
  ip_allow_list_change: (_target, {details}) => formatAllowListChange(details),
  import: formatImport,
  export: (target, {targetType}) => `exported ${targetType === 'organisation' ? 'the audit log' : target}`,
} satisfies Partial<Record<AuditAction, PhraseFormatter>>;
