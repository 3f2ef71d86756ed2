import { MINUTE_MS, SECOND_MS } from '../durations';

/** Faster than a person on stairs. */
const MAX_VERTICAL_SPEED_MPS = 0.8;
/** A step within this multiple of the noise is not abrupt. */
const NOISE_MARGIN_RATIO = 3;
/** Gusts last up to 10 s. An abrupt change that persists is real, such as an elevator ride. */
const MAX_GUST_DURATION_MS = 12 * SECOND_MS;
/** In gusty wind, several gusts can follow each other without a lull. */
const MAX_GUST_SERIES_DURATION_MS = 40 * SECOND_MS;
/** The wind counts as gusty for this long after a gust, which bridges the lulls. */
const GUSTY_TIMEOUT_MS = 2 * MINUTE_MS;

/** Holds the height during an abrupt pressure change until the change ends or proves real. */
export interface GustFilter {
  acceptedHeightM: number;
  abruptChange: { startedAt: number; isUpward: boolean } | null;
  lastGustAt: number | null;
}

export function createGustFilter(heightM: number): GustFilter {
  return { acceptedHeightM: heightM, abruptChange: null, lastGustAt: null };
}

export function isGusty(filter: GustFilter, now: number): boolean {
  return filter.lastGustAt !== null && now - filter.lastGustAt < GUSTY_TIMEOUT_MS;
}

/** Returns `heightM`, or the last accepted height during a gust. */
export function rejectGusts(
  filter: GustFilter,
  heightM: number,
  noiseM: number,
  measuredAt: number,
  intervalMs: number,
): number {
  const changeM = heightM - filter.acceptedHeightM;
  const limitM = (MAX_VERTICAL_SPEED_MPS * intervalMs) / SECOND_MS + NOISE_MARGIN_RATIO * noiseM;
  const holdMs = isGusty(filter, measuredAt) ? MAX_GUST_SERIES_DURATION_MS : MAX_GUST_DURATION_MS;
  const isAbrupt = Math.abs(changeM) > limitM;
  const isUpward = changeM > 0;

  if (filter.abruptChange && (!isAbrupt || isUpward !== filter.abruptChange.isUpward)) {
    if (measuredAt - filter.abruptChange.startedAt <= holdMs) filter.lastGustAt = measuredAt;
    filter.abruptChange = null;
  }
  if (isAbrupt) filter.abruptChange ??= { startedAt: measuredAt, isUpward };
  if (!filter.abruptChange || measuredAt - filter.abruptChange.startedAt >= holdMs) {
    filter.acceptedHeightM = heightM;
  }
  return filter.acceptedHeightM;
}
