import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Units } from '../../../storage/Settings';
import type { Theme } from '../../../ui/theme';
import { TILE_ZOOMS, type ResourceUrlTemplates } from '../tiles/MapResource';
import { createInfrastructureLayers } from './createInfrastructureLayers';
import { createLabelLayers } from './createLabelLayers';
import { createTerrainLayers } from './createTerrainLayers';
import { createTopoPalette } from './createTopoPalette';

export function createTopoStyle(
  theme: Theme,
  units: Units,
  urls: ResourceUrlTemplates,
): StyleSpecification {
  const palette = createTopoPalette(theme);
  return {
    version: 8,
    glyphs: urls.glyphs,
    sources: {
      vector: { type: 'vector', tiles: [urls.vector], ...TILE_ZOOMS.vector },
      contour: { type: 'vector', tiles: [urls.contour], ...TILE_ZOOMS.contour },
      elevation: {
        type: 'raster-dem',
        tiles: [urls.elevation],
        encoding: 'terrarium',
        tileSize: 512,
        ...TILE_ZOOMS.elevation,
      },
    },
    layers: [
      ...createTerrainLayers(palette, units),
      ...createInfrastructureLayers(palette),
      ...createLabelLayers(palette, units),
    ],
  };
}
