import { tickStep, ticks } from 'd3-array';

import type { UnitFormatter } from '../../../ui/UnitFormatter';
import type { Tick } from './Tick';

/** d3 rounds the step down by up to this factor. */
const MAX_STEP_REDUCTION = Math.sqrt(2.5);

/** Returns round distances up to `distanceM` in kilometers or miles, at least `minStepM` apart. */
export function createDistanceTicks(
  distanceM: number,
  minStepM: number,
  formatter: UnitFormatter,
): Tick[] {
  const { lengthM, symbol } = formatter.longUnit;
  const distance = distanceM / lengthM;
  const intervalCount = distanceM / (minStepM * MAX_STEP_REDUCTION);
  const fractionDigits = Math.max(0, -Math.floor(Math.log10(tickStep(0, distance, intervalCount))));
  return ticks(0, distance, intervalCount).map((tickDistance) => ({
    value: tickDistance * lengthM,
    label: `${formatter.formatNumber(tickDistance, fractionDigits)} ${symbol}`,
  }));
}
