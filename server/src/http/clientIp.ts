import type {IncomingMessage} from 'node:http';
import ipaddr from 'ipaddr.js';
import {z} from 'zod';

const CIDR_MESSAGE = 'must be an IP address or a CIDR range';
const IPV4_MAPPED_PREFIX_LENGTH = 96;
// Some load balancers append the client's port: `203.0.113.7:4711` or `[2001:db8::7]:4711`.
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Clears the host bits, and rewrites an IPv4-mapped range as IPv4, which is how mapped peers are matched. */
function normalizeCidr(cidr: string): string {
  const [address, prefixLength] = ipaddr.parseCIDR(cidr);
  if (address instanceof ipaddr.IPv4) {
    return `${ipaddr.IPv4.networkAddressFromCIDR(cidr)}/${prefixLength}`;
  }
  if (address.isIPv4MappedAddress() && prefixLength >= IPV4_MAPPED_PREFIX_LENGTH) {
    return normalizeCidr(`${address.toIPv4Address()}/${prefixLength - IPV4_MAPPED_PREFIX_LENGTH}`);
  }
  return `${ipaddr.IPv6.networkAddressFromCIDR(cidr)}/${prefixLength}`;
}

/** A CIDR range in canonical form. A single address becomes a /32 or /128. */
export const cidrSchema = z
  .string()
  .trim()
  .pipe(z.union([z.cidrv4(), z.cidrv6(), z.ipv4(), z.ipv6()], CIDR_MESSAGE))
  .transform(value => (value.includes('/') ? value : `${value}/${value.includes(':') ? 128 : 32}`))
  .refine(cidr => ipaddr.isValidCIDR(cidr), CIDR_MESSAGE)
  .transform(normalizeCidr);

export function isIpInRanges(ip: string, cidrs: string[]): boolean {
  if (!ipaddr.isValid(ip)) {
    return false;
  }
  const address = ipaddr.process(ip);
  return cidrs.some(cidr => {
    const range = ipaddr.parseCIDR(cidr);
    return range[0].kind() === address.kind() && address.match(range);
  });
}

/** Unwraps IPv4-mapped addresses. An unparsable value becomes `unknown`, which no allow list admits. */
function normalizeIp(value: string): string {
  const address = value.replace(ADDRESS_WITH_PORT, '$1$2');
  return ipaddr.isValid(address) ? ipaddr.process(address).toString() : 'unknown';
}

/** Follows `X-Forwarded-For` from the right for as long as each hop is in `trustedProxies`. */
function followForwardedIps(
  request: IncomingMessage,
  trustedProxies: string[],
): {ip: string; hasIgnoredEntries: boolean} {
  const forwardedIps = String(request.headers['x-forwarded-for'] ?? '')
    .split(',')
    .map(entry => entry.trim())
    .filter(Boolean);
  let ip = normalizeIp(request.socket.remoteAddress ?? '');
  for (const forwardedIp of forwardedIps.reverse()) {
    if (!isIpInRanges(ip, trustedProxies)) {
      return {ip, hasIgnoredEntries: true};
    }
    ip = normalizeIp(forwardedIp);
  }
  return {ip, hasIgnoredEntries: false};
}

export function resolveClientIp(request: IncomingMessage, trustedProxies: string[]): string {
  return followForwardedIps(request, trustedProxies).ip;
}

/** Whether `resolveClientIp` returns the address of a proxy that says it forwards for another client. */
export function isBehindUntrustedProxy(request: IncomingMessage, trustedProxies: string[]): boolean {
  const {headers} = request;
  return headers['x-forwarded-for']
    ? followForwardedIps(request, trustedProxies).hasIgnoredEntries
    : Boolean(headers.forwarded ?? headers['x-real-ip']);
}
