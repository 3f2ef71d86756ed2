import { ZERO_TOTALS } from '@hiking/tracker';

import { estimateWalkingTimeMs } from './estimateWalkingTimeMs';

const HOUR_MS = 3_600_000;

const estimateHours = (distanceM, ascentM, walked = ZERO_TOTALS) =>
  estimateWalkingTimeMs({ distanceM, ascentM }, walked) / HOUR_MS;

it('assumes 4.3 km/h before the hiker has moved', () => {
  expect(estimateHours(4320, 0)).toBeCloseTo(1);
});

it('counts 100 m of ascent as 800 m of distance', () => {
  expect(estimateHours(1000, 100)).toBeCloseTo(estimateHours(1800, 0));
});

it("approaches the hiker's own pace", () => {
  const walked = { distanceM: 4000, ascentM: 1000, movingTimeMs: 4 * HOUR_MS };

  expect(estimateHours(1000, 250, walked)).toBeCloseTo(1, 1);
});

it('changes little after a slow first minute', () => {
  const walked = { distanceM: 10, ascentM: 0, movingTimeMs: 60_000 };

  expect(estimateHours(4320, 0, walked)).toBeLessThan(1.1);
});
