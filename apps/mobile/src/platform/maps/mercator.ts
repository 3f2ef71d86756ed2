import type { Position } from '@hiking/tracker';

export interface Point {
  x: number;
  y: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 18;

const TILE_SIZE_PT = 512;
const EQUATOR_LENGTH_M = 40_075_016.686;
/** The latitude at which the Web Mercator world is square. */
const MAX_LAT = 85.051129;

/** Returns world coordinates: (0, 0) is the northwest corner and (1, 1) the southeast corner. */
export function projectPosition(lat: number, lon: number): Point {
  'worklet';
  const sinLat = Math.sin(Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sinLat) / (2 * Math.PI) };
}

/** The inverse of `projectPosition`. `x` wraps around the world, and `y` is clamped to it. */
export function unprojectPoint({ x, y }: Point): Position {
  'worklet';
  const sinLat = Math.tanh((0.5 - Math.max(0, Math.min(1, y))) * 2 * Math.PI);
  return { lat: Math.asin(sinLat) / RADIANS_PER_DEGREE, lon: (x - Math.floor(x) - 0.5) * 360 };
}

export function getWorldSizePt(zoom: number): number {
  'worklet';
  return TILE_SIZE_PT * 2 ** zoom;
}

export function getMetersPerPt(lat: number, zoom: number): number {
  'worklet';
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSizePt(zoom);
}
