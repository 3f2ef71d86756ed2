import type { Totals } from '@hiking/tracker';

/** Naismith's rule: climbing 1 m takes about as long as walking 8 m on flat ground. */
const FLAT_DISTANCE_PER_ASCENT = 8;
/** 4.3 km/h. */
const DEFAULT_FLAT_SPEED_MPS = 1.2;
/** The default speed counts as this much walking, so that the first minutes do not dominate. */
const DEFAULT_SPEED_WEIGHT_S = 600;

type Effort = Pick<Totals, 'distanceM' | 'ascentM'>;

/** Returns the moving time for `remaining`, at the pace of `walked`. Breaks are not included. */
export function estimateWalkingTimeMs(
  remaining: Effort,
  walked: Effort & Pick<Totals, 'movingTimeMs'>,
): number {
  const flatSpeedMps =
    (computeFlatDistanceM(walked) + DEFAULT_FLAT_SPEED_MPS * DEFAULT_SPEED_WEIGHT_S) /
    (walked.movingTimeMs / 1000 + DEFAULT_SPEED_WEIGHT_S);
  return (computeFlatDistanceM(remaining) / flatSpeedMps) * 1000;
}

function computeFlatDistanceM({ distanceM, ascentM }: Effort): number {
  return distanceM + ascentM * FLAT_DISTANCE_PER_ASCENT;
}
