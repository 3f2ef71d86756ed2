import { AppState } from 'react-native';

import type { SamplingMode } from '@hiking/tracker';

import {
  type AndroidEvent,
  requireAndroidSensorsModule,
  type ServiceState,
} from '../../../modules/hiking-sensors';
import type { Notifier } from '../notifications/Notifier';
import { convertRawFix } from './convertRawFix';
import { RecordingWatchdog } from './RecordingWatchdog';
import type { SensorSource, SensorSourceEvent } from './SensorSource';

/**
 * An active service that is not needed runs for this many ticks. That gives JavaScript the time to
 * reread the permissions, and fills the 5 s median window of the pressure samples. It is less than
 * the 10 s after which Android shows the notification.
 */
const IDLE_TIMEOUT_TICK_COUNT = 7;

const SENSORS_OFF: SamplingMode = { locationAccuracy: 'off', needsBackgroundExecution: false };

/**
 * The native module activates its service on each activity change, and this source decides when the
 * service is no longer needed.
 */
export function createAndroidSensorSource(notifier: Notifier): SensorSource {
  const nativeModule = requireAndroidSensorsModule();
  const watchdog = new RecordingWatchdog(notifier, reportError);
  let eventListener: ((events: readonly SensorSourceEvent[]) => void) | null = null;
  let errorListener: ((error: unknown) => void) | null = null;
  let subscriptions: { remove(): void }[] = [];
  let samplingMode = SENSORS_OFF;
  let serviceState: ServiceState = 'stopped';
  let isPaused = false;
  let isRestingPressureEnabled = false;
  let idleTickCount = 0;

  function reportError(error: unknown): void {
    errorListener?.(error);
  }

  function getRequiredServiceState(): ServiceState {
    if (samplingMode.needsBackgroundExecution) return 'active';
    return isRestingPressureEnabled && !isPaused ? 'standby' : 'stopped';
  }

  function updateSensors(): void {
    const isSampling = AppState.currentState === 'active' || serviceState === 'active';
    const isGpsEnabled = isSampling && samplingMode.locationAccuracy === 'high';
    nativeModule.setTicksEnabled(isSampling).catch(reportError);
    nativeModule.setGpsEnabled(isGpsEnabled).catch(reportError);
  }

  /** Starts the service at once when it is needed. Only `handleTick` reduces its state. */
  function applyConfiguration(): void {
    if (eventListener === null) return;
    const requiredState = getRequiredServiceState();
    if (requiredState === 'active' || (requiredState === 'standby' && serviceState === 'stopped')) {
      nativeModule.setServiceState('active').catch(reportError);
    }
    nativeModule.setActivityUpdatesEnabled(true).catch(reportError);
    nativeModule.setAutomaticStartEnabled(!isPaused).catch(reportError);
    const canRecordInBackground = !isPaused && nativeModule.hasBackgroundLocationPermission();
    watchdog.setEnabled(requiredState === 'active' && canRecordInBackground);
    updateSensors();
  }

  function handleTick(): void {
    watchdog.handleTick();
    const requiredState = getRequiredServiceState();
    const isIdle = serviceState !== 'stopped' && serviceState !== requiredState;
    idleTickCount = isIdle ? idleTickCount + 1 : 0;
    if (idleTickCount >= IDLE_TIMEOUT_TICK_COUNT) {
      idleTickCount = 0;
      nativeModule.setServiceState(requiredState).catch(reportError);
    }
  }

  function handleNativeEvent(event: AndroidEvent): void {
    switch (event.type) {
      case 'serviceState':
        serviceState = event.state;
        updateSensors();
        break;
      case 'error':
        reportError(new Error(event.message));
        break;
      case 'location':
        eventListener?.([convertRawFix(event, Date.now())]);
        break;
      default:
        eventListener?.([{ ...event, receivedAt: Date.now() }]);
        if (event.type === 'tick') handleTick();
    }
  }

  return {
    start(onEvents, onError) {
      eventListener = onEvents;
      errorListener = onError;
      subscriptions = [
        nativeModule.addListener('onHikingSensorEvent', handleNativeEvent),
        // A service start that Android refused in the background succeeds in the foreground.
        AppState.addEventListener('change', applyConfiguration),
      ];
      nativeModule.startEventDelivery().catch(reportError);
      applyConfiguration();
    },

    stop() {
      eventListener = null;
      samplingMode = SENSORS_OFF;
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      nativeModule.setActivityUpdatesEnabled(false).catch(reportError);
      nativeModule.setAutomaticStartEnabled(false).catch(reportError);
      nativeModule.stopEventDelivery().catch(reportError);
      watchdog.setEnabled(false);
    },

    setSamplingMode(newSamplingMode) {
      samplingMode = newSamplingMode;
      applyConfiguration();
    },

    setRecordingStatus(status) {
      nativeModule
        .setRecordingStatus(status.title, status.text, status.isPaused)
        .catch(reportError);
      if (status.isPaused === isPaused) return;
      isPaused = status.isPaused;
      applyConfiguration();
    },

    setRestingPressureSampling(isEnabled) {
      isRestingPressureEnabled = isEnabled;
      applyConfiguration();
    },
  };
}
