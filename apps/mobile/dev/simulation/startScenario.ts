import { DateTime } from 'luxon';

import type { DeviceAccessStatus } from '../../src/platform/access/DeviceAccess';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { LANDMARK_TIME_ZONE } from './landmarks';
import { PREVIEW_SCENARIOS, type ScenarioName } from './previewScenarios';
import { recordEarlierFootprints } from './recordEarlierFootprints';
import { SimulatedPhone } from './SimulatedPhone';

const START_HOUR = 9;

const UNANSWERED_PERMISSIONS: Partial<DeviceAccessStatus> = {
  locationPermission: 'undetermined',
  motionPermission: 'undetermined',
};

/** Starts the app on a phone that began the scenario this morning. */
export async function startScenario(
  platform: PlatformServices,
  scenarioName: ScenarioName,
  access: Partial<DeviceAccessStatus> = {},
): Promise<SimulatedPhone> {
  const { initialData, start, legs, elapsedS } = PREVIEW_SCENARIOS[scenarioName];
  const today = DateTime.now().setZone(LANDMARK_TIME_ZONE).startOf('day');
  const startMs = today.set({ hour: START_HOUR }).toMillis();
  const phone = new SimulatedPhone(platform, {
    startMs,
    timeZone: LANDMARK_TIME_ZONE,
    access: initialData === 'none' ? { ...access, ...UNANSWERED_PERMISSIONS } : access,
  });

  if (initialData === 'footprints') {
    recordEarlierFootprints(phone.services.storage, startMs);
    phone.services.tracking.reloadRecorder();
  }
  if (initialData !== 'none') await phone.skipOnboarding();
  phone.loadScenario({ start, legs: [...legs, { type: 'rest', durationS: Infinity }] });
  phone.advanceTime(elapsedS);
  return phone;
}
