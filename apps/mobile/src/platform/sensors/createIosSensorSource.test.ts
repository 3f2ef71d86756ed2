import type { SamplingMode } from '@hiking/tracker';
import type { LocationObjectCoords } from 'expo-location';

import { ACCURACY, FakeIos } from '../../../test/native/FakeIos';
import { loadAdapters, SAMPLING_MODES, startSensorSource } from '../../../test/native/loadAdapters';
import type { DeviceAccessStatus } from '../access/DeviceAccess';

/** Zermatt is 1,608 m above sea level, and the geoid there is 52 m above the ellipsoid. */
const ZERMATT = {
  latitude: 46.0207,
  longitude: 7.7491,
  altitude: 1660.4,
  accuracy: 5,
  altitudeAccuracy: 3,
  heading: 90,
  speed: 1.2,
};

function createLocation(timestamp: number, coords: Partial<LocationObjectCoords> = {}) {
  return { timestamp, coords: { ...ZERMATT, ...coords } };
}

async function startIos(samplingMode: SamplingMode, access?: Partial<DeviceAccessStatus>) {
  const ios = new FakeIos(access);
  return { ios, ...(await startSensorSource(loadAdapters(ios).source, samplingMode)) };
}

describe('fixes', () => {
  it('converts the ellipsoidal altitude of a task to mean sea level', async () => {
    const { ios, events } = await startIos(SAMPLING_MODES.logging);

    ios.deliverLocations([createLocation(1000)]);

    expect(events).toMatchObject([{ gpsAltM: expect.closeTo(1608, 0), vAccM: 3 }]);
  });

  it('maps negative accuracies and speed to null', async () => {
    const { ios, events } = await startIos(SAMPLING_MODES.logging);

    ios.deliverLocations([
      createLocation(1000, { accuracy: -1, altitude: 0, altitudeAccuracy: -1, speed: -1 }),
    ]);

    expect(events).toMatchObject([{ hAccM: null, gpsAltM: null, vAccM: null, speedMps: null }]);
  });

  it('keeps the time of a late fix and adds the delivery time', async () => {
    const { ios, events } = await startIos(SAMPLING_MODES.logging);

    ios.deliverLocations([createLocation(Date.now() - 60_000.25)]);

    expect(events).toMatchObject([{ t: Date.now() - 60_000, receivedAt: Date.now() }]);
  });

  it('sorts a batch and drops its duplicates', async () => {
    const { ios, events } = await startIos(SAMPLING_MODES.logging);

    ios.deliverLocations([3000, 1000, 2000, 1000].map((t) => createLocation(t)));

    expect(events.map(({ t }) => t)).toEqual([1000, 2000, 3000]);
  });

  it('drops a batch that is delivered twice', async () => {
    const { ios, events } = await startIos(SAMPLING_MODES.logging);
    const batch = [createLocation(1000), createLocation(2000)];

    ios.deliverLocations(batch);
    ios.deliverLocations(batch);

    expect(events).toHaveLength(2);
  });

  it('accepts fixes after one that is dated in the future', async () => {
    const { ios, events } = await startIos(SAMPLING_MODES.logging);

    ios.deliverLocations([createLocation(Date.now() + 86_400_000)]);
    ios.deliverLocations([createLocation(Date.now())]);

    expect(events.at(-1)).toMatchObject({ t: Date.now() });
  });

  it('delivers the fixes that arrived before start', async () => {
    const ios = new FakeIos();
    const { source } = loadAdapters(ios);
    ios.deliverLocations([createLocation(1000)]);

    const { events } = await startSensorSource(source, SAMPLING_MODES.logging);

    expect(events).toMatchObject([{ type: 'location', t: 1000 }]);
  });

  it('reports task errors other than "location unknown"', async () => {
    const { ios, errors } = await startIos(SAMPLING_MODES.logging);

    ios.deliverLocationError(0);
    ios.deliverLocationError(1);

    expect(errors).toEqual([new Error('Core Location failed with code 1')]);
  });
});

describe('location session', () => {
  it('lowers the accuracy without stopping when Resting begins', async () => {
    const { ios, setSamplingMode } = await startIos(SAMPLING_MODES.logging);

    await setSamplingMode(SAMPLING_MODES.resting);

    expect(ios.sessionStopCount).toBe(0);
    expect(ios.locationSession).toMatchObject({
      accuracy: ACCURACY.Lowest,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  it('applies the last of several rapid sampling modes', async () => {
    const { ios, source, setSamplingMode } = await startIos(SAMPLING_MODES.resting);

    source.setSamplingMode(SAMPLING_MODES.paused);
    await setSamplingMode(SAMPLING_MODES.logging);

    expect(ios.locationSession).toMatchObject({ accuracy: ACCURACY.Highest });
  });

  it('stops while Paused', async () => {
    const { ios, setSamplingMode } = await startIos(SAMPLING_MODES.logging);

    await setSamplingMode(SAMPLING_MODES.paused);

    expect(ios.locationSession).toBeNull();
  });

  it('reports no error when the app launches Paused', async () => {
    const { errors } = await startIos(SAMPLING_MODES.paused);

    expect(errors).toEqual([]);
  });

  it('starts on the next sampling mode after a failed start', async () => {
    const { ios, errors, setSamplingMode } = await startIos(SAMPLING_MODES.logging, {
      areLocationServicesEnabled: false,
    });

    ios.access.areLocationServicesEnabled = true;
    await setSamplingMode(SAMPLING_MODES.logging);

    expect(errors).toHaveLength(1);
    expect(ios.locationSession).not.toBeNull();
  });
});

describe('Motion & Fitness permission', () => {
  it('opens no prompt after "Not now"', async () => {
    const { ios } = await startIos(SAMPLING_MODES.logging, { motionPermission: 'undetermined' });

    expect(ios.openedPrompts).toEqual([]);
  });

  it('keeps fixes and ticks coming while the barometer is silent', async () => {
    const { ios, events } = await startIos(SAMPLING_MODES.logging, { motionPermission: 'denied' });

    await ios.simulateLegs({ type: 'walk', distanceM: 10 });

    expect(new Set(events.map(({ type }) => type))).toEqual(new Set(['location', 'tick']));
  });
});
