import {createReadStream} from 'node:fs';
import {text as readText} from 'node:stream/consumers';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {Dependencies} from '../../context.ts';
import {documents, type DocumentVersionRow} from '../../db/schema/documents.ts';
import {documentTexts} from '../../db/schema/documentTexts.ts';
import type {FileStorage} from '../../storage/fileStorage.ts';
import {ConversionError, convertFile, type Conversion} from './converter/convertFile.ts';
import {isTextFormat} from './formats.ts';
import {CONVERSION_TIMEOUT_MS, MAX_EXTRACTED_TEXT_SIZE_BYTES} from './limits.ts';
import {readLeadingText} from './renditions.ts';
import {defineVersionJob, type VersionJobInput} from './versionJobs.ts';

function selectTextSource({version, format}: VersionJobInput): Pick<Conversion, 'task' | 'file'> {
  // A spreadsheet's rendition clips long cells, and leaves out what is beyond the print area.
  if (format.category === 'spreadsheet') {
    return {task: {type: 'spreadsheet_to_text', format}, file: version};
  }
  // A rendition splits words at line ends, and reverses the letters of Arabic ligatures.
  if (format.category === 'writer') {
    return {task: {type: 'writer_to_text', format}, file: version};
  }
  const {previewKey, previewSizeBytes} = version;
  if (previewKey === null || previewSizeBytes === null) {
    throw new ConversionError(`version ${version.id} has no preview: previewStatus is "${version.previewStatus}"`);
  }
  return {task: {type: 'pdf_to_text'}, file: {storageKey: previewKey, sizeBytes: previewSizeBytes}};
}

function readVersionText(fileStorage: FileStorage, input: VersionJobInput): Promise<string> {
  const {version, format, shutdownSignal} = input;
  if (isTextFormat(format)) {
    return readLeadingText(fileStorage, version, MAX_EXTRACTED_TEXT_SIZE_BYTES);
  }
  const conversion = {...selectTextSource(input), timeoutMs: CONVERSION_TIMEOUT_MS, shutdownSignal};
  return convertFile(fileStorage, conversion, outputPath =>
    readText(createReadStream(outputPath, {end: MAX_EXTRACTED_TEXT_SIZE_BYTES - 1})),
  );
}

/** Control characters include NUL, which PostgreSQL refuses. */
function normaliseText(text: string): string {
  return text.replace(/[\s\p{Cc}\uFFFD]+/gu, ' ').trim();
}

function hasCurrentVersion({documentId, number}: DocumentVersionRow): SQL | undefined {
  return and(eq(documents.id, documentId), eq(documents.currentVersion, number));
}

/** The row lock waits for an upload in progress, so that the text of a replaced version is never stored. */
async function storeText({db}: Dependencies, version: DocumentVersionRow, content: string): Promise<void> {
  const currentDocument = db
    .select({documentId: documents.id, content: sql<string>`${content}`.as('content')})
    .from(documents)
    .where(hasCurrentVersion(version))
    .for('share');
  await db.insert(documentTexts).select(currentDocument).onConflictDoNothing();
}

export const extractTextJob = defineVersionJob('extract_document_text', async (dependencies, input) => {
  const {db, fileStorage, logger} = dependencies;
  if ((await db.$count(documents, hasCurrentVersion(input.version))) === 0) {
    return;
  }
  try {
    const content = normaliseText(await readVersionText(fileStorage, input));
    if (content) {
      await storeText(dependencies, input.version, content);
    }
  } catch (error) {
    if (!(error instanceof ConversionError)) {
      throw error;
    }
    logger.info({...input.payload, reason: error.message}, 'text extraction failed');
  }
});
