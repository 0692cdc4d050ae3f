import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {vi} from 'vitest';
import {writeLibreOfficeSettings} from '../../src/modules/previews/converter/libreOfficeSettings.ts';
import {createTestDirectory} from './conversions.ts';

const OPEN_DOCUMENT = 'urn:oasis:names:tc:opendocument:xmlns';
const EXPORT_POLL_OPTIONS = {timeout: 40_000, interval: 100};
/** Run every macro and update every link without asking. */
const PERMISSIVE_SETTINGS = {
  'Office.Common/Security/Scripting': {MacroSecurityLevel: 0},
  'Office.Writer/Content/Update': {Link: 2},
  'Office.Calc/Content/Update': {Link: 0},
};

/** A flat OpenDocument file. `type` is `text`, `spreadsheet` or `presentation`. */
export function createFlatDocument(type, body) {
  const namespaces = ['office', 'text', 'table', 'script'].map(name => `xmlns:${name}="${OPEN_DOCUMENT}:${name}:1.0"`);
  return `<?xml version="1.0" encoding="UTF-8"?>
    <office:document ${namespaces.join(' ')} xmlns:draw="${OPEN_DOCUMENT}:drawing:1.0"
      xmlns:svg="${OPEN_DOCUMENT}:svg-compatible:1.0" xmlns:of="${OPEN_DOCUMENT}:of:1.2"
      xmlns:xlink="http://www.w3.org/1999/xlink" xmlns:dom="http://www.w3.org/2001/xml-events"
      xmlns:ooo="http://openoffice.org/2004/office"
      office:version="1.2" office:mimetype="application/vnd.oasis.opendocument.${type}">
      <office:body><office:${type}>${body}</office:${type}></office:body>
    </office:document>`;
}

/** Adds a macro that exports `flatDocument` to `pdfPath` when it is loaded. */
export function addExportMacro(flatDocument, pdfPath) {
  const statements = `Dim options(0) As New com.sun.star.beans.PropertyValue
    options(0).Name = "FilterName"
    options(0).Value = "writer_pdf_Export"
    ThisComponent.storeToURL("${pathToFileURL(pdfPath)}", options())`;
  const scripts = `<office:scripts><office:script script:language="ooo:Basic"><ooo:libraries>
      <ooo:library-embedded ooo:name="Standard"><ooo:module ooo:name="Startup">
        <ooo:source-code>Sub Main\n${statements}\nEnd Sub</ooo:source-code>
      </ooo:module></ooo:library-embedded></ooo:libraries></office:script>
    <office:event-listeners><script:event-listener script:language="ooo:script" script:event-name="dom:load"
      xlink:href="vnd.sun.star.script:Standard.Startup.Main?language=Basic&amp;location=document"/>
    </office:event-listeners></office:scripts>`;
  return flatDocument.replace('<office:body>', `${scripts}<office:body>`);
}

/** The arguments of `spawn` or `execFile` for a LibreOffice that keeps all of its files in `directory`. */
function createLibreOfficeCommand(directory, args) {
  return [
    'soffice',
    [`-env:UserInstallation=${pathToFileURL(directory)}`, '--headless', ...args],
    {cwd: directory, env: {PATH: process.env.PATH, HOME: directory, TMPDIR: directory}, detached: true},
  ];
}

/** Has LibreOffice save a flat text document in the format of `extension`. */
export async function exportFlatText(flatDocument, extension) {
  const directory = await createTestDirectory();
  await writeFile(path.join(directory, 'fixture.fodt'), flatDocument);
  await promisify(execFile)(...createLibreOfficeCommand(directory, ['--convert-to', extension, 'fixture.fodt']));
  return readFile(path.join(directory, `fixture.${extension}`));
}

async function isPdfComplete(pdfPath) {
  return (await readFile(pdfPath).catch(() => '')).includes('%%EOF');
}

/**
 * The positive control of the isolation tests: opens `flatDocument` with macros and links allowed, and resolves with
 * the PDF that a macro exports on load. `--convert-to` runs no macro or external formula, whatever the settings.
 */
export async function renderWithoutIsolation(filename, flatDocument) {
  const directory = await createTestDirectory();
  const pdfPath = path.join(directory, 'control.pdf');
  await writeLibreOfficeSettings(directory, PERMISSIVE_SETTINGS);
  await writeFile(path.join(directory, filename), addExportMacro(flatDocument, pdfPath));
  const libreOffice = spawn(...createLibreOfficeCommand(directory, [filename]));
  try {
    await vi.waitUntil(() => isPdfComplete(pdfPath), EXPORT_POLL_OPTIONS);
  } finally {
    process.kill(-libreOffice.pid, 'SIGKILL');
    await once(libreOffice, 'exit');
  }
  return readFile(pdfPath);
}
