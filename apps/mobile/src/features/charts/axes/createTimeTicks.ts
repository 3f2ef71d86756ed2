import { range } from 'd3-array';

import { formatClockTime } from '../../../ui/formatTime';
import type { TimeSample } from '../geometry/createTimeProfile';
import { findNearestSampleIndex } from '../geometry/findNearestSampleIndex';
import type { Tick } from './Tick';

const MINUTE_MS = 60_000;
const STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720].map(
  (minutes) => minutes * MINUTE_MS,
);

/** Returns round times of day at `utcOffsetMin`, at least `minStepMs` apart. */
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
  const firstX = Math.ceil((first.x + utcOffsetMs) / stepMs) * stepMs - utcOffsetMs;
  const values = firstX <= last.x ? range(firstX, last.x + 1, stepMs) : [first.x];
  return values.map((value) => {
    const { x, t } = samples[findNearestSampleIndex(samples, value)] ?? first;
    return { value, label: formatClockTime(t + (value - x), utcOffsetMin, locale) };
  });
}
