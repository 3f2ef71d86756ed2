import { SECOND_MS } from '../durations';
import { estimateDistanceM } from '../geodesy';
import { MAX_FIX_INTERVAL_MS } from '../motion/Streak';
import { GOOD_H_ACC_M, type MeasuredFix } from '../position/MeasuredFix';
import { createPath, extendPath } from '../position/path';
import { NO_MOVEMENT } from '../recording/Sample';
import type { EventContext } from '../TrackerState';
import { routeMovement } from './routeMovement';

/** A typical pace, from which the time of departure is estimated. */
const WALKING_SPEED_MPS = 1.3;
/** A brisk walk during slow activity detection and a slow GPS warm-up. */
const MAX_ORIGIN_DISTANCE_M = 150;

/** In the background, GPS starts after the first steps. The track starts where the phone rested. */
export function recordOrigin(context: EventContext, firstFix: MeasuredFix): void {
  const { state } = context;
  const { origin } = state;
  state.origin = null;
  if (!origin || Math.max(origin.hAccM, firstFix.hAccM) > GOOD_H_ACC_M) return;

  const distanceM = estimateDistanceM(origin, firstFix);
  const measuredAt = firstFix.measuredAt - Math.ceil(distanceM / WALKING_SPEED_MPS) * SECOND_MS;
  const wasGpsOff = measuredAt - origin.measuredAt > MAX_FIX_INTERVAL_MS;
  if (!wasGpsOff || distanceM > MAX_ORIGIN_DISTANCE_M) return;

  state.path = createPath();
  extendPath(state.path, { ...origin, measuredAt }, 0);
  routeMovement(context, { ...NO_MOVEMENT, measuredAt });
}
