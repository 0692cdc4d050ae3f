import {createAppConfig} from './createAppConfig';

const debugServerUrl = 'http://localhost:3000';

test.each([
  ['https://portico.example.com', 'https://portico.example.com'],
  ['https://portico.example.com:8443/', 'https://portico.example.com:8443'],
  ['https://[2001:db8::1]', 'https://[2001:db8::1]'],
])('a release build accepts %s', (releaseServerUrl, serverUrl) => {
  expect(createAppConfig({releaseServerUrl, debugServerUrl}, 'release')).toEqual({serverUrl});
});

test.each(['', 'http://portico.example.com', 'portico.example.com', 'https://', 'https://example.com/portico'])(
  'a release build refuses "%s"',
  releaseServerUrl => {
    expect(() => createAppConfig({releaseServerUrl, debugServerUrl}, 'release')).toThrow(
      /releaseServerUrl .* https origin/,
    );
  },
);

test('a debug build needs no release address', () => {
  expect(createAppConfig({releaseServerUrl: '', debugServerUrl}, 'debug')).toEqual({serverUrl: debugServerUrl});
});
