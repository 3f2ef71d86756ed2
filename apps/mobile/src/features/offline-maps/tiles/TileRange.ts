import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import { projectPosition } from '../../../platform/maps/mercator';

/** A Web Mercator tile in XYZ numbering. */
export interface TileId {
  readonly z: number;
  readonly x: number;
  readonly y: number;
}

/** A rectangle of tiles. Columns wrap at the antimeridian, so `minX` and `maxX` can exceed it. */
export interface TileRange {
  readonly z: number;
  readonly minX: number;
  readonly maxX: number;
  readonly minY: number;
  readonly maxY: number;
}

export function getTileRange(bounds: GeoBounds, z: number): TileRange {
  const unwrappedEast = bounds.east < bounds.west ? bounds.east + 360 : bounds.east;
  const northwest = projectPosition(bounds.north, bounds.west);
  const southeast = projectPosition(bounds.south, unwrappedEast);
  return {
    z,
    minX: Math.floor(northwest.x * 2 ** z),
    maxX: Math.floor(southeast.x * 2 ** z),
    minY: clampRow(Math.floor(northwest.y * 2 ** z), z),
    maxY: clampRow(Math.floor(southeast.y * 2 ** z), z),
  };
}

/** Returns the tiles of the next lower zoom that contain a tile of `range` or adjoin one. */
export function getSurroundingParentRange({ z, minX, maxX, minY, maxY }: TileRange): TileRange {
  return {
    z: z - 1,
    minX: Math.floor((minX - 1) / 2),
    maxX: Math.floor((maxX + 1) / 2),
    minY: clampRow(Math.floor((minY - 1) / 2), z - 1),
    maxY: clampRow(Math.floor((maxY + 1) / 2), z - 1),
  };
}

export function countTiles(range: TileRange): number {
  return countColumns(range) * (range.maxY - range.minY + 1);
}

/** Lists the tiles row by row from the north-west corner. */
export function listTiles(range: TileRange): TileId[] {
  const columnCount = countColumns(range);
  return Array.from({ length: countTiles(range) }, (_, index) => ({
    z: range.z,
    x: wrapColumn(range.minX + (index % columnCount), range.z),
    y: range.minY + Math.floor(index / columnCount),
  }));
}

export function containsTile(range: TileRange, { z, x, y }: TileId): boolean {
  return (
    z === range.z &&
    y >= range.minY &&
    y <= range.maxY &&
    wrapColumn(x - range.minX, z) < countColumns(range)
  );
}

export function wrapColumn(x: number, z: number): number {
  const columnCount = 2 ** z;
  return ((x % columnCount) + columnCount) % columnCount;
}

function countColumns({ z, minX, maxX }: TileRange): number {
  return Math.min(maxX - minX + 1, 2 ** z);
}

function clampRow(y: number, z: number): number {
  return Math.min(Math.max(y, 0), 2 ** z - 1);
}
