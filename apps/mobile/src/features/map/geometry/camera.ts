import type { Position } from '@hiking/tracker';

import {
  getWorldSizePt,
  MAX_ZOOM,
  MIN_ZOOM,
  projectPosition,
  RADIANS_PER_DEGREE,
  unprojectPoint,
  type Point,
} from '../../../platform/maps/mercator';
import type { MapCamera, MapSize } from '../../../platform/maps/TrackMapProps';

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

function rotatePoint(x: number, y: number, angleDeg: number): Point {
  'worklet';
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Returns the view coordinates of the copy of `worldPoint` that is nearest to the camera. */
export function convertWorldToView(worldPoint: Point, camera: MapCamera, size: MapSize): Point {
  'worklet';
  const center = projectPosition(camera.center.lat, camera.center.lon);
  const worldSizePt = getWorldSizePt(camera.zoom);
  const deltaX = worldPoint.x - center.x;
  const offset = rotatePoint(
    (deltaX - Math.round(deltaX)) * worldSizePt,
    (worldPoint.y - center.y) * worldSizePt,
    -camera.bearingDeg,
  );
  return { x: size.width / 2 + offset.x, y: size.height / 2 + offset.y };
}

/** Returns the world coordinates at an offset in pt from the center of the view. */
export function convertOffsetToWorld(offsetX: number, offsetY: number, camera: MapCamera): Point {
  'worklet';
  const center = projectPosition(camera.center.lat, camera.center.lon);
  const worldSizePt = getWorldSizePt(camera.zoom);
  const offset = rotatePoint(offsetX, offsetY, camera.bearingDeg);
  return { x: center.x + offset.x / worldSizePt, y: center.y + offset.y / worldSizePt };
}

export function convertViewToPosition({ x, y }: Point, camera: MapCamera, size: MapSize): Position {
  'worklet';
  return unprojectPoint(convertOffsetToWorld(x - size.width / 2, y - size.height / 2, camera));
}

/** Moves the camera to the right by `deltaX` and down by `deltaY`, in pt. */
export function panCamera(camera: MapCamera, deltaX: number, deltaY: number): MapCamera {
  'worklet';
  return { ...camera, center: unprojectPoint(convertOffsetToWorld(deltaX, deltaY, camera)) };
}

/** Changes the zoom and keeps the position under `focalPoint` in place. */
export function zoomCamera(
  camera: MapCamera,
  size: MapSize,
  zoomDelta: number,
  focalPoint: Point,
): MapCamera {
  'worklet';
  const offsetX = focalPoint.x - size.width / 2;
  const offsetY = focalPoint.y - size.height / 2;
  const zoom = clampZoom(camera.zoom + zoomDelta);
  return panCamera({ ...panCamera(camera, offsetX, offsetY), zoom }, -offsetX, -offsetY);
}

/** Returns the distance on the screen between `position` and the center of the view. */
export function computeCenterDistancePt(camera: MapCamera, { lat, lon }: Position): number {
  const { x, y } = convertWorldToView(projectPosition(lat, lon), camera, { width: 0, height: 0 });
  return Math.hypot(x, y);
}
