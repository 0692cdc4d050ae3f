import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {createReadStream, existsSync} from 'node:fs';
import {mkdir, readdir, readFile, rename, writeFile} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import type {OfficeFormat} from '../formats.ts';
import {MAX_EXTRACTED_TEXT_SIZE_BYTES} from '../limits.ts';
import {extractFlatDocumentText} from './flatDocumentText.ts';
import {createRestrictiveSettings, writeLibreOfficeSettings} from './libreOfficeSettings.ts';
import type {ConverterRequest} from './protocol.ts';

const EXECUTABLE_NAME = 'soffice';
// Tab-separated, unquoted, UTF-8, cells as displayed, and one file for every sheet.
const SHEET_TEXT_TARGET = 'csv:Text - txt - csv (StarCalc):9,,76,1,,0,false,true,true,false,false,-1';

export function isLibreOfficeInstalled(): boolean {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.some(directory => existsSync(path.join(directory, EXECUTABLE_NAME)));
}

/** Resolves with the port of a proxy that closes every connection. It lasts until this process ends. */
async function startRefusingProxy(): Promise<number> {
  const server = createServer(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Resolves with the paths of the exported files. */
async function exportDocument(
  {inputPath, workDirectory, profileDirectory}: ConverterRequest,
  {extensions, importFilter}: OfficeFormat,
  target: string,
): Promise<[string, ...string[]]> {
  const documentPath = path.join(workDirectory, `document.${extensions[0]}`);
  const exportDirectory = path.join(workDirectory, 'export');
  await rename(inputPath, documentPath);
  await mkdir(exportDirectory);
  await writeLibreOfficeSettings(profileDirectory, createRestrictiveSettings(await startRefusingProxy()));

  const startupArguments = [`-env:UserInstallation=${pathToFileURL(profileDirectory)}`, '--headless', '--norestore'];
  const exportArguments = [`--infilter=${importFilter}`, '--convert-to', target, '--outdir', exportDirectory];
  await promisify(execFile)(EXECUTABLE_NAME, [...startupArguments, ...exportArguments, documentPath], {
    cwd: workDirectory,
    env: {PATH: process.env.PATH, HOME: profileDirectory, TMPDIR: workDirectory, LANG: 'C.UTF-8'},
  });

  // LibreOffice exits with 0 when it cannot load a file.
  const [firstPath, ...otherPaths] = (await readdir(exportDirectory)).map(name => path.join(exportDirectory, name));
  if (!firstPath) {
    throw new Error(`LibreOffice could not load the file with importFilter "${importFilter}"`);
  }
  return [firstPath, ...otherPaths];
}

export async function convertOfficeToPdf(request: ConverterRequest, format: OfficeFormat): Promise<void> {
  const [pdfPath] = await exportDocument(request, format, 'pdf');
  await rename(pdfPath, request.outputPath);
}

/** LibreOffice's plain text export would leave out headers, footnotes and text boxes. */
export async function convertWriterToText(request: ConverterRequest, format: OfficeFormat): Promise<void> {
  const [xmlPath] = await exportDocument(request, format, 'fodt');
  await writeFile(request.outputPath, extractFlatDocumentText(await readFile(xmlPath, 'utf8')));
}

export async function convertSpreadsheetToText(request: ConverterRequest, format: OfficeFormat): Promise<void> {
  for (const sheetPath of await exportDocument(request, format, SHEET_TEXT_TARGET)) {
    await writeFile(request.outputPath, createReadStream(sheetPath, {end: MAX_EXTRACTED_TEXT_SIZE_BYTES}), {flag: 'a'});
  }
}
