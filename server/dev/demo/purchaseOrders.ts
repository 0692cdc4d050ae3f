import {Readable} from 'node:stream';
import type {RequestContext} from '../../src/context.ts';
import {purchaseOrderCounters} from '../../src/db/schema/purchaseOrders.ts';
import {uploadDocument} from '../../src/modules/documents/uploadDocument.ts';
import {createOrder} from '../../src/modules/purchaseOrders/createOrder.ts';
import type {Decision} from '../../src/modules/purchaseOrders/schemas.ts';
import {decideOrder} from '../../src/modules/purchaseOrders/service.ts';
import {createReportPdf} from '../reportPdf.ts';
import type {DemoOrganisation, DemoUsername} from './organisations.ts';

const EARLIER_ORDER_COUNT = 128;

type DemoOrder = [
  ageDayCount: number,
  requester: DemoUsername,
  approver: DemoUsername,
  supplier: string,
  description: string,
  amount: string,
  currency: string,
];

const ORDERS: DemoOrder[] = [
  [28, 'tomas', 'ingrid', 'Delta Packaging', 'Stretch film and strapping', '4215.50', 'EUR'],
  [24, 'amara', 'priya', 'Rhône Fleet Services', 'Winter tyres for 14 lorries', '18760.00', 'EUR'],
  [21, 'kwame', 'tomas', 'Portalis Doors', 'Dock leveller service', '7380.00', 'EUR'],
  [17, 'jonas', 'amara', 'Sécuritex', 'Safety boots and gloves', '1342.80', 'EUR'],
  [14, 'rafael', 'tomas', 'Frigotec', 'Cold-room compressor', '11940.00', 'EUR'],
  [11, 'jonas', 'amara', 'Baristo', 'Espresso machine for the depot', '3890.00', 'EUR'],
  [9, 'chloe', 'tomas', 'Palettes du Rhône', '400 exchange pallets', '5600.00', 'EUR'],
  [8, 'priya', 'ingrid', 'Harbour Legal', 'Customs compliance review', '6400.00', 'GBP'],
  [5, 'olena', 'ingrid', 'Verhoeven Audit', 'Interim stock audit', '8900.00', 'EUR'],
  [4, 'tomas', 'priya', 'Routewise', 'Route planning licences', '9600.00', 'USD'],
  [3, 'priya', 'ingrid', 'Hôtel des Quais', 'Venue for the all-hands', '2750.00', 'EUR'],
  [2, 'jonas', 'amara', 'Kansai Scan', 'Barcode scanners', '356000', 'JPY'],
  [1, 'amara', 'priya', 'Voltlift', 'Electric forklift lease', '27300.00', 'EUR'],
  [0, 'mei', 'amara', 'Norrland Racking', 'Replacement racking', '12480.00', 'EUR'],
];

const MAX_PENDING_DAY_COUNT = 4;

/** Every other order older than `MAX_PENDING_DAY_COUNT` is approved. */
const REJECTIONS_BY_SUPPLIER: Record<string, Decision> = {
  Baristo: {status: 'rejected', comment: 'Not in this quarter’s budget. Please get the old one repaired.'},
};

const ATTACHMENT_NAMES_BY_SUPPLIER: Record<string, string> = {
  'Kansai Scan': 'Scanner offer.pdf',
  Voltlift: 'Lease proposal.pdf',
  'Norrland Racking': 'Racking quote.pdf',
};

async function uploadQuote(context: RequestContext, filename: string, title: string, text: string): Promise<string> {
  const content = Readable.from([await createReportPdf({title, text})]);
  const {entity: attachment} = await uploadDocument(context, {fields: {}, filename, content});
  return attachment.id;
}

async function seedOrder(demo: DemoOrganisation, demoOrder: DemoOrder): Promise<void> {
  const [ageDayCount, requester, approver, supplier, description, amount, currency] = demoOrder;
  const context = demo.createContext(requester, {days: ageDayCount, minutes: 40});
  const attachmentName = ATTACHMENT_NAMES_BY_SUPPLIER[supplier];
  const quoteText = `${description}: ${amount} ${currency}, delivered to the Lyon depot. Valid for 30 days.`;
  const {entity: order} = await createOrder(context, {
    supplier,
    description,
    amount,
    currency,
    approverId: demo.getUserId(approver),
    attachmentDocId: attachmentName && (await uploadQuote(context, attachmentName, `${supplier} quote`, quoteText)),
  });
  if (ageDayCount > MAX_PENDING_DAY_COUNT) {
    const decision = REJECTIONS_BY_SUPPLIER[supplier] ?? {status: 'approved'};
    await decideOrder(demo.createContext(approver, {days: ageDayCount - 1, minutes: 15}), order.id, decision);
  }
}

export async function seedPurchaseOrders(demo: DemoOrganisation): Promise<void> {
  const {db} = demo.createContext('priya');
  await db.insert(purchaseOrderCounters).values({orgId: demo.orgId, lastNumber: EARLIER_ORDER_COUNT});
  for (const demoOrder of ORDERS) {
    await seedOrder(demo, demoOrder);
  }
}
