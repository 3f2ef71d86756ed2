import { createTracker } from '../src';
import { replayEvents } from './replayEvents';
import {
  createConfigurationEvent,
  getElapsedS,
  getTime,
  insertEvents,
  replayLegs,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

describe('stored totals', () => {
  it('equal the live totals soon after movement stops', () => {
    const { footprints, snapshot } = replayLegs([walk(80), rest(15)], { hasMotionActivity: false });

    expect(footprints[0].distanceM).toBeCloseTo(snapshot.footprint.distanceM, 0);
  });

  it('equal the live totals after a configuration event', () => {
    const replay = replayLegs([walk(80)]).processEvents([
      createConfigurationEvent(64, { isForeground: true }),
    ]);

    expect(replay.footprints).toEqual([replay.snapshot.footprint]);
  });

  it('restart from zero when the footprint is deleted while logging', () => {
    const events = insertEvents(simulateLegs([walk(310)]), {
      type: 'footprintDeleted',
      t: getTime(200),
      date: '2026-06-15',
    });

    const { snapshot } = replayEvents(events);

    expect(snapshot.footprint).toMatchObject({
      startedAt: getTime(200),
      pointCount: 2,
      distanceM: expect.closeTo(60, -1),
    });
  });
});

describe('restart', () => {
  it('continues the footprint without an altitude jump after 20 s', () => {
    const events = simulateLegs([walk(1000, { climbM: 100 }), rest(60)], {
      noise: { seaLevelOffsetHPa: 10 },
    });

    const replay = replayEvents(events.filter((event) => getElapsedS(event) < 400))
      .restart()
      .processEvents(events.filter((event) => getElapsedS(event) >= 420));

    expect(replay.footprints).toMatchObject([
      {
        segmentCount: 1,
        distanceM: expect.closeTo(1000, -1),
        ascentM: expect.closeTo(100, -0.5),
        peakM: expect.closeTo(968, -0.5),
      },
    ]);
  });

  it('records nothing at rest days after a kill while logging', () => {
    const laterEvents = simulateLegs([rest(120)], {
      start: { t: getTime(3 * 86_400), lat: 48 },
      hasMotionActivity: false,
    });

    const replay = replayLegs([walk(200)])
      .restart()
      .processEvents(laterEvents);

    expect(replay.footprints).toHaveLength(1);
  });

  it('stays paused', () => {
    const replay = replayEvents([{ type: 'pause', t: getTime(0) }]).restart();

    expect(replay.processEvents(simulateLegs([walk(100)])).snapshot.trackingState).toBe('paused');
  });

  it.each(['{"version":0}', '{"version":1}', '{"vers', 'null'])(
    'continues the stored footprint from the state %s',
    (serializedState) => {
      const laterEvents = simulateLegs([walk(60)], { start: { t: getTime(100) } });

      const { points } = replayLegs([walk(60)])
        .restart(serializedState)
        .processEvents(laterEvents);

      expect(points.map((point) => point.pointIndex)).toEqual([0, 1, 2, 3]);
    },
  );
});

it('keeps the name of a stored footprint out of the state', () => {
  const storedFootprint = { ...replayLegs([walk(60)]).footprints[0], name: 'Hafelekar' };
  const tracker = createTracker({ findFootprint: () => storedFootprint });

  for (const event of simulateLegs([walk(10)], { start: { t: getTime(100) } })) {
    tracker.processEvent(event);
  }

  expect(tracker.serializeState()).not.toContain('Hafelekar');
});
