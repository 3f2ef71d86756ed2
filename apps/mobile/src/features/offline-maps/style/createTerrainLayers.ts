import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Units } from '../../../storage/Settings';
import { getContourLayerName } from '../contours/generateContourTile';
import type { TopoPalette } from './createTopoPalette';
import { interpolateByZoom, matchProperty } from './expressions';

/** Land cover, relief, contours, water and cliffs, from bottom to top. */
export function createTerrainLayers(palette: TopoPalette, units: Units): LayerSpecification[] {
  const cliff = {
    type: 'line',
    source: 'vector',
    'source-layer': 'mountain_peak',
    minzoom: 13,
    filter: matchProperty('class', ['cliff']),
  } as const;
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    createFillLayer(
      'settlement',
      'landuse',
      matchProperty('class', ['residential', 'commercial', 'industrial', 'retail']),
      palette,
    ),
    createFillLayer('grass', 'landcover', matchProperty('class', ['grass', 'wetland']), palette),
    createFillLayer('scrub', 'landcover', matchProperty('subclass', ['scrub', 'heath']), palette),
    createFillLayer('forest', 'landcover', matchProperty('class', ['wood']), palette),
    createFillLayer('rock', 'landcover', matchProperty('subclass', ['bare_rock']), palette),
    createFillLayer(
      'scree',
      'landcover',
      matchProperty('subclass', ['scree', 'sand', 'beach', 'dune']),
      palette,
    ),
    createFillLayer('ice', 'landcover', matchProperty('class', ['ice']), palette),
    {
      id: 'hillshade',
      type: 'hillshade',
      source: 'elevation',
      paint: {
        'hillshade-exaggeration': 0.5,
        'hillshade-illumination-anchor': 'viewport',
        'hillshade-illumination-direction': 315,
        'hillshade-shadow-color': palette.shadow,
        'hillshade-accent-color': palette.shadow,
        'hillshade-highlight-color': palette.highlight,
      },
    },
    {
      id: 'contour',
      type: 'line',
      source: 'contour',
      'source-layer': getContourLayerName(units, 'intermediate'),
      paint: {
        'line-color': palette.contour,
        'line-opacity': interpolateByZoom([13, 0.3], [15, 0.5]),
        'line-width': 0.6,
      },
    },
    {
      id: 'index-contour',
      type: 'line',
      source: 'contour',
      'source-layer': getContourLayerName(units, 'index'),
      paint: {
        'line-color': palette.contour,
        'line-opacity': interpolateByZoom([12, 0.45], [15, 0.7]),
        'line-width': 1.1,
      },
    },
    {
      id: 'waterway',
      type: 'line',
      source: 'vector',
      'source-layer': 'waterway',
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      paint: {
        'line-color': palette.waterLine,
        'line-width': interpolateByZoom([10, 0.8], [16, 2]),
      },
    },
    createFillLayer('water', 'water', ['!=', ['get', 'class'], 'swimming_pool'], palette),
    { ...cliff, id: 'cliff', paint: { 'line-color': palette.cliff, 'line-width': 0.8 } },
    {
      ...cliff,
      id: 'cliff-ticks',
      // OpenStreetMap draws a cliff with its lower side on the right.
      paint: {
        'line-color': palette.cliff,
        'line-width': 3,
        'line-offset': 1.5,
        'line-dasharray': [0.3, 1.2],
      },
    },
  ];
}

function createFillLayer(
  id: keyof TopoPalette,
  sourceLayer: string,
  filter: ExpressionSpecification,
  palette: TopoPalette,
): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: 'vector',
    'source-layer': sourceLayer,
    filter,
    paint: { 'fill-color': palette[id] },
  };
}
