import { computeDistanceM } from '@hiking/tracker';

import { buildLineGeometry } from './buildLineGeometry';

const ACROSS_ANTIMERIDIAN = [
  { lat: -16.8, lon: 179.9997 },
  { lat: -16.8, lon: -179.9997 },
];

it('starts a new line at each segment', () => {
  const points = [0, 0, 1, 1].map((segmentIndex, index) => ({ lat: 47, lon: index, segmentIndex }));

  const { segments } = buildLineGeometry(points);

  expect(segments.map((segment) => segment.map(([lon]) => lon))).toEqual([
    [0, 1],
    [2, 3],
  ]);
});

it('repeats the point of a one-point segment, so that it is drawn as a dot', () => {
  const { segments } = buildLineGeometry([{ lat: 47, lon: 11 }]);

  expect(segments).toEqual([
    [
      [11, 47],
      [11, 47],
    ],
  ]);
});

it('has no bounds without points', () => {
  expect(buildLineGeometry([])).toEqual({ segments: [], bounds: null });
});

describe('a track across longitude 180', () => {
  it('is 64 m long', () => {
    expect(computeDistanceM(ACROSS_ANTIMERIDIAN[0], ACROSS_ANTIMERIDIAN[1])).toBeCloseTo(64, 0);
  });

  it('has continuous longitudes', () => {
    const [[[firstLon], [secondLon]]] = buildLineGeometry(ACROSS_ANTIMERIDIAN).segments;

    expect(secondLon - firstLon).toBeCloseTo(0.0006, 8);
  });

  it('has bounds that cross the antimeridian', () => {
    const { bounds } = buildLineGeometry(ACROSS_ANTIMERIDIAN);

    expect(bounds).toMatchObject({ west: 179.9997, east: expect.closeTo(-179.9997, 8) });
  });
});
