// Replaces the native file, Base64 and cryptography libraries with their Node.js equivalents. Import it first.
jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFileSystem'));
jest.mock('react-native-quick-crypto', () => ({...require('node:crypto'), Buffer}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
  toByteArray: base64 => new Uint8Array(Buffer.from(base64, 'base64')),
}));
