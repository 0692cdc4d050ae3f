import {expect, test} from 'vitest';
import {createTestWidget, fetchFirstMetric, fetchValues} from '../../../../test/dashboardFactories.ts';
import {createTestAdmin, findAuditEntries} from '../../../../test/factories.ts';
import {MAX_CSV_SIZE_BYTES} from '../../../limits.ts';

const CLEAN_FILE = 'date,value\n2026-03-02,1234.5\n2026-03-15,-20\n';

async function importFile(content, fields = {}) {
  const admin = await createTestAdmin({timeZone: 'America/Los_Angeles'});
  const {status, body} = await admin.upload('/admin/metrics/import', {metricKey: 'revenue', content, ...fields});
  const fetchChart = async (type = 'line') => fetchValues(admin, await createTestWidget(admin, {type}));
  return {admin, status, body, fetchChart};
}

test.each([
  ['a clean file', CLEAN_FILE],
  ['semicolons with decimal commas', '\ufeffDatum;Umsatz\r\n02.03.2026;1.234,50\r\n15.03.2026;-20\r\n'],
  ['American formats', 'Day,Sales\n3/2/2026,"$1,234.50"\n3/15/2026,($20.00)\n'],
  [
    'a title above the header',
    'Revenue report,\nExported,2026-03-16\n\nWhen,Amount\n2026-03-02,1234.5\n2026-03-15,-20\n',
  ],
  ['blank rows', '\ndate,value\n,\n2026-03-02,1234.5\n\n2026-03-15,-20\n,\n'],
  ['no header', '2026-03-02,1234.5\n2026-03-15,-20\n'],
  ['the value before the date', 'Amount\tNote\tBooked\n1234.5\tlate\t2 Mar 2026\n-20\t\t15 Mar 2026\n'],
  ['a row of units', 'date,value\n,EUR\n2026-03-02,1234.5\n2026-03-15,-20\n'],
  ['a row of totals', `${CLEAN_FILE}Total,1214.5\n`],
])('%s gives the same points', async (_description, content) => {
  const {fetchChart} = await importFile(content);

  expect(await fetchChart()).toEqual({'2026-03-02': 1234.5, '2026-03-15': -20});
});

test('counts the rows without a value as skipped', async () => {
  const {body} = await importFile(`${CLEAN_FILE}2026-03-16,\n2026-03-17,N/A\n2026-03-18,0\n`);

  expect(body).toMatchObject({importedCount: 3, skippedCount: 2});
});

test('a dry run returns the rows as they were read', async () => {
  const {body} = await importFile('Day;Depot;Load\n15.03.2026 08:30;Lyon;2,5\n', {dryRun: true, labelColumn: 'Depot'});

  expect(body.preview).toMatchObject({
    dateColumn: 'Day',
    valueColumn: 'Load',
    rows: [{rowNumber: 2, date: '2026-03-15', time: '08:30', value: 2.5, label: 'Lyon'}],
  });
});

test('a file of more points than one statement takes is imported whole', async () => {
  const rows = Array.from({length: 20_001}, (_value, index) => `2026-03-02,Item ${index},1`);

  const {fetchChart} = await importFile(['date,label,value', ...rows].join('\n'));

  expect(await fetchChart()).toEqual({'2026-03-02': 20_001});
});

test('a dry run stores nothing', async () => {
  const {fetchChart} = await importFile(CLEAN_FILE, {dryRun: true});

  expect(await fetchChart()).toEqual({});
});

test('takes the text column as the label when dates repeat', async () => {
  const {fetchChart} = await importFile('date,depot,load\n2026-03-02,Lyon,3\n2026-03-02,Porto,4\n');

  expect(await fetchChart('pie')).toEqual({Lyon: 3, Porto: 4});
});

test('a no-break space does not split a label', async () => {
  const {fetchChart} = await importFile('date,label,value\n2026-03-02,Le Havre,3\n2026-03-03,Le\u00a0Havre,4\n');

  expect(await fetchChart('pie')).toEqual({'Le Havre': 7});
});

const AMBIGUOUS_FILES = [
  ['dateOrder', 'date,value\n02/03/2026,5\n', 'month_first', {'2026-02-03': 5}],
  ['dateOrder', 'date,value\n26-03-15,5\n', 'year_first', {'2026-03-15': 5}],
  ['decimalMark', 'date;value\n2026-03-02;1.234\n', 'comma', {'2026-03-02': 1234}],
  ['valueColumn', 'date,net,gross\n2026-03-02,5,6\n', 'gross', {'2026-03-02': 6}],
  ['dateColumn', 'ordered,paid,value\n2026-03-02,2026-03-09,5\n', 'paid', {'2026-03-09': 5}],
  ['labelColumn', 'date,depot,team,value\n2026-03-02,Lyon,A,5\n2026-03-02,Porto,A,6\n', 'depot', {'2026-03-02': 11}],
];

test.each(AMBIGUOUS_FILES)('a dry run asks for %s in %j', async (field, content, fieldValue) => {
  const {body} = await importFile(content, {dryRun: true});

  expect(body.question).toMatchObject({
    field,
    options: expect.arrayContaining([expect.objectContaining({value: fieldValue})]),
  });
});

test.each(AMBIGUOUS_FILES)('an import requires %s for %j', async (field, content) => {
  const {body} = await importFile(content);

  expect(body.fieldErrors).toHaveProperty(field);
});

test.each(AMBIGUOUS_FILES)('%s decides how %j is read', async (field, content, fieldValue, expected) => {
  const {fetchChart} = await importFile(content, {[field]: fieldValue});

  expect(await fetchChart()).toEqual(expected);
});

test.each([
  ['2026-02-30,5', /"2026-02-30" cannot be read as a date/],
  [',5', /The date is missing/],
  ['2026-03-20,five', /"five" is not a number/],
  ['2026-03-20,1e99', /too large/],
  ['2026-03-20,1,500', /more cells than columns/],
  ['2026-03-20;5', /cannot be read as a date/],
  ['2 March 2026,5', /Row 2 has the same date/],
])('names the cause in the row "%s"', async (row, expected) => {
  const {body} = await importFile(CLEAN_FILE + row);

  expect(body.fieldErrors).toEqual({'row 4': expect.stringMatching(expected)});
});

test('does not take a faulty first row for the header', async () => {
  const {body} = await importFile('date,value\nsoon,much\n2026-03-02,5\n');

  expect(body.fieldErrors).toHaveProperty(['row 2']);
});

test('refuses a second currency', async () => {
  const {body} = await importFile('date,value\n2026-03-02,€5\n2026-03-03,$5\n');

  expect(body.fieldErrors['row 3']).toMatch(/is not in €/);
});

test('a file with a faulty row imports nothing', async () => {
  const {fetchChart} = await importFile(`${CLEAN_FILE}2026-03-20,five\n`);

  expect(await fetchChart()).toEqual({});
});

test.each([
  ['an empty file', '\n'],
  ['a header alone', 'date,value\n'],
  ['a single column', 'value\n1\n2\n'],
  ['a binary file', Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x00, 0xff])],
  ['more than 200,000 values', `date,value\n${'2026-03-02,1\n'.repeat(200_001)}`],
])('refuses %s', async (_description, content) => {
  const {body} = await importFile(content);

  expect(Object.keys(body.fieldErrors)).toEqual(['file']);
});

test('refuses a file over 20 MB', async () => {
  const {body} = await importFile(CLEAN_FILE.padEnd(MAX_CSV_SIZE_BYTES + 1));

  expect(body.code).toBe('file_too_large');
});

test('refuses a column name that the file lacks', async () => {
  const {body} = await importFile(CLEAN_FILE, {valueColumn: 'price'});

  expect(body.fieldErrors).toHaveProperty('valueColumn');
});

test('an import is audited', async () => {
  const {admin} = await importFile(CLEAN_FILE);

  const metric = await fetchFirstMetric(admin);
  expect(await findAuditEntries(metric.id, 'import')).toMatchObject([{details: {pointCount: 2}}]);
});
