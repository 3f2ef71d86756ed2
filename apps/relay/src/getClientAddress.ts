import type { IncomingMessage } from 'node:http';

import ipaddr from 'ipaddr.js';

/** `192.0.2.1:443` or `[2001:db8::1]:443`, as some load balancers write it. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/**
 * Returns the key for per-address limits: an IPv4 address, or the /64 prefix of an IPv6 address,
 * because one subscriber controls a whole /64.
 */
export function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
  const forwardedAddresses = request.headers['x-forwarded-for']?.toString().split(',') ?? [];
  // Each proxy appends its peer, so entries before the trusted ones come from the client.
  const clientAddress = [...forwardedAddresses, request.socket.remoteAddress ?? '']
    .slice(-1 - trustedProxyCount)
    .map((text) => text.trim().replace(ADDRESS_WITH_PORT, '$1$2'))
    .find((text) => ipaddr.isValid(text));
  if (clientAddress === undefined) return 'unknown';

  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
