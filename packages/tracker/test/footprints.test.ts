import { addTotals, groupSegments } from '../src';
import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  createConfigurationEvent,
  drive,
  getElapsedS,
  getSegmentStartReasons,
  getTime,
  insertEvents,
  replayLegs,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

const SILENT = { isSilent: true };

describe('segments', () => {
  it('check 6: a 15 min gap starts a segment', () => {
    const { points } = replayLegs([walk(200), rest(900), walk(200)]);

    expect(getSegmentStartReasons(points)).toEqual(['footprintStart', 'timeGap']);
  });

  it('an 8 min rest starts no segment', () => {
    expect(replayLegs([walk(200), rest(480), walk(200)]).footprints[0].segmentCount).toBe(1);
  });

  it('sums nothing across 15 min of missing data', () => {
    const { totals } = replayLegs([walk(200), walk(1125, { climbM: 100, ...SILENT }), walk(200)]);

    expectNear(totals.distanceM, 400, 10);
    expect(totals.ascentM).toBe(0);
  });

  it('stores the reason pause after a Pause on foot', () => {
    const events = insertEvents(
      simulateLegs([walk(600)]),
      { type: 'pause', t: getTime(160) },
      { type: 'resume', t: getTime(320) },
    );

    expect(getSegmentStartReasons(replayEvents(events).points)).toEqual([
      'footprintStart',
      'pause',
    ]);
  });

  describe('after a Pause with 3 km and 400 m of travel', () => {
    const events = insertEvents(
      simulateLegs([walk(200), walk(3000, { climbM: 400, speedMps: 6.25 }), walk(200)]),
      { type: 'pause', t: getTime(160) },
      { type: 'resume', t: getTime(640) },
    );

    it('starts a segment', () => {
      expect(replayEvents(events).footprints[0].segmentCount).toBe(2);
    });

    it('stores the reason vehicle, because that climb rate indicates a lift', () => {
      expect(getSegmentStartReasons(replayEvents(events).points)).toEqual([
        'footprintStart',
        'vehicle',
      ]);
    });

    it('adds nothing for the travel', () => {
      const { totals } = replayEvents(events);

      expectNear(totals.distanceM, 400, 10);
      expect(totals.ascentM).toBe(0);
    });
  });
});

describe('segment groups', () => {
  function replayGroups(legs) {
    const { snapshot, points } = replayLegs(legs);
    return { footprint: snapshot.footprint, groups: groupSegments(snapshot.footprint, points) };
  }

  it('continue through a lunch break', () => {
    expect(replayGroups([walk(200), rest(300), rest(3600, SILENT), walk(200)]).groups).toHaveLength(
      1,
    );
  });

  it.each([
    ['a drive', [drive(3000)]],
    ['3 h of rest', [rest(300), rest(3 * 3600, SILENT)]],
  ])('are split by %s, each with its own movement', (_, legs) => {
    const { groups } = replayGroups([walk(240), ...legs, walk(440)]);

    expect(groups.map((group) => group.totals.distanceM)).toEqual([
      expect.closeTo(240, -1),
      expect.closeTo(440, -1),
    ]);
  });

  it('have totals that add up to the footprint', () => {
    const { footprint, groups } = replayGroups([
      walk(240, { climbM: 20 }),
      drive(3000),
      walk(440, { climbM: -31 }),
    ]);

    const sums = groups.map((group) => group.totals).reduce(addTotals);

    for (const [name, sum] of Object.entries(sums)) expect(sum).toBeCloseTo(footprint[name]);
  });
});

describe('dates', () => {
  const MIDNIGHT_WALK = {
    start: { t: Date.parse('2026-06-15T23:50+09:00') },
    configuration: { timeZone: 'Asia/Tokyo' },
  };

  it('starts a footprint at local midnight', () => {
    const { footprints } = replayLegs([walk(1500)], MIDNIGHT_WALK);

    expect(footprints).toMatchObject([
      { date: '2026-06-15', utcOffsetMin: 540 },
      { date: '2026-06-16', startedAt: Date.parse('2026-06-16T00:00+09:00') },
    ]);
  });

  it('loses no distance at midnight', () => {
    expect(replayLegs([walk(1500)], MIDNIGHT_WALK).totals.distanceM).toBeCloseTo(
      replayLegs([walk(1500)]).totals.distanceM,
    );
  });

  it('keeps the duration across a daylight-saving change', () => {
    const { snapshot } = replayLegs([walk(1500)], {
      start: { t: Date.parse('2026-10-25T02:50+02:00') },
      configuration: { timeZone: 'Europe/Vienna' },
    });

    expect(snapshot.footprint).toMatchObject({
      utcOffsetMin: 120,
      segmentCount: 1,
      endedAt: snapshot.footprint.startedAt + 1_200_000,
    });
  });

  it('continues the footprint of a date that recurs after a time zone change', () => {
    const events = insertEvents(
      simulateLegs([walk(600)]),
      createConfigurationEvent(160, { timeZone: 'Pacific/Honolulu' }),
      createConfigurationEvent(320, { timeZone: 'UTC' }),
    );

    const { footprint } = replayEvents(events).snapshot;

    expect(footprint).toMatchObject({
      date: '2026-06-15',
      segmentCount: 2,
      distanceM: expect.closeTo(400, -1),
    });
  });

  it('keeps recording in an unknown time zone', () => {
    expect(
      replayLegs([walk(60)], { configuration: { timeZone: 'Mars/Olympus' } }).points,
    ).toHaveLength(2);
  });
});

describe('when the clock steps back 120 s', () => {
  const events = simulateLegs([walk(500), rest(200)]).map((event) =>
    getElapsedS(event) > 200
      ? { ...event, t: event.t - 120_000, receivedAt: event.t - 120_000 }
      : event,
  );

  it('starts a segment', () => {
    expect(getSegmentStartReasons(replayEvents(events).points)).toEqual([
      'footprintStart',
      'clockChange',
    ]);
  });

  it('accepts the later fixes', () => {
    expectNear(replayEvents(events).totals.distanceM, 500, 5);
  });

  it('keeps the length of the stationary timeout', () => {
    expect(replayEvents(events).transitions.at(-1)).toEqual({
      t: getTime(460),
      trackingState: 'resting',
    });
  });
});
