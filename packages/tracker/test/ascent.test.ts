import { Random } from '@hiking/simulator';

import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  addPressure,
  climbStairs,
  createActivityEvent,
  replayLegs,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

const FLAT_HOUR = [walk(4500)];

describe('ascent', () => {
  it('check 3: is about 4 m after 4 m of stairs', () => {
    expectNear(replayLegs([walk(10), climbStairs(4), rest(30)]).totals.ascentM, 4, 0.1);
  });

  it('is 24 m up and 4 m down for the profile 0, 10, 6, 20', () => {
    const { footprints } = replayLegs([
      walk(10),
      walk(100, { climbM: 10 }),
      walk(100, { climbM: -4 }),
      walk(100, { climbM: 14 }),
      rest(60),
    ]);

    expect(footprints[0]).toMatchObject({
      ascentM: expect.closeTo(24, 0),
      descentM: expect.closeTo(4, 0),
    });
  });

  it('ignores undulations below 3 m', () => {
    const legs = Array.from({ length: 10 }, (_, index) =>
      walk(50, { climbM: index % 2 ? -2.5 : 2.5 }),
    );

    expect(replayLegs(legs).totals.ascentM).toBe(0);
  });

  it('is unaffected by a 1 s pulse of 0.6 hPa every 30 s', () => {
    const events = addPressure(simulateLegs(FLAT_HOUR), (elapsedS) => (elapsedS % 30 ? 0 : 0.6));

    expect(replayEvents(events).snapshot.footprint).toMatchObject({ ascentM: 0, pointCount: 91 });
  });

  it.each([true, false])(
    'stays under 10 m in a flat hour of GPS noise with hasBarometer %s',
    (hasBarometer) => {
      const { totals } = replayLegs(FLAT_HOUR, { hasBarometer, noise: { verticalSigmaM: 5 } });

      expect(totals.ascentM).toBeLessThan(10);
    },
  );

  it.each([1, 2, 3])('is unaffected by gusts of 1 hPa that last 2 to 10 s (seed %i)', (seed) => {
    const random = new Random(seed);
    const offsetsHPa = Array.from({ length: 200 }, () => [
      ...Array(Math.round(random.drawUniform(4, 20))).fill(0),
      ...Array(Math.round(random.drawUniform(2, 10))).fill(random.drawBoolean(0.5) ? 1 : -1),
    ]).flat();
    const events = addPressure(
      simulateLegs([rest(900)], { hasMotionActivity: false }),
      (elapsedS) => offsetsHPa[elapsedS],
    );

    const { snapshot } = replayEvents([createActivityEvent(0, 'walking'), ...events]);

    expect(snapshot.footprint).toMatchObject({ ascentM: 0, pointCount: 1 });
  });

  it('compensates for warm air, in which the barometer understates a climb by 8 %', () => {
    const { totals } = replayLegs([walk(5000, { climbM: 1000 })], {
      noise: { temperatureScale: 1.08 },
    });

    expectNear(totals.ascentM, 1000, 20);
  });
});
