import type { Position } from '@hiking/tracker';

import type { MapAnnotation } from '../../../platform/maps/TrackMapProps';
import type { MapMarker } from '../MapMarker';
import { MarkerView } from './MarkerView';
import { PositionView } from './PositionView';

export interface MapPosition extends Position {
  hAccM: number;
  headingDeg: number | null;
  isStale: boolean;
}

const DEFAULT_LABELS: Record<MapMarker['kind'], string> = {
  member: 'Team member',
  waypoint: 'Waypoint',
  scrub: 'Selected point',
  start: 'Start',
  finish: 'Finish',
};

/** The current position comes first, so that it does not cover a marker that can be pressed. */
export function createAnnotations(
  position: MapPosition | null,
  markers: readonly MapMarker[],
  mapBearingDeg: number,
): MapAnnotation[] {
  const markerAnnotations = markers.map((marker) => ({
    id: `${marker.kind}:${marker.id}`,
    position: marker.position,
    view: <MarkerView marker={marker} />,
    label: marker.label ?? DEFAULT_LABELS[marker.kind],
    onPress: marker.onPress,
  }));
  if (!position) return markerAnnotations;

  const { headingDeg, isStale } = position;
  const rotationDeg = headingDeg === null ? null : headingDeg - mapBearingDeg;
  const positionAnnotation = {
    id: 'position',
    position,
    view: <PositionView rotationDeg={rotationDeg} isStale={isStale} />,
    label: isStale ? 'Your last known position' : 'Your position',
  };
  return [positionAnnotation, ...markerAnnotations];
}
