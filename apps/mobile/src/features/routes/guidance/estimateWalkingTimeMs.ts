import type { Totals } from '@hiking/tracker';

/** Naismith's rule: climbing 1 m takes about as long as walking 8 m on flat ground. */
const FLAT_DISTANCE_PER_ASCENT = 8;
/** Langmuir's correction for steep descents: about 10 min per 300 m. */
const FLAT_DISTANCE_PER_DESCENT = 3;
/** 4.5 km/h. */
const DEFAULT_FLAT_SPEED_MPS = 1.25;
/** The default speed counts as this much walking, so that the first minutes do not dominate. */
const DEFAULT_SPEED_WEIGHT_S = 600;

type Effort = Pick<Totals, 'distanceM' | 'ascentM' | 'descentM'>;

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

function computeFlatDistanceM({ distanceM, ascentM, descentM }: Effort): number {
  return distanceM + ascentM * FLAT_DISTANCE_PER_ASCENT + descentM * FLAT_DISTANCE_PER_DESCENT;
}
