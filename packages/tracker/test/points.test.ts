import { drawRealisticNoise, offsetPosition } from '@hiking/simulator';

import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  climbStairs,
  createActivityEvent,
  createFix,
  getElapsedS,
  getSegmentStartReasons,
  getTime,
  insertEvents,
  modifyEvents,
  replayLegs,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

describe('point selection', () => {
  it('check 1: saves a second point after 60 m on flat ground', () => {
    expect(replayLegs([walk(60)]).points).toHaveLength(2);
  });

  it('saves no second point after 49.6 m', () => {
    expect(replayLegs([walk(49.6), rest(30)]).points).toHaveLength(1);
  });

  it('check 2: saves no point during 5 min at rest', () => {
    const { points } = replayLegs([walk(10), rest(300)], { noise: drawRealisticNoise(1) });

    expect(points).toHaveLength(1);
  });

  it('check 3: saves a point after 4 m of stairs at the same position', () => {
    expect(replayLegs([walk(10), climbStairs(4), rest(30)]).points).toHaveLength(2);
  });

  it('ignores fixes with hAccM above 100', () => {
    const events = modifyEvents(
      simulateLegs([walk(500)]),
      'location',
      (elapsedS) => elapsedS > 5 && { hAccM: 101 },
    );

    expect(replayEvents(events).points).toHaveLength(1);
  });

  it('records nothing from fixes that alternate 70 m apart with hAccM 65', () => {
    const fixes = Array.from({ length: 600 }, (_, index) =>
      createFix(index, { eastM: (index % 2) * 70, hAccM: 65 }),
    );

    const { snapshot } = replayEvents([createActivityEvent(0, 'walking'), ...fixes]);

    expect(snapshot.footprint).toMatchObject({ pointCount: 1, distanceM: 0 });
  });

  it('stores the cumulative totals with each point', () => {
    const { points } = replayLegs([walk(110)]);

    expectNear(points[2].cumulative.distanceM, 100, 4);
  });
});

describe('fix validation', () => {
  const WALK_EVENTS = simulateLegs([walk(260)]);

  function expectFixIgnored(fix) {
    expect(replayEvents(insertEvents(WALK_EVENTS, fix)).points).toEqual(
      replayEvents(WALK_EVENTS).points,
    );
  }

  it('drops a first fix that is 20 min old and 5 km away', () => {
    expectFixIgnored(createFix(-1200, { eastM: 5000, receivedAt: getTime(0) }));
  });

  it('drops one fix that is 8 km away', () => {
    expectFixIgnored(createFix(50.5, { eastM: 8000 }));
  });

  it('does not publish a fix that is 8 km away', () => {
    const { snapshot } = replayEvents([createFix(0), createFix(1, { eastM: 8000 })]);

    expect(snapshot.lastFix.t).toBe(getTime(0));
  });

  it.each([
    ['1,024 weeks early', -1024 * 7 * 86_400],
    ['in the future', 86_400],
  ])('drops a fix that is dated %s', (_, elapsedS) => {
    expectFixIgnored(createFix(elapsedS, { receivedAt: getTime(50) }));
  });

  it.each([{ hAccM: null }, { hAccM: 0 }, { lat: NaN }, { lat: 91 }, { lat: 0, lon: 0 }])(
    'drops a fix with %o',
    (fields) => {
      expect(replayEvents([createFix(0, fields)]).snapshot.lastFix).toBeNull();
    },
  );

  describe('consistent fixes at a new position', () => {
    const events = modifyEvents(
      WALK_EVENTS,
      'location',
      (elapsedS, fix) => elapsedS > 100 && offsetPosition(fix, 8000, 0),
    );

    it('start a segment', () => {
      expect(getSegmentStartReasons(replayEvents(events).points)).toEqual([
        'footprintStart',
        'positionJump',
      ]);
    });

    it('add no distance for the jump', () => {
      expectNear(replayEvents(events).totals.distanceM, 250, 10);
    });
  });

  it.each([
    ['the app is suspended', []],
    ['pressure and ticks continue', ['pressure', 'tick']],
  ])('uses each fix of a repeated 12 min batch once while %s', (_, liveTypes) => {
    const events = simulateLegs([walk(1260)]);
    const isDelayed = (event) => getElapsedS(event) > 100 && getElapsedS(event) < 820;
    const batch = events
      .filter((event) => isDelayed(event) && event.type === 'location')
      .map((fix) => ({ ...fix, receivedAt: getTime(820) }));
    const liveEvents = events.filter(
      (event) => !isDelayed(event) || liveTypes.includes(event.type),
    );

    const { footprint } = replayEvents(insertEvents(liveEvents, ...batch, ...batch)).snapshot;

    expect(footprint).toMatchObject({ pointCount: 26, segmentCount: 1 });
    expectNear(footprint.distanceM, 1260, 5);
  });
});

it('records a late batch that arrives after the tracker has come to rest', () => {
  const events = modifyEvents(simulateLegs([walk(260), rest(300)]), 'location', () => ({
    receivedAt: getTime(508),
  }));

  expectNear(replayEvents(insertEvents(events)).totals.distanceM, 260, 5);
});

describe('distance', () => {
  const SWITCHBACKS = Array.from({ length: 67 }, (_, index) =>
    walk(30, { bearingDeg: index % 2 ? 75 : -75, climbM: 4, speedMps: 0.9 }),
  );
  const NOISE = { horizontalSigmaM: 4, speedSigmaMps: 0.3 };

  it('is within 5 % on 2 km of switchbacks with 30 m legs', () => {
    expectNear(replayLegs(SWITCHBACKS, { noise: NOISE }).totals.distanceM, 2010, 100);
  });

  it.each([null, 0])('is within 5 %% on switchbacks when speedMps is always %s', (speedMps) => {
    const events = modifyEvents(simulateLegs(SWITCHBACKS, { noise: NOISE }), 'location', () => ({
      speedMps,
    }));

    expectNear(replayEvents(events).totals.distanceM, 2010, 100);
  });

  it('is measured across longitude 180', () => {
    const { totals } = replayLegs([walk(200, { bearingDeg: 90 })], {
      start: { lat: -16.8, lon: 179.9997 },
    });

    expectNear(totals.distanceM, 200, 4);
  });
});

it('excludes stops from the moving time', () => {
  const { totals } = replayLegs([walk(500), rest(120), walk(500), rest(600)], {
    noise: drawRealisticNoise(2),
  });

  expectNear(totals.movingTimeMs, 800_000, 30_000);
});

it('excludes the settling of the altitude after a climb from the moving time', () => {
  const legs = [walk(250, { climbM: 50 }), rest(170)];

  const { totals } = replayLegs(legs, { hasBarometer: false, hasMotionActivity: false });

  expect(totals.movingTimeMs).toBeLessThan(300_000);
});
