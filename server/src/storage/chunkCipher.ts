// Format v1: AES-256-GCM over 64 KiB chunks, each followed by its tag. The last chunk is always shorter than a full
// one, and may be empty. The nonce holds the chunk index and a last-chunk flag, so reordering and truncation fail.
import {createCipheriv, createDecipheriv} from 'node:crypto';

const TAG_SIZE_BYTES = 16;
export const CHUNK_SIZE_BYTES = 65_536;
export const ENCRYPTED_CHUNK_SIZE_BYTES = CHUNK_SIZE_BYTES + TAG_SIZE_BYTES;

function createNonce(chunkIndex: number, isLastChunk: boolean): Buffer {
  const nonce = Buffer.alloc(12);
  nonce.writeUInt32BE(chunkIndex, 7);
  nonce.writeUInt8(isLastChunk ? 1 : 0, 11);
  return nonce;
}

/** Yields chunks of `chunkSizeBytes`, then one shorter chunk with the remainder, which may be empty. */
async function* splitIntoChunks(source: AsyncIterable<Buffer>, chunkSizeBytes: number): AsyncIterable<Buffer> {
  const partialChunk = Buffer.allocUnsafe(chunkSizeBytes);
  let partialLength = 0;
  for await (const buffer of source) {
    let offset = 0;
    while (offset < buffer.length) {
      if (partialLength === 0 && buffer.length - offset >= chunkSizeBytes) {
        yield buffer.subarray(offset, offset + chunkSizeBytes);
        offset += chunkSizeBytes;
        continue;
      }
      const copiedLength = buffer.copy(partialChunk, partialLength, offset);
      offset += copiedLength;
      partialLength += copiedLength;
      if (partialLength === chunkSizeBytes) {
        // The buffer is reused, so the consumer must be done with it before it asks for the next chunk.
        yield partialChunk;
        partialLength = 0;
      }
    }
  }
  yield partialChunk.subarray(0, partialLength);
}

export async function* encryptChunks(key: Buffer, plaintext: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
  let chunkIndex = 0;
  for await (const chunk of splitIntoChunks(plaintext, CHUNK_SIZE_BYTES)) {
    const cipher = createCipheriv('aes-256-gcm', key, createNonce(chunkIndex, chunk.length < CHUNK_SIZE_BYTES));
    const ciphertext = cipher.update(chunk);
    cipher.final();
    yield ciphertext;
    yield cipher.getAuthTag();
    chunkIndex += 1;
  }
}

/** Decrypts whole chunks, starting with the one at `firstChunkIndex`. No byte is yielded before its tag is verified. */
export async function* decryptChunks(
  key: Buffer,
  ciphertext: AsyncIterable<Buffer>,
  firstChunkIndex: number,
): AsyncIterable<Buffer> {
  let chunkIndex = firstChunkIndex;
  for await (const chunk of splitIntoChunks(ciphertext, ENCRYPTED_CHUNK_SIZE_BYTES)) {
    if (chunk.length === 0) {
      return;
    }
    const nonce = createNonce(chunkIndex, chunk.length < ENCRYPTED_CHUNK_SIZE_BYTES);
    const decipher = createDecipheriv('aes-256-gcm', key, nonce, {authTagLength: TAG_SIZE_BYTES});
    decipher.setAuthTag(chunk.subarray(-TAG_SIZE_BYTES));
    const plaintext = decipher.update(chunk.subarray(0, -TAG_SIZE_BYTES));
    decipher.final();
    yield plaintext;
    chunkIndex += 1;
  }
}
