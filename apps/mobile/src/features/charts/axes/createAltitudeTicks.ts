import { range, tickStep } from 'd3-array';

import type { UnitFormatter } from '../../../ui/UnitFormatter';
import { expandFlatBounds, type ProfileBounds } from '../geometry/computeProfileBounds';
import type { Tick } from './Tick';

const TARGET_INTERVAL_COUNT = 3;

/** Returns round altitudes in the user's unit. The first and the last enclose `bounds`. */
export function createAltitudeTicks(bounds: ProfileBounds, formatter: UnitFormatter): Tick[] {
  const { minAltM, maxAltM } = expandFlatBounds(bounds);
  const { lengthM } = formatter.shortUnit;
  const stepM = tickStep(0, (maxAltM - minAltM) / lengthM, TARGET_INTERVAL_COUNT) * lengthM;
  return range(Math.floor(minAltM / stepM), Math.ceil(maxAltM / stepM) + 1).map((stepIndex) => ({
    value: stepIndex * stepM,
    label: formatter.formatAltitude(stepIndex * stepM),
  }));
}
