import {once} from 'node:events';
import type {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import busboy from 'busboy';
import type {Request} from 'express';
import type {z} from 'zod';
import {ApiError, createFieldError} from './ApiError.ts';
import {parseInput} from './parseInput.ts';

const MAX_FIELD_COUNT = 20;
const MAX_FIELD_SIZE_BYTES = 4096;
const MAX_ENVELOPE_SIZE_BYTES = 131_072;

export interface MultipartUpload<Fields> {
  fields: Fields;
  filename: string;
  /** Throws instead of ending when the file is over the limit or the request is incomplete. */
  content: AsyncIterable<Buffer>;
}

function createSizeError(maxSizeBytes: number): ApiError {
  return new ApiError('file_too_large', `file exceeds the limit of ${maxSizeBytes} bytes`);
}

function throwMalformedRequest(error: unknown): never {
  throw error instanceof ApiError
    ? error
    : createFieldError('file', `multipart body is incomplete or malformed (${String(error)})`);
}

function createParser(request: Request, maxSizeBytes: number): busboy.Busboy {
  try {
    return busboy({
      headers: request.headers,
      defParamCharset: 'utf8',
      // busboy treats a file of exactly `fileSize` bytes as truncated.
      limits: {fileSize: maxSizeBytes + 1, files: 1, fields: MAX_FIELD_COUNT, fieldSize: MAX_FIELD_SIZE_BYTES},
    });
  } catch (error) {
    throwMalformedRequest(error);
  }
}

async function* readFileContent(file: Readable, parserCompletion: Promise<void>): AsyncIterable<Buffer> {
  try {
    yield* file;
    await parserCompletion;
  } catch (error) {
    throwMalformedRequest(error);
  }
}

/** Streams a request of text fields followed by one file into `consumeUpload`, without buffering the file. */
export async function receiveMultipart<Schema extends z.ZodType, Result>(
  request: Request,
  {fieldsSchema, maxSizeBytes}: {fieldsSchema: Schema; maxSizeBytes: number},
  consumeUpload: (upload: MultipartUpload<z.output<Schema>>) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > maxSizeBytes + MAX_ENVELOPE_SIZE_BYTES) {
    throw createSizeError(maxSizeBytes);
  }
  const parser = createParser(request, maxSizeBytes);
  const fields = new Map<string, string>();
  parser.on('field', (name, value) => fields.set(name, value));
  parser.on('fieldsLimit', () => parser.destroy(createFieldError('body', `has more than ${MAX_FIELD_COUNT} fields`)));
  parser.on('filesLimit', () => parser.destroy(createFieldError('file', 'must be the only file part')));
  parser.on('file', (_name, file) => {
    // Ignoring a late field such as isPrivate would file the upload with the wrong access.
    parser.on('field', name => parser.destroy(createFieldError(name, 'must come before the file part')));
    file.on('limit', () => file.destroy(createSizeError(maxSizeBytes)));
    // The error reaches the reader of `content`; this listener covers the time before reading starts.
    file.on('error', () => {});
  });
  const parserCompletion = finished(parser);
  finished(request).catch(error => parser.destroy(error));
  request.pipe(parser);

  try {
    const fileEvent = await Promise.race([once(parser, 'file'), parserCompletion]).catch(throwMalformedRequest);
    if (!fileEvent) {
      throw createFieldError('file', 'is required');
    }
    const [, file, {filename = ''}] = fileEvent;
    return await consumeUpload({
      fields: parseInput(fieldsSchema, Object.fromEntries(fields)),
      filename,
      content: readFileContent(file, parserCompletion),
    });
  } finally {
    // Discards the rest of a refused upload, so that the client can read the response.
    request.unpipe(parser).resume();
  }
}
