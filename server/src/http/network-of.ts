import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The caller's address. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? `${address.toNormalizedString().split(':', 4).join(':')}::/64`
    : address.toString();
}
