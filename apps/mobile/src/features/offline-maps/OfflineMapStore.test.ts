import { when } from 'mobx';

import {
  DETAIL_TILE_PATH,
  OfflineMapFixture,
  SMALL_BOUNDS,
} from '../../../test/tiles/OfflineMapFixture';
import { readFile } from '../../platform/files/readFile';

const OVERLAPPING_BOUNDS = { ...SMALL_BOUNDS, west: 11.4, east: 11.55 };
const DISTANT_BOUNDS = { west: -119.56, south: 37.73, east: -119.52, north: 37.75 };

let fixture: OfflineMapFixture;

beforeEach(async () => {
  fixture = await OfflineMapFixture.start();
});

afterEach(() => fixture.stop());

describe('the region list', () => {
  it('keeps the name, date and size on disk across a relaunch', async () => {
    fixture.platform.clock.nowMs = Date.parse('2026-07-01T23:30Z');
    await fixture.downloadRegion(SMALL_BOUNDS, ' Nordkette ');

    fixture.launchApp();

    const sizeBytes = fixture
      .listMapFiles()
      .reduce((sum, uri) => sum + readFile(fixture.fileSystem, uri).length, 0);
    expect(fixture.store.regions).toMatchObject([
      { name: 'Nordkette', date: '2026-07-02', sizeBytes, status: 'ready' },
    ]);
  });

  it('covers an area only once its region is ready', async () => {
    const result = fixture.downloadRegion();
    expect(fixture.store.isAreaDownloaded(SMALL_BOUNDS)).toBe(false);

    await result;

    expect(fixture.store.isAreaDownloaded(SMALL_BOUNDS)).toBe(true);
  });

  it('covers both sides of the antimeridian and nothing between them', async () => {
    await fixture.downloadRegion({ west: 179.98, south: -16.82, east: -179.98, north: -16.8 });

    const coverage = [179.99, -179.99, 0].map((lon) =>
      fixture.store.isAreaDownloaded({ west: lon, south: -16.81, east: lon, north: -16.81 }),
    );
    expect(coverage).toEqual([true, true, false]);
  });

  it('does not accept an area beyond the download limits', () => {
    expect(() =>
      fixture.store.startDownload({ west: 5, south: 44, east: 16, north: 48 }, 'Alps'),
    ).toThrow('tooLarge');
  });
});

describe('resuming', () => {
  it('after a kill repeats only the requests that had no response', async () => {
    const stalled = fixture.stallServerAfter(30);
    fixture.store.startDownload(SMALL_BOUNDS, 'Nordkette');
    const unansweredPaths = await stalled;

    fixture.launchApp();

    expect(await fixture.waitForResult()).toBe('ready');
    expect(fixture.listRepeatedPaths()).toEqual(unansweredPaths);
  });

  it('after an outage that outlasts the retries fetches no stored tile twice', async () => {
    fixture.overrideResponses(DETAIL_TILE_PATH, (response) => response.destroy(), 12);

    expect(await fixture.downloadRegion()).toBe('ready');
    expect(fixture.listRepeatedPaths()).toEqual([DETAIL_TILE_PATH]);
  });

  it('starts when the network returns', async () => {
    fixture.platform.deviceState.updateState({ isOnline: false });
    const result = fixture.downloadRegion();

    fixture.platform.deviceState.updateState({ isOnline: true });

    expect(await result).toBe('ready');
  });
});

describe('deleting a region', () => {
  it('keeps exactly the files of the region that overlaps it', async () => {
    await fixture.downloadRegion();
    const expectedFiles = fixture.listMapFiles();
    await fixture.downloadRegion(OVERLAPPING_BOUNDS);
    expect(fixture.listMapFiles()).not.toEqual(expectedFiles);

    await fixture.store.deleteRegion(fixture.store.regions[0]);

    expect(fixture.listMapFiles()).toEqual(expectedFiles);
  });

  it('leaves no file when it was the last one', async () => {
    await fixture.downloadRegion();

    await fixture.store.deleteRegion(fixture.store.regions[0]);

    expect(fixture.listMapFiles()).toEqual([]);
  });

  it('cancels its download and continues with the next region', async () => {
    const stalled = fixture.stallServerAfter(20);
    fixture.store.startDownload(SMALL_BOUNDS, 'Nordkette');
    const nextResult = fixture.downloadRegion(DISTANT_BOUNDS);
    await stalled;

    await fixture.store.deleteRegion(fixture.store.regions[1]);

    expect(await nextResult).toBe('ready');
    expect(fixture.listMapFiles().filter((uri) => uri.includes('/14/87'))).toEqual([]);
  });

  it('is completed by the next launch when it was interrupted', async () => {
    await fixture.downloadRegion();
    jest.spyOn(fixture.fileSystem, 'deleteEntry').mockImplementationOnce(() => {
      throw new Error('EIO');
    });
    await expect(fixture.store.deleteRegion(fixture.store.regions[0])).rejects.toThrow('EIO');

    fixture.launchApp();
    await fixture.downloadRegion(DISTANT_BOUNDS);

    expect(fixture.listMapFiles().filter((uri) => uri.includes('/14/87'))).toEqual([]);
  });
});

describe('deleting all regions', () => {
  it('during a download leaves no region and no file', async () => {
    fixture.store.startDownload(SMALL_BOUNDS, 'Nordkette');
    await when(() => (fixture.store.queue.progress?.fraction ?? 0) > 0.1);

    await fixture.store.deleteAllRegions();
    await when(() => fixture.store.queue.progress === null);

    expect(fixture.store.regions).toEqual([]);
    expect(fixture.listMapFiles()).toEqual([]);
  });

  it("clears the renderer's cache of viewed areas", async () => {
    const clearRendererCache = jest.spyOn(fixture.platform.tiles, 'clearRendererCache');

    await fixture.store.deleteAllRegions();

    expect(clearRendererCache).toHaveBeenCalled();
  });
});
