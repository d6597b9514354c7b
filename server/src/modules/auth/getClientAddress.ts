import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** Returns the IPv4 address, or the /64 prefix of an IPv6 one, since a subscriber has all of it. */
export function getClientAddress({ ip = '' }: Pick<Request, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.toNormalizedString().split(':').slice(0, 4).join(':');
}
