import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import type { MapCamera } from '../../../platform/maps/TrackMapProps';
import { containsBounds } from '../regionGeometry';
import { TILE_ZOOMS } from './MapResource';
import { containsTile, getTileRange, listTiles } from './TileRange';

/** A tile that is enlarged by more zoom levels shows too little to navigate by. */
const MAX_OVERZOOM_LEVEL_COUNT = 4;

export interface FileCoverage {
  /** The center of the view is inside a region, where every tile is stored. */
  readonly isComplete: boolean;
  /** The highest tile zoom to read. The renderer enlarges those tiles at higher zooms. */
  readonly maxZoom: number;
}

/**
 * Returns what the files of `regions` can draw of a view, or null when they cannot draw it. The
 * lower the zoom of a region's tiles, the farther they reach beyond its bounds.
 */
export function findFileCoverage(
  regions: readonly GeoBounds[],
  { center: { lat, lon }, zoom }: MapCamera,
  visibleBounds: GeoBounds,
): FileCoverage | null {
  const maxZoom = TILE_ZOOMS.vector.maxzoom;
  const centerBounds = { west: lon, south: lat, east: lon, north: lat };
  const isComplete = regions.some((region) => containsBounds(region, centerBounds));
  const viewZoom = Math.min(Math.floor(zoom), maxZoom);
  if (isComplete || hasStoredTile(regions, visibleBounds, viewZoom)) return { isComplete, maxZoom };

  for (let z = viewZoom - 1; z >= Math.max(viewZoom - MAX_OVERZOOM_LEVEL_COUNT, 0); z--) {
    if (hasStoredTile(regions, centerBounds, z)) return { isComplete, maxZoom: z };
  }
  return null;
}

function hasStoredTile(regions: readonly GeoBounds[], bounds: GeoBounds, z: number): boolean {
  const tiles = listTiles(getTileRange(bounds, z));
  return regions
    .map((region) => getTileRange(region, z))
    .some((range) => tiles.some((tile) => containsTile(range, tile)));
}
