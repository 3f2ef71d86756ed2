import type { TileId } from '../../src/features/offline-maps/tiles/TileRange';

export const TERRAIN_IMAGE_SIZE = 16;

/** Takes the coordinates of a pixel's center among all pixels of the zoom level. */
export type Terrain = (worldX: number, worldY: number) => number;

/** A small Terrarium elevation tile. */
export function createTerrainImage(tile: TileId, getElevationM: Terrain) {
  const size = TERRAIN_IMAGE_SIZE;
  const pixels = new Uint8Array(size * size * 4);
  for (let index = 0; index < size * size; index++) {
    const worldX = tile.x * size + (index % size) + 0.5;
    const worldY = tile.y * size + Math.floor(index / size) + 0.5;
    const value = Math.round((getElevationM(worldX, worldY) + 32768) * 256);
    pixels.set([value >> 16, (value >> 8) & 255, value & 255, 255], index * 4);
  }
  return { width: size, height: size, pixels };
}
