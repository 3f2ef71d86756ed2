import { ZERO_TOTALS } from '@hiking/tracker';

import { estimateWalkingTimeMs } from './estimateWalkingTimeMs';

const HOUR_MS = 3_600_000;

function estimateHours(remaining, walked = {}) {
  return (
    estimateWalkingTimeMs({ ...ZERO_TOTALS, ...remaining }, { ...ZERO_TOTALS, ...walked }) / HOUR_MS
  );
}

it('assumes 4.5 km/h before the hiker has moved', () => {
  expect(estimateHours({ distanceM: 4500 })).toBeCloseTo(1);
});

it('counts 100 m of ascent as 800 m of distance', () => {
  expect(estimateHours({ ascentM: 100 })).toBe(estimateHours({ distanceM: 800 }));
});

it('counts 100 m of descent as 300 m of distance', () => {
  expect(estimateHours({ descentM: 100 })).toBe(estimateHours({ distanceM: 300 }));
});

it("approaches the hiker's own pace", () => {
  const walked = { distanceM: 4000, ascentM: 1000, movingTimeMs: 4 * HOUR_MS };

  expect(estimateHours({ distanceM: 1000, ascentM: 250 }, walked)).toBeCloseTo(1, 1);
});

it('changes little after a slow first minute', () => {
  const walked = { distanceM: 10, movingTimeMs: 60_000 };

  expect(estimateHours({ distanceM: 4500 }, walked)).toBeLessThan(1.1);
});
