import type { TileUrls } from '../../src/platform/maps/TileServices';

/** The URL templates of a `TileServer` at `origin`. */
export function getTileUrls(origin: string): TileUrls {
  return {
    vector: `${origin}/vector/{z}/{x}/{y}.pbf`,
    elevation: `${origin}/terrarium/{z}/{x}/{y}.webp`,
    glyphs: `${origin}/glyphs/{fontstack}/{range}.pbf`,
  };
}
