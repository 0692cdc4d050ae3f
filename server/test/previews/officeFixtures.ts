import {execFile} from 'node:child_process';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {strToU8, zipSync} from 'fflate';
import {createTestDirectory} from './conversions.ts';

const OPEN_XML = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_TYPES = `${OPEN_XML}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'urn:oasis:names:tc:opendocument:xmlns';

function createRelationships(type, target) {
  return `<Relationships xmlns="${OPEN_XML}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONSHIP_TYPES}/${type}" Target="${target}"/></Relationships>`;
}

/** The first entry of `contentTypes` is the main part. */
function createPackage(contentTypes, parts) {
  const overrides = Object.entries(contentTypes).map(
    ([name, type]) => `<Override PartName="/${name}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  const allParts = {
    '[Content_Types].xml': `<Types xmlns="${OPEN_XML}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      ${overrides.join('')}</Types>`,
    '_rels/.rels': createRelationships('officeDocument', Object.keys(contentTypes)[0]),
    ...parts,
  };
  return zipSync(Object.fromEntries(Object.entries(allParts).map(([name, xml]) => [name, strToU8(xml)])));
}

/** One page for each of `pageTexts`. */
export function createDocx(...pageTexts) {
  const paragraphs = pageTexts.map(
    text => `<w:p><w:pPr><w:pageBreakBefore/></w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`,
  );
  return createPackage(
    {'word/document.xml': 'wordprocessingml.document.main'},
    {
      'word/document.xml': `<w:document xmlns:w="${OPEN_XML}/wordprocessingml/2006/main">
        <w:body>${paragraphs.join('')}</w:body></w:document>`,
    },
  );
}

/** One row of `cellTexts`. */
export function createXlsx(cellTexts) {
  const namespace = `xmlns="${OPEN_XML}/spreadsheetml/2006/main"`;
  const cells = cellTexts.map(text => `<c t="inlineStr"><is><t>${text}</t></is></c>`);
  return createPackage(
    {'xl/workbook.xml': 'spreadsheetml.sheet.main', 'xl/sheet.xml': 'spreadsheetml.worksheet'},
    {
      'xl/workbook.xml': `<workbook ${namespace} xmlns:r="${RELATIONSHIP_TYPES}">
        <sheets><sheet name="Budget" sheetId="1" r:id="rId1"/></sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': createRelationships('worksheet', 'sheet.xml'),
      'xl/sheet.xml': `<worksheet ${namespace}><sheetData><row r="1">${cells.join('')}</row></sheetData></worksheet>`,
    },
  );
}

/** A flat OpenDocument file. `type` is `text`, `spreadsheet` or `presentation`. */
export function createFlatDocument(type, body, scripts = '') {
  const namespaces = ['office', 'text', 'table', 'script'].map(name => `xmlns:${name}="${OPEN_DOCUMENT}:${name}:1.0"`);
  return `<?xml version="1.0" encoding="UTF-8"?>
    <office:document ${namespaces.join(' ')} xmlns:draw="${OPEN_DOCUMENT}:drawing:1.0"
      xmlns:svg="${OPEN_DOCUMENT}:svg-compatible:1.0" xmlns:of="${OPEN_DOCUMENT}:of:1.2"
      xmlns:xlink="http://www.w3.org/1999/xlink" xmlns:dom="http://www.w3.org/2001/xml-events"
      xmlns:ooo="http://openoffice.org/2004/office"
      office:version="1.2" office:mimetype="application/vnd.oasis.opendocument.${type}">
      <office:scripts>${scripts}</office:scripts>
      <office:body><office:${type}>${body}</office:${type}></office:body>
    </office:document>`;
}

/** Has LibreOffice save a flat text document in the format of `extension`. */
export async function exportFlatText(flatDocument, extension) {
  const directory = await createTestDirectory();
  await writeFile(path.join(directory, 'fixture.fodt'), flatDocument);
  const profileArgument = `-env:UserInstallation=${pathToFileURL(directory)}`;
  await promisify(execFile)('soffice', [profileArgument, '--convert-to', extension, 'fixture.fodt'], {
    cwd: directory,
    env: {PATH: process.env.PATH, HOME: directory},
  });
  return readFile(path.join(directory, `fixture.${extension}`));
}
