import { getVisibleBounds } from '../../map/geometry/cameraBounds';
import { findFileCoverage } from './findFileCoverage';

/** In the east, its tiles end at 11.4258° for zooms 11 to 14, and at 11.6016° for zoom 10. */
const REGION = { west: 11.3, south: 47.25, east: 11.42, north: 47.35 };

it.each([
  ['inside the region', 11.4, 16, { isComplete: true, maxZoom: 14 }],
  ['outside the region with its edge in view', 11.43, 14, { isComplete: false, maxZoom: 14 }],
  ['6 km from the region', 11.5, 14, { isComplete: false, maxZoom: 10 }],
  ['40 km from the region', 12, 14, null],
  ['40 km from the region, zoomed out', 12, 7, { isComplete: false, maxZoom: 14 }],
])('finds the coverage %s', (_, lon, zoom, expectedCoverage) => {
  const camera = { center: { lat: 47.3, lon }, zoom, bearingDeg: 0 };
  const visibleBounds = getVisibleBounds(camera, { width: 390, height: 700 });

  expect(findFileCoverage([REGION], camera, visibleBounds)).toEqual(expectedCoverage);
});
