import { when } from 'mobx';
import type { ServerResponse } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';
import { createFakeTileServices } from '../../dev/fakes/createFakeTileServices';
import { MemoryFileSystem } from '../../dev/fakes/MemoryFileSystem';
import { openMemoryDatabase } from '../../dev/node/openMemoryDatabase';
import { loadWebpCodec, type WebpCodec } from '../../dev/tiles/WebpCodec';
import { TileServer, type TileSource } from '../../dev/tiles/TileServer';
import { OfflineMapStore } from '../../src/features/offline-maps/OfflineMapStore';
import type { SqlDatabase } from '../../src/platform/database/SqlDatabase';
import type { TileUrls } from '../../src/platform/maps/TileServices';
import { openStorage } from '../../src/storage/Storage';
import { createSyntheticTileSource } from './createSyntheticTileSource';

/** 3 × 3 tiles of zoom 14. */
export const SMALL_BOUNDS = { west: 11.37, south: 47.3, east: 11.41, north: 47.33 };
export const DETAIL_TILE = { kind: 'vector', z: 14, x: 8710, y: 5741 } as const;
export const DETAIL_TILE_PATH = '/vector/14/8710/5741.pbf';

const codecPromise = loadWebpCodec();

/** The real store and SQLite on a loopback tile server. Retry delays elapse on the fake clock. */
export class OfflineMapFixture {
  readonly fileSystem = new MemoryFileSystem();
  readonly retryDelaysMs: number[] = [];
  readonly readServedTile: TileSource;
  readonly server: TileServer;
  platform!: FakePlatform;
  store!: OfflineMapStore;

  private tileUrls: TileUrls | null = null;
  private appProcess = { isAlive: false };

  private constructor(
    private readonly database: SqlDatabase,
    private readonly codec: WebpCodec,
  ) {
    this.readServedTile = createSyntheticTileSource(codec);
    this.server = new TileServer(this.readServedTile);
  }

  static async start() {
    const fixture = new OfflineMapFixture(await openMemoryDatabase(), await codecPromise);
    fixture.tileUrls = await fixture.server.start();
    fixture.launchApp();
    return fixture;
  }

  async stop() {
    this.appProcess.isAlive = false;
    await this.server.stop();
  }

  /** Starts a new process on the same database and files. The previous one never retries. */
  launchApp() {
    this.appProcess.isAlive = false;
    const appProcess = (this.appProcess = { isAlive: true });
    const platform = (this.platform = createFakePlatform(this.database));
    platform.fileSystem = this.fileSystem;
    platform.buildConfiguration.tileUrls = this.tileUrls;
    platform.tiles = createFakeTileServices(this.codec.decodeImage);
    this.store = new OfflineMapStore(
      platform,
      openStorage(this.database, platform.random).mapRegions,
      {
        getNowMs: () => platform.clock.nowMs,
        waitForDelay: async (delayMs) => {
          await (appProcess.isAlive ? setImmediate() : new Promise(() => {}));
          this.retryDelaysMs.push(delayMs);
          platform.clock.nowMs += delayMs;
        },
      },
    );
  }

  /** Resolves to `ready` or the failure. */
  downloadRegion(bounds = SMALL_BOUNDS, name = 'Nordkette') {
    return this.waitForResult(this.store.startDownload(bounds, name));
  }

  async waitForResult(id = this.store.regions[0].id) {
    const getResult = () =>
      this.store.queue.failures.get(id) ??
      this.store.regions.find((region) => region.id === id)?.status;
    await when(() => getResult() !== 'incomplete');
    return getResult();
  }

  /** Answers the next `count` requests whose path starts with `pathPrefix`. */
  overrideResponses(
    pathPrefix: string,
    respond: (response: ServerResponse, path: string) => void,
    count = Infinity,
  ) {
    this.server.interceptRequest = (path, response) => {
      const isOverridden = path.startsWith(pathPrefix) && count-- > 0;
      if (isOverridden) respond(response, path);
      return isOverridden;
    };
  }

  /** Answers `answeredCount` requests, and resolves once the next four wait for a response. */
  stallServerAfter(answeredCount: number) {
    const stalledPaths: string[] = [];
    return new Promise<string[]>((resolve) => {
      this.server.interceptRequest = (path) => {
        if (answeredCount-- > 0 || stalledPaths.length === 4) return false;
        if (stalledPaths.push(path) === 4) resolve(stalledPaths.sort());
        return true;
      };
    });
  }

  listRepeatedPaths() {
    const paths = this.server.requests.map(({ path }) => path);
    return [...new Set(paths.filter((path, index) => paths.indexOf(path) !== index))].sort();
  }

  listMapFiles() {
    return this.fileSystem
      .listFileUris()
      .filter((uri) => uri.includes('/maps/'))
      .sort();
  }
}
