import {execFile} from 'node:child_process';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {createTestDirectory} from './conversions.ts';

const OPEN_DOCUMENT = 'urn:oasis:names:tc:opendocument:xmlns';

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
