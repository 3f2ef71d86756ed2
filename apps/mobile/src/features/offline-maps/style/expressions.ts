import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const IS_LINE: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['LineString', 'MultiLineString'],
  true,
  false,
];
export const IS_POINT: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['Point', 'MultiPoint'],
  true,
  false,
];

/** The local name, as on signposts, in Latin script where the data has it. */
export const NAME: ExpressionSpecification = [
  'coalesce',
  ['get', 'name:latin'],
  ['get', 'name'],
  '',
];

export function matchProperty(property: string, values: string[]): ExpressionSpecification {
  return ['match', ['get', property], values, true, false];
}

export function interpolateByZoom(
  ...stops: [zoom: number, value: number][]
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}
