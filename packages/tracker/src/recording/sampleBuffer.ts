import { MINUTE_MS, SECOND_MS } from '../durations';
import type { Sample } from './Sample';

/** Covers the lag of activity detection and of the rules for slow climbs. */
const BUFFER_DURATION_MS = 3 * MINUTE_MS;
/** Samples within one interval are merged, which bounds the size of the state. */
const BUFFER_INTERVAL_MS = 5 * SECOND_MS;
/** Above the noise of the filtered altitude. */
const MIN_CLIMB_M = 1;
/** The first steps precede the first sample that shows them by up to this time. */
const MOVEMENT_LAG_MS = 15 * SECOND_MS;

/** Keeps the recent samples that are not recorded, in case they turn out to be movement. */
export function bufferSample(buffer: Sample[], sample: Sample): void {
  while (buffer[0] && sample.t - buffer[0].t > BUFFER_DURATION_MS) buffer.shift();

  const last = buffer[buffer.length - 1];
  const secondLast = buffer[buffer.length - 2];
  const isFirstPosition = last?.position && !secondLast?.position;
  if (!last || !secondLast || isFirstPosition || last.t - secondLast.t >= BUFFER_INTERVAL_MS) {
    buffer.push(sample);
    return;
  }
  buffer[buffer.length - 1] = {
    ...(sample.position || !last.position ? sample : last),
    distanceM: last.distanceM + sample.distanceM,
    climbM: last.climbM + sample.climbM,
    floorChange: last.floorChange + sample.floorChange,
    floorsClimbed: last.floorsClimbed + sample.floorsClimbed,
  };
}

/** Empties `buffer`. Returns its samples from the start of the movement that leads up to `t`. */
export function drainSamples(buffer: Sample[], t: number): Sample[] {
  const recentSamples = buffer.splice(0).filter((sample) => t - sample.t <= BUFFER_DURATION_MS);
  let climbM = 0;
  const firstMovingSample = recentSamples.find((sample) => {
    climbM += sample.climbM;
    return sample.distanceM > 0 || Math.abs(climbM) >= MIN_CLIMB_M;
  });
  const startT = (firstMovingSample?.t ?? t) - MOVEMENT_LAG_MS;
  return recentSamples.filter((sample) => sample.t >= startT);
}
