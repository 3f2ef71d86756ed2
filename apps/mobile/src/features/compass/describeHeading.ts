import { computeTurnDeg } from '../../platform/heading/angles';
import type { Heading } from '../../platform/heading/HeadingSource';
import { formatSpokenBearing } from '../../ui/formatBearing';

const STRAIGHT_AHEAD_TOLERANCE_DEG = 10;

/** The spoken summary of the dial. */
export function describeHeading(heading: Heading | null, targetBearingDeg: number | null): string {
  if (!heading) return 'Heading unknown';
  const summary = `Heading ${formatSpokenBearing(heading.headingDeg)}, ${heading.reference}`;
  if (targetBearingDeg === null) return summary;

  const turnDeg = Math.round(computeTurnDeg(heading.headingDeg, targetBearingDeg));
  if (Math.abs(turnDeg) <= STRAIGHT_AHEAD_TOLERANCE_DEG) return `${summary}. Target straight ahead`;
  return `${summary}. Target ${Math.abs(turnDeg)} degrees to the ${turnDeg > 0 ? 'right' : 'left'}`;
}
