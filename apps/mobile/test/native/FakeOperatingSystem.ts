import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  DEFAULT_START,
  generateTruth,
  type Leg,
  SensorModel,
  type TruthSample,
} from '@hiking/simulator';

import { FULL_ACCESS } from '../../dev/fakes/FakeDeviceAccess';
import type { DeviceAccessStatus } from '../../src/platform/access/DeviceAccess';
import { FakeNotificationCenter } from './FakeNotificationCenter';

/** The height of mean sea level above the WGS84 ellipsoid at `DEFAULT_START`. */
export const GEOID_HEIGHT_M = 48.3;

function createPermissionResponse(status: string) {
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

/**
 * What iOS and Android have in common, behind the APIs of the native modules. It freezes the
 * JavaScript timers: the clock advances, but no timer fires.
 */
export abstract class FakeOperatingSystem {
  abstract readonly platform: 'ios' | 'android';
  abstract readonly hikingSensors: object;

  access: DeviceAccessStatus;
  utcOffsetMin = 120;
  readonly openedPrompts: string[] = [];
  readonly notifications = new FakeNotificationCenter();
  readonly appState = {
    currentState: 'background',
    addEventListener: (_: string, listener: () => void) => this.addListener('appState', listener),
  };

  /** Holds the listeners of the current process. */
  protected readonly emitter = new EventEmitter();
  protected readonly sensorModel = new SensorModel();
  private position = DEFAULT_START;

  constructor(access: Partial<DeviceAccessStatus> = {}) {
    this.access = { ...FULL_ACCESS, ...access };
    jest.useFakeTimers({ now: DEFAULT_START.t, doNotFake: ['nextTick', 'queueMicrotask'] });
  }

  /** Modules that are required after this call belong to a new process. */
  startProcess() {
    jest.resetModules();
    for (const [name, exports] of Object.entries(this.createModules())) {
      jest.doMock(name, () => exports);
    }
  }

  killProcess() {
    this.emitter.removeAllListeners();
    this.appState.currentState = 'background';
  }

  async setAppState(state: 'active' | 'background') {
    this.appState.currentState = state;
    this.emitter.emit('appState', state);
    await flushPromises();
  }

  /** Moves the phone on from its current position, and delivers the samples that the app requested. */
  async simulateLegs(...legs: Leg[]) {
    await flushPromises();
    for (const truth of generateTruth({
      start: { ...this.position, t: Date.now() + 1000 },
      legs,
    })) {
      jest.setSystemTime(truth.t);
      this.position = { t: truth.t, lat: truth.lat, lon: truth.lon, altM: truth.altM };
      this.deliverSamples(truth);
      await flushPromises();
    }
  }

  protected abstract deliverSamples(truth: TruthSample): void;

  /** The platform's own fields of the foreground location permission. */
  protected abstract getLocationPermissionDetails(): object;

  protected addListener<Payload>(eventName: string, listener: (payload: Payload) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => void this.emitter.off(eventName, listener) };
  }

  protected hasLocationPermission() {
    return ['whenInUse', 'always'].includes(this.access.locationPermission);
  }

  protected createModules(): Record<string, object> {
    const Barometer = {
      isAvailableAsync: async () => this.access.hasBarometer,
      addListener: (listener: () => void) => this.addBarometerListener(listener),
    };
    return {
      'expo-location': this.createPermissionFunctions(),
      'expo-notifications': this.notifications.expoNotifications,
      'expo-sensors': { Barometer },
    };
  }

  protected addBarometerListener(listener: () => void) {
    return this.addListener('barometer', listener);
  }

  private createPermissionFunctions() {
    const getForegroundPermissionsAsync = async () => ({
      ...createPermissionResponse(
        this.hasLocationPermission() ? 'granted' : this.access.locationPermission,
      ),
      ...this.getLocationPermissionDetails(),
    });
    return {
      PermissionStatus: { UNDETERMINED: 'undetermined' },
      hasServicesEnabledAsync: async () => this.access.areLocationServicesEnabled,
      getForegroundPermissionsAsync,
      getBackgroundPermissionsAsync: async () =>
        createPermissionResponse(
          this.access.locationPermission === 'always' ? 'granted' : 'denied',
        ),
      getMotionActivityPermissionsAsync: async () =>
        createPermissionResponse(
          this.access.motionPermission.replace('unavailable', 'undetermined'),
        ),
      requestForegroundPermissionsAsync: () => {
        this.openedPrompts.push('location');
        return getForegroundPermissionsAsync();
      },
      requestBackgroundPermissionsAsync: async () => this.openedPrompts.push('backgroundLocation'),
      requestMotionActivityPermissionsAsync: async () => this.openedPrompts.push('motion'),
    };
  }
}
