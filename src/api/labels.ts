import type {Role} from './generated';

export const ROLE_LABELS: Record<Role, string> = {member: 'Member', manager: 'Manager', admin: 'Administrator'};
