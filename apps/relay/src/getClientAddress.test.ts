import type { IncomingMessage } from 'node:http';

import { getClientAddress } from './getClientAddress';

function createRequest(remoteAddress: string, forwardedFor?: string) {
  return {
    socket: { remoteAddress },
    headers: { 'x-forwarded-for': forwardedFor },
  } as IncomingMessage;
}

it.each([
  ['ignores the header without a trusted proxy', '192.0.2.1', 0, '10.0.0.1'],
  ['uses the entry of the trusted proxy, not a forged one', '192.0.2.9, 192.0.2.1', 1, '192.0.2.1'],
  ['skips the address of an outer trusted proxy', '192.0.2.1, 10.0.0.2', 2, '192.0.2.1'],
  ['removes the port from an IPv4 entry', '192.0.2.1:50123', 1, '192.0.2.1'],
  ['uses the peer when the header is missing', undefined, 1, '10.0.0.1'],
  ['uses the peer when the entry is not an address', 'unknown', 1, '10.0.0.1'],
])('%s', (_, forwardedFor, trustedProxyCount, expectedAddress) => {
  const request = createRequest('10.0.0.1', forwardedFor);

  expect(getClientAddress(request, trustedProxyCount)).toBe(expectedAddress);
});

it.each([
  ['2001:db8:1:2::1', '[2001:DB8:1:2:aaaa::9]:443', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('gives %s and %s the same key: %s', (first, second, isSameKey) => {
  const [firstKey, secondKey] = [first, second].map((address) =>
    getClientAddress(createRequest(address), 0),
  );

  expect(firstKey === secondKey).toBe(isSameKey);
});
