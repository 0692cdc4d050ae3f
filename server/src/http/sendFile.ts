import {once} from 'node:events';
import {pipeline} from 'node:stream/promises';
import {create as createContentDisposition} from 'content-disposition';
import type {Request, Response} from 'express';
import type {ByteRange} from '../storage/blobStorage.ts';
import type {FileReference, FileStorage} from '../storage/fileStorage.ts';
import {ApiError} from './ApiError.ts';

export interface DownloadableFile extends FileReference {
  name: string;
  mimeType: string;
}

/** Returns the single byte range requested. A malformed or multi-part `Range` is ignored, as RFC 9110 allows. */
function getRequestedRange(request: Request, sizeBytes: number): ByteRange | undefined {
  const ranges = request.range(sizeBytes, {combine: true});
  if (ranges === -1) {
    throw new ApiError('range_not_satisfiable', `Range is outside the file of ${sizeBytes} bytes`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

function isClientDisconnect(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

/** A client that disconnects halfway is not an error. */
export async function pipeToResponse(content: AsyncIterable<Buffer | string>, response: Response): Promise<void> {
  try {
    await pipeline(content, response);
  } catch (error) {
    if (!isClientDisconnect(error)) {
      throw error;
    }
  }
}

export async function sendFile(fileStorage: FileStorage, file: DownloadableFile, response: Response): Promise<void> {
  const range = getRequestedRange(response.req, file.sizeBytes);
  const content = fileStorage.readFile(file, range);
  // A storage failure is still a JSON error as long as no header of the file has been set.
  await once(content, 'readable');

  response.setHeader('Content-Type', file.mimeType);
  response.setHeader('Content-Disposition', createContentDisposition(file.name));
  response.setHeader('Content-Length', range ? range.end - range.start + 1 : file.sizeBytes);
  response.setHeader('Accept-Ranges', 'bytes');
  if (range) {
    response.status(206).setHeader('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  await pipeToResponse(content, response);
}
