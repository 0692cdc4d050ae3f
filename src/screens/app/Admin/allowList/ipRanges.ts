import type {TextRule} from '../../../../utils/fieldRules';
import {formatCount} from '../../../../utils/text';

const IPV4_RANGE = /^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(\.(?=\d)|(?=\/))){4}\/(3[0-2]|[12]?\d)$/;
// Only the outline: the server checks the groups when the list is saved.
const IPV6_RANGE = /^[\da-f]{0,4}:[\da-f:.]+\/(12[0-8]|1[01]\d|[1-9]?\d)$/;

function getBitCount(range: string): number {
  return range.includes(':') ? 128 : 32;
}

/** A single address becomes a /32 or /128. */
export function toCidr(text: string): string {
  const range = text.replace(/\s/g, '').toLowerCase();
  return range.includes('/') ? range : `${range}/${getBitCount(range)}`;
}

export const validateIpRange: TextRule = text =>
  [IPV4_RANGE, IPV6_RANGE].some(pattern => pattern.test(toCidr(text)))
    ? undefined
    : 'Enter an address such as 203.0.113.7, or a range such as 203.0.113.0/24.';

export function describeIpRange(cidr: string): string {
  const hostBitCount = getBitCount(cidr) - Number(cidr.split('/')[1]);
  const version = cidr.includes(':') ? 'IPv6' : 'IPv4';
  if (cidr.endsWith('/0')) {
    return `Every ${version} address`;
  }
  return hostBitCount < 32
    ? formatCount(2 ** hostBitCount, `${version} address`, `${version} addresses`)
    : 'IPv6 network';
}
