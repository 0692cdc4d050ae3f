import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createDocx} from '../../../../dev/officeFiles.ts';
import {
  convertUpload,
  createTestDirectory,
  stubLibreOffice,
  testWithLibreOffice,
} from '../../../../test/previews/conversions.ts';
import {createImage, createSvg, getHalfColours} from '../../../../test/previews/imageFixtures.ts';
import {
  addExportMacro,
  createFlatDocument,
  exportFlatText,
  renderWithoutIsolation,
} from '../../../../test/previews/officeFixtures.ts';

const png = await createImage('png');
// How a PDF declares that image.
const EMBEDDED_IMAGE_PATTERN = /\/Width 64\s*\/Height 128/;

async function createLocalFile(name, content) {
  const filePath = path.join(await createTestDirectory(), name);
  await writeFile(filePath, content);
  return pathToFileURL(filePath).href;
}

async function startListener() {
  const onConnection = vi.fn();
  const server = createServer((_request, response) => response.end(png)).on('connection', onConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return {url: `http://127.0.0.1:${server.address().port}/image.png`, onConnection};
}

async function readFirstPageText(pdfContent) {
  const pdf = await getDocument({data: new Uint8Array(pdfContent)}).promise;
  const {items} = await (await pdf.getPage(1)).getTextContent();
  return items.map(item => item.str).join('');
}

function createLinkedImageDocument(url) {
  return createFlatDocument(
    'text',
    `<text:p>Invoice<draw:frame text:anchor-type="as-char" svg:width="2cm" svg:height="4cm">
      <draw:image xlink:href="${url}" xlink:type="simple"/></draw:frame></text:p>`,
  );
}

function createLinkedSectionDocument(url) {
  return createFlatDocument(
    'text',
    `<text:section text:name="Linked"><text:section-source xlink:href="${url}" text:filter-name="Text"/>
      <text:p>Stored text</text:p></text:section>`,
  );
}

function createSingleCellDocument(cellAttributes) {
  return createFlatDocument(
    'spreadsheet',
    `<table:table table:name="Sheet1"><table:table-row><table:table-cell ${cellAttributes}/>
      </table:table-row></table:table>`,
  );
}

function createFormulaDocument(formula) {
  return createSingleCellDocument(`table:formula="of:=${formula}"`);
}

testWithLibreOffice.each(['odt', 'docx', 'doc'])('a .%s file cannot embed a local image', async extension => {
  const content = await exportFlatText(createLinkedImageDocument(await createLocalFile('secret.png', png)), extension);

  const {preview} = await convertUpload(`invoice.${extension}`, content);

  expect(await readFirstPageText(preview)).toContain('Invoice');
  expect(EMBEDDED_IMAGE_PATTERN.test(preview.toString('latin1'))).toBe(false);
});

testWithLibreOffice('a linked section cannot read a local file', async () => {
  const content = createLinkedSectionDocument(await createLocalFile('secret.txt', 'Payroll'));
  expect(await readFirstPageText(await renderWithoutIsolation('invoice.fodt', content))).toBe('Payroll');

  const {preview} = await convertUpload('invoice.fodt', content);

  expect(await readFirstPageText(preview)).toBe('Stored text');
});

testWithLibreOffice('an external cell reference cannot read a local file', async () => {
  const secret = createSingleCellDocument('office:value-type="string" office:string-value="Payroll"');
  const content = createFormulaDocument(`['${await createLocalFile('secret.fods', secret)}'#$Sheet1.A1]`);
  expect(await readFirstPageText(await renderWithoutIsolation('budget.fods', content))).toContain('Payroll');

  const {preview} = await convertUpload('budget.fods', content);

  expect(await readFirstPageText(preview)).not.toContain('Payroll');
});

testWithLibreOffice.each([
  ['a linked image in a .fodt file', 'invoice.fodt', createLinkedImageDocument],
  ['a linked image in a .doc file', 'invoice.doc', url => exportFlatText(createLinkedImageDocument(url), 'doc')],
])('%s causes no request', async (_title, filename, createContent) => {
  const {url, onConnection} = await startListener();
  const content = await createContent(url);
  onConnection.mockClear();

  const {document} = await convertUpload(filename, content);

  expect(document.previewStatus).toBe('ready');
  expect(onConnection).not.toHaveBeenCalled();
});

testWithLibreOffice('a WEBSERVICE formula causes no request', async () => {
  const {url, onConnection} = await startListener();
  const content = createFormulaDocument(`COM.MICROSOFT.WEBSERVICE(&quot;${url}&quot;)`);
  await renderWithoutIsolation('budget.fods', content);
  expect(onConnection).toHaveBeenCalled();
  onConnection.mockClear();

  const {document} = await convertUpload('budget.fods', content);

  expect(document.previewStatus).toBe('ready');
  expect(onConnection).not.toHaveBeenCalled();
});

testWithLibreOffice('a macro that is bound to the load event does not run', async () => {
  const exportPath = path.join(await createTestDirectory(), 'export.pdf');
  const content = createFlatDocument('text', '<text:p>Invoice</text:p>');
  expect(await readFirstPageText(await renderWithoutIsolation('invoice.fodt', content))).toBe('Invoice');

  const {document} = await convertUpload('invoice.fodt', addExportMacro(content, exportPath));

  expect(document.previewStatus).toBe('ready');
  expect(existsSync(exportPath)).toBe(false);
});

test('an SVG cannot embed a local image', async () => {
  const url = await createLocalFile('secret.png', png);

  const {preview} = await convertUpload('logo.svg', createSvg(`<image href="${url}" width="1" height="2"/>`));

  expect(await getHalfColours(preview)).toEqual(['white', 'white']);
});

test('a linked image in an SVG causes no request', async () => {
  const {url, onConnection} = await startListener();

  const {document} = await convertUpload('logo.svg', createSvg(`<image href="${url}" width="1" height="2"/>`));

  expect(document.previewStatus).toBe('ready');
  expect(onConnection).not.toHaveBeenCalled();
});

test("LibreOffice receives none of the server's settings", async () => {
  const environmentPath = path.join(await createTestDirectory(), 'environment');
  await stubLibreOffice(`env > '${environmentPath}'`);
  vi.stubEnv('ENCRYPTION_KEY', 'secret');

  await convertUpload('lease.docx', createDocx('Clause'));

  expect(await readFile(environmentPath, 'utf8')).not.toMatch(/ENCRYPTION_KEY|DATABASE_URL/);
});
