import type {Response} from 'express';
import type {RequestContext} from '../../context.ts';
import {BYTE_ORDER_MARK, formatCsvRows} from '../../csv/formatCsv.ts';
import {pipeToResponse} from '../../http/sendFile.ts';
import {listAuditEntries} from './queries.ts';
import {recordAuditEntry} from './recordAuditEntry.ts';
import type {AuditEntry, AuditFilter} from './schemas.ts';

const BATCH_SIZE = 1000;

const CELL_GETTERS: Record<string, (entry: AuditEntry) => string | null> = {
  'Time (UTC)': entry => entry.at.toISOString(),
  Description: entry => entry.description,
  User: entry => entry.actorName,
  'User e-mail': entry => entry.actorEmail,
  Action: entry => entry.action,
  'Target type': entry => entry.targetType,
  Target: entry => entry.targetName,
  'IP address': entry => entry.ip,
  Device: entry => entry.deviceModel,
  Details: entry => JSON.stringify(entry.details),
  'User ID': entry => entry.actorId,
  'Target ID': entry => entry.targetId,
  'Device ID': entry => entry.deviceId,
  'Entry ID': entry => entry.id,
};

/** Reads one batch at a time, so a slow download holds neither a connection nor more than a batch in memory. */
async function* generateCsv(context: RequestContext, filter: AuditFilter): AsyncIterable<string> {
  yield BYTE_ORDER_MARK + formatCsvRows([Object.keys(CELL_GETTERS)]);
  const cellGetters = Object.values(CELL_GETTERS);
  let cursor: string | undefined;
  do {
    const {items, nextCursor} = await listAuditEntries(context, {...filter, cursor, limit: BATCH_SIZE});
    yield formatCsvRows(items.map(entry => cellGetters.map(getCell => getCell(entry))));
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export async function exportAuditEntries(
  context: RequestContext,
  filter: AuditFilter,
  response: Response,
): Promise<void> {
  await recordAuditEntry(context, {action: 'export', targetType: 'organisation', targetId: context.user.orgId});
  await pipeToResponse(generateCsv(context, filter), response.attachment('audit-log.csv'));
}
