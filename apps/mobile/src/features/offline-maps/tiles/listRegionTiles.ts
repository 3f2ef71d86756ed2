import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import { TILE_ZOOMS, type TileKind, type TileResource } from './MapResource';
import {
  containsTile,
  getSurroundingParentRange,
  getTileRange,
  listTiles,
  type TileRange,
} from './TileRange';

/** Lists the tiles that the region `bounds` needs and no region in `excludedBounds` needs. */
export function listRegionTiles<Kind extends TileKind>(
  kind: Kind,
  bounds: GeoBounds,
  excludedBounds: readonly GeoBounds[] = [],
): (TileResource & { kind: Kind })[] {
  return listRegionTileRanges(kind, bounds).flatMap((range) => {
    const excludedRanges = excludedBounds.map((other) => getRegionTileRange(kind, other, range.z));
    return listTiles(range)
      .filter((tile) => !excludedRanges.some((excludedRange) => containsTile(excludedRange, tile)))
      .map((tile) => ({ kind, ...tile }));
  });
}

/** Returns one range per zoom, in ascending order. */
export function listRegionTileRanges(kind: TileKind, bounds: GeoBounds): TileRange[] {
  const { minzoom, maxzoom } = TILE_ZOOMS[kind];
  return Array.from({ length: maxzoom - minzoom + 1 }, (_, index) =>
    getRegionTileRange(kind, bounds, minzoom + index),
  );
}

function getRegionTileRange(kind: TileKind, bounds: GeoBounds, z: number): TileRange {
  // A contour tile is traced from its parent elevation tile and the pixels just beyond its edges.
  const isContourInput = kind === 'elevation' && z + 1 >= TILE_ZOOMS.contour.minzoom;
  return isContourInput
    ? getSurroundingParentRange(getTileRange(bounds, z + 1))
    : getTileRange(bounds, z);
}
