import type {Permission, PermissionLevel, Role} from '../../../../api/generated';
import {ROLE_LABELS} from '../../../../api/labels';
import type {StatusChipProps} from '../../../../components/primitives/StatusChip';

export type NamedPrincipal = Pick<Permission, 'principalType' | 'principalId' | 'principalName'>;
type PrincipalName = Omit<NamedPrincipal, 'principalId'>;

export const PRINCIPAL_ICONS = {
  user: 'account-outline',
  workspace: 'account-group-outline',
  role: 'badge-account-outline',
} as const;

export const LEVEL_LABELS: Record<PermissionLevel, string> = {view: 'Can view', edit: 'Can edit', manage: 'Can manage'};

export const LEVEL_CHIPS: Record<PermissionLevel, StatusChipProps> = {
  view: {label: LEVEL_LABELS.view, tone: 'neutral'},
  edit: {label: LEVEL_LABELS.edit, tone: 'accent'},
  manage: {label: LEVEL_LABELS.manage, tone: 'success'},
};

export const LEVEL_CAPTIONS: Record<PermissionLevel, string> = {
  view: 'Preview, download, keep offline and comment',
  edit: 'Also add versions, rename, move and share',
  manage: 'Also delete. Managers and administrators also set permissions',
};

/** Names a principal in the middle of a sentence. */
export function formatPrincipal({principalType, principalName}: PrincipalName): string {
  switch (principalType) {
    case 'user':
      return principalName;
    case 'workspace':
      return `everyone in ${principalName}`;
    case 'role':
      return `all ${ROLE_LABELS[principalName as Role].toLowerCase()}s in the organisation`;
  }
}

export function formatPrincipalTitle(principal: PrincipalName): string {
  const text = formatPrincipal(principal);
  return principal.principalType === 'user' ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatAccessReason(principal: PrincipalName): string {
  return principal.principalType === 'user' ? 'Given to them directly' : `Given to ${formatPrincipal(principal)}`;
}
