import type { Heading } from '../../platform/heading/HeadingSource';

const MAX_CALIBRATED_ERROR_DEG = 30;

export function getSensorStatus(heading: Heading | null): 'ready' | 'uncalibrated' | 'unavailable' {
  if (!heading) return 'unavailable';
  return (heading.accuracyDeg ?? Infinity) > MAX_CALIBRATED_ERROR_DEG ? 'uncalibrated' : 'ready';
}
