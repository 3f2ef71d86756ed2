import { bisector } from 'd3-array';

import type { ProfileSample } from './ProfileSample';

const SAMPLE_BISECTOR = bisector((sample: ProfileSample) => sample.x);

/** A binary search, so that a scrub step costs about the same on any track. */
export function findNearestSampleIndex(samples: readonly ProfileSample[], x: number): number {
  return SAMPLE_BISECTOR.center(samples, x);
}
