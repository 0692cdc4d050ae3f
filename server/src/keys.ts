import {hkdfSync} from 'node:crypto';

/** Derives an independent 32-byte key from `masterKey` for each `purpose`. */
export function deriveKey(masterKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32));
}
