import {
  getMetersPerPt,
  getWorldSizePt,
  projectPosition,
  type Point,
} from '../../../platform/maps/mercator';
import type { MapCamera, MapSize } from '../../../platform/maps/TrackMapProps';
import { convertWorldToView } from './camera';
import { selectScale, type ScaleUnits } from './selectScale';

/** In world coordinates. From 0.5 on, a point would wrap to the other side of the view. */
const MAX_GRID_RADIUS = 0.49;

/** Returns the end points of the visible grid lines in view coordinates, two per line. */
export function buildGridLines(camera: MapCamera, size: MapSize, units: ScaleUnits): Point[] {
  'worklet';
  const worldSizePt = getWorldSizePt(camera.zoom);
  // With the exact latitude, the spacing would change during a pan and the lines would drift.
  const roundedLat = Math.round(camera.center.lat * 10) / 10;
  const spacing = selectScale(getMetersPerPt(roundedLat, camera.zoom), units).widthPt / worldSizePt;
  const radius = Math.min(MAX_GRID_RADIUS, Math.hypot(size.width, size.height) / 2 / worldSizePt);
  const center = projectPosition(camera.center.lat, camera.center.lon);
  const [left, right] = [center.x - radius, center.x + radius];
  const [top, bottom] = [center.y - radius, center.y + radius];

  const endPoints: Point[] = [];
  for (let x = Math.ceil(left / spacing) * spacing; x < right; x += spacing) {
    endPoints.push({ x, y: top }, { x, y: bottom });
  }
  for (let y = Math.ceil(top / spacing) * spacing; y < bottom; y += spacing) {
    endPoints.push({ x: left, y }, { x: right, y });
  }
  return endPoints.map((endPoint) => convertWorldToView(endPoint, camera, size));
}
