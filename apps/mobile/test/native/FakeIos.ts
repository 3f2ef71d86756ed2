import type { TruthSample } from '@hiking/simulator';
import type { ActivityEvent, LocationEvent, SensorEvent } from '@hiking/tracker';
import type { LocationObject, LocationTaskOptions } from 'expo-location';

import type { IosSensorsModule } from '../../modules/hiking-sensors';
import { FakeOperatingSystem, GEOID_HEIGHT_M } from './FakeOperatingSystem';

export const ACCURACY = { Lowest: 1, Highest: 5 };

function convertToTaskLocation(fix: LocationEvent): LocationObject {
  const coords = {
    latitude: fix.lat,
    longitude: fix.lon,
    altitude: fix.gpsAltM === null ? 0 : fix.gpsAltM + GEOID_HEIGHT_M,
    accuracy: fix.hAccM ?? -1,
    altitudeAccuracy: fix.vAccM ?? -1,
    heading: -1,
    speed: fix.speedMps ?? -1,
  };
  return { coords, timestamp: fix.t };
}

/** iOS suspends a background app unless it has a location session that shows the indicator. */
export class FakeIos extends FakeOperatingSystem {
  readonly platform = 'ios';
  /** The session outlives the process: expo-task-manager restores it at launch. */
  locationSession: LocationTaskOptions | null = null;
  sessionStopCount = 0;
  readonly backupExclusions: string[] = [];

  private areTicksEnabled = false;
  private isActivityEnabled = false;
  private currentActivity: ActivityEvent | null = null;

  readonly hikingSensors: IosSensorsModule = {
    addListener: (eventName, listener) => this.addListener(eventName, listener),
    isActivityAvailable: () => this.access.motionPermission !== 'unavailable',
    getUtcOffsetMin: () => this.utcOffsetMin,
    excludeFromBackup: (directoryUri) => this.backupExclusions.push(directoryUri),
    setTicksEnabled: async (isEnabled) => {
      this.areTicksEnabled = isEnabled;
    },
    setActivityUpdatesEnabled: async (isEnabled) => {
      const isStarting = isEnabled && !this.isActivityEnabled;
      this.isActivityEnabled = isEnabled;
      if (!isStarting) return;
      this.openMotionPromptIfUndetermined();
      if (this.currentActivity) this.deliverEvent(this.currentActivity);
    },
  };

  override killProcess() {
    super.killProcess();
    this.areTicksEnabled = false;
    this.isActivityEnabled = false;
  }

  deliverLocations(locations: LocationObject[]) {
    this.emitter.emit('locationTask', { data: { locations }, error: null });
  }

  deliverLocationError(code: number) {
    this.emitter.emit('locationTask', { data: {}, error: { code, message: 'kCLErrorDomain' } });
  }

  protected deliverSamples(truth: TruthSample) {
    const locationAccuracy = this.locationSession?.accuracy === ACCURACY.Highest ? 'high' : 'off';
    const events = this.sensorModel.sampleSensors(truth, {
      locationAccuracy,
      needsBackgroundExecution: true,
    });
    const isRunning =
      this.appState.currentState === 'active' ||
      this.locationSession?.showsBackgroundLocationIndicator;
    for (const event of events) {
      if (event.type === 'activity') this.currentActivity = event;
      if (isRunning) this.deliverEvent(event);
    }
  }

  protected getLocationPermissionDetails() {
    const scope = this.hasLocationPermission() ? this.access.locationPermission : 'none';
    return { ios: { scope, accuracy: this.access.isLocationPrecise ? 'full' : 'reduced' } };
  }

  protected override addBarometerListener(listener: () => void) {
    this.openMotionPromptIfUndetermined();
    return super.addBarometerListener(listener);
  }

  protected override createModules() {
    const modules = super.createModules();
    const defineTask = (_: string, executor: () => void) =>
      this.addListener('locationTask', executor);
    const expoLocation = {
      ...modules['expo-location'],
      Accuracy: ACCURACY,
      ActivityType: { Fitness: 3 },
      hasStartedLocationUpdatesAsync: async () => this.locationSession !== null,
      startLocationUpdatesAsync: async (_: string, options: LocationTaskOptions) => {
        if (!this.access.areLocationServicesEnabled)
          throw new Error('Location services are disabled');
        if (!this.hasLocationPermission()) throw new Error('Location permission is required');
        this.locationSession = options;
      },
      stopLocationUpdatesAsync: async () => {
        if (this.locationSession === null) throw new Error('Task not found');
        this.locationSession = null;
        this.sessionStopCount += 1;
      },
    };
    return { ...modules, 'expo-location': expoLocation, 'expo-task-manager': { defineTask } };
  }

  private deliverEvent(event: SensorEvent) {
    const hasMotionAccess = this.access.motionPermission === 'granted';
    if (event.type === 'location') {
      this.deliverLocations([convertToTaskLocation(event)]);
    } else if (event.type === 'pressure' && hasMotionAccess) {
      const secondsSinceBoot = (event.t / 1000) % 86_400;
      this.emitter.emit('barometer', { pressure: event.pressureHPa, timestamp: secondsSinceBoot });
    } else if (event.type === 'activity' && hasMotionAccess && this.isActivityEnabled) {
      this.emitter.emit('onHikingSensorEvent', event);
    } else if (event.type === 'tick' && this.areTicksEnabled) {
      this.emitter.emit('onHikingSensorEvent', event);
    }
  }

  private openMotionPromptIfUndetermined() {
    if (this.access.motionPermission === 'undetermined') this.openedPrompts.push('motion');
  }
}
