import {Buffer, createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID} from 'react-native-quick-crypto';
import type {Cryptography} from '../types/nativeServices';

const CIPHER_NAME = 'aes-256-gcm';
const TAG_SIZE_BYTES = 16;

export const cryptography: Cryptography = {
  generateUuid: () => randomUUID(),
  generateRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async text => new Uint8Array(createHash('sha256').update(text).digest()),

  async encryptBytes(key, nonce, plaintext) {
    const cipher = createCipheriv(CIPHER_NAME, key, nonce);
    return new Uint8Array(Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
  },

  async decryptBytes(key, nonce, ciphertext) {
    // GCM accepts shorter tags, which are easier to forge.
    if (ciphertext.length < TAG_SIZE_BYTES) {
      throw new Error(`ciphertext (${ciphertext.length} bytes) is shorter than its ${TAG_SIZE_BYTES}-byte tag`);
    }
    const decipher = createDecipheriv(CIPHER_NAME, key, nonce);
    decipher.setAuthTag(Buffer.from(ciphertext.subarray(-TAG_SIZE_BYTES)));
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext.subarray(0, -TAG_SIZE_BYTES)), decipher.final()]));
  },
};
