import '../../test/nativeFileMocks';
import {webCryptography} from '../../dev/standIns/cryptography';
import {cryptography} from './cryptography';

const key = new Uint8Array(32).fill(7);
const nonce = new Uint8Array(12).fill(1);
const plaintext = Uint8Array.of(1, 2, 3);

test('produces the same ciphertext as Web Crypto', async () => {
  const expected = await webCryptography.encryptBytes(key, nonce, plaintext);

  expect(await cryptography.encryptBytes(key, nonce, plaintext)).toEqual(expected);
});

test('produces the same digest as Web Crypto', async () => {
  expect(await cryptography.computeSha256('Zoë')).toEqual(await webCryptography.computeSha256('Zoë'));
});

test('rejects a modified ciphertext', async () => {
  const ciphertext = await cryptography.encryptBytes(key, nonce, plaintext);
  ciphertext[0] ^= 1;

  await expect(cryptography.decryptBytes(key, nonce, ciphertext)).rejects.toThrow('unable to authenticate');
});

test('rejects a truncated tag', async () => {
  const tag = await cryptography.encryptBytes(key, nonce, new Uint8Array());

  await expect(cryptography.decryptBytes(key, nonce, tag.slice(0, 4))).rejects.toThrow('shorter than its 16-byte tag');
});
