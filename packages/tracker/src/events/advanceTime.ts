import { advanceClock } from '../clock';
import { MINUTE_MS, SECOND_MS } from '../durations';
import { createSignalMonitor } from '../indoor/signalLoss';
import { isSelfPropelled } from '../motion/motionDetection';
import { createPath } from '../position/path';
import { endSegment } from '../recording/Recorder';
import { isAtRest, isLogging } from '../stateMachine';
import type { TrackerEvent } from '../TrackerEvent';
import type { TrackerState } from '../TrackerState';

/** Without any event for this long, the process was not running, so GPS was not lost. */
const SUSPENSION_MS = 45 * SECOND_MS;
/** After a longer suspension, the activity and the position from before it are obsolete. */
const MAX_CONTINUED_SUSPENSION_MS = 30 * MINUTE_MS;

/** Accounts for the time between the previous event and `event`. */
export function advanceTime(state: TrackerState, event: TrackerEvent): void {
  const { clock } = state;
  const previousNow = clock.now;
  const wasAtRest = isAtRest(state);
  if (advanceClock(clock, event)) {
    state.sampleBuffer = [];
    endSegment(state.recorder, 'clockChange');
  }

  if (!wasAtRest) state.altitude.sincePressure.motionMs += clock.now - previousNow;
  if (previousNow === 0) state.fixValidation.runStartedAt = clock.now;
  if (clock.now - previousNow > SUSPENSION_MS && isLogging(state)) {
    state.signal.lastSignalAt = clock.now;
    // The first fix of a late batch shows that the sensors kept running.
    const resumedAt = event.type === 'location' ? event.t + clock.offsetMs : clock.now;
    if (Math.abs(resumedAt - previousNow) > MAX_CONTINUED_SUSPENSION_MS) discardRun(state);
  }

  // The activity is unchanged until the next activity event.
  if (isSelfPropelled(state.activity)) state.lastMotionAt = clock.now;
  if (state.activity === 'automotive') state.vehicle.lastEvidenceAt = clock.now;
}

function discardRun(state: TrackerState): void {
  state.trackingState = 'resting';
  state.activity = 'unknown';
  state.lastMotionAt = null;
  state.path = createPath();
  state.signal = createSignalMonitor(state.clock.now);
  state.fixValidation.runStartedAt = state.clock.now;
}
