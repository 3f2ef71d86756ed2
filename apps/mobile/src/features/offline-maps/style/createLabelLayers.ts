import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Units } from '../../../storage/Settings';
import { ELEVATION_PROPERTY, getContourLayerName } from '../contours/generateContourTile';
import { FONT_STACK } from '../tiles/MapResource';
import type { TopoPalette } from './createTopoPalette';
import { interpolateByZoom, IS_POINT, matchProperty, NAME } from './expressions';

type SymbolLayout = SymbolLayerSpecification['layout'];

interface Label extends Pick<
  SymbolLayerSpecification,
  'id' | 'source-layer' | 'minzoom' | 'maxzoom' | 'filter' | 'layout'
> {
  source?: 'contour';
  color: keyof TopoPalette;
}

const ELEVATION_UNITS = {
  metric: { property: 'ele', suffix: ' m' },
  imperial: { property: 'ele_ft', suffix: ' ft' },
};

/**
 * OpenMapTiles classes a hut that serves food as a restaurant. `rank` counts the more important
 * places nearby, so a low rank separates it from the restaurants of a town.
 */
const IS_HUT: ExpressionSpecification = [
  'any',
  matchProperty('subclass', ['alpine_hut', 'wilderness_hut']),
  ['all', matchProperty('class', ['restaurant']), ['<=', ['get', 'rank'], 3]],
];

/** Holds back the fountains and bus shelters of a town until there is room for them. */
const IS_UNCROWDED: ExpressionSpecification = [
  'any',
  ['<=', ['get', 'rank'], 10],
  ['>=', ['zoom'], 15],
];

/** Places a glyph on the feature's position, with `text` below it. */
function createIconLayout(
  glyph: string | ExpressionSpecification,
  text: string | ExpressionSpecification,
): SymbolLayout {
  return {
    'text-field': ['concat', glyph, '\n', text],
    'text-anchor': 'top',
    'text-offset': [0, -0.65],
  };
}

const LINE_NAME_LAYOUT: SymbolLayout = {
  'symbol-placement': 'line',
  'text-size': 11,
  'text-offset': [0, -0.8],
};

/** In ascending priority: where labels collide, the later one is drawn. */
function listLabels(units: Units): Label[] {
  const { property, suffix } = ELEVATION_UNITS[units];
  const nameAndElevation: ExpressionSpecification = [
    'concat',
    ['case', ['has', 'name'], ['concat', NAME, '\n'], ''],
    ['case', ['has', property], ['concat', ['get', property], suffix], ''],
  ];
  return [
    {
      id: 'road-name',
      'source-layer': 'transportation_name',
      minzoom: 15,
      filter: ['!', matchProperty('class', ['path', 'track', 'aerialway'])],
      color: 'secondaryText',
      layout: LINE_NAME_LAYOUT,
    },
    {
      id: 'waterway-name',
      'source-layer': 'waterway',
      minzoom: 12,
      color: 'waterText',
      layout: LINE_NAME_LAYOUT,
    },
    {
      id: 'contour-elevation',
      source: 'contour',
      'source-layer': getContourLayerName(units, 'index'),
      minzoom: 12,
      color: 'contourText',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 300,
        'text-field': ['to-string', ['get', ELEVATION_PROPERTY]],
        'text-size': 10,
        'text-padding': 8,
      },
    },
    {
      id: 'trail-name',
      'source-layer': 'transportation_name',
      minzoom: 13,
      filter: matchProperty('class', ['path', 'track', 'aerialway']),
      color: 'text',
      layout: LINE_NAME_LAYOUT,
    },
    {
      id: 'amenity',
      'source-layer': 'poi',
      minzoom: 15.5,
      filter: matchProperty('class', ['restaurant', 'cafe', 'lodging', 'bus', 'railway']),
      color: 'secondaryText',
      layout: createIconLayout('•', NAME),
    },
    {
      id: 'parking',
      'source-layer': 'poi',
      minzoom: 15,
      filter: matchProperty('class', ['parking']),
      color: 'secondaryText',
      layout: { 'text-field': 'P' },
    },
    {
      id: 'drinking-water',
      'source-layer': 'poi',
      filter: ['all', matchProperty('class', ['drinking_water']), IS_UNCROWDED],
      color: 'waterText',
      layout: { ...createIconLayout('●', 'Water'), 'text-size': 10 },
    },
    {
      id: 'lift-station',
      'source-layer': 'poi',
      filter: matchProperty('class', ['aerialway']),
      color: 'secondaryText',
      layout: createIconLayout('■', NAME),
    },
    {
      id: 'shelter',
      'source-layer': 'poi',
      filter: ['all', matchProperty('class', ['shelter', 'campsite']), IS_UNCROWDED],
      color: 'hutText',
      layout: createIconLayout(['match', ['get', 'class'], 'campsite', '△', '⌂'], NAME),
    },
    { id: 'lake-name', 'source-layer': 'water_name', color: 'waterText' },
    {
      id: 'hamlet-name',
      'source-layer': 'place',
      minzoom: 13,
      filter: matchProperty('class', ['hamlet', 'suburb', 'isolated_dwelling', 'island']),
      color: 'secondaryText',
    },
    {
      id: 'village-name',
      'source-layer': 'place',
      minzoom: 10,
      filter: matchProperty('class', ['village']),
      color: 'secondaryText',
      layout: { 'text-size': interpolateByZoom([10, 11], [14, 14]) },
    },
    {
      id: 'saddle',
      'source-layer': 'mountain_peak',
      minzoom: 13,
      filter: matchProperty('class', ['saddle']),
      color: 'secondaryText',
      layout: { ...createIconLayout(')(', nameAndElevation), 'text-size': 11 },
    },
    {
      id: 'hut',
      'source-layer': 'poi',
      filter: IS_HUT,
      color: 'hutText',
      layout: createIconLayout('☗', NAME),
    },
    {
      id: 'peak',
      'source-layer': 'mountain_peak',
      minzoom: 9,
      filter: ['all', IS_POINT, matchProperty('class', ['peak', 'volcano'])],
      color: 'text',
      layout: {
        ...createIconLayout('▲', nameAndElevation),
        'symbol-sort-key': ['-', 0, ['to-number', ['get', 'ele']]],
        'text-size': interpolateByZoom([11, 11], [14, 12.5]),
        'text-padding': interpolateByZoom([11, 14], [14, 2]),
      },
    },
    {
      id: 'town-name',
      'source-layer': 'place',
      filter: matchProperty('class', ['city', 'town']),
      color: 'text',
      layout: { 'text-size': interpolateByZoom([5, 11], [12, 16]) },
    },
    {
      id: 'country-name',
      'source-layer': 'place',
      maxzoom: 7,
      filter: matchProperty('class', ['country']),
      color: 'secondaryText',
      layout: { 'text-transform': 'uppercase' },
    },
  ];
}

/** Symbols are text glyphs, so the style needs no sprite. */
export function createLabelLayers(palette: TopoPalette, units: Units): SymbolLayerSpecification[] {
  return listLabels(units).map(({ color, layout, ...layer }) => ({
    type: 'symbol',
    source: 'vector',
    ...layer,
    layout: { 'text-font': [FONT_STACK], 'text-field': NAME, 'text-size': 12, ...layout },
    paint: {
      'text-color': palette[color],
      'text-halo-color': palette.land,
      'text-halo-width': 1.4,
    },
  }));
}
