import { computeDistanceM } from '@hiking/tracker';
import * as fc from 'fast-check';

import { getMetersPerPt, projectPosition } from '../../../platform/maps/mercator';
import { buildLineGeometry } from './buildLineGeometry';
import { convertViewToPosition, convertWorldToView, panCamera, zoomCamera } from './camera';
import { fitCamera, getVisibleBounds } from './cameraBounds';

const SIZE = { width: 390, height: 700 };
const CAMERA = { center: { lat: 47.27, lon: 11.4 }, zoom: 14, bearingDeg: 0 };
const PROPERTY_OPTIONS = { seed: 4 };

function createNumberArbitrary(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const positionArbitrary = fc.record({
  lat: createNumberArbitrary(-80, 80),
  lon: createNumberArbitrary(-180, 180),
});
const cameraArbitrary = fc.record({
  center: positionArbitrary,
  zoom: createNumberArbitrary(8, 17),
  bearingDeg: createNumberArbitrary(0, 360),
});
const viewPointArbitrary = fc.record({
  x: createNumberArbitrary(0, SIZE.width),
  y: createNumberArbitrary(0, SIZE.height),
});

function convertPositionToView({ lat, lon }, camera) {
  return convertWorldToView(projectPosition(lat, lon), camera, SIZE);
}

function matchPoint({ x, y }) {
  return { x: expect.closeTo(x, 2), y: expect.closeTo(y, 2) };
}

it('converts a view point to a position and back', () => {
  fc.assert(
    fc.property(cameraArbitrary, viewPointArbitrary, (camera, point) => {
      const position = convertViewToPosition(point, camera, SIZE);

      expect(convertPositionToView(position, camera)).toEqual(matchPoint(point));
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the position under the focal point in place while zooming', () => {
  fc.assert(
    fc.property(cameraArbitrary, viewPointArbitrary, (camera, focalPoint) => {
      const position = convertViewToPosition(focalPoint, camera, SIZE);

      const zoomedCamera = zoomCamera(camera, SIZE, 1, focalPoint);

      expect(convertPositionToView(position, zoomedCamera)).toEqual(matchPoint(focalPoint));
    }),
    PROPERTY_OPTIONS,
  );
});

it('shows east at the top with a bearing of 90°', () => {
  const { x, y } = convertPositionToView(
    { lat: 47.27, lon: 11.401 },
    { ...CAMERA, bearingDeg: 90 },
  );

  expect(x).toBeCloseTo(SIZE.width / 2);
  expect(y).toBeLessThan(SIZE.height / 2);
});

it('has a scale that agrees with the geodesic distance', () => {
  const { center } = panCamera(CAMERA, 60, 80);

  expect(computeDistanceM(CAMERA.center, center)).toBeCloseTo(100 * getMetersPerPt(47.27, 14), 0);
});

it('fits every point of a track into the view', () => {
  const offsetArbitrary = fc.tuple(createNumberArbitrary(-1, 1), createNumberArbitrary(-1, 1));
  fc.assert(
    fc.property(
      positionArbitrary,
      fc.array(offsetArbitrary, { minLength: 1 }),
      (start, offsets) => {
        const points = offsets.map(([latOffset, lonOffset]) => ({
          lat: start.lat + latOffset,
          lon: ((start.lon + lonOffset + 540) % 360) - 180,
        }));

        const camera = fitCamera(buildLineGeometry(points).bounds, SIZE);

        for (const { x, y } of points.map((point) => convertPositionToView(point, camera))) {
          expect(Math.abs(x / SIZE.width - 0.5)).toBeLessThan(0.5);
          expect(Math.abs(y / SIZE.height - 0.5)).toBeLessThan(0.5);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('fits a track across longitude 180 locally', () => {
  const camera = fitCamera({ west: 179.9997, south: -16.8, east: -179.9997, north: -16.8 }, SIZE);

  expect(computeDistanceM(camera.center, { lat: -16.8, lon: 180 })).toBeLessThan(1);
  expect(camera.zoom).toBe(16);
});

it('wraps the visible bounds across longitude 180', () => {
  const bounds = getVisibleBounds({ ...CAMERA, center: { lat: -16.8, lon: -180 } }, SIZE);

  expect(bounds).toMatchObject({
    west: expect.closeTo(179.99, 2),
    east: expect.closeTo(-179.99, 2),
  });
});
