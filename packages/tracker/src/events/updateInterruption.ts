import { resumeAltitude } from '../altitude/altitudeFusion';
import { SECOND_MS } from '../durations';
import { createSignalMonitor } from '../indoor/signalLoss';
import { createPath } from '../position/path';
import { endSegment } from '../recording/Recorder';
import { getInterruption, type Interruption } from '../stateMachine';
import type { EventContext, TrackerState } from '../TrackerState';
import { applyAltitudeChange } from './applyAltitudeChange';

/** A shorter ride is a false `automotive` report, which must not end the segment group. */
const MIN_RIDE_DURATION_MS = 30 * SECOND_MS;

/** Restarts the filters when a Pause or a ride begins or ends, so that nothing is summed across it. */
export function updateInterruption(context: EventContext, previous: Interruption | null): void {
  const { state } = context;
  const current = getInterruption(state);
  if (current === previous) return;
  if (previous === 'vehicle') endRide(state);
  if (current) beginInterruption(state);
  else endInterruption(context);
}

function beginInterruption(state: TrackerState): void {
  state.interruptedAt = state.clock.now;
  state.sampleBuffer = [];
  state.path = createPath();
  state.signal = createSignalMonitor(state.clock.now);
  endSegment(state.recorder, 'pause');
}

function endRide({ clock, interruptedAt, recorder }: TrackerState): void {
  if (clock.now - interruptedAt >= MIN_RIDE_DURATION_MS) endSegment(recorder, 'vehicle');
}

function endInterruption(context: EventContext): void {
  const { state } = context;
  state.path = createPath();
  applyAltitudeChange(context, resumeAltitude(state.altitude, state.clock.now));
}
