import { getPreciseDistance } from 'geolib';

import {
  createHikeScenario,
  createPathScenario,
  DEFAULT_START,
  generateTruth,
  simulateScenario,
  TERRAINS,
} from '..';

describe('generateTruth', () => {
  it('yields one sample per second from the start to the end', () => {
    const truth = [...generateTruth({ legs: [{ type: 'walk', distanceM: 3, speedMps: 1 }] })];

    expect(truth.map(({ t }) => t - DEFAULT_START.t)).toEqual([0, 1000, 2000, 3000]);
  });

  it('ends a leg at its distance, bearing and climb', () => {
    const { truth } = simulateScenario({
      legs: [{ type: 'walk', distanceM: 100, climbM: 20, bearingDeg: 180 }],
    });

    const end = truth.at(-1);
    expect(getPreciseDistance(DEFAULT_START, end, 0.01)).toBeCloseTo(100, 1);
    expect(end.lat).toBeLessThan(DEFAULT_START.lat);
    expect(end.altM).toBeCloseTo(DEFAULT_START.altM + 20);
  });

  it('keeps the position on stairs', () => {
    const { truth } = simulateScenario({ legs: [{ type: 'stairs', climbM: 4 }] });

    const { lat, lon, altM } = DEFAULT_START;
    expect(truth.at(-1)).toMatchObject({ lat, lon, altM: altM + 4 });
  });

  it('excludes rests and vehicles from the totals on foot', () => {
    const { totals } = simulateScenario({
      start: { altM: 100 },
      legs: [
        { type: 'walk', distanceM: 100, climbM: 10, speedMps: 1 },
        { type: 'rest', durationS: 60 },
        { type: 'run', distanceM: 100, climbM: -4, speedMps: 2 },
        { type: 'drive', distanceM: 1000, climbM: 50 },
      ],
    });

    expect(totals).toEqual({
      distanceM: 200,
      ascentM: 10,
      descentM: 4,
      peakM: 110,
      movingTimeMs: 150_000,
      drivenM: 1000,
    });
  });

  it('takes the short way across the antimeridian', () => {
    const { truth } = simulateScenario(
      createPathScenario([
        { lat: -16.8, lon: 179.9997, altM: 5 },
        { lat: -16.8, lon: -179.9997, altM: 5 },
      ]),
    );

    expect(Math.min(...truth.map(({ lon }) => Math.abs(lon)))).toBeCloseTo(179.9997, 6);
  });

  it('yields the first sample of an endless scenario', () => {
    const [firstSample] = generateTruth({ legs: [{ type: 'rest', durationS: Infinity }] });

    expect(firstSample).toMatchObject(DEFAULT_START);
  });

  it('rejects a leg with a negative distance', () => {
    expect(() => simulateScenario({ legs: [{ type: 'walk', distanceM: -1 }] })).toThrow(
      'A walk leg must last 0 s or more',
    );
  });
});

describe('createHikeScenario', () => {
  it.each(TERRAINS)('creates a %s hike of 9 to 16 km with rests', (terrain) => {
    const { totals, truth } = simulateScenario(createHikeScenario({ terrain, seed: 1 }));

    expect(totals.distanceM).toBeGreaterThan(9000);
    expect(totals.distanceM).toBeLessThan(16_000);
    expect(truth.some(({ activity }) => activity === 'stationary')).toBe(true);
  });

  it('depends on the seed only', () => {
    const createHike = (seed) => createHikeScenario({ terrain: 'rolling', seed, distanceM: 100 });

    expect(createHike(1)).toEqual(createHike(1));
    expect(createHike(1)).not.toEqual(createHike(2));
  });
});
