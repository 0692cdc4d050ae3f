import {createCipheriv, createDecipheriv, hkdfSync, randomBytes} from 'node:crypto';

const NONCE_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;

/** Derives an independent 32-byte key from `masterKey` for each `purpose`. */
export function deriveKey(masterKey: Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32));
}

/** AES-256-GCM. `ownerId` is authenticated, so a value copied to another row does not decrypt. */
export function encryptSecret(masterKey: Buffer, ownerId: string, secret: string): string {
  const nonce = randomBytes(NONCE_SIZE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', deriveKey(masterKey, 'stored-secret'), nonce);
  const ciphertext = Buffer.concat([cipher.setAAD(Buffer.from(ownerId)).update(secret), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
}

export function decryptSecret(masterKey: Buffer, ownerId: string, encryptedSecret: string): string {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const nonce = bytes.subarray(0, NONCE_SIZE_BYTES);
  const ciphertext = bytes.subarray(NONCE_SIZE_BYTES, -TAG_SIZE_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', deriveKey(masterKey, 'stored-secret'), nonce);
  decipher.setAAD(Buffer.from(ownerId)).setAuthTag(bytes.subarray(-TAG_SIZE_BYTES));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
