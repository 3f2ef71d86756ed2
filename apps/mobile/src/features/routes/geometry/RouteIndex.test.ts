import { computeDistanceM } from '@hiking/tracker';
import * as fc from 'fast-check';

import { createRoutePoints } from '../../../../test/createRoutePoints';
import { indexRoute } from './indexRoute';
import { measureRoute } from './measureRoute';

const createIndex = (...offsets) => indexRoute(measureRoute([createRoutePoints(...offsets)]));

it('finds both passes of an out-and-back route', () => {
  const [position] = createRoutePoints([10, 300]);

  const passes = createIndex([0, 0], [0, 1000], [0, 0]).findPasses(position, 50);

  expect(passes.map(({ progressM }) => progressM).sort((a, b) => a - b)).toEqual([
    expect.closeTo(300, -1),
    expect.closeTo(1700, -1),
  ]);
});

it('finds one pass outside a corner', () => {
  const [position] = createRoutePoints([-10, 110]);

  expect(createIndex([0, 0], [0, 100], [100, 100]).findPasses(position, 50)).toHaveLength(1);
});

it('finds no pass inside a gap of the route', () => {
  const segments = [createRoutePoints([0, 0], [0, 100]), createRoutePoints([0, 900], [0, 1000])];
  const [position] = createRoutePoints([0, 500]);

  expect(indexRoute(measureRoute(segments)).findPasses(position, 50)).toEqual([]);
});

it('returns the vertices that were indexed', () => {
  const [first, second, third] = createRoutePoints([0, 0], [0, 100], [50, 100, 30]);
  const route = measureRoute([[first, { ...second, altM: null }, third]]);

  expect(indexRoute(route).getVertices()).toEqual(route.vertices);
});

it('interpolates a location across the antimeridian', () => {
  const points = [179.999, -179.997].map((lon) => ({ lat: -16.8, lon, altM: null }));
  const route = measureRoute([points]);

  const { lon } = indexRoute(route).getLocationAt(route.totals.distanceM / 2);

  expect(lon).toBeCloseTo(-179.999, 5);
});

describe('for any route and position', () => {
  const arbitraryOffset = fc.tuple(fc.nat(500), fc.nat(500));
  const arbitraryCase = fc.record({
    index: fc
      .array(arbitraryOffset, { minLength: 2, maxLength: 60, size: 'max' })
      .map((offsets) => createIndex(...offsets)),
    position: arbitraryOffset.map((offset) => createRoutePoints(offset)[0]),
  });
  const assertProperty = (predicate) =>
    fc.assert(fc.property(arbitraryCase, predicate), { seed: 1 });

  it('reports the distance to the location of the nearest projection', () => {
    assertProperty(({ index, position }) => {
      const { offsetM, progressM } = index.findNearestProjection(position);

      expect(computeDistanceM(position, index.getLocationAt(progressM))).toBeCloseTo(offsetM, 0);
    });
  });

  it('finds the nearest projection among the passes', () => {
    assertProperty(({ index, position }) => {
      const offsetsM = index.findPasses(position, 1000).map(({ offsetM }) => offsetM);

      expect(index.findNearestProjection(position).offsetM).toBeCloseTo(Math.min(...offsetsM));
    });
  });
});
