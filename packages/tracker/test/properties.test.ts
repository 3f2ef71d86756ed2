import {
  createHikeScenario,
  DEFAULT_START,
  drawRealisticNoise,
  generateEvents,
  offsetPosition,
} from '@hiking/simulator';
import * as fc from 'fast-check';

import { ZERO_TOTALS } from '../src';
import { Replay, replayEvents } from './replayEvents';

const PARAMETERS = { seed: 20_260_615, numRuns: 50 };

function drawMostly(commonArbitrary, ...rareValues) {
  return fc.oneof({ weight: 20, arbitrary: commonArbitrary }, fc.constantFrom(...rareValues));
}

const drawInteger = (min, max) => fc.integer({ min, max });
const drawEvent = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const FIX = drawEvent('location', {
  hAccM: drawMostly(drawInteger(3, 30), null, 0, 70, 500, NaN),
  altErrorM: drawMostly(drawInteger(-9, 9), 400, NaN, Infinity),
  vAccM: drawMostly(drawInteger(3, 20), null, 0, -1, NaN),
  speedMps: drawMostly(drawInteger(0, 3), null, 30, -1, NaN),
});
const PRESSURE = drawEvent('pressure', { errorHPa: drawMostly(fc.constant(0), 1, -2000, NaN) });
const OTHER_EVENT = fc.oneof(
  drawEvent('activity', {
    activity: fc.constantFrom(
      'walking',
      'running',
      'cycling',
      'stationary',
      'automotive',
      'unknown',
    ),
    confidence: fc.constantFrom('low', 'medium', 'high'),
  }),
  ...['tick', 'start', 'pause', 'resume'].map((type) => drawEvent(type)),
  drawEvent('calibration', { altM: drawInteger(-500, 9000) }),
  drawEvent('floorCalibration', { floor: drawInteger(-3, 9) }),
  drawEvent('footprintDeleted', {
    date: fc.constantFrom('2026-06-14', '2026-06-15', '2026-06-16'),
  }),
  drawEvent('configuration', {
    configuration: fc.record({
      timeZone: fc.constantFrom('UTC', 'Pacific/Honolulu'),
      hasBarometer: drawMostly(fc.constant(true), false),
      hasMotionActivity: fc.boolean(),
      locationAccess: drawMostly(fc.constant('always'), 'foreground', 'none'),
    }),
  }),
);
const STEP = fc.record({
  event: fc.oneof({ weight: 3, arbitrary: FIX }, { weight: 4, arbitrary: PRESSURE }, OTHER_EVENT),
  elapsedMs: drawMostly(drawInteger(0, 8000), -120_000, -2000, 70_000, 900_000, 86_400_000),
  ageMs: drawMostly(fc.constant(0), 3000, 600_000, -20_000, -86_400_000),
  northM: drawMostly(drawInteger(0, 20), 8000),
  climbM: drawMostly(drawInteger(-2, 2), 50, -50),
});

function createEvents(steps) {
  let receivedAt = DEFAULT_START.t;
  let position = DEFAULT_START;
  let { altM } = DEFAULT_START;
  return steps.map(
    ({ event: { altErrorM, errorHPa, ...event }, elapsedMs, ageMs, northM, climbM }) => {
      receivedAt += elapsedMs;
      position = offsetPosition(position, 0, northM);
      altM += climbM;
      const times = { t: receivedAt - ageMs, receivedAt };
      if (event.type === 'location')
        return { ...event, ...position, ...times, gpsAltM: altM + altErrorM };
      if (event.type === 'pressure')
        return { ...event, ...times, pressureHPa: 1013 - altM / 9 + errorHPa };
      return { ...event, ...times };
    },
  );
}

const EVENTS = fc.array(STEP, { maxLength: 200, size: 'max' }).map(createEvents);

function assertProperty(assertEvents) {
  fc.assert(fc.property(EVENTS, assertEvents), PARAMETERS);
}

function listConsecutivePoints(points) {
  return points.flatMap((point, index) =>
    point.pointIndex > 0 ? [[points[index - 1], point]] : [],
  );
}

it('gives finite, non-negative totals and durations', () => {
  assertProperty((events) => {
    const values = replayEvents(events).footprints.flatMap((footprint) => [
      ...Object.keys(ZERO_TOTALS).map((name) => footprint[name]),
      footprint.endedAt - footprint.startedAt,
    ]);

    expect(values.filter((value) => !(value >= 0 && value < Infinity))).toEqual([]);
  });
});

it('gives increasing point times within a segment', () => {
  assertProperty((events) => {
    const pairs = listConsecutivePoints(replayEvents(events).points);

    expect(
      pairs.filter(([from, to]) => from.segmentIndex === to.segmentIndex && from.t >= to.t),
    ).toEqual([]);
  });
});

it('gives cumulative totals that never decrease', () => {
  assertProperty((events) => {
    const isDecreasing = ([from, to]) =>
      Object.keys(ZERO_TOTALS).some((name) => to.cumulative[name] < from.cumulative[name]);

    expect(listConsecutivePoints(replayEvents(events).points).filter(isDecreasing)).toEqual([]);
  });
});

it('gives no point above the peak', () => {
  assertProperty((events) => {
    const { footprints, points } = replayEvents(events);
    const peakM = Math.max(...footprints.map((footprint) => footprint.peakM));

    expect(points.filter((point) => !(point.altM <= peakM + 1e-6))).toEqual([]);
  });
});

it('gives the same results when the state is saved and restored at every event', () => {
  assertProperty((events) => {
    const replay = new Replay();
    const restoredReplay = new Replay();

    const results = events.map((event) => [replay.processEvent(event), replay.snapshot]);
    const restoredResults = events.map((event) => {
      restoredReplay.restart(restoredReplay.tracker.serializeState());
      return [restoredReplay.processEvent(event), restoredReplay.snapshot];
    });

    expect(JSON.stringify(restoredResults)).toBe(JSON.stringify(results));
  });
});

it('keeps the state under 24 kB throughout a hike', () => {
  const replay = new Replay();
  let maxLength = 0;

  for (const event of generateEvents(createHikeScenario({ terrain: 'summit', seed: 1 }), {
    noise: drawRealisticNoise(1),
  })) {
    if (replay.processEvent(event).length > 0)
      maxLength = Math.max(maxLength, replay.tracker.serializeState().length);
  }

  expect(maxLength).toBeLessThan(24_000);
});
