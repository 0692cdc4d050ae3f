import type {ManagedUser, Role} from '../../../../api/generated';
import {ROLE_LABELS} from '../../../../api/labels';
import type {StatusChipProps} from '../../../../components/primitives/StatusChip';
import type {Tone} from '../../../../components/primitives/tones';

const ROLE_TONES: Record<Role, Tone> = {member: 'neutral', manager: 'success', admin: 'accent'};

export function getRoleChip(role: Role): StatusChipProps {
  return {label: ROLE_LABELS[role], tone: ROLE_TONES[role]};
}

/** Undefined for an active user who has signed in. */
export function getUserStatusChip({active, deletionStatus, lastSeenAt}: ManagedUser): StatusChipProps | undefined {
  if (!active) {
    return {label: deletionStatus === 'erased' ? 'Erased' : 'Deactivated', tone: 'danger'};
  }
  return lastSeenAt ? undefined : {label: 'Invited', tone: 'warning'};
}
