import {createReadStream} from 'node:fs';
import {text as readText} from 'node:stream/consumers';
import {fileTypeFromFile} from 'file-type';
import type {FileReference, FileStorage} from '../../storage/fileStorage.ts';
import {ConversionError, convertFile} from './converter/convertFile.ts';
import type {ConverterTask} from './converter/protocol.ts';
import {isTextFormat} from './formats.ts';
import {MAX_TEXT_PREVIEW_SIZE_BYTES} from './limits.ts';
import type {PreviewFile} from './previewColumns.ts';
import type {VersionJobInput} from './versionJobs.ts';

/** Also for HTML and XML, so that no client renders a preview as markup. */
export const TEXT_MIME_TYPE = 'text/plain; charset=utf-8';

export function readLeadingText(fileStorage: FileStorage, file: FileReference, maxSizeBytes: number): Promise<string> {
  return readText(fileStorage.readFile(file, {start: 0, end: Math.min(file.sizeBytes, maxSizeBytes) - 1}));
}

async function createTextExcerpt(fileStorage: FileStorage, file: FileReference): Promise<PreviewFile> {
  const text = await readLeadingText(fileStorage, file, MAX_TEXT_PREVIEW_SIZE_BYTES);
  const completeLines = text.slice(0, text.lastIndexOf('\n') + 1);
  return {...(await fileStorage.saveFile([Buffer.from(completeLines || text)])), mimeType: TEXT_MIME_TYPE};
}

/** Stores the version's rendition, encrypted like an original. Throws `ConversionError` when the file has none. */
export function createRendition(
  fileStorage: FileStorage,
  {version, format, shutdownSignal}: VersionJobInput,
  timeoutMs: number,
): Promise<PreviewFile> {
  if (isTextFormat(format)) {
    return createTextExcerpt(fileStorage, version);
  }
  const task: ConverterTask = 'importFilter' in format ? {type: 'office_to_pdf', format} : {type: 'image_to_preview'};
  return convertFile(fileStorage, {task, file: version, timeoutMs, shutdownSignal}, async outputPath => {
    const fileType = await fileTypeFromFile(outputPath);
    if (!fileType) {
      throw new ConversionError(`output of task ${task.type} has no known file type`);
    }
    return {...(await fileStorage.saveFile(createReadStream(outputPath))), mimeType: fileType.mime};
  });
}
