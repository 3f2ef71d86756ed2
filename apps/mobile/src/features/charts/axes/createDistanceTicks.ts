import { range } from 'd3-array';

import type { UnitFormatter } from '../../../ui/UnitFormatter';
import type { Tick } from './Tick';

/** In kilometers or miles. */
const STEPS = [0.1, 0.2, 0.5, 1, 2, 3, 5, 10, 20, 30, 50, 100, 200, 500, 1000];

/** Returns round distances from 0 to `distanceM`, at least `minStepM` apart. */
export function createDistanceTicks(
  distanceM: number,
  minStepM: number,
  formatter: UnitFormatter,
): Tick[] {
  const { lengthM, symbol } = formatter.longUnit;
  const minStep = minStepM / lengthM;
  const step = STEPS.find((candidate) => candidate >= minStep) ?? Math.ceil(minStep);
  return range(Math.floor(distanceM / lengthM / step) + 1).map((stepIndex) => ({
    value: stepIndex * step * lengthM,
    label: `${formatter.formatNumber(stepIndex * step, step < 1 ? 1 : 0)} ${symbol}`,
  }));
}
