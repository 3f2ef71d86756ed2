import type { RecordedPoint } from '@hiking/tracker';

import type { ProfileSample } from './ProfileSample';

export interface TimeSample extends ProfileSample {
  /** The recorded time. It differs from `x` after the phone's clock stepped back. */
  t: number;
}

/** Returns one sample per point. Points recorded after the clock stepped back continue rightward. */
export function createTimeProfile(
  points: readonly Pick<RecordedPoint, 't' | 'altM' | 'segmentIndex' | 'mode'>[],
): TimeSample[] {
  let previousT = -Infinity;
  let clockStepMs = 0;
  return points.map(({ t, altM, segmentIndex, mode }) => {
    if (t < previousT) clockStepMs += previousT - t;
    previousT = t;
    return { x: t + clockStepMs, t, altM, segmentIndex, isStep: mode === 'indoor' };
  });
}
