import type { Totals } from './TrackerOutput';

export const ZERO_TOTALS: Readonly<Totals> = {
  distanceM: 0,
  ascentM: 0,
  descentM: 0,
  movingTimeMs: 0,
  floorsClimbed: 0,
};

export function addTotals(first: Totals, second: Totals): Totals {
  return {
    distanceM: first.distanceM + second.distanceM,
    ascentM: first.ascentM + second.ascentM,
    descentM: first.descentM + second.descentM,
    movingTimeMs: first.movingTimeMs + second.movingTimeMs,
    floorsClimbed: first.floorsClimbed + second.floorsClimbed,
  };
}

export function subtractTotals(minuend: Totals, subtrahend: Totals): Totals {
  return {
    distanceM: minuend.distanceM - subtrahend.distanceM,
    ascentM: minuend.ascentM - subtrahend.ascentM,
    descentM: minuend.descentM - subtrahend.descentM,
    movingTimeMs: minuend.movingTimeMs - subtrahend.movingTimeMs,
    floorsClimbed: minuend.floorsClimbed - subtrahend.floorsClimbed,
  };
}
