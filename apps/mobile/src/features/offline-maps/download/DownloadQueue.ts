import { makeObservable, observable, observableRef, reaction, runInAction } from 'mobx';

import type { PlatformServices } from '../../../platform/PlatformServices';
import type { MapRegion, MapRegionRepository } from '../../../storage/MapRegionRepository';
import type { TileDirectory } from '../tiles/TileDirectory';
import { classifyDownloadError, type DownloadFailure } from './DownloadError';
import { RegionDownload, type DownloadProgress } from './RegionDownload';
import type { RetryTimer, TileClient } from './TileClient';

/** A connection can return without any change of the reported network state. */
const RECONNECT_DELAY_MS = 10_000;

interface DownloadQueueOptions {
  readonly platform: PlatformServices;
  readonly repository: MapRegionRepository;
  readonly directory: TileDirectory;
  /** Null when the build has no tile server. */
  readonly client: TileClient | null;
  readonly timer: RetryTimer;
  readonly onRegionReady: () => void;
}

/** Completes the incomplete regions, one at a time, whenever the app is open and online. */
export class DownloadQueue {
  /** By region ID. A failed download waits for `retryDownload` or the next launch. */
  readonly failures = observable.map<string, Exclude<DownloadFailure, 'connection'>>();
  progress: (DownloadProgress & { regionId: string }) | null = null;

  private activeDownload: { regionId: string; controller: AbortController } | null = null;
  private deferralCount = 0;

  constructor(private readonly options: DownloadQueueOptions) {
    const { deviceState } = options.platform;
    makeObservable(this, { progress: observableRef });
    reaction(
      () => deviceState.isOnline && deviceState.isForeground,
      () => void this.downloadNextRegion(),
      { fireImmediately: true },
    );
  }

  retryDownload(regionId: string): void {
    runInAction(() => this.failures.delete(regionId));
    void this.downloadNextRegion();
  }

  /** No file of the region is written after this call. */
  cancelDownload(regionId: string): void {
    if (this.activeDownload?.regionId === regionId) this.activeDownload.controller.abort();
  }

  /** Starts no download before `task` has settled. A running download continues. */
  async deferDownloadsUntil(task: Promise<void>): Promise<void> {
    this.deferralCount++;
    try {
      await task;
    } finally {
      this.deferralCount--;
      void this.downloadNextRegion();
    }
  }

  async downloadNextRegion(): Promise<void> {
    const { platform, repository, client } = this.options;
    const { isOnline, isForeground } = platform.deviceState;
    const isBusy = this.activeDownload !== null || this.deferralCount > 0;
    if (!client || isBusy || !isOnline || !isForeground) return;
    const region = repository
      .listRegions()
      .findLast(({ id, status }) => status === 'incomplete' && !this.failures.has(id));
    if (!region) return;

    this.activeDownload = { regionId: region.id, controller: new AbortController() };
    const { signal } = this.activeDownload.controller;
    try {
      await this.downloadRegion(region, client, signal);
    } catch (error) {
      if (!signal.aborted) await this.handleDownloadError(region, error, signal);
    }
    this.activeDownload = null;
    void this.downloadNextRegion();
  }

  private async downloadRegion(
    region: MapRegion,
    client: TileClient,
    signal: AbortSignal,
  ): Promise<void> {
    const { platform, repository, directory, onRegionReady } = this.options;
    const download = new RegionDownload({
      bounds: region,
      transferredVectorBytes: region.transferredVectorBytes,
      client,
      directory,
      fileSystem: platform.fileSystem,
      decodeImage: platform.tiles.decodeImage,
      signal,
      onProgress: (progress) =>
        runInAction(() => (this.progress = { ...progress, regionId: region.id })),
      onVectorTransfer: (byteCount) => repository.saveTransferredVectorBytes(region.id, byteCount),
    });
    try {
      repository.markRegionReady(region.id, await download.storeMissingResources());
      onRegionReady();
    } finally {
      runInAction(() => (this.progress = null));
    }
  }

  private async handleDownloadError(
    region: MapRegion,
    error: unknown,
    signal: AbortSignal,
  ): Promise<void> {
    const { platform, timer } = this.options;
    platform.diagnostics.logError('downloadMapRegion', error);
    const failure = classifyDownloadError(error);
    if (failure === 'connection') {
      // The delay rejects when the download is cancelled, which only ends it early.
      await timer.waitForDelay(RECONNECT_DELAY_MS, signal).catch(() => {});
    } else {
      runInAction(() => this.failures.set(region.id, failure));
    }
  }
}
