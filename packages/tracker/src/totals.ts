import type { Totals } from './TrackerOutput';

export const ZERO_TOTALS: Readonly<Totals> = {
  distanceM: 0,
  ascentM: 0,
  descentM: 0,
  movingTimeMs: 0,
  floorsClimbed: 0,
};

/** Returns only the totals of an object that can have further fields. */
export function copyTotals(totals: Totals): Totals {
  const { distanceM, ascentM, descentM, movingTimeMs, floorsClimbed } = totals;
  return { distanceM, ascentM, descentM, movingTimeMs, floorsClimbed };
}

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
