import {expect, test} from 'vitest';
import {DEVELOPMENT_SETTINGS} from '../dev/settings.ts';
import {parseConfig} from './config.ts';

const VALID_SETTINGS = {
  ...DEVELOPMENT_SETTINGS,
  DATABASE_URL: 'postgres://portico@db.example/portico',
  SMTP_URL: 'smtps://mail.example',
  PUBLIC_URL: 'https://portico.example/',
  STORAGE_DIRECTORY: 'files',
};

test('reads TRUSTED_PROXIES as a list of ranges', () => {
  const config = parseConfig({...VALID_SETTINGS, TRUSTED_PROXIES: '192.0.2.0/24, 2001:db8::1'});

  expect(config.TRUSTED_PROXIES).toEqual(['192.0.2.0/24', '2001:db8::1/128']);
});

test.each([
  ['JWT_SECRET', ''],
  ['ENCRYPTION_KEY', 'c2hvcnQ='],
  ['PUBLIC_URL', 'http://portico.example'],
  ['PUBLIC_URL', 'portico'],
  ['PUBLIC_URL', 'https://example.com/portico'],
  ['DATABASE_URL', 'postgres://portico:p@ss/word@db.example/portico'],
  ['MAIL_FROM', 'Portico'],
  ['S3_ENDPOINT', 'storage.example:9000'],
  ['PORT', 'https'],
  ['STORAGE_DIRECTORY', ''],
  ['TRUSTED_PROXIES', 'everyone'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseConfig({...VALID_SETTINGS, [name]: value})).toThrow(name);
});
