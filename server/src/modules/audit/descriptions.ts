import type {AuditEntry} from './schemas.ts';

export interface NamedAuditEntry extends Omit<AuditEntry, 'description'> {
  sequence: number;
  relatedUserName: string | null;
}

export function describeAuditEntry(entry: NamedAuditEntry): string {
  return entry.action;
}
