import {
  DETAIL_TILE,
  DETAIL_TILE_PATH,
  OfflineMapFixture,
} from '../../../../test/tiles/OfflineMapFixture';

let fixture: OfflineMapFixture;

beforeEach(async () => {
  fixture = await OfflineMapFixture.start();
});

afterEach(() => fixture.stop());

const readStoredTile = () => fixture.store.directory.readResource(DETAIL_TILE);
const readServedTile = () => fixture.readServedTile(DETAIL_TILE_PATH)!;

it('stores a gzip-encoded vector tile uncompressed', async () => {
  await fixture.downloadRegion();

  expect(readStoredTile()).toEqual(readServedTile());
});

it('identifies the app in every request', async () => {
  await fixture.downloadRegion();

  const userAgents = new Set(fixture.server.requests.map(({ userAgent }) => userAgent));
  expect([...userAgents]).toEqual(['OfflineHikingGpsTracker/development']);
});

it.each([200, 204])('stores an empty vector tile that arrives with HTTP %i', async (status) => {
  fixture.overrideResponses(DETAIL_TILE_PATH, (response) => response.writeHead(status).end());

  expect(await fixture.downloadRegion()).toBe('ready');
  expect(readStoredTile()).toHaveLength(0);
});

it('retries HTTP 500 with exponential backoff', async () => {
  fixture.overrideResponses(DETAIL_TILE_PATH, (response) => response.writeHead(500).end(), 3);

  expect(await fixture.downloadRegion()).toBe('ready');
  expect(fixture.retryDelaysMs).toEqual([1000, 2000, 4000]);
});

it('fails when HTTP 500 persists', async () => {
  fixture.overrideResponses(DETAIL_TILE_PATH, (response) => response.writeHead(500).end('Error'));

  expect(await fixture.downloadRegion()).toBe('server');
  expect(readStoredTile()).toBeNull();
});

it.each([
  ['seconds', () => '90'],
  ['an HTTP date', (nowMs: number) => new Date(nowMs + 90_000).toUTCString()],
])('waits for a Retry-After of HTTP 429 given as %s', async (_, formatHeader) => {
  const { clock } = fixture.platform;
  const startMs = clock.nowMs;
  const requestTimesMs: number[] = [];
  fixture.overrideResponses(DETAIL_TILE_PATH, (response, path) => {
    if (requestTimesMs.push(clock.nowMs) > 1) fixture.server.sendTile(path, response);
    else response.writeHead(429, { 'Retry-After': formatHeader(startMs) }).end();
  });

  await fixture.downloadRegion();

  expect(requestTimesMs[1] - startMs).toBeGreaterThanOrEqual(90_000);
});

it('sends no request during a Retry-After of an hour, even when the user retries', async () => {
  fixture.overrideResponses('/', (response) =>
    response.writeHead(429, { 'Retry-After': 3600 }).end(),
  );
  await fixture.downloadRegion();
  const requestCount = fixture.server.requests.length;

  fixture.store.queue.retryDownload(fixture.store.regions[0].id);

  expect(await fixture.waitForResult()).toBe('server');
  expect(fixture.server.requests).toHaveLength(requestCount);
});

it('retries a connection that drops before the response', async () => {
  fixture.overrideResponses(DETAIL_TILE_PATH, (response) => response.destroy(), 2);

  await fixture.downloadRegion();

  expect(readStoredTile()).toEqual(readServedTile());
});

it('retries a connection that drops in the middle of the body', async () => {
  const tile = readServedTile();
  fixture.overrideResponses(
    DETAIL_TILE_PATH,
    (response) =>
      response
        .writeHead(200, { 'Content-Length': tile.length })
        .write(tile.subarray(0, 9), () => response.destroy()),
    1,
  );

  await fixture.downloadRegion();

  expect(readStoredTile()).toEqual(tile);
});

it.each([
  ['an HTML page', 'text/html', '<html>Sign in to the Wi-Fi</html>'],
  ['an empty HTML page', 'text/html', ''],
  ['a JSON error', 'application/x-protobuf', '{"error":"quota exceeded"}'],
])('never stores %s that arrives with HTTP 200', async (_, contentType, body) => {
  fixture.overrideResponses('/', (response) =>
    response.writeHead(200, { 'Content-Type': contentType }).end(body),
  );

  expect(await fixture.downloadRegion()).toBe('server');
  expect(fixture.listMapFiles()).toEqual([]);
});

it.each([
  ['/vector/', '/vector/'],
  ['/terrarium/', '/elevation/'],
  ['/glyphs/', '/glyphs/'],
])('never stores a truncated body from %s', async (pathPrefix, directoryName) => {
  fixture.overrideResponses(pathPrefix, (response, path) =>
    response.end(fixture.readServedTile(path)!.subarray(0, -1)),
  );

  expect(await fixture.downloadRegion()).toBe('server');
  expect(fixture.listMapFiles().filter((uri) => uri.includes(directoryName))).toEqual([]);
});

it('stores no empty tile for a gzip stream that ends before its first byte of data', async () => {
  // The FCOMMENT flag makes the decoder skip all that follows, so it reports no error.
  const gzipHeader = Buffer.from([0x1f, 0x8b, 8, 0x10, 0, 0, 0, 0, 0, 3]);
  fixture.overrideResponses(
    DETAIL_TILE_PATH,
    (response) =>
      response
        .setHeader('Content-Encoding', 'gzip')
        .end(Buffer.concat([gzipHeader, Buffer.alloc(100, 1)])),
    1,
  );

  await fixture.downloadRegion();

  expect(readStoredTile()).toEqual(readServedTile());
});
