import { isLocationAllowed } from './configuration';
import { MINUTE_MS, SECOND_MS } from './durations';
import { isStreakActive } from './motion/Streak';
import { isLogging } from './stateMachine';
import type { SamplingMode } from './TrackerSnapshot';
import type { TrackerState } from './TrackerState';

/** Without activity data, GPS is switched on after this time to look for motion. */
const PROBE_INTERVAL_MS = 2 * MINUTE_MS;
/** Long enough for a GPS warm-up. A good fix ends the probe sooner. */
const MAX_PROBE_DURATION_MS = 45 * SECOND_MS;

export function selectSamplingMode(state: TrackerState): SamplingMode {
  const { configuration } = state;
  if (!isLocationAllowed(configuration)) {
    return { locationAccuracy: 'off', needsBackgroundExecution: false };
  }
  if (isLogging(state)) return { locationAccuracy: 'high', needsBackgroundExecution: true };

  const { hasMotionActivity, isForeground, isPositionDisplayed, isPositionShared } = configuration;
  const isPositionNeeded = isPositionDisplayed || isPositionShared;
  if (state.trackingState === 'paused') {
    return {
      locationAccuracy: isPositionNeeded ? 'high' : 'off',
      needsBackgroundExecution: isPositionShared,
    };
  }
  const needsFix = isPositionNeeded || isForeground || (!hasMotionActivity && isProbing(state));
  return {
    locationAccuracy: needsFix ? 'high' : 'low',
    needsBackgroundExecution: isPositionShared || !hasMotionActivity,
  };
}

function isProbing({ clock, fixValidation, motion, vehicle }: TrackerState): boolean {
  const streak = vehicle.isInVehicle ? vehicle.pedestrianStreak : motion.speedStreak;
  if (isStreakActive(streak, clock.now)) return true;

  // The first probe of a run starts at once.
  const idleSince = Math.max(motion.lastSpeedAt, fixValidation.runStartedAt - PROBE_INTERVAL_MS);
  return (clock.now - idleSince) % (PROBE_INTERVAL_MS + MAX_PROBE_DURATION_MS) >= PROBE_INTERVAL_MS;
}
