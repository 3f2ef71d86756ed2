import { spawnRelay } from './spawnServer';
import { joinTwoClients } from './TestClient';

it('closes its connections and exits with code 0 on SIGTERM', async () => {
  const relay = await spawnRelay();
  const { sender } = await joinTwoClients(relay.url);

  const exitCode = await relay.kill('SIGTERM');

  expect(exitCode).toBe(0);
  expect(await sender.closed).toBe(1001);
});

it('logs nothing about valid, malformed or oversized frames', async () => {
  const relay = await spawnRelay();
  const { sender } = await joinTwoClients(relay.url);

  sender.sendPosition();
  sender.sendPosition({ lat: 91 });
  sender.sendPosition({ padding: 'x'.repeat(1024) });
  await sender.closed;
  await relay.kill('SIGTERM');

  expect(relay.getOutput()).toBe(`Relay listening on ${relay.url}\nRelay stopped\n`);
});
