import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Units } from '../../../storage/Settings';
import type { Theme } from '../../../ui/theme';
import { TILE_ZOOMS, type ResourceUrlTemplates, type TileKind } from '../tiles/MapResource';
import { createInfrastructureLayers } from './createInfrastructureLayers';
import { createLabelLayers } from './createLabelLayers';
import { createTerrainLayers } from './createTerrainLayers';
import { createTopoPalette } from './createTopoPalette';

function getZoomRange(kind: TileKind, maxTileZoom: number): { minzoom: number; maxzoom: number } {
  const { minzoom, maxzoom } = TILE_ZOOMS[kind];
  return { minzoom, maxzoom: Math.max(minzoom, Math.min(maxzoom, maxTileZoom)) };
}

/** Above `maxTileZoom`, the tiles of that zoom are enlarged. */
export function createTopoStyle(
  theme: Theme,
  units: Units,
  urls: ResourceUrlTemplates,
  maxTileZoom: number = Infinity,
): StyleSpecification {
  const palette = createTopoPalette(theme);
  return {
    version: 8,
    glyphs: urls.glyphs,
    sources: {
      vector: { type: 'vector', tiles: [urls.vector], ...getZoomRange('vector', maxTileZoom) },
      contour: { type: 'vector', tiles: [urls.contour], ...getZoomRange('contour', maxTileZoom) },
      elevation: {
        type: 'raster-dem',
        tiles: [urls.elevation],
        encoding: 'terrarium',
        tileSize: 512,
        ...getZoomRange('elevation', maxTileZoom),
      },
    },
    layers: [
      ...createTerrainLayers(palette, units),
      ...createInfrastructureLayers(palette),
      ...createLabelLayers(palette, units),
    ],
  };
}
