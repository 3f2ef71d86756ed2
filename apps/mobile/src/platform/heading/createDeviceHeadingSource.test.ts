import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { computeTurnDeg } from './angles';
import { createDeviceHeadingSource } from './createDeviceHeadingSource';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
  Magnetometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

/** In µT, for a level phone that points east. The field dips, as it does in the Alps. */
const FIELD_FACING_EAST = { x: -20, y: 0, z: -43 };

function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    emit: (sample) => listeners.forEach((listener) => listener(sample)),
    addListener: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

let osHeading, accelerometer, magnetometer;

async function startListening(source = createDeviceHeadingSource()) {
  const headings = [];
  const removeListener = source.addListener((heading) => headings.push(heading));
  await jest.advanceTimersByTimeAsync(0);
  return { source, headings, removeListener };
}

function emitOsHeading(trueHeading, overrides = {}) {
  osHeading.emit({ trueHeading, magHeading: 100, accuracy: 3, ...overrides });
}

beforeEach(() => {
  jest.useFakeTimers();
  [osHeading, accelerometer, magnetometer] = [createEmitter(), createEmitter(), createEmitter()];
  watchHeadingAsync.mockImplementation(async (listener) => osHeading.addListener(listener));
  Accelerometer.addListener.mockImplementation(accelerometer.addListener);
  Magnetometer.addListener.mockImplementation(magnetometer.addListener);
});

afterEach(() => jest.clearAllTimers());

describe.each(['ios', 'android'])('on %s', (platformName) => {
  /** iOS rejects the watch. Android resolves it and never emits. */
  async function startWithoutPermission() {
    if (platformName === 'ios') watchHeadingAsync.mockRejectedValue(new Error('permission denied'));
    const subscription = await startListening();
    if (platformName === 'android') jest.advanceTimersByTime(1500);
    return subscription;
  }

  beforeEach(() => {
    Platform.OS = platformName;
  });

  it.each([
    [3, 20],
    [2, 35],
    [1, 50],
    [0, null],
  ])('converts accuracy level %d to %s degrees', async (accuracy, accuracyDeg) => {
    const { headings } = await startListening();

    emitOsHeading(104, { accuracy });

    expect(headings).toEqual([{ headingDeg: 104, reference: 'true', accuracyDeg }]);
  });

  it('reports the magnetic heading when the true heading is -1', async () => {
    const { headings } = await startListening();

    emitOsHeading(-1);

    expect(headings).toMatchObject([{ headingDeg: 100, reference: 'magnetic' }]);
  });

  it('converts a true heading of -9 to 351', async () => {
    const { headings } = await startListening();

    emitOsHeading(-9);

    expect(headings).toMatchObject([{ headingDeg: 351, reference: 'true' }]);
  });

  it('falls back to the magnetometer without location permission', async () => {
    const { headings } = await startWithoutPermission();

    magnetometer.emit(FIELD_FACING_EAST);

    expect(headings).toEqual([{ headingDeg: 90, reference: 'magnetic', accuracyDeg: null }]);
  });

  it('compensates the magnetometer for a tilt of 30°', async () => {
    const { headings } = await startWithoutPermission();
    const [sin, cos] = [0.5, Math.sqrt(0.75)];
    const sign = platformName === 'ios' ? -1 : 1;

    accelerometer.emit({ x: 0, y: sign * sin, z: sign * cos });
    magnetometer.emit({ x: -20, y: -43 * sin, z: -43 * cos });

    expect(headings[0].headingDeg).toBeCloseTo(90);
  });

  it('reports null when the magnetometer is silent too', async () => {
    const { headings } = await startWithoutPermission();

    jest.advanceTimersByTime(1500);

    expect(headings).toEqual([null]);
  });

  it('stops the fallback when a late OS heading arrives', async () => {
    await startListening();
    jest.advanceTimersByTime(1500);
    expect(magnetometer.listeners.size).toBe(1);

    emitOsHeading(10);

    expect(magnetometer.listeners.size).toBe(0);
  });

  it('stops the fallback with the last listener', async () => {
    const { removeListener } = await startWithoutPermission();

    removeListener();

    expect(magnetometer.listeners.size + accelerometer.listeners.size).toBe(0);
  });

  it('shares one OS subscription between listeners', async () => {
    const { source } = await startListening();

    await startListening(source);

    expect(osHeading.listeners.size).toBe(1);
  });

  it('gives a later listener the current heading', async () => {
    const { source } = await startListening();
    emitOsHeading(10);

    const { headings } = await startListening(source);

    expect(headings).toMatchObject([{ headingDeg: 10 }]);
  });

  it('removes a subscription that resolves after its listener was removed', async () => {
    const removeListener = createDeviceHeadingSource().addListener(jest.fn());

    removeListener();
    await jest.runAllTimersAsync();

    expect(osHeading.listeners.size + magnetometer.listeners.size).toBe(0);
  });
});

describe("Android's unfiltered heading", () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('is smoothed across north', async () => {
    const { headings } = await startListening();

    for (const headingDeg of [0, 354, 6, 354, 6, 354, 6]) {
      emitOsHeading(headingDeg);
      jest.advanceTimersByTime(60);
    }

    const errorsDeg = headings.map(({ headingDeg }) => Math.abs(computeTurnDeg(0, headingDeg)));
    expect(Math.max(...errorsDeg)).toBeLessThan(3);
  });

  it('reaches the last sample after the samples stop', async () => {
    const { headings } = await startListening();

    emitOsHeading(0);
    emitOsHeading(90);
    jest.advanceTimersByTime(1500);

    expect(headings.at(-1).headingDeg).toBe(90);
  });
});
