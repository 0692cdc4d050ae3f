import type {IncomingMessage} from 'node:http';
import ipaddr from 'ipaddr.js';
import {z} from 'zod';

/** A CIDR range. A single address becomes a /32 or /128. */
export const cidrSchema = z
  .string()
  .trim()
  .pipe(z.union([z.cidrv4(), z.cidrv6(), z.ipv4(), z.ipv6()], 'must be an IP address or a CIDR range'))
  .transform(value => (value.includes('/') ? value : `${value}/${value.includes(':') ? 128 : 32}`));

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
  return ipaddr.isValid(value) ? ipaddr.process(value).toString() : 'unknown';
}

/** Follows `X-Forwarded-For` from the right for as long as each hop is in `trustedProxies`. */
export function resolveClientIp(request: IncomingMessage, trustedProxies: string[]): string {
  const forwardedIps = String(request.headers['x-forwarded-for'] ?? '')
    .split(',')
    .map(entry => entry.trim())
    .filter(Boolean);
  let ip = normalizeIp(request.socket.remoteAddress ?? '');
  for (const forwardedIp of forwardedIps.reverse()) {
    if (!isIpInRanges(ip, trustedProxies)) {
      break;
    }
    ip = normalizeIp(forwardedIp);
  }
  return ip;
}
