import type { Position } from '@hiking/tracker';
import type { ReactElement } from 'react';

/** GeoJSON order. Along a line, `lon` continues past ±180 instead of wrapping. */
export type LonLat = [lon: number, lat: number];

export interface MapCamera {
  readonly center: Position;
  /** MapLibre's scale: the world is `512 * 2 ** zoom` pt wide. */
  readonly zoom: number;
  /** The direction at the top of the map, clockwise from true north. */
  readonly bearingDeg: number;
}

/** In pt. */
export interface MapSize {
  readonly width: number;
  readonly height: number;
}

/** A track, a followed route or the outlines of downloaded regions. Caps and joins are round. */
export interface MapLine {
  readonly id: string;
  /** Each has at least two coordinates. The array keeps its identity until the line changes. */
  readonly segments: LonLat[][];
  /** #RRGGBB. */
  readonly color: string;
  readonly widthPt: number;
}

/** The uncertainty of the current position: a filled circle without an outline. */
export interface AccuracyCircle {
  readonly center: Position;
  readonly radiusM: number;
  /** #RRGGBB. */
  readonly color: string;
  readonly opacity: number;
}

/** The current position or a marker. */
export interface MapAnnotation {
  readonly id: string;
  readonly position: Position;
  /** Sizes itself. The renderer centers it on `position` and keeps it upright. */
  readonly view: ReactElement;
  /** The accessible name. */
  readonly label: string;
  readonly onPress?: () => void;
}

/** What every renderer draws. Later lines and annotations cover earlier ones. */
export interface TrackMapProps {
  /** The size of the parent view, which the renderer fills. */
  size: MapSize;
  /** The renderer moves to it when its values change, except during a gesture. */
  camera: MapCamera;
  lines: readonly MapLine[];
  accuracyCircle: AccuracyCircle | null;
  annotations: readonly MapAnnotation[];
  /** Enables pan and zoom. No gesture rotates or tilts the map. */
  isInteractive: boolean;
  /** The user began to pan or zoom. Can be called more than once per gesture. */
  onGestureStart?: () => void;
  /** The map came to rest at `camera` after a gesture. Never called for a change of the `camera` prop. */
  onCameraChange?: (camera: MapCamera) => void;
  onLongPress?: (position: Position) => void;
}
