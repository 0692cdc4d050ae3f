import {ApiError} from '../../http/ApiError.ts';
import {isIpInRanges} from '../../http/clientIp.ts';

export function isIpAllowed(ipAllowList: string[], ip: string): boolean {
  return ipAllowList.length === 0 || isIpInRanges(ip, ipAllowList);
}

export function assertIpAllowed(organisation: {ipAllowList: string[]}, ip: string): void {
  if (!isIpAllowed(organisation.ipAllowList, ip)) {
    throw new ApiError('ip_not_allowed', `ip ${ip} is not in the organisation's ipAllowList`);
  }
}
