import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { TopoPalette } from './createTopoPalette';
import { interpolateByZoom, IS_LINE, matchProperty } from './expressions';

const IS_PATH = matchProperty('class', ['path']);

/** Many countries map their trails as footways, so only a paved footway counts as a sidewalk. */
const IS_URBAN: ExpressionSpecification = [
  'any',
  matchProperty('subclass', ['pedestrian', 'cycleway', 'platform', 'corridor']),
  ['all', matchProperty('subclass', ['footway']), matchProperty('surface', ['paved'])],
];

/** Borders, buildings, roads, lifts and trails, from bottom to top. */
export function createInfrastructureLayers(palette: TopoPalette): LayerSpecification[] {
  const isTrail: ExpressionSpecification = ['all', IS_PATH, ['!', IS_URBAN]];
  return [
    {
      id: 'country-border',
      type: 'line',
      source: 'vector',
      'source-layer': 'boundary',
      filter: ['all', ['==', ['get', 'admin_level'], 2], ['!=', ['get', 'maritime'], 1]],
      paint: { 'line-color': palette.secondaryText, 'line-dasharray': [6, 2, 1, 2] },
    },
    {
      id: 'building',
      type: 'fill',
      source: 'vector',
      'source-layer': 'building',
      minzoom: 13,
      paint: { 'fill-color': palette.building },
    },
    createWayLayer('sidewalk', ['all', IS_PATH, IS_URBAN], {
      'line-color': palette.road,
      'line-dasharray': [2, 1],
    }),
    createWayLayer('minor-road', matchProperty('class', ['minor', 'service']), {
      'line-color': palette.road,
      'line-width': interpolateByZoom([12, 0.6], [14, 1.6], [17, 6]),
    }),
    createWayLayer(
      'major-road',
      matchProperty('class', ['motorway', 'trunk', 'primary', 'secondary', 'tertiary']),
      {
        'line-color': palette.road,
        'line-width': interpolateByZoom([6, 0.5], [14, 3.2], [17, 10]),
      },
    ),
    createWayLayer('railway', matchProperty('class', ['rail']), {
      'line-color': palette.road,
      'line-width': 1.5,
      'line-dasharray': [5, 2],
    }),
    createWayLayer('lift', matchProperty('class', ['aerialway']), {
      'line-color': palette.secondaryText,
      'line-width': 0.8,
    }),
    createWayLayer('lift-ticks', matchProperty('class', ['aerialway']), {
      'line-color': palette.secondaryText,
      'line-width': 5,
      'line-dasharray': [0.3, 5],
    }),
    createWayLayer('forest-road', matchProperty('class', ['track']), {
      'line-color': palette.forestRoad,
      'line-width': interpolateByZoom([12, 0.7], [14, 1.3], [17, 3]),
      'line-dasharray': [6, 1.5],
    }),
    createWayLayer('trail-casing', isTrail, {
      'line-color': palette.land,
      'line-opacity': 0.6,
      'line-width': interpolateByZoom([12, 2], [14, 4], [17, 7]),
    }),
    createWayLayer('trail', isTrail, {
      'line-color': palette.trail,
      'line-width': interpolateByZoom([12, 1.1], [14, 1.6], [17, 3]),
      'line-dasharray': [5, 1.3],
    }),
  ];
}

function createWayLayer(
  id: string,
  filter: ExpressionSpecification,
  paint: LineLayerSpecification['paint'],
): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'vector',
    'source-layer': 'transportation',
    filter: ['all', IS_LINE, filter],
    layout: { 'line-join': 'round' },
    paint: { 'line-opacity': ['case', matchProperty('brunnel', ['tunnel']), 0.35, 1], ...paint },
  };
}
