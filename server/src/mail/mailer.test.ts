import {expect, test} from 'vitest';
import {createSmtpTransport} from './mailer.ts';

test.each([
  ['smtp://mail.example:587', true],
  ['smtp://mail.example:25?requireTLS=false', false],
  ['smtp://localhost:25', false],
])('%s sets requireTLS to %s', (url, expected) => {
  expect(createSmtpTransport(url).options.requireTLS).toBe(expected);
});
