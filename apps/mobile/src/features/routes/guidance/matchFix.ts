import type { RouteProjection } from '../geometry/RouteIndex';

/** A route's line and the real trail commonly differ by this much. */
const ROUTE_ACCURACY_M = 25;
/** The offset of a fix counts in proportion to the distance travelled, up to this limit. */
const MAX_OFFSET_WEIGHT_M = 50;
/**
 * A mismatch costs its length up to about this scale, and grows logarithmically beyond it. So a
 * shortcut is accepted at once, and turning back moves to the return leg after 100 to 250 m.
 */
const MISMATCH_SCALE_M = 40;
const MAX_HYPOTHESIS_COUNT = 16;

/** A location on the route where the hiker can be. A lower `cost` is more probable. */
export interface Hypothesis {
  progressM: number;
  cost: number;
}

/**
 * Performs one step of Viterbi map matching. The nearest point of a route is ambiguous wherever the
 * route passes twice. The correct pass is the one whose progress grows by the distance travelled.
 *
 * @param uncertaintyM The accuracy of the fix plus the tolerance of the route.
 * @param travelledM The distance from the fix that produced `hypotheses`.
 * @returns One hypothesis per pass, most probable first.
 */
export function matchFix(
  passes: readonly RouteProjection[],
  hypotheses: readonly Hypothesis[],
  uncertaintyM: number,
  travelledM: number,
): Hypothesis[] {
  const offsetWeightM = Math.min(travelledM, MAX_OFFSET_WEIGHT_M);
  return passes
    .map(({ progressM, offsetM }) => {
      const pathCosts = hypotheses.map(
        (previous) =>
          previous.cost + computeMismatchCost(progressM - previous.progressM - travelledM),
      );
      const offsetCost = offsetWeightM * (offsetM / (ROUTE_ACCURACY_M + uncertaintyM)) ** 2;
      return { progressM, cost: Math.min(...pathCosts) + offsetCost };
    })
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
}

function computeMismatchCost(mismatchM: number): number {
  return MISMATCH_SCALE_M * Math.log1p(Math.abs(mismatchM) / MISMATCH_SCALE_M);
}
