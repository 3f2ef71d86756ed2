import { offsetPosition, Random } from '@hiking/simulator';

import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import { modifyEvents, rest, simulateLegs, thinFixes, walk } from './scenarios';

/** Adds an error that is independent from fix to fix, as a receiver without smoothing has. */
function addJitter(events, sigmaM) {
  const random = new Random(1);
  return modifyEvents(events, 'location', (_, fix) =>
    offsetPosition(fix, sigmaM * random.drawNormal(), sigmaM * random.drawNormal()),
  );
}

it.each([
  [3, 1],
  [2, 5],
])('measures a straight walk with %i m of jitter and a fix every %i s', (sigmaM, intervalS) => {
  const events = addJitter(thinFixes(simulateLegs([walk(1000)]), intervalS), sigmaM);

  expectNear(replayEvents(events).totals.distanceM, 1000, 30);
});

it('measures switchbacks with 3 m of jitter', () => {
  const legs = Array.from({ length: 40 }, (_, index) =>
    walk(30, { bearingDeg: index % 2 ? 75 : 285, speedMps: 1 }),
  );

  expectNear(replayEvents(addJitter(simulateLegs(legs), 3)).totals.distanceM, 1200, 60);
});

it('measures a climb at 0.25 m/s with 1 m of jitter', () => {
  const events = addJitter(simulateLegs([walk(300, { speedMps: 0.25, climbM: 120 })]), 1);

  expectNear(replayEvents(events).totals.distanceM, 300, 30);
});

it('adds little distance for poor fixes that alternate after a walk', () => {
  const events = modifyEvents(
    thinFixes(simulateLegs([walk(125), rest(900)], { hasMotionActivity: false }), 5),
    'location',
    (elapsedS, fix) =>
      elapsedS > 100 && {
        ...offsetPosition(fix, elapsedS % 10 ? 35 : -35, 0),
        hAccM: 65,
        speedMps: null,
      },
  );

  expectNear(replayEvents(events).totals.distanceM, 125, 15);
});
