import * as Location from 'expo-location';
import { Barometer } from 'expo-sensors';

import type { LocationEvent, SamplingMode } from '@hiking/tracker';

import { type IosEvent, requireIosSensorsModule } from '../../../modules/hiking-sensors';
import type { Notifier } from '../notifications/Notifier';
import { IosLocationTask } from './IosLocationTask';
import { RecordingWatchdog } from './RecordingWatchdog';
import type { SensorSource, SensorSourceEvent } from './SensorSource';
import { SerialQueue } from './SerialQueue';

/** Three hours of fixes. */
const MAX_PENDING_FIX_COUNT = 10_800;

/**
 * Core Motion never wakes a suspended app, so the location session stays on while Resting and keeps
 * the process running. Call this function while the bundle loads, because it defines that task.
 */
export function createIosSensorSource(notifier: Notifier): SensorSource {
  const nativeModule = requireIosSensorsModule();
  const locationTask = new IosLocationTask(handleFixes, reportError);
  const watchdog = new RecordingWatchdog(notifier, reportError);
  const queue = new SerialQueue(reportError);
  /** After a relaunch, the restored session delivers fixes before `start` is called. */
  const pendingFixes: LocationEvent[] = [];
  let eventListener: ((events: readonly SensorSourceEvent[]) => void) | null = null;
  let errorListener: ((error: unknown) => void) | null = null;
  let nativeSubscription: { remove(): void } | null = null;
  let barometerSubscription: { remove(): void } | null = null;
  let hasBackgroundSession = false;
  let isPaused = false;

  function reportError(error: unknown): void {
    errorListener?.(error);
  }

  function handleFixes(fixes: LocationEvent[]): void {
    if (fixes.length === 0) return;
    if (eventListener) eventListener(fixes);
    else if (pendingFixes.length < MAX_PENDING_FIX_COUNT) pendingFixes.push(...fixes);
  }

  function handleNativeEvent(event: IosEvent): void {
    eventListener?.([{ ...event, receivedAt: Date.now() }]);
    if (event.type === 'tick') watchdog.handleTick();
  }

  function updateWatchdog(): void {
    watchdog.setEnabled(hasBackgroundSession && !isPaused);
  }

  async function setLocationAccuracy(accuracy: SamplingMode['locationAccuracy']): Promise<void> {
    const { granted, ios } = await Location.getForegroundPermissionsAsync();
    hasBackgroundSession = accuracy !== 'off' && ios?.scope === 'always';
    // iOS may suspend the app as soon as the session stops, so the watchdog is updated first.
    updateWatchdog();
    await locationTask.setAccuracy(granted ? accuracy : 'off');
  }

  async function setMotionEnabled(isEnabled: boolean): Promise<void> {
    // Both sensors need the Motion & Fitness permission, and subscribing would open its prompt.
    const shouldRun = isEnabled && (await Location.getMotionActivityPermissionsAsync()).granted;
    if (shouldRun) {
      // The sample's own timestamp counts from boot.
      barometerSubscription ??= Barometer.addListener(({ pressure }) => {
        eventListener?.([{ type: 'pressure', t: Date.now(), pressureHPa: pressure }]);
      });
    } else {
      barometerSubscription?.remove();
      barometerSubscription = null;
    }
    await nativeModule.setActivityUpdatesEnabled(shouldRun);
  }

  return {
    start(onEvents, onError) {
      eventListener = onEvents;
      errorListener = onError;
      nativeSubscription = nativeModule.addListener('onHikingSensorEvent', handleNativeEvent);
      queue.enqueue(() => nativeModule.setTicksEnabled(true));
      handleFixes(pendingFixes.splice(0));
    },

    stop() {
      eventListener = null;
      nativeSubscription?.remove();
      queue.enqueue(() => nativeModule.setTicksEnabled(false));
      queue.enqueue(() => setMotionEnabled(false));
      queue.enqueue(() => setLocationAccuracy('off'));
    },

    setSamplingMode({ locationAccuracy }) {
      queue.enqueue(() => setLocationAccuracy(locationAccuracy));
      queue.enqueue(() => setMotionEnabled(eventListener !== null));
    },

    setRecordingStatus(status) {
      isPaused = status.isPaused;
      updateWatchdog();
    },

    setRestingPressureSampling() {
      // The barometer runs for as long as the location session keeps the process running.
    },
  };
}
