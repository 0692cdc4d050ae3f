import type {Grant, PermissionLevel} from '../api/generated';

export type Principal = Omit<Grant, 'level'>;

export interface GrantChange {
  principals: Principal[];
  /** Null removes the principals' grants. */
  level: PermissionLevel | null;
}

export function applyGrantChange(grants: Grant[], {principals, level}: GrantChange): Grant[] {
  const changedIds = principals.map(principal => principal.principalId);
  const otherGrants = grants.filter(grant => !changedIds.includes(grant.principalId));
  return level ? [...otherGrants, ...principals.map(principal => ({...principal, level}))] : otherGrants;
}

export function hasManageGrant(grants: Grant[], principalIds: string[]): boolean {
  return grants.some(grant => grant.level === 'manage' && principalIds.includes(grant.principalId));
}
