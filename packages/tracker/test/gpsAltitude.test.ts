import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  createActivityEvent,
  createFix,
  getElapsedS,
  getTime,
  insertEvents,
  modifyEvents,
  replayLegs,
  simulateLegs,
  walk,
} from './scenarios';

const NO_BAROMETER = { hasBarometer: false };

describe('without a barometer', () => {
  it('ignores a spike in the GPS altitudes 1200, 1200, 1500, 1200', () => {
    const fixes = [1200, 1200, 1500, 1200].map((gpsAltM, index) =>
      createFix(index * 40, { northM: index * 55, gpsAltM }),
    );

    const { footprints } = replayEvents(
      [createActivityEvent(0, 'walking'), ...fixes],
      NO_BAROMETER,
    );

    expect(footprints[0]).toMatchObject({ peakM: 1200, ascentM: 0, usedBarometer: false });
  });

  it('measures a climb from GPS altitude', () => {
    const { totals } = replayLegs([walk(2000, { climbM: 300 }), walk(200)], NO_BAROMETER);

    expectNear(totals.ascentM, 300, 6);
  });

  it('does not count the convergence of a poor first fix as a climb', () => {
    const events = modifyEvents(
      simulateLegs([walk(300)], NO_BAROMETER),
      'location',
      (elapsedS) => elapsedS < 20 && { gpsAltM: 843, vAccM: 40 },
    );

    expect(replayEvents(events).footprints[0]).toMatchObject({
      ascentM: 0,
      peakM: expect.closeTo(868),
    });
  });

  it('applies a calibration to the GPS altitude', () => {
    const events = insertEvents(simulateLegs([walk(500)], NO_BAROMETER), {
      type: 'calibration',
      t: getTime(10),
      altM: 900,
    });

    expect(replayEvents(events).snapshot.altM).toBeCloseTo(900);
  });
});

describe('a barometer that falls silent during a climb', () => {
  function replayOutage(startS, endS) {
    const isLost = (event) =>
      event.type === 'pressure' && getElapsedS(event) >= startS && getElapsedS(event) < endS;
    return replayEvents(
      simulateLegs([walk(2000, { climbM: 200 }), walk(200)]).filter((event) => !isLost(event)),
    );
  }

  it.each([0, 100])('is replaced by GPS altitude when it stops after %i s', (startS) => {
    expectNear(replayOutage(startS, Infinity).snapshot.altM, 1068, 3);
  });

  it.each([30, 300, 900])('counts the climb once when it recovers after %i s', (durationS) => {
    expectNear(replayOutage(100, 100 + durationS).totals.ascentM, 200, 5);
  });
});
