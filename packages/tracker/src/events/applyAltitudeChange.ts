import type { AltitudeChange } from '../altitude/altitudeFusion';
import { correctRecordedAltitudes } from '../recording/Recorder';
import type { EventContext } from '../TrackerState';

/** Applies an initialization of the offset to the altitudes that are recorded or buffered. */
export function applyAltitudeChange(
  { state, outputs }: EventContext,
  change: AltitudeChange,
): void {
  if (change.isReinitialized) state.recorder.correctableRange = null;
  if (change.correctionM === 0) return;
  for (const sample of state.sampleBuffer) sample.altM += change.correctionM;
  correctRecordedAltitudes(state.recorder, change.correctionM, outputs);
}
