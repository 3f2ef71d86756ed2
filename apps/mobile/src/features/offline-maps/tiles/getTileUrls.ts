import type { TileUrls } from '../../../platform/maps/TileServices';
import type { BuildConfiguration } from '../../../platform/system/SystemServices';

/** Returns null unless the build names all three servers. */
export function getTileUrls(configuration: BuildConfiguration): TileUrls | null {
  const { vectorTileUrl: vector, elevationTileUrl: elevation, glyphUrl: glyphs } = configuration;
  return vector && elevation && glyphs ? { vector, elevation, glyphs } : null;
}
