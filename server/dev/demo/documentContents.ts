import sharp from 'sharp';
import {createDocx, createXlsx} from '../officeFiles.ts';
import {createReportPdf} from '../reportPdf.ts';

type ContentFactory = (versionNumber: number) => string | Buffer | Promise<Buffer>;

function createFloorPlan(): Promise<Buffer> {
  const racks = [0, 1, 2, 3, 4, 5].map(
    index => `<rect x="${120 + index * 110}" y="170" width="60" height="340" rx="6" fill="#2D7ABC"/>`,
  );
  const docks = [0, 1, 2, 3].map(
    index => `<rect x="${130 + index * 160}" y="640" width="110" height="60" rx="6" fill="#EB6B34"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="760" font-family="sans-serif" font-size="28">
    <rect width="1200" height="760" fill="#FFF"/><text x="60" y="76" font-size="40" font-weight="bold">Lyon depot, ground floor</text>
    <rect x="60" y="120" width="1080" height="560" fill="#F1F5F9" stroke="#1F2937" stroke-width="6"/>
    ${racks.join('')}${docks.join('')}<text x="130" y="615">Loading docks</text>
    <rect x="840" y="150" width="270" height="220" rx="6" fill="#D1FAE5"/><text x="870" y="270">Cold store</text>
    <rect x="840" y="420" width="270" height="230" rx="6" fill="#FEF3C7"/><text x="870" y="545">Offices</text></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

const CONTENT_FACTORIES: Record<string, ContentFactory> = {
  'Floor plan.png': createFloorPlan,
  'Q1 budget.xlsx': versionNumber =>
    createXlsx(
      ['Cost centre', 'January', 'February', 'March'],
      ['Line haul', 182_000, 176_500, 190_000 + versionNumber * 1500],
      ['Warehouse staff', 96_400, 96_400, 104_200],
      ['Fuel', 41_800, 39_900, 44_100],
      ['Lyon fit-out', 58_000, 31_000, 4000 * versionNumber],
    ),
  'Cash flow forecast.xlsx': versionNumber =>
    createXlsx(
      ['Period', 'Receipts', 'Payments'],
      ['This week', 118_000, 96_500],
      ['Next week', 124_000 + versionNumber * 2000, 141_200],
      ['In two weeks', 109_500, 88_300],
    ),
  'Warehouse lease draft.docx': versionNumber =>
    createDocx(
      'Warehouse lease\nBetween Rhône Estates and Meridian Freight, for 4,200 square metres in Saint-Priest, Lyon.\n' +
        `The term is nine years, and the tenant may end it after ${7 - versionNumber * 2} years.`,
      'Rent and charges\nRent is paid quarterly in advance. The first three months are free of rent.',
    ),
  'Travel policy.docx': () =>
    createDocx(
      'Travel policy\nTake the train for any journey under four hours.\nSend in your receipts within 30 days of the trip.',
    ),
  'Carrier rates.csv': () =>
    'Carrier,Route,Price per pallet (EUR),Transit days\nAlpen Cargo,Lyon – Munich,84,2\nNordlinie,Lyon – Hamburg,112,3\n' +
    'Ibérica Express,Lyon – Madrid,97,2\nTransPadana,Lyon – Milan,61,1\n',
  'Shift handover notes.txt': () =>
    'Shift handover\n\n- Dock 3 is closed until its leveller is repaired.\n- Two racking pallets arrived damaged and are in bay 6.\n' +
    '- The Milan trailer leaves at 06:30, half an hour early.\n',
};

const PDF_TEXTS: Record<string, string> = {
  'Carrier audit': 'Four of our five carriers met their delivery targets. The chart shows late deliveries per month.',
  'Lyon depot safety plan': 'Forklifts and people use separate aisles. The chart shows staff trained per week.',
  'Alpen Cargo agreement': 'Rates are fixed for twelve months. The chart shows the agreed pallets per month.',
  'Shift lead pay review': 'Pay for shift leads is four per cent below the region. The chart shows the proposed bands.',
  'Supplier payment terms': 'Invoices are paid 30 days after approval. The chart shows invoices paid on time.',
  'Employee handbook': 'Welcome to Meridian Freight. The chart shows how the team has grown in six years.',
};

export async function createDemoContent(name: string, versionNumber: number): Promise<Buffer> {
  const title = name.replace(/\.pdf$/, '');
  const paddingSizeBytes = title.length * 5000 + versionNumber * 18_000;
  const content =
    CONTENT_FACTORIES[name]?.(versionNumber) ??
    createReportPdf({title, text: PDF_TEXTS[title], pageCount: 2 + versionNumber, paddingSizeBytes});
  return Buffer.from(await content);
}
