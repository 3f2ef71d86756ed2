import type { ProfileSample } from './ProfileSample';

/** On a shorter altitude axis, the noise of a flat walk would look like hills. */
const MIN_ALTITUDE_RANGE_M = 12;

export interface ProfileBounds {
  minX: number;
  maxX: number;
  minAltM: number;
  maxAltM: number;
}

/** Every bound is 0 when `samples` is empty. */
export function computeProfileBounds(samples: readonly ProfileSample[]): ProfileBounds {
  let minAltM = samples[0]?.altM ?? 0;
  let maxAltM = minAltM;
  for (const { altM } of samples) {
    if (altM < minAltM) minAltM = altM;
    if (altM > maxAltM) maxAltM = altM;
  }
  return { minX: samples[0]?.x ?? 0, maxX: samples.at(-1)?.x ?? 0, minAltM, maxAltM };
}

export function expandFlatBounds(bounds: ProfileBounds): ProfileBounds {
  const paddingM = Math.max(0, MIN_ALTITUDE_RANGE_M - (bounds.maxAltM - bounds.minAltM)) / 2;
  return { ...bounds, minAltM: bounds.minAltM - paddingM, maxAltM: bounds.maxAltM + paddingM };
}
