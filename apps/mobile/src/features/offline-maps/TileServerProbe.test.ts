import { OfflineMapFixture } from '../../../test/tiles/OfflineMapFixture';

let fixture: OfflineMapFixture;

beforeEach(async () => {
  fixture = await OfflineMapFixture.start();
});

afterEach(() => fixture.stop());

it('reports a server that does not answer as unreachable', async () => {
  fixture.overrideResponses('/', () => {});

  await fixture.store.serverProbe.checkReachability(20);

  expect(fixture.store.serverProbe.isReachable).toBe(false);
});

it('reports the server as reachable once a tile loads again', async () => {
  const { serverProbe } = fixture.store;
  fixture.overrideResponses('/', (response) => response.writeHead(503).end());
  await serverProbe.checkReachability();
  expect(serverProbe.isReachable).toBe(false);
  fixture.server.interceptRequest = null;

  await serverProbe.checkReachability(60_000);

  expect(serverProbe.isReachable).toBe(true);
});
