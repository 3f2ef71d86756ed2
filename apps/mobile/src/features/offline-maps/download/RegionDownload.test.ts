import { PbfWriter } from 'pbf';

import {
  DETAIL_TILE_PATH,
  OfflineMapFixture,
  SMALL_BOUNDS,
} from '../../../../test/tiles/OfflineMapFixture';
import { listRegionTiles } from '../tiles/listRegionTiles';
import { GLYPH_RESOURCES, TILE_KINDS } from '../tiles/MapResource';
import { RESERVED_STORAGE_BYTES } from './estimateDownload';

let fixture: OfflineMapFixture;

beforeEach(async () => {
  fixture = await OfflineMapFixture.start();
});

afterEach(() => fixture.stop());

function retryDownload() {
  fixture.server.interceptRequest = null;
  fixture.store.queue.retryDownload(fixture.store.regions[0].id);
  return fixture.waitForResult();
}

it('has every tile, contour and glyph range on disk when the region is ready', async () => {
  await fixture.downloadRegion();

  const resources = [
    ...TILE_KINDS.flatMap((kind) => listRegionTiles(kind, SMALL_BOUNDS)),
    ...GLYPH_RESOURCES,
  ];
  expect(
    resources.filter((resource) => fixture.store.directory.getSizeBytes(resource) === 0),
  ).toEqual([]);
});

it('keeps at most four requests in flight', async () => {
  let inFlightCount = 0;
  let maxInFlightCount = 0;
  fixture.overrideResponses('/vector/', (response, path) => {
    maxInFlightCount = Math.max(maxInFlightCount, ++inFlightCount);
    setTimeout(() => {
      inFlightCount--;
      fixture.server.sendTile(path, response);
    }, 10);
  });

  await Promise.all([
    fixture.downloadRegion(),
    fixture.downloadRegion({ ...SMALL_BOUNDS, east: 11.45 }),
  ]);

  expect(maxInFlightCount).toBeLessThanOrEqual(4);
});

it('stops before 50 MB of vector tiles, also after a relaunch', async () => {
  const writer = new PbfWriter();
  writer.writeBytesField(3, new Uint8Array(490_000));
  const denseTile = writer.finish();
  fixture.overrideResponses('/vector/', (response) => response.end(denseTile));
  await fixture.downloadRegion({ west: 11.25, south: 47.22, east: 11.51, north: 47.39 });

  fixture.launchApp();

  expect(await fixture.waitForResult()).toBe('tooLarge');
  expect(fixture.server.requests.length * denseTile.length).toBeLessThan(50e6);
});

describe('HTTP 404', () => {
  const respondNotFound = (pathPrefix: string) =>
    fixture.overrideResponses(pathPrefix, (response) => response.writeHead(404).end('Not found'));

  it.each([
    ['a detail tile', DETAIL_TILE_PATH],
    ['a glyph range', '/glyphs/Noto%20Sans%20Regular/256-511.pbf'],
    ['all elevation tiles', '/terrarium/'],
  ])('for %s fails the download', async (_, pathPrefix) => {
    respondNotFound(pathPrefix);

    expect(await fixture.downloadRegion()).toBe('notFound');
  });

  it('for one elevation tile, as over open sea, stores no image', async () => {
    respondNotFound('/terrarium/12/2177/1435.webp');

    expect(await fixture.downloadRegion()).toBe('ready');
    expect(
      fixture.store.directory.readResource({ kind: 'elevation', z: 12, x: 2177, y: 1435 }),
    ).toBeNull();
  });

  it('for an overview tile is not requested again by the next region', async () => {
    respondNotFound('/vector/0/');

    await fixture.downloadRegion();
    await fixture.downloadRegion();

    expect(fixture.listRepeatedPaths()).toEqual([]);
  });

  it('for all elevation tiles is forgotten on a retry', async () => {
    respondNotFound('/terrarium/');
    await fixture.downloadRegion();

    expect(await retryDownload()).toBe('ready');
  });
});

it('fetches an elevation tile again when it cannot be decoded', async () => {
  const path = '/terrarium/12/2177/1435.webp';
  fixture.overrideResponses(path, (response) =>
    response.end(fixture.readServedTile(path)!.fill(0, 12)),
  );
  await fixture.downloadRegion();

  expect(await retryDownload()).toBe('ready');
  expect(fixture.listRepeatedPaths()).toEqual([path]);
});

describe('a full disk', () => {
  it('stops the download while the storage reserved for recording is still free', async () => {
    const result = fixture.downloadRegion();
    fixture.fileSystem.availableBytes = RESERVED_STORAGE_BYTES + 300;

    expect(await result).toBe('diskFull');
    expect(fixture.fileSystem.availableBytes).toBeGreaterThanOrEqual(RESERVED_STORAGE_BYTES);
  });

  it('leaves no partial file when a write fails', async () => {
    fixture.fileSystem.getAvailableBytes = () => 8e9;
    fixture.fileSystem.availableBytes = 5;

    expect(await fixture.downloadRegion()).toBe('diskFull');
    expect(fixture.listMapFiles()).toEqual([]);
  });

  it('lets the download finish once storage is freed', async () => {
    const result = fixture.downloadRegion();
    fixture.fileSystem.availableBytes = 0;
    await result;

    fixture.fileSystem.availableBytes = 8e9;

    expect(await retryDownload()).toBe('ready');
  });
});
