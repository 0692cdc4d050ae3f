import {buffer} from 'node:stream/consumers';
import type {RequestContext} from '../../../context.ts';
import {filterInBatches} from '../../../csv/batches.ts';
import {readCsvRows} from '../../../csv/readCsv.ts';
import {getFirstRow} from '../../../db/queries.ts';
import type {MetricRow} from '../../../db/schema/metrics.ts';
import {runTransaction} from '../../../db/transaction.ts';
import {createFieldError} from '../../../http/ApiError.ts';
import type {MultipartUpload} from '../../../http/multipart.ts';
import {recordAuditEntry} from '../../audit/recordAuditEntry.ts';
import {toLocalTime} from '../timeZones.ts';
import {writePoints} from '../writePoints.ts';
import {AmbiguityError} from './AmbiguityError.ts';
import {isSkippedRow, readPoints, type RowPoint} from './readPoints.ts';
import type {ImportFields, ImportResult} from './schemas.ts';
import {selectColumns} from './selectColumns.ts';
import {toTable} from './table.ts';

const MAX_IMPORT_POINT_COUNT = 200_000;
// The parameters of one statement are serialised without a pause.
const WRITE_BATCH_SIZE = 20_000;
const PREVIEW_ROW_COUNT = 10;

async function readFile(
  content: Buffer,
  fields: ImportFields,
  timeZone: string,
): Promise<{points: RowPoint[]; result: ImportResult}> {
  const table = toTable(await readCsvRows(content));
  const selection = selectColumns(table, fields);
  const rows = await filterInBatches(table.rows, row => !isSkippedRow(row, selection));
  if (rows.length > MAX_IMPORT_POINT_COUNT) {
    const limit = MAX_IMPORT_POINT_COUNT.toLocaleString('en');
    throw createFieldError('file', `The file has more than ${limit} values. Split it into smaller files.`);
  }
  const points = await readPoints({...table, rows}, selection, fields, timeZone);
  const preview = {
    columnNames: table.columns.map(column => column.name),
    dateColumn: selection.dateColumn.name,
    valueColumn: selection.valueColumn.name,
    labelColumn: selection.labelColumn?.name ?? null,
    rows: points
      .slice(0, PREVIEW_ROW_COUNT)
      .map(point => ({...point, ...toLocalTime(point, timeZone), label: point.label || null})),
  };
  return {points, result: {importedCount: points.length, skippedCount: table.rows.length - rows.length, preview}};
}

function savePoints(context: RequestContext, points: RowPoint[]): Promise<void> {
  return runTransaction(context, async transaction => {
    let metrics: MetricRow[] = [];
    for (let offset = 0; offset < points.length; offset += WRITE_BATCH_SIZE) {
      metrics = await writePoints(
        transaction,
        context.organisation.id,
        points.slice(offset, offset + WRITE_BATCH_SIZE),
      );
    }
    const metric = getFirstRow(metrics);
    const details = {pointCount: points.length};
    await recordAuditEntry(transaction, {action: 'import', targetType: 'metric', targetId: metric.id, details});
  });
}

export async function importPoints(
  context: RequestContext,
  {fields, content}: MultipartUpload<ImportFields>,
): Promise<ImportResult> {
  try {
    const {points, result} = await readFile(await buffer(content), fields, context.organisation.timeZone);
    if (!fields.dryRun && points.length > 0) {
      await savePoints(context, points);
    }
    return result;
  } catch (error) {
    if (fields.dryRun && error instanceof AmbiguityError) {
      return {importedCount: 0, skippedCount: 0, question: error.question};
    }
    throw error;
  }
}
