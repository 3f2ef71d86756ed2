import { createInProcessRoomBus } from '../src/createInProcessRoomBus';
import { parseConfiguration } from '../src/RelayConfiguration';
import { RelayServer } from '../src/RelayServer';
import { registerCleanup } from './registerCleanup';

/** Starts the real relay in this process on a loopback port. It stops when the test ends. */
export async function startTestRelay(environment = {}, bus = createInProcessRoomBus()) {
  const configuration = parseConfiguration({ PORT: '0', ...environment });
  const server = new RelayServer(configuration, bus);
  const port = await server.listen();
  const stop = () => server.close();
  registerCleanup(stop);
  return { port, url: `ws://127.0.0.1:${port}`, stop };
}
