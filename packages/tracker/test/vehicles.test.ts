import { DEFAULT_START, drawRealisticNoise } from '@hiking/simulator';

import { computeDistanceM } from '../src';
import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  addPressure,
  createActivityEvent,
  drive,
  getSegmentStartReasons,
  getTime,
  INDOORS,
  insertEvents,
  modifyEvents,
  NO_MOTION_ACCESS,
  replayInBackground,
  replayLegs,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

it('rests at once when the activity is automotive', () => {
  const { snapshot } = replayLegs([walk(100), drive(20)]);

  expect(snapshot).toMatchObject({ trackingState: 'resting', isInVehicle: true });
});

it.each([0, 45])('ends the track at the car when the activity lags by %i s', (activityDelayS) => {
  const { points, totals } = replayLegs([walk(260), drive(6000, { speedMps: 10 })], {
    activityDelayS,
  });

  expect(computeDistanceM(DEFAULT_START, points.at(-1))).toBeLessThan(261);
  expectNear(totals.distanceM, 260, 5);
});

it('keeps the position and the altitude live during a drive', () => {
  const { snapshot } = replayLegs([drive(4000, { climbM: 100 })]);

  expectNear(computeDistanceM(DEFAULT_START, snapshot.lastFix), 4000, 10);
  expectNear(snapshot.altM, 968, 3);
});

it.each([true, false])(
  'records the walks around a drive with hasMotionActivity %s',
  (hasMotionActivity) => {
    const legs = [walk(500), drive(8000, { climbM: 300 }), rest(30), walk(500)];

    const { points, totals } = replayLegs(legs, { hasMotionActivity });

    expect(getSegmentStartReasons(points)).toEqual(['footprintStart', 'vehicle']);
    expectNear(totals.distanceM, 1000, 20);
    expect(totals.ascentM).toBe(0);
  },
);

it('adds no ascent for a short drive during which the app was suspended', () => {
  const { totals } = replayInBackground([walk(100), drive(3000, { climbM: 200 }), walk(100)]);

  expect(totals.ascentM).toBe(0);
});

it('adds no distance for a subway ride that the activity missed', () => {
  const legs = [walk(100), drive(5000, INDOORS), walk(100)];

  const { totals } = replayEvents([
    createActivityEvent(0, 'walking'),
    ...simulateLegs(legs, NO_MOTION_ACCESS),
  ]);

  expectNear(totals.distanceM, 200, 5);
});

it('records a bicycle ride at 29 km/h that the activity reports as walking', () => {
  const ride = simulateLegs([{ type: 'cycle', distanceM: 5000, speedMps: 8 }], NO_MOTION_ACCESS);

  expectNear(replayEvents([createActivityEvent(0, 'walking'), ...ride]).totals.distanceM, 5000, 50);
});

it('does not end a ride at a traffic light without activity data', () => {
  const legs = [drive(3000), rest(90), drive(300, { speedMps: 6 }), drive(3000)];

  expect(replayLegs(legs, NO_MOTION_ACCESS).points).toEqual([]);
});

it.each([null, 0])('records no drive when speedMps is always %s', (speedMps) => {
  const events = modifyEvents(simulateLegs([drive(3000)], NO_MOTION_ACCESS), 'location', () => ({
    speedMps,
  }));

  expect(replayEvents(events).points).toEqual([]);
});

it('records a bicycle ride at 25 km/h without activity data', () => {
  const { totals } = replayLegs([{ type: 'cycle', distanceM: 10_000 }], {
    ...NO_MOTION_ACCESS,
    noise: drawRealisticNoise(3),
  });

  expectNear(totals.distanceM, 10_000, 200);
});

it('records a descent at 54 km/h when the activity is cycling', () => {
  const { totals } = replayLegs([{ type: 'cycle', distanceM: 3000, speedMps: 15 }]);

  expectNear(totals.distanceM, 3000, 60);
});

it('records a sprint that was briefly suspected to be a ride', () => {
  const { totals } = replayLegs([
    walk(100),
    { type: 'run', distanceM: 100, speedMps: 8 },
    walk(100),
  ]);

  expectNear(totals.distanceM, 300, 6);
});

it('logs at once when Resume follows a drive without activity data', () => {
  const events = insertEvents(
    simulateLegs([drive(1500, { speedMps: 15 }), walk(20)], NO_MOTION_ACCESS),
    { type: 'pause', t: getTime(0) },
    { type: 'resume', t: getTime(105) },
  );

  expect(replayEvents(events).snapshot.trackingState).toBe('logging');
});

describe('a false automotive report during a walk', () => {
  const events = insertEvents(simulateLegs([walk(500)]), createActivityEvent(100, 'automotive'));

  it('is no ride when the platform replaces it after 10 s', () => {
    const { points } = replayEvents(insertEvents(events, createActivityEvent(110, 'walking')));

    expect(getSegmentStartReasons(points)).not.toContain('vehicle');
  });

  it('loses no distance when the platform never replaces it', () => {
    expectNear(replayEvents(events).totals.distanceM, 500, 10);
  });
});

describe.each([
  ['a cable car', { speedMps: 5, climbM: 500 }],
  ['a descending cable car', { speedMps: 5, climbM: -500 }],
  ['a chairlift', { speedMps: 2.5, climbM: 300 }],
])('%s between two flat walks', (_, lift) => {
  // The ride lasts from 200 s to 500 s.
  const legs = [walk(250), drive(300 * lift.speedMps, lift), walk(250)];
  const events = simulateLegs(legs, NO_MOTION_ACCESS);

  it('adds nothing to the totals when the activity is stationary', () => {
    const { totals } = replayEvents(
      insertEvents(
        events,
        createActivityEvent(0, 'walking'),
        createActivityEvent(200, 'stationary'),
        createActivityEvent(501, 'walking'),
      ),
    );

    expect(totals).toMatchObject({ distanceM: expect.closeTo(500, -1), ascentM: 0, descentM: 0 });
  });

  it('adds under a tenth of its height without activity data', () => {
    const { ascentM, descentM } = replayEvents(events).totals;

    expect(ascentM + descentM).toBeLessThan(Math.abs(lift.climbM) / 10);
  });
});

it('does not mistake a run in gusty wind for a lift', () => {
  const events = addPressure(
    simulateLegs([{ type: 'run', distanceM: 1000, climbM: 100, speedMps: 3 }]),
    (elapsedS) => (elapsedS % 30 >= 10 && elapsedS % 30 < 18 ? -1 : 0),
  );

  expectNear(replayEvents(events).totals.distanceM, 1000, 10);
});

it('records nothing when a parked car accelerates without activity data', () => {
  const acceleration = [3, 6, 9, 11].map((speedMps) => drive(3 * speedMps, { speedMps }));

  const { points } = replayLegs([rest(60), ...acceleration, drive(1000)], NO_MOTION_ACCESS);

  expect(points).toEqual([]);
});
