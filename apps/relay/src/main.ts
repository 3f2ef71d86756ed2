import { once } from 'node:events';
import { isIPv6 } from 'node:net';

import { connectNatsRoomBus } from './connectNatsRoomBus';
import { createInProcessRoomBus } from './createInProcessRoomBus';
import { parseConfiguration } from './RelayConfiguration';
import { RelayServer } from './RelayServer';

// Only this file logs, and it has no access to a room code, name, client address or position.
async function runRelay(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const bus = configuration.natsUrl
    ? await connectNatsRoomBus(configuration.natsUrl, (isAvailable) =>
        console.log(isAvailable ? 'NATS reconnected' : 'NATS disconnected'),
      )
    : createInProcessRoomBus();
  const server = new RelayServer(configuration, bus);
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);

  const port = await server.listen();
  const { host } = configuration;
  console.log(`Relay listening on ws://${isIPv6(host) ? `[${host}]` : host}:${port}`);

  await shutdownSignal;
  await server.close();
  await bus.close();
  console.log('Relay stopped');
}

runRelay().catch((error: unknown) => {
  console.error(`Relay failed: ${String(error)}`);
  process.exit(1);
});
