import * as fc from 'fast-check';
import { getPosition } from 'suncalc';

import { computeDaylight, findMissedSunset } from './computeDaylight';
import { describeDaylight } from './describeDaylight';

const INNSBRUCK = { lat: 47.27, lon: 11.4 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const REYKJAVIK = { lat: 64.15, lon: -21.94 };

function describeAt(position, isoTime, utcOffsetMin) {
  const nowMs = Date.parse(isoTime);
  return describeDaylight(computeDaylight(position, nowMs), nowMs, utcOffsetMin, 'en-GB');
}

it('counts down to sunset by day', () => {
  expect(describeAt(INNSBRUCK, '2026-06-15T19:00+02:00', 120)).toBe('Sunset in 2 h 12 min · 21:12');
});

it('counts down to the next sunrise by night', () => {
  expect(describeAt(INNSBRUCK, '2026-06-15T22:00+02:00', 120)).toMatch(/^Sunrise in 7 h 17 min/);
});

it('finds a sunset after local midnight', () => {
  expect(describeAt(REYKJAVIK, '2026-06-21T23:00Z', 0)).toMatch(/^Sunset in 1 h 0\d min/);
});

it('reports the polar day', () => {
  expect(describeAt(TROMSO, '2026-06-21T23:00Z', 120)).toBe('Midnight sun: no sunset today');
});

it('reports the polar night', () => {
  expect(describeAt(TROMSO, '2026-12-21T11:00Z', 60)).toBe('Polar night: no sunrise today');
});

it('agrees with the altitude of the sun at every position and time', () => {
  const positionArbitrary = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const timeArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) });
  fc.assert(
    fc.property(positionArbitrary, timeArbitrary, (position, nowMs) => {
      const { altitude } = getPosition(new Date(nowMs), position.lat, position.lon);
      fc.pre(Math.abs(altitude) > 1);

      const expectedPhases = altitude > 0 ? ['day', 'polarDay'] : ['night', 'polarNight'];
      expect(expectedPhases).toContain(computeDaylight(position, nowMs).phase);
    }),
    { seed: 8, numRuns: 2000 },
  );
});

describe('findMissedSunset', () => {
  it.each([
    ['an arrival before sunset', INNSBRUCK, '17:00', '21:00', false],
    ['an arrival after sunset', INNSBRUCK, '17:00', '21:30', true],
    ['a walk after sunset', INNSBRUCK, '22:00', '23:00', true],
    ['a start before dawn', INNSBRUCK, '03:00', '10:00', false],
    ['the polar day', TROMSO, '17:00', '23:59', false],
  ])('handles %s', (_, position, time, arrivalTime, isWarningExpected) => {
    const [nowMs, arrivalTimeMs] = [time, arrivalTime].map((text) =>
      Date.parse(`2026-06-15T${text}+02:00`),
    );

    expect(findMissedSunset(position, nowMs, arrivalTimeMs) !== null).toBe(isWarningExpected);
  });
});
