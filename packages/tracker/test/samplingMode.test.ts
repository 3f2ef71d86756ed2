import { DEFAULT_START, PHONE_LATENCY } from '@hiking/simulator';

import { computeDistanceM } from '../src';
import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  createActivityEvent,
  createFix,
  getElapsedS,
  getTime,
  replayInBackground,
  rest,
  simulateLegs,
  walk,
} from './scenarios';

const STATE_EVENTS = {
  resting: createActivityEvent(0, 'stationary'),
  logging: createActivityEvent(0, 'walking'),
  paused: { type: 'pause', t: getTime(0) },
};

it.each([
  ['logging', {}, 'high', true],
  ['logging', { locationAccess: 'none' }, 'off', false],
  ['logging', { locationAccess: 'foreground' }, 'off', false],
  ['resting', {}, 'low', false],
  ['resting', { isForeground: true }, 'high', false],
  ['resting', { isPositionShared: true }, 'high', true],
  ['paused', { isForeground: true }, 'off', false],
  ['paused', { isForeground: true, isPositionDisplayed: true }, 'high', false],
  ['paused', { isPositionShared: true }, 'high', true],
])(
  '%s with %j requests %s accuracy',
  (state, configuration, locationAccuracy, needsBackgroundExecution) => {
    const { tracker } = replayEvents([STATE_EVENTS[state]], configuration);

    expect(tracker.getSamplingMode()).toEqual({ locationAccuracy, needsBackgroundExecution });
  },
);

describe('resting without motion access', () => {
  function getAccuracyAfterStillFix(elapsedS) {
    const events = [createFix(0, { speedMps: 0 }), { type: 'tick', t: getTime(elapsedS) }];
    const { tracker } = replayEvents(events, { hasMotionActivity: false });
    return tracker.getSamplingMode().locationAccuracy;
  }

  it('lowers the accuracy once a fix shows no motion', () => {
    expect(getAccuracyAfterStillFix(1)).toBe('low');
  });

  it('samples GPS again after 2 min', () => {
    expect(getAccuracyAfterStillFix(120)).toBe('high');
  });

  it('keeps GPS on for under 10 % of the third hour without a signal', () => {
    const replay = replayEvents([{ type: 'tick', t: getTime(0) }], { hasMotionActivity: false });

    const accuracies = Array.from({ length: 3 * 240 }, (_, index) => {
      replay.processEvent({ type: 'tick', t: getTime(15 * index) });
      return replay.tracker.getSamplingMode().locationAccuracy;
    });

    const highCount = accuracies.slice(-240).filter((accuracy) => accuracy === 'high').length;
    expectNear(highCount / 240, 0.08, 0.02);
  });
});

it('starts the track where the phone rested when GPS starts 30 s into the walk', () => {
  const events = simulateLegs([rest(900), walk(100)], PHONE_LATENCY).filter(
    (event) => event.type !== 'location' || getElapsedS(event) < 10 || getElapsedS(event) >= 930,
  );

  expect(computeDistanceM(DEFAULT_START, replayEvents(events).points[0])).toBeLessThan(1);
});

it.each([true, false])(
  'records a hike from the background with hasMotionActivity %s',
  (hasMotionActivity) => {
    const legs = [
      rest(500),
      walk(2000, { climbM: 300 }),
      rest(900),
      walk(2000, { climbM: -300 }),
      rest(60),
    ];

    const { totals } = replayInBackground(legs, { ...PHONE_LATENCY, hasMotionActivity });

    expectNear(totals.distanceM, 4000, 80);
    expectNear(totals.ascentM, 300, 10);
  },
);
