import {and, eq, gte, inArray} from 'drizzle-orm';
import {DateTime} from 'luxon';
import type {Dependencies} from '../src/context.ts';
import {getFirstRow} from '../src/db/queries.ts';
import {organisations} from '../src/db/schema/accounts.ts';
import {metricPoints, metrics} from '../src/db/schema/metrics.ts';
import {runTransaction} from '../src/db/transaction.ts';
import {removePoints, writePoints} from '../src/modules/metrics/writePoints.ts';
import {createDailyPoints, listPastDays} from './demo/metrics.ts';
import {BUSY_DOMAIN} from './demo/organisations.ts';

const FEED_INTERVAL_MS = 8000;
// Fills the days on which the development server was not running.
const BACKFILL_DAY_COUNT = 90;
// Marks the feed's own points, so that it never replaces one that a user entered.
const LIVE_POINT_MILLISECOND = 777;

/** Writes the last `dayCount` days, and replaces each series' provisional point for today with a revised one. */
async function feedMetrics(transaction: Dependencies, dayCount: number): Promise<void> {
  const {db, clock} = transaction;
  const organisation = getFirstRow(await db.select().from(organisations).where(eq(organisations.domain, BUSY_DOMAIN)));
  const now = DateTime.fromJSDate(clock.now(), {zone: organisation.timeZone});
  const ts = now.set({millisecond: LIVE_POINT_MILLISECOND}).toJSDate();
  const livePoints = createDailyPoints(now.startOf('day'), (Math.random() - 0.5) / 3).map(point => ({
    ...point,
    ts,
    plainDate: undefined,
  }));
  const recentPoints = await db
    .select({metricKey: metrics.key, ts: metricPoints.ts, label: metricPoints.label})
    .from(metrics)
    .innerJoin(metricPoints, eq(metricPoints.metricId, metrics.id))
    .where(
      and(
        eq(metrics.orgId, organisation.id),
        inArray(
          metrics.key,
          livePoints.map(point => point.metricKey),
        ),
        gte(metricPoints.ts, now.startOf('day').minus({days: dayCount}).toJSDate()),
      ),
    );
  const outdatedPoints = recentPoints.filter(point => point.ts.getMilliseconds() === LIVE_POINT_MILLISECOND);
  const pastPoints = listPastDays(now, dayCount).flatMap(day => createDailyPoints(day));
  await removePoints(transaction, organisation.id, outdatedPoints);
  await writePoints(transaction, organisation.id, [...pastPoints, ...livePoints]);
}

/** Keeps the demo dashboards moving. */
export function startMetricFeed(dependencies: Dependencies): void {
  const runFeed = (dayCount: number): Promise<void> =>
    runTransaction(dependencies, transaction => feedMetrics(transaction, dayCount)).catch(error =>
      dependencies.logger.warn({error}, 'demo metric feed failed'),
    );
  void runFeed(BACKFILL_DAY_COUNT);
  setInterval(() => runFeed(1), FEED_INTERVAL_MS).unref();
}
