import {DateTime} from 'luxon';
import type {AuditAction} from '../actions.ts';
import {formatQuantity, formatRelatedClause, formatRole, type NamedAuditEntry, type PhraseFormatter} from './nouns.ts';

function formatCreation(target: string, entry: NamedAuditEntry): string {
  switch (entry.targetType) {
    case 'user':
      return entry.actorId === entry.targetId
        ? 'joined through single sign-on'
        : `added ${target} as ${formatRole(entry.details.role)}`;
    case 'purchase_order':
      return `raised ${target}`;
    case 'widget':
      return `added ${target}${formatRelatedClause('to', entry)}`;
    default:
      return `created ${target}`;
  }
}

function formatUpdate(target: string, {details}: NamedAuditEntry): string {
  const {field, timeZone, mfaRequired, pointCount} = details;
  if (field === 'email') {
    return `changed the e-mail address of ${target}`;
  }
  if (timeZone) {
    return `changed the time zone to ${String(timeZone).replaceAll('_', ' ')}`;
  }
  if (mfaRequired !== undefined) {
    return `turned ${mfaRequired ? 'on' : 'off'} verification codes at sign-in`;
  }
  return pointCount ? `entered ${formatQuantity(pointCount, 'value')} for ${target}` : `edited ${target}`;
}

function formatDeletion(target: string, entry: NamedAuditEntry): string {
  const {startDate, ts} = entry.details;
  if (startDate) {
    return `cancelled ${target} on ${DateTime.fromISO(String(startDate), {locale: 'en'}).toFormat('d MMM yyyy')}`;
  }
  if (entry.targetType === 'event') {
    return `cancelled ${target}`;
  }
  return ts ? `deleted a value of ${target}` : `deleted ${target}${formatRelatedClause('in', entry)}`;
}

export const GENERAL_PHRASES = {
  creation: formatCreation,
  update: formatUpdate,
  rename: target => `renamed ${target}`,
  deletion: formatDeletion,
  member_addition: (target, {relatedName}) => `added ${relatedName} to ${target}`,
  member_removal: (target, {actorId, details, relatedName}) =>
    actorId === details.userId ? `left ${target}` : `removed ${relatedName} from ${target}`,
  approval: (target, {details}) => `${details.status === 'rejected' ? 'rejected' : 'approved'} ${target}`,
  reassignment: (target, {relatedName}) => `reassigned ${target} to ${relatedName}`,
} satisfies Partial<Record<AuditAction, PhraseFormatter>>;
