import type {AuditAction, ExportAuditEntriesParams, UserReference} from '../../../../api/generated';
import {formatDay} from '../../../../utils/dates';
import {joinCaption} from '../../../../utils/text';
import {AUDIT_ACTION_STYLES} from './auditActions';

/** Plain dates, both inclusive. */
export interface DateRange {
  from?: string;
  to?: string;
}

export interface AuditFilter extends DateRange {
  actor?: UserReference;
  action?: AuditAction;
}

export function toAuditParams({actor, ...filter}: AuditFilter): ExportAuditEntriesParams {
  return {...filter, actorId: actor?.id};
}

function formatDateRange({from, to}: DateRange): string | undefined {
  if (from && to) {
    return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
  }
  return from ? `From: ${formatDay(from)}` : to && `To: ${formatDay(to)}`;
}

/** Empty when nothing is filtered. */
export function describeAuditFilter({actor, action, ...range}: AuditFilter): string {
  return joinCaption(actor?.name, action && AUDIT_ACTION_STYLES[action].label, formatDateRange(range));
}
