import type { RecordingEvent } from '@hiking/simulator';
import type { TrackerConfiguration } from '@hiking/tracker';

/** A recording without the events of a sensor describes a phone without that sensor. */
export function getRecordedSensors(
  events: readonly RecordingEvent[],
): Pick<TrackerConfiguration, 'hasBarometer' | 'hasMotionActivity'> {
  return {
    hasBarometer: events.some(({ type }) => type === 'pressure'),
    hasMotionActivity: events.some(({ type }) => type === 'activity'),
  };
}
