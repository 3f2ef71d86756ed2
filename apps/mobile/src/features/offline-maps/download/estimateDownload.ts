import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import { listRegionTileRanges, listRegionTiles } from '../tiles/listRegionTiles';
import { TILE_KINDS, type TileResource } from '../tiles/MapResource';
import { countTiles } from '../tiles/TileRange';

/**
 * OpenFreeMap allows 3,000 tiles and 50 MB per download. Alpine tiles average 22 to 28 kB
 * compressed, so the size is the stricter limit: 1,800 tiles are about 60 × 60 km in the Alps.
 */
const MAX_VECTOR_TILE_COUNT = 1_800;

/** Storage that a download leaves free, so that it can never stop a recording. */
export const RESERVED_STORAGE_BYTES = 50e6;

const GLYPHS_SIZE_BYTES = 6.2e6;
const MAX_OVERVIEW_ZOOM = 10;

export type DownloadEstimate =
  | { readonly result: 'tooLarge' }
  | { readonly result: 'allowed'; readonly sizeBytes: number }
  | {
      readonly result: 'insufficientStorage';
      readonly sizeBytes: number;
      readonly missingBytes: number;
    };

/** Estimates the storage that `bounds` needs beyond that of the regions in `storedBounds`. */
export function estimateDownload(
  bounds: GeoBounds,
  storedBounds: readonly GeoBounds[],
  availableBytes: number,
): DownloadEstimate {
  const vectorTileCount = listRegionTileRanges('vector', bounds).reduce(
    (count, range) => count + countTiles(range),
    0,
  );
  if (vectorTileCount > MAX_VECTOR_TILE_COUNT) return { result: 'tooLarge' };

  const sizeBytes = TILE_KINDS.flatMap((kind) =>
    listRegionTiles(kind, bounds, storedBounds),
  ).reduce(
    (sum, tile) => sum + getTypicalSizeBytes(tile),
    storedBounds.length === 0 ? GLYPHS_SIZE_BYTES : 0,
  );
  const missingBytes = sizeBytes + RESERVED_STORAGE_BYTES - availableBytes;
  return missingBytes > 0
    ? { result: 'insufficientStorage', sizeBytes, missingBytes }
    : { result: 'allowed', sizeBytes };
}

/** Mean sizes on disk around Innsbruck. Flat or uninhabited land needs less. */
function getTypicalSizeBytes({ kind, z }: TileResource): number {
  if (z <= MAX_OVERVIEW_ZOOM) return kind === 'vector' ? 270e3 : 170e3;
  return kind === 'elevation' ? 75e3 : 39e3;
}
