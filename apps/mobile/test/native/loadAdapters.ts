import { setImmediate as flushPromises } from 'node:timers/promises';

import type { SamplingMode } from '@hiking/tracker';

import type { DeviceAccess } from '../../src/platform/access/DeviceAccess';
import type { SensorSource, SensorSourceEvent } from '../../src/platform/sensors/SensorSource';
import type { FakeOperatingSystem } from './FakeOperatingSystem';

const PLATFORM_DIRECTORY = '../../src/platform';

export const SAMPLING_MODES = {
  logging: { locationAccuracy: 'high', needsBackgroundExecution: true },
  displayingPosition: { locationAccuracy: 'high', needsBackgroundExecution: false },
  resting: { locationAccuracy: 'low', needsBackgroundExecution: false },
  paused: { locationAccuracy: 'off', needsBackgroundExecution: false },
} satisfies Record<string, SamplingMode>;

export const PAUSED_STATUS = { title: 'Paused', text: '', isPaused: true };

/** Each adapter file is named after the factory that it exports. */
function loadFactory(directory: string, name: string) {
  return jest.requireActual(`${PLATFORM_DIRECTORY}/${directory}/${name}`)[name];
}

/** Creates the production adapters in plain Node, without React Native. */
export function loadAdapters(system: FakeOperatingSystem) {
  const linking = { openSettings: jest.fn(), sendIntent: jest.fn() };
  system.startProcess();
  jest.doMock('expo', () => ({ requireNativeModule: () => system.hikingSensors }));
  jest.doMock('react-native', () => ({
    AppState: system.appState,
    Linking: linking,
    Platform: { OS: system.platform },
  }));

  const sourceName =
    system.platform === 'ios' ? 'createIosSensorSource' : 'createAndroidSensorSource';
  const notifier = loadFactory('notifications', 'createDeviceNotifier')();
  const source: SensorSource = loadFactory('sensors', sourceName)(notifier);
  const deviceAccess: DeviceAccess = loadFactory('access', 'createDeviceAccess')(notifier);
  return { source, deviceAccess, linking };
}

/** Starts `source` and collects its output. */
export async function startSensorSource(source: SensorSource, samplingMode: SamplingMode) {
  const events: SensorSourceEvent[] = [];
  const errors: unknown[] = [];
  source.start(
    (newEvents) => events.push(...newEvents),
    (error) => errors.push(error),
  );

  async function setSamplingMode(newSamplingMode: SamplingMode) {
    source.setSamplingMode(newSamplingMode);
    await flushPromises();
  }

  function getEvents(type: SensorSourceEvent['type']) {
    return events.filter((event) => event.type === type);
  }

  await setSamplingMode(samplingMode);
  return { source, events, errors, getEvents, setSamplingMode };
}
