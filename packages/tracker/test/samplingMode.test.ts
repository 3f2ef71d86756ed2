import { PHONE_LATENCY } from '@hiking/simulator';

import { expectNear } from './expectNear';
import { replayEvents } from './replayEvents';
import {
  createActivityEvent,
  createFix,
  getTime,
  replayInBackground,
  rest,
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
