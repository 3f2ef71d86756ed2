import type { RgbaImage, TileServices } from '../../../platform/maps/TileServices';
import type { ElevationImageLoader } from '../contours/ElevationGrid';
import type { TileDirectory } from '../tiles/TileDirectory';
import type { TileId } from '../tiles/TileRange';
import { DownloadError } from './DownloadError';

/** A decoded image takes 1 MiB, and a contour tile reads four. */
const MAX_CACHED_IMAGE_COUNT = 8;

export function createElevationImageLoader(
  directory: TileDirectory,
  decodeImage: TileServices['decodeImage'],
): ElevationImageLoader {
  const images = new Map<string, RgbaImage | null>();

  function decodeTile(tile: TileId): RgbaImage | null {
    const resource = { ...tile, kind: 'elevation' } as const;
    const encodedBytes = directory.readResource(resource);
    const image = encodedBytes && decodeImage(encodedBytes);
    if (encodedBytes && !image) {
      // The next attempt downloads the tile again.
      directory.deleteResource(resource);
      throw new DownloadError('server', 'An elevation tile is not a valid image');
    }
    return image;
  }

  return (tile) => {
    const key = `${tile.z}/${tile.x}/${tile.y}`;
    if (!images.has(key)) {
      const [oldestKey] = images.keys();
      if (oldestKey && images.size === MAX_CACHED_IMAGE_COUNT) images.delete(oldestKey);
      images.set(key, decodeTile(tile));
    }
    return images.get(key) ?? null;
  };
}
