import {eq} from 'drizzle-orm';
import type {RequestContext} from '../../context.ts';
import {apiKeys} from '../../db/schema/metrics.ts';
import {runTransaction} from '../../db/transaction.ts';
import {createFieldErrors} from '../../http/ApiError.ts';
import {insertAuditEntry, recordAuditEntry} from '../audit/recordAuditEntry.ts';
import type {ApiKeyContext} from './apiKeys.ts';
import type {NewMetricPoint} from './schemas.ts';
import {createTimeParser} from './timeZones.ts';
import {findDuplicatePoints, writePoints, type Point} from './writePoints.ts';

const MAX_REPORTED_DUPLICATE_COUNT = 100;

function toDistinctPoints(newPoints: NewMetricPoint[], timeZone: string): Point[] {
  const parseTime = createTimeParser(timeZone);
  const points = newPoints.map((point, index) => ({...point, ...parseTime(point.ts), label: point.label ?? '', index}));
  const duplicates = findDuplicatePoints(points).slice(0, MAX_REPORTED_DUPLICATE_COUNT);
  if (duplicates.length > 0) {
    throw createFieldErrors(
      duplicates.map(({duplicate, original}) => [
        `points.${duplicate.index}`,
        `has the same metricKey, ts and label as points.${original.index}`,
      ]),
    );
  }
  return points;
}

export async function ingestPointsAsUser(context: RequestContext, newPoints: NewMetricPoint[]): Promise<void> {
  const points = toDistinctPoints(newPoints, context.organisation.timeZone);
  await runTransaction(context, async transaction => {
    for (const metric of await writePoints(transaction, context.organisation.id, points)) {
      const details = {pointCount: points.filter(point => point.metricKey === metric.key).length};
      await recordAuditEntry(transaction, {action: 'update', targetType: 'metric', targetId: metric.id, details});
    }
  });
}

export async function ingestPointsWithApiKey(context: ApiKeyContext, newPoints: NewMetricPoint[]): Promise<void> {
  const {organisation, apiKeyId, ip, clock} = context;
  const points = toDistinctPoints(newPoints, organisation.timeZone);
  await runTransaction(context, async transaction => {
    await writePoints(transaction, organisation.id, points);
    await insertAuditEntry(transaction, {
      orgId: organisation.id,
      ip,
      action: 'import',
      targetType: 'api_key',
      targetId: apiKeyId,
      details: {pointCount: points.length},
    });
    await transaction.db.update(apiKeys).set({lastUsedAt: clock.now()}).where(eq(apiKeys.id, apiKeyId));
  });
}
