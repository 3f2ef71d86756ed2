import { createTracker } from '../src';
import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  addPressure,
  climbStairs,
  collectSnapshots,
  createFix,
  createActivityEvent,
  drive,
  getTime,
  INDOORS,
  insertEvents,
  modifyEvents,
  replayInBackground,
  replayLegs,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

function createCalibration(elapsedS, altM) {
  return { type: 'calibration', t: getTime(elapsedS), altM };
}

describe('initialization', () => {
  const OPTIONS = { start: { altM: 1500 }, noise: { seaLevelOffsetHPa: -12 } };

  it('takes the altitude from the first good fix', () => {
    const { snapshot } = replayLegs([walk(1)], OPTIONS);

    expect(snapshot).toMatchObject({ altM: expect.closeTo(1500), isAltitudeApproximate: false });
  });

  it('adds no ascent or descent', () => {
    expect(replayLegs([walk(500)], OPTIONS).totals).toMatchObject({ ascentM: 0, descentM: 0 });
  });

  it('shows the standard atmosphere as approximate until a fix arrives', () => {
    const { snapshot } = replayEvents([{ type: 'pressure', t: getTime(0), pressureHPa: 898.75 }]);

    expect(snapshot).toMatchObject({ altM: expect.closeTo(1000, 0), isAltitudeApproximate: true });
  });

  it('corrects the points and the peak saved with an approximate offset', () => {
    const events = modifyEvents(
      simulateLegs([walk(300)], OPTIONS),
      'location',
      (elapsedS) => elapsedS < 150 && { gpsAltM: 1560, vAccM: 40 },
    );

    const { points, footprints } = replayEvents(events);

    expect(points.map((point) => Math.round(point.altM))).toEqual(points.map(() => 1500));
    expect(footprints[0].peakM).toBeCloseTo(1500);
  });

  it('reruns when the first pressure sample arrives long after the last fix', () => {
    const laterEvents = simulateLegs([walk(20)], { start: { t: getTime(3600) } });

    const { snapshot } = replayEvents([createFix(0, { gpsAltM: 500 }), ...laterEvents]);

    expectNear(snapshot.altM, 868, 1);
  });

  it('leaves earlier segments untouched when it reruns after a drive', () => {
    const legs = [walk(100), drive(10_000, { climbM: 1000 }), walk(200)];

    const { points } = replayInBackground(legs, { noise: { temperatureScale: 1.08 } });

    expectNear(points[0].altM, 868, 1);
    expectNear(points.at(-1).altM, 1868, 1);
  });
});

describe('GPS correction', () => {
  /** Returns the altitudes after GPS starts to read 10 m higher, long after initialization. */
  function collectCorrectedAltitudes(fields) {
    const events = modifyEvents(
      simulateLegs([walk(5000)]),
      'location',
      (elapsedS) => elapsedS > 3600 && { gpsAltM: 878, ...fields },
    );
    return [
      ...new Set(
        collectSnapshots(events)
          .slice(10)
          .map((snapshot) => snapshot.altM),
      ),
    ];
  }

  it('moves the altitude by 0.05 of the difference', () => {
    const [beforeM, afterM] = collectCorrectedAltitudes({ vAccM: 10 });

    expect(afterM - beforeM).toBeCloseTo(0.5);
  });

  it.each([11, 0, -1, null])('ignores fixes with vAccM %s', (vAccM) => {
    expect(collectCorrectedAltitudes({ vAccM })).toHaveLength(1);
  });

  it('cancels weather drift', () => {
    const { snapshot } = replayLegs([walk(9000)], { noise: { weatherDriftMPerH: 10 } });

    expectNear(snapshot.altM, 868, 3);
  });
});

describe('calibration', () => {
  const calibrateDuringWalk = (distanceM) =>
    replayEvents(insertEvents(simulateLegs([walk(distanceM)]), createCalibration(100, 948)));

  it('sets the altitude at once', () => {
    expect(calibrateDuringWalk(125).snapshot.altM).toBeCloseTo(948);
  });

  it('suspends GPS correction for 30 min', () => {
    expect(calibrateDuringWalk(1.25 * 1899).snapshot.altM).toBeCloseTo(948);
  });

  it('lets GPS correction resume after 30 min', () => {
    expect(calibrateDuringWalk(1.25 * 2000).snapshot.altM).toBeLessThan(945);
  });

  it('adds no ascent or descent', () => {
    expect(calibrateDuringWalk(4000).totals).toMatchObject({ ascentM: 0, descentM: 0 });
  });

  it('survives a Pause', () => {
    const events = insertEvents(
      simulateLegs([walk(200)]),
      createCalibration(10, -60),
      { type: 'pause', t: getTime(20) },
      { type: 'resume', t: getTime(30) },
    );

    expect(replayEvents(events).snapshot.altM).toBeCloseTo(-60);
  });

  it('reports the offset from the sensor altitude', () => {
    const outputs = replayLegs([walk(10)]).processEvent(createCalibration(9, 948));

    expect(outputs).toContainEqual({
      type: 'altitudeCalibrated',
      manualAltOffsetM: expect.closeTo(80, 1),
    });
  });

  it('rejects an altitude out of range', () => {
    expect(() => createTracker().processEvent(createCalibration(0, 12_000))).toThrow(
      'altM must be in [-500, 9000], got 12000',
    );
  });
});

describe('at rest', () => {
  it.each([
    ['every minute', 60],
    ['every 30 min', 1800],
    ['never', Infinity],
  ])('holds the altitude through a fall of 10 hPa overnight, sampled %s', (_, intervalS) => {
    const nightS = 8 * 3600;
    const start = { altM: 2500 };
    const evening = simulateLegs([walk(100), rest(300)], { start });
    const pressure = evening.findLast((event) => event.type === 'pressure');
    const night = Array.from({ length: nightS / intervalS - 1 }, (_, index) => ({
      ...pressure,
      t: pressure.t + (index + 1) * intervalS * 1000,
    }));
    const morning = simulateLegs([walk(300)], {
      start: { ...start, t: pressure.t + nightS * 1000 },
      gpsWarmUpS: 20,
    });
    const events = addPressure(
      [...evening, ...night, ...morning],
      (elapsedS) => -10 * Math.min(1, Math.max(0, elapsedS - 380) / nightS),
    );

    const snapshots = collectSnapshots(events);

    expectNear(Math.max(...snapshots.map((snapshot) => snapshot.altM)), 2500, 1);
    expect(snapshots.at(-1).footprint.ascentM).toBe(0);
  });

  it('follows a cable car without recording it', () => {
    const ride = simulateLegs(
      [rest(60), climbStairs(600, { durationS: 300, ...INDOORS }), rest(600, INDOORS)],
      { hasMotionActivity: false },
    );

    const { snapshot } = replayEvents([createActivityEvent(0, 'stationary'), ...ride]);

    expect(snapshot).toMatchObject({
      altM: expect.closeTo(1468, -1),
      isAltitudeApproximate: true,
      footprint: null,
    });
  });
});

it('reports a negative peak for a day below sea level', () => {
  const { footprints } = replayLegs([walk(300, { climbM: 26 }), walk(300, { climbM: -26 })], {
    start: { altM: -86 },
  });

  expectNear(footprints[0].peakM, -60, 1);
});
