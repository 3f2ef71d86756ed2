import type { GeoBounds } from '../../../platform/maps/GeoBounds';
import { getWorldSizePt, projectPosition, unprojectPoint } from '../../../platform/maps/mercator';
import type { MapCamera, MapSize } from '../../../platform/maps/TrackMapProps';
import { buildLineGeometry, wrapBounds, type LineGeometry } from './buildLineGeometry';
import { clampZoom, convertOffsetToWorld } from './camera';

/** The fraction of the view that fitted bounds fill, which leaves a margin for markers. */
const FIT_FRACTION = 0.7;
/** Keeps some surroundings visible around a very short track. */
const MAX_FIT_ZOOM = 16;

/** Returns the north-up camera that shows all of `bounds`. */
export function fitCamera({ west, south, east, north }: GeoBounds, size: MapSize): MapCamera {
  const northwest = projectPosition(north, west);
  const southeast = projectPosition(south, east < west ? east + 360 : east);
  const worldSizePt = Math.min(
    size.width / (southeast.x - northwest.x),
    size.height / (southeast.y - northwest.y),
  );
  const zoom = Math.log2((worldSizePt * FIT_FRACTION) / getWorldSizePt(0));
  return {
    center: unprojectPoint({
      x: (northwest.x + southeast.x) / 2,
      y: (northwest.y + southeast.y) / 2,
    }),
    zoom: clampZoom(Math.min(MAX_FIT_ZOOM, zoom)),
    bearingDeg: 0,
  };
}

export function getVisibleBounds(camera: MapCamera, { width, height }: MapSize): GeoBounds {
  const corners = [-width / 2, width / 2].flatMap((offsetX) =>
    [-height / 2, height / 2].map((offsetY) => convertOffsetToWorld(offsetX, offsetY, camera)),
  );
  const lats = corners.map((corner) => unprojectPoint(corner).lat);
  const continuousLons = corners.map(({ x }) => (x - 0.5) * 360);
  return wrapBounds({
    west: Math.min(...continuousLons),
    south: Math.min(...lats),
    east: Math.max(...continuousLons),
    north: Math.max(...lats),
  });
}

/** Returns one closed segment per element of `boundsList`, and the bounds that contain them all. */
export function buildOutlineGeometry(boundsList: readonly GeoBounds[]): LineGeometry {
  return buildLineGeometry(
    boundsList.flatMap(({ west, south, east, north }, segmentIndex) => [
      { lat: south, lon: west, segmentIndex },
      { lat: south, lon: east, segmentIndex },
      { lat: north, lon: east, segmentIndex },
      { lat: north, lon: west, segmentIndex },
      { lat: south, lon: west, segmentIndex },
    ]),
  );
}
