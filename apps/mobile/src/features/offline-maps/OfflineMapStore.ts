import { DateTime } from 'luxon';
import { action, computedStruct, makeObservable, observableRef } from 'mobx';

import type { GeoBounds } from '../../platform/maps/GeoBounds';
import type { PlatformServices } from '../../platform/PlatformServices';
import { runInTimeSlices } from '../../scheduling/runInTimeSlices';
import { waitForDelay } from '../../scheduling/waitForDelay';
import type { MapRegion, MapRegionRepository } from '../../storage/MapRegionRepository';
import { normalizeName } from '../../storage/normalizeName';
import { DownloadQueue } from './download/DownloadQueue';
import { estimateDownload, type DownloadEstimate } from './download/estimateDownload';
import { TileClient, type RetryTimer } from './download/TileClient';
import { containsBounds } from './regionGeometry';
import { deleteRegionFiles } from './tiles/deleteRegionFiles';
import { TileDirectory } from './tiles/TileDirectory';
import { TileServerProbe } from './TileServerProbe';

const DEFAULT_REGION_NAME = 'Offline map';

/** The map regions. On construction it resumes interrupted downloads and deletions. */
export class OfflineMapStore {
  /** Newest first, without those that are being deleted. */
  regions: MapRegion[] = [];
  readonly directory: TileDirectory;
  readonly queue: DownloadQueue;
  readonly serverProbe: TileServerProbe;

  constructor(
    private readonly platform: PlatformServices,
    private readonly repository: MapRegionRepository,
    timer: RetryTimer = { getNowMs: () => platform.clock.getNowMs(), waitForDelay },
  ) {
    makeObservable(this, {
      regions: observableRef,
      readyRegionBounds: computedStruct,
      reloadRegions: action,
    });
    this.reloadRegions();
    this.directory = new TileDirectory(platform.fileSystem);
    const { appVersion, tileUrls: urls } = platform.buildConfiguration;
    const userAgent = `OfflineHikingGpsTracker/${appVersion}`;
    const client = urls && new TileClient({ urls, userAgent, fetch: platform.tiles.fetch, timer });
    this.serverProbe = new TileServerProbe(client);
    this.queue = new DownloadQueue({
      platform,
      repository,
      client,
      timer,
      directory: this.directory,
      onRegionReady: () => this.reloadRegions(),
    });
    for (const region of repository.listRegions()) {
      if (region.status !== 'deleting') continue;
      this.deleteRegion(region).catch((error: unknown) =>
        platform.diagnostics.logError('deleteMapRegion', error),
      );
    }
  }

  get readyRegionBounds(): readonly GeoBounds[] {
    return this.regions
      .filter(({ status }) => status === 'ready')
      .map(({ west, south, east, north }) => ({ west, south, east, north }));
  }

  get hasTileServer(): boolean {
    return this.platform.buildConfiguration.tileUrls !== null;
  }

  isAreaDownloaded(bounds: GeoBounds): boolean {
    return this.readyRegionBounds.some((region) => containsBounds(region, bounds));
  }

  estimateDownload(bounds: GeoBounds): DownloadEstimate {
    return estimateDownload(
      bounds,
      this.readyRegionBounds,
      this.platform.fileSystem.getAvailableBytes(),
    );
  }

  /** Returns the new region's ID. Throws unless `estimateDownload` allows `bounds`. */
  startDownload(bounds: GeoBounds, name: string): string {
    const { result } = this.estimateDownload(bounds);
    if (result !== 'allowed') throw new RangeError(`The estimate must be allowed, got ${result}`);
    const { clock, random } = this.platform;
    const id = random.createUuid();
    const date = DateTime.fromMillis(clock.getNowMs(), { zone: clock.getTimeZone() }).toISODate()!;
    this.repository.insertRegion(id, normalizeName(name) ?? DEFAULT_REGION_NAME, date, bounds);
    this.reloadRegions();
    void this.queue.downloadNextRegion();
    return id;
  }

  renameRegion(id: string, name: string): void {
    this.repository.renameRegion(id, normalizeName(name) ?? DEFAULT_REGION_NAME);
    this.reloadRegions();
  }

  /** Also cancels the region's download. The region leaves `regions` at once. */
  async deleteRegion(region: MapRegion): Promise<void> {
    this.repository.markRegionDeleting(region.id);
    this.queue.cancelDownload(region.id);
    this.reloadRegions();
    // A download that started meanwhile would count tiles as stored that are about to be deleted.
    await this.queue.deferDownloadsUntil(
      runInTimeSlices(deleteRegionFiles(this.directory, region, this.regions)),
    );
    this.repository.deleteRegion(region.id);
  }

  /** Deletes every map file, including the renderer's cache of the areas viewed online. */
  async deleteAllRegions(): Promise<void> {
    this.regions.forEach(({ id }) => this.queue.cancelDownload(id));
    this.repository.deleteAllRegions();
    this.reloadRegions();
    this.directory.deleteAllResources();
    await this.platform.tiles.clearRendererCache();
  }

  reloadRegions(): void {
    this.regions = this.repository.listRegions().filter(({ status }) => status !== 'deleting');
  }
}
