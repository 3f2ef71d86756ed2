import { MINUTE_MS, SECOND_MS } from '../durations';
import { clampToRange, type NumberRange } from '../ranges';

/** The maximum is below the gap that breaks the path, so the distance between probes is counted. */
const INTERVAL_RANGE_MS: NumberRange = { min: 2 * MINUTE_MS, max: 8 * MINUTE_MS };
/** The longer a rest has lasted, the less likely it is to end in the next minutes. */
const INTERVAL_PER_REST_DURATION = 1 / 8;
/** Long enough for a GPS warm-up. A conclusive fix ends the probe sooner. */
const MAX_DURATION_MS = 45 * SECOND_MS;

/** Without activity data, GPS is switched on at intervals to look for motion. */
export interface GpsProbe {
  /** Null between probes. */
  startedAt: number | null;
  nextStartAt: number;
}

/** The first probe starts at once. */
export function createGpsProbe(): GpsProbe {
  return { startedAt: null, nextStartAt: 0 };
}

export function updateGpsProbe(
  probe: GpsProbe,
  now: number,
  lastConclusiveFixAt: number,
  restStartedAt: number,
): void {
  if (now < probe.nextStartAt) return;
  probe.startedAt ??= now;
  if (lastConclusiveFixAt < probe.startedAt && now - probe.startedAt < MAX_DURATION_MS) return;

  const intervalMs = INTERVAL_PER_REST_DURATION * (now - restStartedAt);
  probe.startedAt = null;
  probe.nextStartAt = now + clampToRange(intervalMs, INTERVAL_RANGE_MS);
}
