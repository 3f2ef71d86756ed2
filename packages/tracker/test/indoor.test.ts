import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  climbStairs,
  collectSnapshots,
  createFix,
  getElapsedS,
  getTime,
  INDOORS,
  NO_MOTION_ACCESS,
  POOR_GPS,
  replayLegs,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

/** The last fix is at 39 s, so the signal timeout ends at 99 s. */
const ENTER_BUILDING = [walk(50), walk(80, INDOORS)];

function replayIndoors(legs, options) {
  return replayLegs([...ENTER_BUILDING, ...legs.map((leg) => ({ ...INDOORS, ...leg }))], options);
}

describe('state', () => {
  it('check 5: becomes indoor 60 s after the last fix', () => {
    expect(replayIndoors([]).transitions.at(-1)).toEqual({
      t: getTime(99),
      trackingState: 'indoor',
    });
  });

  it('becomes indoor when hAccM stays above 50', () => {
    const { snapshot } = replayLegs([walk(50), walk(80, POOR_GPS)]);

    expect(snapshot.trackingState).toBe('indoor');
  });

  it('does not become indoor while the user stands still', () => {
    const { transitions } = replayLegs([walk(50), rest(300, INDOORS)]);

    expect(transitions.map((entry) => entry.trackingState)).toEqual(['logging', 'resting']);
  });

  it('is not indoor when the barometer was silent for as long as GPS', () => {
    const events = simulateLegs([walk(50), walk(400, INDOORS)]).filter(
      (event) => event.type !== 'pressure' || getElapsedS(event) < 40 || getElapsedS(event) > 350,
    );

    expect(replayEvents(events).snapshot.trackingState).toBe('logging');
  });

  it.each([
    [[20, 20, 20], 'logging'],
    [[20, 20, 21, 20, 20], 'indoor'],
  ])('after fixes with hAccM %j is %s', (accuraciesM, expectedState) => {
    const fixes = accuraciesM.map((hAccM, index) => createFix(105 + index, { northM: 130, hAccM }));

    expect(replayIndoors([]).processEvents(fixes).snapshot.trackingState).toBe(expectedState);
  });
});

describe('floor', () => {
  it.each([
    [3, 1],
    [2.8, 1],
    [-6, -2],
    [30, 10],
  ])('check 5: after a climb of %d m reads %i and saves a point', (climbM, floor) => {
    const { snapshot, points } = replayIndoors([climbStairs(climbM), rest(30)]);

    expect(snapshot.floor).toBe(floor);
    expect(points.at(-1)).toMatchObject({ mode: 'indoor', floor });
  });

  it('counts from the last good fix, not from the timeout', () => {
    const { snapshot } = replayLegs([walk(50), climbStairs(9, INDOORS), walk(50, INDOORS)]);

    expect(snapshot.floor).toBe(3);
  });

  it('uses the configured floor height', () => {
    const { snapshot } = replayIndoors([climbStairs(18), rest(20)], {
      configuration: { floorHeightM: 4.5 },
    });

    expect(snapshot.floor).toBe(4);
  });

  it.each([1.5, -1.5])('stays 0 on a half landing at %d m', (climbM) => {
    const legs = [...ENTER_BUILDING, climbStairs(climbM, INDOORS), rest(120, INDOORS)];

    const snapshots = collectSnapshots(simulateLegs(legs, { noise: { barometerSigmaM: 0.2 } }));

    expect(snapshots.slice(-240).map((snapshot) => snapshot.floor)).toEqual(Array(240).fill(0));
  });

  it('survives a rest with changing weather', () => {
    const { snapshot } = replayIndoors([climbStairs(6), rest(3600), walk(10)], {
      noise: { weatherDriftMPerH: 6 },
    });

    expect(snapshot).toMatchObject({ trackingState: 'indoor', floor: 2 });
  });

  it('includes the stairs that precede motion detection after a rest', () => {
    const legs = [climbStairs(6), rest(600), climbStairs(9, { durationS: 45 }), rest(20)];

    expect(replayIndoors(legs, NO_MOTION_ACCESS).snapshot.floor).toBe(5);
  });

  it('survives an hour of walking on one floor with changing weather', () => {
    const { snapshot } = replayIndoors([climbStairs(6), walk(4500)], {
      noise: { weatherDriftMPerH: 6, barometerSigmaM: 0.2 },
    });

    expect(snapshot.floor).toBe(2);
  });

  it('follows an elevator, in which the activity is stationary', () => {
    const legs = [
      ...ENTER_BUILDING,
      rest(40, INDOORS),
      climbStairs(150, { durationS: 50, ...INDOORS }),
      rest(40, INDOORS),
    ];
    const events = simulateLegs(legs).filter(
      (event) => event.type !== 'activity' || getElapsedS(event) < 110,
    );

    expect(replayEvents(events).points.at(-1).floor).toBe(50);
  });

  it('adds only upward changes to floorsClimbed', () => {
    const { totals } = replayIndoors([
      climbStairs(9),
      walk(30),
      climbStairs(-6),
      walk(30),
      climbStairs(3),
      walk(30),
    ]);

    expect(totals.floorsClimbed).toBe(4);
  });

  it('counts as climbed when poor fixes stay near the entrance', () => {
    const legs = [walk(50), climbStairs(18, { durationS: 90, ...POOR_GPS }), rest(30, POOR_GPS)];

    const { totals } = replayLegs([...legs, walk(30, { speedMps: 0.3, ...POOR_GPS })]);

    expect(totals.floorsClimbed).toBe(6);
  });

  it('counts as climbed when the user rests upstairs with poor fixes', () => {
    const legs = [walk(50), climbStairs(18, { durationS: 90, ...POOR_GPS }), rest(600, POOR_GPS)];

    expect(replayLegs([...legs, walk(10, POOR_GPS)]).totals.floorsClimbed).toBe(6);
  });

  it('is null without a barometer', () => {
    expect(replayIndoors([climbStairs(6)], { hasBarometer: false }).snapshot.floor).toBeNull();
  });
});

describe('floor calibration', () => {
  const createEvent = (floor) => ({ type: 'floorCalibration', t: getTime(200), floor });

  it('derives the floor height', () => {
    const outputs = replayIndoors([climbStairs(18), rest(20)]).processEvent(createEvent(4));

    expect(outputs).toContainEqual({
      type: 'floorHeightCalibrated',
      floorHeightM: expect.closeTo(4.5, 1),
    });
  });

  it.each([0, 1, -2])('sets floor %i, which implies no plausible height', (floor) => {
    const replay = replayIndoors([climbStairs(18), rest(20)]);

    const outputs = replay.processEvent(createEvent(floor));

    expect(replay.snapshot.floor).toBe(floor);
    expect(outputs.map((output) => output.type)).not.toContain('floorHeightCalibrated');
  });
});

describe('points', () => {
  it('reuse the last position', () => {
    const { points, snapshot } = replayIndoors([climbStairs(4), rest(20)]);

    expect(points.at(-1)).toMatchObject({ lat: snapshot.lastFix.lat, lon: snapshot.lastFix.lon });
  });

  it('are not saved before any fix', () => {
    expect(replayLegs([walk(100, INDOORS), climbStairs(9, INDOORS)]).points).toEqual([]);
  });
});

describe('a 300 m climb in a gorge', () => {
  const events = simulateLegs([walk(100), walk(1500, { climbM: 300, ...POOR_GPS })], {
    noise: { horizontalSigmaM: 5, verticalSigmaM: 5, barometerSigmaM: 0.3 },
  });

  it('is recorded', () => {
    const { totals } = replayEvents(events);

    expectNear(totals.ascentM, 300, 10);
    expectNear(totals.distanceM, 1600, 160);
  });

  it('shows weak GPS instead of a floor', () => {
    expect(replayEvents(events).snapshot).toMatchObject({ floor: null, isGpsWeak: true });
  });

  it('ends with outdoor points', () => {
    expect(replayEvents(events).points.at(-1)).toMatchObject({ mode: 'outdoor', floor: null });
  });

  it('counts no floors', () => {
    expect(replayEvents(events).totals.floorsClimbed).toBe(0);
  });

  it('counts no floors for a stop in its first 300 m', () => {
    const legs = [
      walk(100),
      walk(150, { climbM: 30, ...POOR_GPS }),
      rest(100, POOR_GPS),
      walk(50, POOR_GPS),
    ];

    expect(replayLegs(legs).totals.floorsClimbed).toBe(0);
  });

  it('shows weak GPS when there is no fix at all', () => {
    const { snapshot } = replayLegs([walk(100), walk(1500, { climbM: 300, ...INDOORS })]);

    expect(snapshot).toMatchObject({ floor: null, isGpsWeak: true });
  });
});
