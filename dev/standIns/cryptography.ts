import type {Cryptography} from '../../src/types/nativeServices';

async function applyAesGcm(
  operation: 'encrypt' | 'decrypt',
  key: Uint8Array,
  nonce: Uint8Array,
  input: Uint8Array,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [operation]);
  return new Uint8Array(await crypto.subtle[operation]({name: 'AES-GCM', iv: nonce.slice()}, cryptoKey, input.slice()));
}

export const webCryptography: Cryptography = {
  generateUuid: () => crypto.randomUUID(),
  generateRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async text => new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))),
  encryptBytes: (key, nonce, plaintext) => applyAesGcm('encrypt', key, nonce, plaintext),
  decryptBytes: (key, nonce, ciphertext) => applyAesGcm('decrypt', key, nonce, ciphertext),
};
