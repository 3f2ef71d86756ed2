import { setTimeout as sleep } from 'node:timers/promises';

import { spawnRelay, spawnServer } from './spawnServer';
import { POSITION, TestClient } from './TestClient';

/** Port -1 selects a free port. */
function spawnNats({ port = -1, password = '' } = {}) {
  const credentials = password ? ['--user', 'relay', '--pass', password] : [];
  return spawnServer('nats-server', ['--addr', '127.0.0.1', '--port', `${port}`, ...credentials]);
}

async function spawnCluster() {
  const nats = await spawnNats();
  const environment = { NATS_URL: `nats://127.0.0.1:${nats.port}` };
  const relays = await Promise.all([spawnRelay(environment), spawnRelay(environment)]);
  return { nats, relays };
}

/** Joins one member to each relay and waits until both processes have subscribed to the room. */
async function joinAcrossRelays(relays: { url: string }[]) {
  const [ana, ben] = await Promise.all(relays.map(({ url }) => new TestClient(url).join()));
  const timer = setInterval(() => {
    for (const client of [ana, ben]) client.sendFrame('presence', client.identity);
  }, 500);
  await Promise.all([ana.receiveFrame('presence'), ben.receiveFrame('presence')]);
  clearInterval(timer);
  return { ana, ben };
}

async function waitForHealthStatus({ port }: { port: number }, expectedStatus: number) {
  while ((await fetch(`http://127.0.0.1:${port}/healthz`)).status !== expectedStatus) {
    await sleep(50);
  }
}

it('forwards positions between members on different processes', async () => {
  const { ana, ben } = await joinAcrossRelays((await spawnCluster()).relays);

  ana.sendPosition();
  ben.sendPosition();

  expect((await ben.receiveFrame('pos')).payload).toEqual({ ...ana.identity, ...POSITION });
  expect((await ana.receiveFrame('pos')).payload).toEqual({ ...ben.identity, ...POSITION });
});

it('keeps the room when one process is killed', async () => {
  const { relays } = await spawnCluster();
  const { ana, ben } = await joinAcrossRelays(relays);

  await relays[0].kill('SIGKILL');
  await ana.closed;
  const reconnectedAna = await new TestClient(relays[1].url, ana.identity).join();
  reconnectedAna.sendPosition();
  ben.sendPosition();

  expect(await ben.receiveFrame('pos')).toMatchObject({ payload: ana.identity });
  expect(await reconnectedAna.receiveFrame('pos')).toMatchObject({ payload: ben.identity });
});

it('tells a member that the relay is unavailable while NATS is down', async () => {
  const { nats, relays } = await spawnCluster();
  const member = await new TestClient(relays[0].url).join();

  await nats.kill('SIGKILL');
  await waitForHealthStatus(relays[0], 503);
  member.sendPosition();

  expect(await member.receiveFrame()).toMatchObject({ payload: { code: 'unavailable' } });
});

it('resumes forwarding on the same connections after NATS restarts', async () => {
  const { nats, relays } = await spawnCluster();
  const { ana, ben } = await joinAcrossRelays(relays);

  await nats.kill('SIGKILL');
  await Promise.all(relays.map((relay) => waitForHealthStatus(relay, 503)));
  await spawnNats({ port: nats.port });
  await Promise.all(relays.map((relay) => waitForHealthStatus(relay, 200)));
  ana.sendPosition();

  expect(await ben.receiveFrame('pos')).toMatchObject({ payload: ana.identity });
});

describe('with a NATS password', () => {
  it('authenticates with the credentials in NATS_URL', async () => {
    const { port } = await spawnNats({ password: 'p@ss' });

    const { url } = await spawnRelay({ NATS_URL: `nats://relay:p%40ss@127.0.0.1:${port}` });

    expect(await new TestClient(url).requestJoin()).toMatchObject({ event: 'joined' });
  });

  it('reconnects after NATS has temporarily rejected the credentials', async () => {
    const nats = await spawnNats({ password: 'correct' });
    const { port } = nats;
    const relay = await spawnRelay({ NATS_URL: `nats://relay:correct@127.0.0.1:${port}` });

    await nats.kill('SIGKILL');
    const rejectingNats = await spawnNats({ port, password: 'wrong' });
    while (!/authentication error.*authentication error/s.test(rejectingNats.getOutput())) {
      await sleep(50);
    }
    await rejectingNats.kill('SIGTERM');
    await spawnNats({ port, password: 'correct' });
    await waitForHealthStatus(relay, 200);

    expect(await new TestClient(relay.url).requestJoin()).toMatchObject({ event: 'joined' });
  });

  it('exits with code 1 and the cause when the credentials are missing', async () => {
    const { port } = await spawnNats({ password: 'p@ss' });

    await expect(spawnRelay({ NATS_URL: `nats://127.0.0.1:${port}` })).rejects.toThrow(
      /Exit code 1: .*NATS_URL.*Authorization/,
    );
  });
});
