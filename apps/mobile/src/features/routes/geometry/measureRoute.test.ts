import { createRoutePoints } from '../../../../test/createRoutePoints';
import { measureRoute } from './measureRoute';

const createProfile = (spacingM, altitudesM) =>
  createRoutePoints(...altitudesM.map((upM, index) => [0, index * spacingM, upM]));

it('sums the distance along the points', () => {
  const points = createRoutePoints([0, 0], [300, 400], [300, 900]);

  expect(measureRoute([points]).totals.distanceM).toBeCloseTo(1000, -1);
});

it('measures across the antimeridian', () => {
  const points = [179.9997, -179.9997].map((lon) => ({ lat: -16.8, lon, altM: null }));

  expect(measureRoute([points]).totals.distanceM).toBeCloseTo(64, 0);
});

it('sums the climbs and descents', () => {
  const { totals } = measureRoute([createProfile(500, [0, 100, 60, 200])]);

  expect(totals).toMatchObject({ ascentM: 240, descentM: 40 });
});

it('swaps ascent and descent in reverse', () => {
  const { totals } = measureRoute([createProfile(500, [0, 100, 60, 200])], true);

  expect(totals).toMatchObject({ ascentM: 40, descentM: 240 });
});

it('counts no ascent from altitude noise', () => {
  expect(measureRoute([createProfile(100, [0, 3, -3, 3, -3, 0])]).totals.ascentM).toBe(0);
});

it('skips a point without an altitude', () => {
  const [first, second, third] = createProfile(500, [0, 50, 100]);

  const { totals } = measureRoute([[first, { ...second, altM: null }, third]]);

  expect(totals).toMatchObject({ ascentM: 100, descentM: 0 });
});

it('reports an unknown ascent when no point has an altitude', () => {
  const points = createProfile(500, [0, 0]).map((point) => ({ ...point, altM: null }));

  expect(measureRoute([points]).totals.ascentM).toBeNull();
});

it('joins segments across a short gap', () => {
  const segments = [createRoutePoints([0, 0], [0, 100]), createRoutePoints([0, 200], [0, 300])];

  expect(measureRoute(segments).totals.distanceM).toBeCloseTo(300, -1);
});

it('counts neither distance nor ascent across a long gap', () => {
  const segments = [
    createRoutePoints([0, 0], [0, 100]),
    createRoutePoints([0, 2000, 900], [0, 2100, 920]),
  ];

  expect(measureRoute(segments).totals).toMatchObject({
    distanceM: expect.closeTo(200, -1),
    ascentM: 20,
  });
});
