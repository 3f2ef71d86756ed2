import { isLocationAllowed } from './configuration';
import { isStreakActive } from './motion/Streak';
import { isLogging } from './stateMachine';
import type { SamplingMode } from './TrackerSnapshot';
import type { TrackerState } from './TrackerState';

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

function isProbing({ clock, motion, probe, vehicle }: TrackerState): boolean {
  const streak = vehicle.isInVehicle ? vehicle.pedestrianStreak : motion.speedStreak;
  return probe.startedAt !== null || isStreakActive(streak, clock.now);
}
