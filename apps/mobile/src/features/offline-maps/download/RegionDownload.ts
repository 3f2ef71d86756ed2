import type { FileSystem } from '../../../platform/files/FileSystem';
import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import type { TileServices } from '../../../platform/maps/TileServices';
import { runInTimeSlices, type InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { generateContourTile } from '../contours/generateContourTile';
import { listRegionTiles } from '../tiles/listRegionTiles';
import {
  GLYPH_RESOURCES,
  TILE_ZOOMS,
  type MapResource,
  type RemoteResource,
  type TileResource,
} from '../tiles/MapResource';
import type { TileDirectory } from '../tiles/TileDirectory';
import { createElevationImageLoader } from './createElevationImageLoader';
import { DownloadError } from './DownloadError';
import { RESERVED_STORAGE_BYTES } from './estimateDownload';
import type { TileClient } from './TileClient';

/** OpenFreeMap's limit. */
const MAX_PARALLEL_REQUEST_COUNT = 4;
/** OpenFreeMap's 50 MB, less 500 kB for each request that can be in flight. */
const MAX_TRANSFERRED_VECTOR_BYTES = 48e6;

export interface DownloadProgress {
  readonly phase: 'fetching' | 'tracingContours';
  /** Of the current phase, in [0, 1]. */
  readonly fraction: number;
}

interface RegionDownloadOptions {
  readonly bounds: GeoBounds;
  /** By earlier, interrupted attempts. */
  readonly transferredVectorBytes: number;
  readonly client: TileClient;
  readonly directory: TileDirectory;
  readonly fileSystem: FileSystem;
  readonly decodeImage: TileServices['decodeImage'];
  readonly signal: AbortSignal;
  readonly onProgress: (progress: DownloadProgress) => void;
  readonly onVectorTransfer: (transferredVectorBytes: number) => void;
}

/** One attempt to complete a region. The files on disk are its only checkpoint. */
export class RegionDownload {
  private transferredVectorBytes: number;

  constructor(private readonly options: RegionDownloadOptions) {
    this.transferredVectorBytes = options.transferredVectorBytes;
  }

  /** Resolves to the region's size in bytes once every file is on disk. */
  async storeMissingResources(): Promise<number> {
    const { bounds, signal } = this.options;
    const elevationTiles = listRegionTiles('elevation', bounds);
    const contourTiles = listRegionTiles('contour', bounds);
    const remoteResources = [
      ...listRegionTiles('vector', bounds),
      ...elevationTiles,
      ...GLYPH_RESOURCES,
    ];

    await this.fetchMissingResources(remoteResources);
    await runInTimeSlices(this.requireElevationData(elevationTiles), signal);
    await runInTimeSlices(this.generateMissingContours(contourTiles), signal);
    return runInTimeSlices(this.measureSizeBytes([...remoteResources, ...contourTiles]), signal);
  }

  private async fetchMissingResources(resources: readonly RemoteResource[]): Promise<void> {
    const { signal, onProgress } = this.options;
    const queue = await runInTimeSlices(this.listMissingResources(resources), signal);
    let storedCount = resources.length - queue.length;
    onProgress({ phase: 'fetching', fraction: storedCount / resources.length });

    // After a failure the requests in flight still finish, so that none has to be repeated.
    const errors: unknown[] = [];
    const runWorker = async (): Promise<void> => {
      while (queue.length > 0 && errors.length === 0) {
        await this.fetchResource(queue.shift()!);
        onProgress({ phase: 'fetching', fraction: ++storedCount / resources.length });
      }
    };
    await Promise.all(
      Array.from({ length: MAX_PARALLEL_REQUEST_COUNT }, () =>
        runWorker().catch((error: unknown) => errors.push(error)),
      ),
    );
    if (errors.length > 0) throw errors[0];
  }

  private async fetchResource(resource: RemoteResource): Promise<void> {
    const { client, signal, onVectorTransfer } = this.options;
    if (resource.kind === 'vector' && this.transferredVectorBytes >= MAX_TRANSFERRED_VECTOR_BYTES) {
      throw new DownloadError(
        'tooLarge',
        `Transferred ${this.transferredVectorBytes} vector bytes`,
      );
    }
    const response = await client.fetchResource(resource, signal);
    signal.throwIfAborted();
    if (!response && isRequired(resource)) {
      throw new DownloadError('notFound', `The server lacks a required ${resource.kind} resource`);
    }
    this.writeResource(resource, response?.body ?? null);
    if (response && resource.kind === 'vector') {
      this.transferredVectorBytes += response.transferredBytes;
      onVectorTransfer(this.transferredVectorBytes);
    }
  }

  /** Single elevation tiles are absent over open sea. When all are, the server is at fault. */
  private *requireElevationData(tiles: readonly TileResource[]): InterruptibleTask {
    const { directory } = this.options;
    const absentTiles: TileResource[] = [];
    for (const tile of tiles) {
      if (directory.getSizeBytes(tile) === 0) absentTiles.push(tile);
      else if (tile.z === TILE_ZOOMS.elevation.maxzoom) return;
      yield;
    }
    // The next attempt requests these tiles again.
    absentTiles.forEach((tile) => directory.deleteResource(tile));
    throw new DownloadError('notFound', 'The server has no elevation tile of the region');
  }

  private *generateMissingContours(tiles: readonly TileResource[]): InterruptibleTask {
    const { directory, decodeImage, onProgress } = this.options;
    const missingTiles = yield* this.listMissingResources(tiles);
    const loadImage = createElevationImageLoader(directory, decodeImage);
    let storedCount = tiles.length - missingTiles.length;
    for (const tile of missingTiles) {
      this.writeResource(tile, yield* generateContourTile(tile, loadImage));
      onProgress({ phase: 'tracingContours', fraction: ++storedCount / tiles.length });
    }
  }

  private *listMissingResources<Resource extends MapResource>(
    resources: readonly Resource[],
  ): InterruptibleTask<Resource[]> {
    const missingResources: Resource[] = [];
    for (const resource of resources) {
      if (!this.options.directory.hasResource(resource)) missingResources.push(resource);
      yield;
    }
    return missingResources;
  }

  private *measureSizeBytes(resources: readonly MapResource[]): InterruptibleTask<number> {
    let sizeBytes = 0;
    for (const resource of resources) {
      sizeBytes += this.options.directory.getSizeBytes(resource);
      yield;
    }
    return sizeBytes;
  }

  private writeResource(resource: MapResource, content: Uint8Array | null): void {
    const availableBytes = this.options.fileSystem.getAvailableBytes();
    if (availableBytes - (content?.length ?? 0) < RESERVED_STORAGE_BYTES) {
      throw new DownloadError('diskFull', `Only ${availableBytes} bytes of storage are available`);
    }
    this.options.directory.writeResource(resource, content);
  }
}

/** Without a glyph range or a tile of the highest zoom, trails would be missing from the map. */
function isRequired(resource: RemoteResource): boolean {
  return (
    resource.kind === 'glyphs' ||
    (resource.kind === 'vector' && resource.z === TILE_ZOOMS.vector.maxzoom)
  );
}
