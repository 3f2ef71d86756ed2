import { range } from 'd3-array';

import { formatClockTime } from '../../../ui/formatTime';
import type { TimeSample } from '../geometry/createTimeProfile';
import { findNearestSampleIndex } from '../geometry/findNearestSampleIndex';
import type { Tick } from './Tick';

const MINUTE_MS = 60_000;
const STEPS_MS = [1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 240, 360, 720].map(
  (minutes) => minutes * MINUTE_MS,
);

/** Returns the start time, then round times of day at least `minStepMs` apart. */
export function createTimeTicks(
  samples: readonly TimeSample[],
  minStepMs: number,
  utcOffsetMin: number,
  locale: string,
): Tick[] {
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last) return [];

  const stepMs = STEPS_MS.find((step) => step >= minStepMs) ?? minStepMs;
  const utcOffsetMs = utcOffsetMin * MINUTE_MS;
  const firstRoundX = (Math.floor((first.x + utcOffsetMs) / stepMs) + 1) * stepMs - utcOffsetMs;
  return [first.x, ...range(firstRoundX, last.x + 1, stepMs)].map((value) => {
    const { x, t } = samples[findNearestSampleIndex(samples, value)] ?? first;
    return { value, label: formatClockTime(t + (value - x), utcOffsetMin, locale) };
  });
}
