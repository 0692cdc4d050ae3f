import {eq} from 'drizzle-orm';
import type {Dependencies} from '../../src/context.ts';
import {organisations} from '../../src/db/schema/accounts.ts';
import {runTransaction} from '../../src/db/transaction.ts';
import {seedAdministration} from './administration.ts';
import {seedChat} from './chat.ts';
import {seedDashboards} from './dashboards.ts';
import {seedEvents} from './events.ts';
import {markOldNotificationsRead} from './notifications.ts';
import {seedPurchaseOrders} from './purchaseOrders.ts';
import {seedTasks} from './tasks.ts';
import {seedDocuments} from './documents.ts';
import {BUSY_DOMAIN, seedBusyOrganisation, seedEmptyOrganisation} from './organisations.ts';

/** Adds the demo organisations unless they exist. One transaction, so an interrupted run leaves nothing behind. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  if ((await dependencies.db.$count(organisations, eq(organisations.domain, BUSY_DOMAIN))) > 0) {
    return;
  }
  await runTransaction(dependencies, async transaction => {
    await seedEmptyOrganisation(transaction);
    const demo = await seedBusyOrganisation(transaction);
    await seedDocuments(demo);
    await seedChat(demo);
    await seedTasks(demo);
    await seedEvents(demo);
    await seedPurchaseOrders(demo);
    await seedDashboards(demo);
    await seedAdministration(demo);
    await markOldNotificationsRead(demo);
  });
}
