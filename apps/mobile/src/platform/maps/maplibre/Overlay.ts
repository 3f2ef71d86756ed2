import type {
  CircleLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Geometry } from 'geojson';

import { getMetersPerPt } from '../mercator';
import type { AccuracyCircle, MapLine } from '../TrackMapProps';

const MAX_STYLE_ZOOM = 24;

/** A GeoJSON source and the layer that draws it above the style. */
export interface Overlay {
  geometry: Geometry;
  layer:
    | Pick<LineLayerSpecification, 'type' | 'layout' | 'paint'>
    | Pick<CircleLayerSpecification, 'type' | 'paint'>;
}

export function createLineOverlay({ segments, color, widthPt }: MapLine): Overlay {
  return {
    geometry: { type: 'MultiLineString', coordinates: segments },
    layer: {
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': widthPt },
    },
  };
}

export function createAccuracyOverlay({
  center,
  radiusM,
  color,
  opacity,
}: AccuracyCircle): Overlay {
  // The radius is in pt, so it doubles with each zoom level.
  const radiusStops = [0, MAX_STYLE_ZOOM].flatMap((zoom) => [
    zoom,
    radiusM / getMetersPerPt(center.lat, zoom),
  ]);
  return {
    geometry: { type: 'Point', coordinates: [center.lon, center.lat] },
    layer: {
      type: 'circle',
      paint: {
        'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], ...radiusStops],
        'circle-color': color,
        'circle-opacity': opacity,
      },
    },
  };
}
