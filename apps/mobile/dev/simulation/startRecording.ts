import type { RecordingEvent } from '@hiking/simulator';

import type { PlatformServices } from '../../src/platform/PlatformServices';
import { getRecordedSensors } from './getRecordedSensors';
import { SimulatedPhone } from './SimulatedPhone';

/** A recording does not state its time zone. */
export const DEFAULT_RECORDING_TIME_ZONE = 'UTC';

/** Starts the app at the first event, on a phone that has the sensors of the recording. */
export async function startRecording(
  platform: PlatformServices,
  events: readonly RecordingEvent[],
): Promise<SimulatedPhone> {
  const { hasBarometer, hasMotionActivity } = getRecordedSensors(events);
  const phone = new SimulatedPhone(platform, {
    startMs: events[0]?.receivedAt ?? events[0]?.t ?? Date.now(),
    timeZone: DEFAULT_RECORDING_TIME_ZONE,
    access: { hasBarometer, motionPermission: hasMotionActivity ? 'granted' : 'unavailable' },
  });
  await phone.skipOnboarding();
  phone.loadRecording(events);
  return phone;
}
