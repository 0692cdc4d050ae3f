import fc from 'fast-check';
import {expect, test} from 'vitest';
import {cidrSchema, isBehindUntrustedProxy, isIpInRanges, resolveClientIp} from './clientIp.ts';

const TRUSTED_PROXIES = ['10.0.0.0/8'];

const createRequest = (remoteAddress, headers = {}) => ({socket: {remoteAddress}, headers});

test.each([
  [' 203.0.113.7 ', '203.0.113.7/32'],
  ['203.0.113.7/24', '203.0.113.0/24'],
  ['2001:DB8:0:0::7', '2001:db8::7/128'],
  ['::ffff:cb00:7100/120', '203.0.113.0/24'],
  ['::ffff:203.0.113.7', '203.0.113.7/32'],
])('%j is stored as %s', (input, expected) => {
  expect(cidrSchema.parse(input)).toBe(expected);
});

test.each(['', 'office', '203.0.113', '010.0.0.1', '203.0.113.0/33', '2001:db8::/129', '::1/64/64', 'fe80::1%eth0'])(
  '%j is not a range',
  input => {
    expect(cidrSchema.safeParse(input).success).toBe(false);
  },
);

test('an address is in the range that it is stored as', () => {
  fc.assert(
    fc.property(fc.oneof(fc.ipV4(), fc.ipV6()), ip => isIpInRanges(ip, [cidrSchema.parse(ip)])),
    {seed: 1},
  );
});

test.each([
  ['::ffff:203.0.113.7', undefined, '203.0.113.7'],
  ['2001:db8::7', '198.51.100.9', '2001:db8::7'],
  ['::ffff:10.0.0.1', '198.51.100.9, 203.0.113.7, 10.0.0.2', '203.0.113.7'],
  ['10.0.0.1', '203.0.113.7:4711', '203.0.113.7'],
  ['10.0.0.1', '[2001:db8::7]:4711', '2001:db8::7'],
])('the peer %s with X-Forwarded-For %s is the client %s', (peerIp, forwardedIps, expected) => {
  expect(resolveClientIp(createRequest(peerIp, {'x-forwarded-for': forwardedIps}), TRUSTED_PROXIES)).toBe(expected);
});

test.each([
  ['203.0.113.7', {}, false],
  ['10.0.0.1', {'x-forwarded-for': '203.0.113.7'}, false],
  ['192.0.2.1', {'x-forwarded-for': '203.0.113.7'}, true],
  ['192.0.2.1', {'x-real-ip': '203.0.113.7'}, true],
  ['10.0.0.1', {'x-forwarded-for': '203.0.113.7, 192.0.2.1'}, true],
])('for the peer %s with %j, isBehindUntrustedProxy is %s', (peerIp, headers, expected) => {
  expect(isBehindUntrustedProxy(createRequest(peerIp, headers), TRUSTED_PROXIES)).toBe(expected);
});
