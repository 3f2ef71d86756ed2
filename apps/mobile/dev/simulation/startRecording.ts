import type { RecordingEvent } from '@hiking/simulator';
import { DEFAULT_TRACKER_CONFIGURATION } from '@hiking/tracker';

import type { PlatformServices } from '../../src/platform/PlatformServices';
import { getRecordedSensors } from './getRecordedSensors';
import { SimulatedPhone } from './SimulatedPhone';

/** Starts the app at the first event, on a phone that has the sensors of the recording. */
export async function startRecording(
  platform: PlatformServices,
  events: readonly RecordingEvent[],
): Promise<SimulatedPhone> {
  const { hasBarometer, hasMotionActivity } = getRecordedSensors(events);
  const phone = new SimulatedPhone(platform, {
    startMs: events[0]?.receivedAt ?? events[0]?.t ?? Date.now(),
    // A recording states no time zone. This is also the replay command's default.
    timeZone: DEFAULT_TRACKER_CONFIGURATION.timeZone,
    access: { hasBarometer, motionPermission: hasMotionActivity ? 'granted' : 'unavailable' },
  });
  await phone.skipOnboarding();
  phone.loadRecording(events);
  return phone;
}
