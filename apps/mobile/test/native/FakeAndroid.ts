import type { TruthSample } from '@hiking/simulator';
import type { ActivityEvent, LocationEvent } from '@hiking/tracker';

import type {
  AndroidEvent,
  AndroidSensorsModule,
  ServiceState,
} from '../../modules/hiking-sensors';
import type { RecordingStatus } from '../../src/platform/sensors/SensorSource';
import { FakeOperatingSystem, GEOID_HEIGHT_M } from './FakeOperatingSystem';

const STANDBY_ALARM_DELAY_MS = 15 * 60_000;

function convertToNativeFix({
  t,
  lat,
  lon,
  hAccM,
  gpsAltM,
  vAccM,
  speedMps,
}: LocationEvent): AndroidEvent {
  const ellipsoidalAltM = gpsAltM === null ? null : gpsAltM + GEOID_HEIGHT_M;
  return {
    type: 'location',
    t,
    lat,
    lon,
    hAccM: hAccM ?? 0,
    ellipsoidalAltM,
    vAccM: vAccM ?? 0,
    speedMps,
  };
}

/** Android together with the behavior that HikingSensors.types.ts specifies for the Kotlin module. */
export class FakeAndroid extends FakeOperatingSystem {
  readonly platform = 'android';
  serviceState: ServiceState = 'stopped';
  recordingStatus: RecordingStatus | null = null;
  isGpsEnabled = false;
  refusesBackgroundServiceStart = false;
  /** Called when the service starts in a process that has not loaded the bundle. */
  loadBundle = () => {};

  private isBundleLoaded = false;
  private isDeliveryStarted = false;
  private areTicksEnabled = false;
  private isActivityEnabled = false;
  private isAutomaticStartEnabled = false;
  private latestActivity: ActivityEvent | null = null;
  private pendingEvents: AndroidEvent[] = [];
  private alarmAt = Infinity;

  readonly hikingSensors: AndroidSensorsModule = {
    addListener: (eventName, listener) => this.addListener(eventName, listener),
    isActivityAvailable: () => this.access.motionPermission !== 'unavailable',
    getUtcOffsetMin: () => this.utcOffsetMin,
    hasBackgroundLocationPermission: () => this.access.locationPermission === 'always',
    startEventDelivery: async () => {
      await this.waitForMainThread();
      this.isDeliveryStarted = true;
      for (const event of this.pendingEvents.splice(0)) this.sendEvent(event);
      this.sendEvent({ type: 'serviceState', state: this.serviceState });
      if (this.latestActivity) this.sendEvent(this.latestActivity);
    },
    stopEventDelivery: async () => {
      await this.waitForMainThread();
      this.stopSampling();
      this.recordingStatus = null;
      this.requestServiceState('stopped');
    },
    setServiceState: async (state) => {
      await this.waitForMainThread();
      this.requestServiceState(state);
    },
    setActivityUpdatesEnabled: async (isEnabled) => {
      this.isActivityEnabled = isEnabled && this.access.motionPermission === 'granted';
    },
    setAutomaticStartEnabled: async (isEnabled) => {
      this.isAutomaticStartEnabled = isEnabled;
    },
    setTicksEnabled: async (isEnabled) => {
      this.areTicksEnabled = isEnabled;
    },
    setGpsEnabled: async (isEnabled) => {
      this.isGpsEnabled = isEnabled && this.hasLocationPermission();
    },
    setRecordingStatus: async (title, text, isPaused) => {
      this.recordingStatus = { title, text, isPaused };
    },
  };

  override startProcess() {
    super.startProcess();
    this.isBundleLoaded = true;
  }

  override killProcess() {
    super.killProcess();
    this.isBundleLoaded = false;
    this.stopSampling();
    this.serviceState = 'stopped';
  }

  reboot() {
    this.killProcess();
    this.startAutomatically();
  }

  pressNotificationButton(type: 'pause' | 'resume') {
    const event = { type, t: Date.now() };
    if (this.isDeliveryStarted) this.sendEvent(event);
    else this.pendingEvents.push(event);
    this.requestServiceState('active');
  }

  sendEvent(event: AndroidEvent) {
    if (this.isDeliveryStarted) this.emitter.emit('onHikingSensorEvent', event);
  }

  protected deliverSamples(truth: TruthSample) {
    if (truth.t >= this.alarmAt) this.startAutomatically();
    const isAwake = this.appState.currentState === 'active' || this.serviceState === 'active';
    const hasGps = isAwake && this.isGpsEnabled && this.access.areLocationServicesEnabled;
    const events = this.sensorModel.sampleSensors(truth, {
      locationAccuracy: hasGps ? 'high' : 'off',
      needsBackgroundExecution: isAwake && this.areTicksEnabled,
    });
    for (const event of events) {
      if (event.type === 'activity') this.handleActivityTransition(event);
      else this.sendEvent(event.type === 'location' ? convertToNativeFix(event) : event);
    }
  }

  protected getLocationPermissionDetails() {
    const grantedAccuracy = this.access.isLocationPrecise ? 'fine' : 'coarse';
    return { android: { accuracy: this.hasLocationPermission() ? grantedAccuracy : 'none' } };
  }

  /** A native function never sends an event before it has returned to JavaScript. */
  private waitForMainThread() {
    return Promise.resolve();
  }

  private stopSampling() {
    this.isDeliveryStarted = false;
    this.areTicksEnabled = false;
    this.isGpsEnabled = false;
  }

  private handleActivityTransition(event: ActivityEvent) {
    if (!this.isActivityEnabled) return;
    this.latestActivity = event;
    this.sendEvent(event);
    this.startAutomatically();
  }

  private startAutomatically() {
    if (this.isAutomaticStartEnabled) this.requestServiceState('active');
  }

  private requestServiceState(state: ServiceState) {
    if (state === this.serviceState) return;
    if (this.serviceState === 'stopped') this.launchService();
    else this.enterServiceState(state);
  }

  private launchService() {
    if (this.access.locationPermission !== 'always') return;
    if (this.refusesBackgroundServiceStart && this.appState.currentState === 'background') {
      this.sendEvent({ type: 'error', message: 'startForegroundService failed' });
    } else {
      this.enterServiceState('active');
    }
  }

  private enterServiceState(state: ServiceState) {
    this.serviceState = state;
    this.alarmAt = state === 'standby' ? Date.now() + STANDBY_ALARM_DELAY_MS : Infinity;
    this.sendEvent({ type: 'serviceState', state });
    if (state === 'active' && !this.isBundleLoaded) this.loadBundle();
  }
}
