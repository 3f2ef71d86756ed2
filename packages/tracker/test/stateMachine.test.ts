import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  climbStairs,
  createActivityEvent,
  createConfigurationEvent,
  createFix,
  drive,
  getElapsedS,
  getTime,
  INDOORS,
  insertEvents,
  modifyEvents,
  NO_MOTION_ACCESS,
  replayLegs,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

function getTransitions(replay) {
  return replay.transitions.map((entry) => [getElapsedS(entry), entry.trackingState]);
}

describe('with activity data', () => {
  it.each([
    ['walking', 'medium', 'logging'],
    ['running', 'high', 'logging'],
    ['cycling', 'high', 'logging'],
    ['walking', 'low', 'resting'],
    ['automotive', 'high', 'resting'],
    ['stationary', 'high', 'resting'],
  ])('%s with %s confidence gives %s', (activity, confidence, expectedState) => {
    const { snapshot } = replayEvents([createActivityEvent(0, activity, confidence)]);

    expect(snapshot.trackingState).toBe(expectedState);
  });

  it('check 2: rests 3 min after the last motion', () => {
    const replay = replayLegs([walk(125), rest(300)]);

    expect(getTransitions(replay)).toEqual([
      [0, 'logging'],
      [280, 'resting'],
    ]);
  });

  it('rests after the configured stationary timeout', () => {
    const replay = replayLegs([walk(125), rest(700)], {
      configuration: { stationaryTimeoutMin: 10 },
    });

    expect(getTransitions(replay).at(-1)).toEqual([700, 'resting']);
  });

  it('saves no point for a drift of the position while the activity is stationary', () => {
    const driftingFixes = Array.from({ length: 100 }, (_, index) =>
      createFix(140 + index, { northM: 125, eastM: index }),
    );

    const { points } = replayLegs([walk(125), rest(40)]).processEvents(driftingFixes);

    expect(points).toHaveLength(3);
  });

  it('credits a slow climb during which the activity is stationary for 150 s', () => {
    const events = insertEvents(
      simulateLegs([walk(120, { speedMps: 0.3, climbM: 60 }), rest(20)]),
      createActivityEvent(100, 'stationary'),
      createActivityEvent(250, 'walking'),
    );

    expectNear(replayEvents(events).totals.ascentM, 60, 1);
  });

  it('credits the movement that precedes a late activity event', () => {
    const { totals } = replayLegs([rest(60), walk(200, { climbM: 40 }), rest(60)], {
      activityDelayS: 45,
    });

    expectNear(totals.distanceM, 200, 3);
    expectNear(totals.ascentM, 40, 2);
  });

  it('starts the footprint when the movement started, not when the buffer did', () => {
    const { footprints } = replayLegs([rest(300), walk(200)], { activityDelayS: 20 });

    expectNear(footprints[0].startedAt, getTime(300), 10_000);
  });
});

describe('without activity data', () => {
  it('starts after 30 s above 0.5 m/s', () => {
    const replay = replayLegs([walk(100, { speedMps: 0.8 })], NO_MOTION_ACCESS);

    expect(getTransitions(replay)).toEqual([[30, 'logging']]);
  });

  it('does not start after 20 s of walking', () => {
    const replay = replayLegs([walk(25), rest(120)], NO_MOTION_ACCESS);

    expect(replay.transitions).toEqual([]);
  });

  it('starts when the receiver reports no speed', () => {
    const events = modifyEvents(simulateLegs([walk(200)], NO_MOTION_ACCESS), 'location', () => ({
      speedMps: null,
    }));

    expectNear(replayEvents(events).totals.distanceM, 200, 10);
  });

  it('keeps logging on a steep climb below 0.5 m/s', () => {
    const replay = replayLegs(
      [walk(100), walk(120, { speedMps: 0.1, climbM: 100 })],
      NO_MOTION_ACCESS,
    );

    expect(getTransitions(replay)).toEqual([[30, 'logging']]);
  });

  it('keeps logging on a climb of 100 m/h', () => {
    const replay = replayLegs([walk(100), climbStairs(25, { durationS: 900 })], NO_MOTION_ACCESS);

    expect(getTransitions(replay)).toEqual([[30, 'logging']]);
  });

  it('rests after the stationary timeout', () => {
    const { snapshot } = replayLegs([walk(200), rest(200)], NO_MOTION_ACCESS);

    expect(snapshot.trackingState).toBe('resting');
  });
});

describe('user commands', () => {
  it('saves a first point after Start now without any motion', () => {
    const events = insertEvents(simulateLegs([rest(20)]), { type: 'start', t: getTime(10) });

    expect(replayEvents(events).points).toHaveLength(1);
  });

  it('rests again when no motion follows Start now', () => {
    const events = insertEvents(simulateLegs([rest(300)]), { type: 'start', t: getTime(10) });

    expect(getTransitions(replayEvents(events))).toEqual([
      [10, 'logging'],
      [190, 'resting'],
    ]);
  });

  it('stays paused through a rest, a drive and a walk', () => {
    const legs = [walk(100), rest(400), drive(2000), walk(100)];
    const events = insertEvents(simulateLegs(legs), { type: 'pause', t: getTime(10) });

    expect(getTransitions(replayEvents(events)).at(-1)).toEqual([10, 'paused']);
  });

  it('rests after Resume when the user stands still', () => {
    const events = insertEvents(
      simulateLegs([walk(50), rest(60)]),
      { type: 'pause', t: getTime(45) },
      { type: 'resume', t: getTime(90) },
    );

    expect(replayEvents(events).snapshot.trackingState).toBe('resting');
  });
});

describe('location access', () => {
  it('never logs without access', () => {
    const events = insertEvents(simulateLegs([walk(200, INDOORS)]), {
      type: 'start',
      t: getTime(5),
    });

    expect(replayEvents(events, { locationAccess: 'none' }).transitions).toEqual([]);
  });

  it('logs only in the foreground with foreground access', () => {
    const events = insertEvents(
      simulateLegs([walk(500)]),
      createConfigurationEvent(80, { isForeground: false }),
      createConfigurationEvent(320, { isForeground: true }),
    );

    const { totals } = replayEvents(events, { locationAccess: 'foreground', isForeground: true });

    expectNear(totals.distanceM, 200, 10);
  });
});
