import type { RgbaImage } from '../../../platform/maps/TileServices';
import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';
import { wrapColumn, type TileId } from '../tiles/TileRange';

/** Elevations at the vertices of a square grid whose outer vertices lie on a tile's edges. */
export interface ElevationGrid {
  /** Vertices per side. */
  readonly size: number;
  /** Row by row from the north-west corner. */
  readonly elevationsM: Float32Array;
}

/** Returns a decoded Terrarium tile, or null where the provider has no data. */
export type ElevationImageLoader = (tile: TileId) => RgbaImage | null;

/**
 * Reads the grid of `tile` from the quadrant that it covers in its parent elevation tile.
 * Each vertex is the mean of the four pixels around it. Edge vertices include pixels of the
 * neighboring elevation tiles, so adjacent grids agree on their common edge.
 */
export function* readElevationGrid(
  tile: TileId,
  loadImage: ElevationImageLoader,
): InterruptibleTask<ElevationGrid | null> {
  const parent = { z: tile.z - 1, x: Math.floor(tile.x / 2), y: Math.floor(tile.y / 2) };
  const parentImage = loadImage(parent);
  if (!parentImage) return null;
  yield;

  const imageSize = parentImage.width;
  const size = imageSize / 2 + 1;
  // Pixel coordinates are relative to the parent tile, so -1 and imageSize lie in its neighbors.
  const firstPixelX = (tile.x % 2) * (size - 1) - 1;
  const firstPixelY = (tile.y % 2) * (size - 1) - 1;

  const getPixelsFrom = (pixelX: number, pixelY: number): Uint8Array => {
    const image = loadImage({
      z: parent.z,
      x: wrapColumn(parent.x + Math.floor(pixelX / imageSize), parent.z),
      y: parent.y + Math.floor(pixelY / imageSize),
    });
    // Without a neighbor, the parent's edge pixels are repeated, which adds no false slope.
    const toImageCoordinate = (coordinate: number): number =>
      image
        ? (coordinate + imageSize) % imageSize
        : Math.min(Math.max(coordinate, 0), imageSize - 1);
    const pixelIndex = toImageCoordinate(pixelY) * imageSize + toImageCoordinate(pixelX);
    return (image ?? parentImage).pixels.subarray(pixelIndex * 4);
  };

  const readPixelRow = (pixelY: number): Float32Array => {
    const rowM = new Float32Array(size + 1);
    decodeTerrariumPixels(getPixelsFrom(firstPixelX, pixelY), rowM.subarray(0, 1));
    decodeTerrariumPixels(getPixelsFrom(firstPixelX + 1, pixelY), rowM.subarray(1, size));
    decodeTerrariumPixels(getPixelsFrom(firstPixelX + size, pixelY), rowM.subarray(size));
    return rowM;
  };

  const elevationsM = new Float32Array(size * size);
  let northRowM = readPixelRow(firstPixelY);
  for (let row = 0; row < size; row++) {
    yield;
    const southRowM = readPixelRow(firstPixelY + row + 1);
    averagePixelRows(northRowM, southRowM, elevationsM.subarray(row * size, (row + 1) * size));
    northRowM = southRowM;
  }
  return { size, elevationsM };
}

function decodeTerrariumPixels(pixels: Uint8Array, outputM: Float32Array): void {
  for (let index = 0, offset = 0, count = outputM.length; index < count; index++, offset += 4) {
    outputM[index] =
      pixels[offset]! * 256 + pixels[offset + 1]! - 32768 + pixels[offset + 2]! / 256;
  }
}

function averagePixelRows(northM: Float32Array, southM: Float32Array, outputM: Float32Array): void {
  let westSumM = northM[0]! + southM[0]!;
  for (let index = 0, count = outputM.length; index < count; index++) {
    const eastSumM = northM[index + 1]! + southM[index + 1]!;
    outputM[index] = (westSumM + eastSumM) / 4;
    westSumM = eastSumM;
  }
}
