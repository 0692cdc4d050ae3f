import type {Role} from '../../../db/schema/accounts.ts';
import type {AuditTargetType} from '../actions.ts';
import type {AuditEntry} from '../schemas.ts';

export interface NamedAuditEntry extends Omit<AuditEntry, 'description'> {
  /** The name of the user, workspace, folder, channel or dashboard that `details` refers to. */
  relatedName: string | null;
}

/** Returns what follows the subject of the sentence. `target` is the formatted target. */
export type PhraseFormatter = (target: string, entry: NamedAuditEntry) => string;

/** `prefix` precedes the target's name. `unnamed` stands for a target that no longer exists. */
const TARGET_NOUNS: Record<Exclude<AuditTargetType, 'organisation' | 'user'>, {prefix: string; unnamed: string}> = {
  device: {prefix: 'the device', unnamed: 'a device'},
  workspace: {prefix: 'the workspace', unnamed: 'a workspace'},
  folder: {prefix: 'the folder', unnamed: 'a folder'},
  document: {prefix: '', unnamed: 'a document'},
  channel: {prefix: 'the channel', unnamed: 'a direct conversation'},
  message: {prefix: '', unnamed: 'a message'},
  task: {prefix: 'the task', unnamed: 'a task'},
  event: {prefix: 'the event', unnamed: 'an event'},
  purchase_order: {prefix: 'the order', unnamed: 'a purchase order'},
  dashboard: {prefix: 'the dashboard', unnamed: 'a dashboard'},
  widget: {prefix: 'the widget', unnamed: 'a widget'},
  metric: {prefix: 'the metric', unnamed: 'a metric'},
  api_key: {prefix: 'the API key', unnamed: 'an API key'},
};

const ROLE_NOUNS: Record<Role, string> = {member: 'member', manager: 'manager', admin: 'administrator'};

export function formatTarget({targetType, targetName}: NamedAuditEntry): string {
  if (targetType === 'organisation') {
    return 'the organisation';
  }
  if (targetType === 'user') {
    return targetName ?? 'a user';
  }
  const {prefix, unnamed} = TARGET_NOUNS[targetType];
  return targetName ? `${prefix} “${targetName}”`.trimStart() : unnamed;
}

export function formatRole(role: unknown): string {
  return ROLE_NOUNS[role as Role] ?? 'user';
}

/** Names whom a document was granted to or shared with. */
export function formatPrincipal({details, relatedName}: NamedAuditEntry): string {
  if (details.principalType === 'role') {
    return `every ${formatRole(details.principalId)}`;
  }
  return details.principalType === 'workspace' ? `everyone in “${relatedName}”` : (relatedName ?? 'a colleague');
}

/** Returns a trailing clause such as ` to “Reports”`, or nothing when there is no related name. */
export function formatRelatedClause(preposition: string, {relatedName}: NamedAuditEntry): string {
  return relatedName ? ` ${preposition} “${relatedName}”` : '';
}

export function formatQuantity(count: unknown, noun: string): string {
  return `${Number(count ?? 0).toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
