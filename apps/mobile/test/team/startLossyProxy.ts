import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { registerCleanup } from '@hiking/relay/test/registerCleanup';

/** A loopback TCP proxy. While `isCut`, it drops all bytes and tells neither side of a close. */
export async function startLossyProxy(targetPort: number) {
  const proxy = { url: '', isCut: false };
  const sockets: Socket[] = [];

  function forwardBytes(from: Socket, to: Socket) {
    sockets.push(from);
    from.setNoDelay();
    from.on('data', (bytes) => proxy.isCut || to.write(bytes));
    from.on('close', () => proxy.isCut || to.end());
    from.on('error', () => from.destroy());
  }

  const server = createServer((client) => {
    const target = connect(targetPort, '127.0.0.1');
    forwardBytes(client, target);
    forwardBytes(target, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });

  proxy.url = `ws://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return proxy;
}
