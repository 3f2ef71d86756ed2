import { computeTurnDeg } from '../../platform/heading/angles';
import type { Heading } from '../../platform/heading/HeadingSource';
import { useThrottledHeading } from './useThrottledHeading';

const UPDATE_INTERVAL_MS = 250;
const MIN_TURN_DEG = 5;

function selectHeadingDeg(heading: Heading | null, previousDeg: number | null): number | null {
  if (!heading || previousDeg === null) return heading?.headingDeg ?? null;
  const turnDeg = Math.abs(computeTurnDeg(previousDeg, heading.headingDeg));
  return turnDeg < MIN_TURN_DEG ? previousDeg : heading.headingDeg;
}

/** The heading for arrows and maps, or null when it is unknown. Small turns cause no render. */
export function useCoarseHeadingDeg(): number | null {
  return useThrottledHeading(UPDATE_INTERVAL_MS, null, selectHeadingDeg);
}
