import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {createDocx, createXlsx} from '../../../dev/officeFiles.ts';
import {createReportPdf} from '../../../dev/reportPdf.ts';
import {createTestDocument} from '../../../test/factories.ts';
import {testWithLibreOffice, uploadFile} from '../../../test/previews/conversions.ts';
import {createFlatDocument} from '../../../test/previews/officeFixtures.ts';
import {db, runDueJobs} from '../../../test/testServer.ts';
import {documentTexts} from '../../db/schema/documentTexts.ts';
import {MAX_EXTRACTED_TEXT_SIZE_BYTES} from './limits.ts';

async function findText(document) {
  const [row] = await db.select().from(documentTexts).where(eq(documentTexts.documentId, document.id));
  return row?.content;
}

async function extractText(filename, content) {
  const {document} = await uploadFile(filename, content);
  await runDueJobs();
  return findText(document);
}

function createSheet(name, text) {
  return `<table:table table:name="${name}"><table:table-row><table:table-cell office:value-type="string">
    <text:p>${text}</text:p></table:table-cell></table:table-row></table:table>`;
}

test('the text of a PDF is extracted from every page', async () => {
  const content = await createReportPdf({title: 'Demurrage', pageCount: 3});

  expect(await extractText('report.pdf', content)).toMatch(/^Demurrage .* Page 3 of 3$/);
});

testWithLibreOffice('the text of a DOCX is extracted', async () => {
  const text = await extractText('lease.docx', createDocx('The office in Zürich', 'Склад certificate'));

  expect(text).toBe('The office in Zürich Склад certificate');
});

testWithLibreOffice('the words of a DOCX are extracted whole, whatever their layout', async () => {
  const expected = `الاتحاد الأوروبي ${'株式会社東京倉庫'.repeat(20)}`;

  expect(await extractText('lease.docx', createDocx(expected))).toBe(expected);
});

testWithLibreOffice('the text of a presentation is extracted', async () => {
  const slide = `<draw:page><draw:frame svg:width="20cm" svg:height="5cm">
    <draw:text-box><text:p>Carrier review</text:p></draw:text-box></draw:frame></draw:page>`;

  expect(await extractText('review.fodp', createFlatDocument('presentation', slide))).toBe('Carrier review');
});

testWithLibreOffice('the cells of an XLSX that a page would clip are extracted whole', async () => {
  const cellTexts = [`${'Pallet storage '.repeat(40)}demurrage`, ...Array(60).fill('Q1'), 'Łódź'];

  expect(await extractText('budget.xlsx', createXlsx(cellTexts))).toBe(cellTexts.join(' '));
});

testWithLibreOffice('every sheet of a spreadsheet is extracted', async () => {
  const content = createFlatDocument('spreadsheet', createSheet('Costs', 'Freight') + createSheet('Q1 #2 50%', 'Fuel'));

  expect(await extractText('budget.fods', content)).toBe('Freight Fuel');
});

test.each([
  ['a byte order mark', '\uFEFFCity;Rate\r\nZürich;4,5', 'City;Rate Zürich;4,5'],
  ['NUL', 'Lyon\0depot', 'Lyon depot'],
  ['invalid UTF-8', Buffer.from('Lyon\xFFdepot', 'latin1'), 'Lyon depot'],
])('%s is left out of the text', async (_title, content, expected) => {
  expect(await extractText('rates.csv', content)).toBe(expected);
});

test('the text of a large file ends at the size limit', async () => {
  const text = await extractText('export.txt', 'x'.repeat(3 * MAX_EXTRACTED_TEXT_SIZE_BYTES));

  expect(text.length).toBe(MAX_EXTRACTED_TEXT_SIZE_BYTES);
});

test('a damaged PDF has no text', async () => {
  expect(await extractText('report.pdf', 'not a PDF')).toBeUndefined();
});

test("a new version's text replaces the previous one's", async () => {
  const {manager, workspace, document} = await uploadFile('notes.txt', 'First draft');
  await runDueJobs();

  await createTestDocument(manager, workspace, {filename: 'notes.txt', content: 'Final wording'});
  await runDueJobs();

  expect(await findText(document)).toBe('Final wording');
});

test('a version that is replaced before its job runs stores no text', async () => {
  const {manager, workspace, document} = await uploadFile('notes.txt', 'First draft');
  await createTestDocument(manager, workspace, {filename: 'notes.txt', content: '  '});

  await runDueJobs();

  expect(await findText(document)).toBeUndefined();
});
