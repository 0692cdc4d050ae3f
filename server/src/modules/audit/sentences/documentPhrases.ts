import type {AuditAction} from '../actions.ts';
import {formatPrincipal, formatRelatedClause, type NamedAuditEntry, type PhraseFormatter} from './nouns.ts';

function formatVersion(target: string, {details}: NamedAuditEntry): string {
  return details.versionNumber ? `version ${details.versionNumber} of ${target}` : target;
}

function formatView(target: string, entry: NamedAuditEntry): string {
  const version = formatVersion(target, entry);
  return entry.details.viewedAt ? `viewed a saved copy of ${version}` : `viewed ${version}`;
}

function formatShare(target: string, entry: NamedAuditEntry): string {
  if (entry.details.attachmentId) {
    return `attached a copy of ${target} to a purchase order`;
  }
  return entry.details.isCopy
    ? `sent a copy of ${target} outside Portico`
    : `shared ${target} with ${formatPrincipal(entry)}`;
}

function formatPermissionChange(target: string, entry: NamedAuditEntry): string {
  const {level, defaultLevel, isRemoval} = entry.details;
  if (isRemoval) {
    return `removed the access of ${formatPrincipal(entry)} to ${target}`;
  }
  if (level) {
    return `let ${formatPrincipal(entry)} ${level} ${target}`;
  }
  return defaultLevel ? `let members ${defaultLevel} new documents in ${target}` : `changed who can see ${target}`;
}

export const DOCUMENT_PHRASES = {
  view: formatView,
  upload: (target, entry) => `uploaded ${entry.details.versionNumber === 1 ? target : formatVersion(target, entry)}`,
  download: (target, entry) => `downloaded ${formatVersion(target, entry)}`,
  share: formatShare,
  comment: (target, {details}) => (details.isRemoval ? `deleted a comment on ${target}` : `commented on ${target}`),
  permission_change: formatPermissionChange,
  version_restore: (target, {details}) => `restored version ${details.sourceVersionNumber} of ${target}`,
  move: (target, entry) => `moved ${target}${formatRelatedClause('to', entry)}`,
  restore: target => `restored ${target}`,
  purge: target => `permanently deleted ${target}`,
} satisfies Partial<Record<AuditAction, PhraseFormatter>>;
