import type { SamplingMode } from '@hiking/tracker';

import { FakeAndroid } from '../../../test/native/FakeAndroid';
import {
  loadAdapters,
  PAUSED_STATUS,
  SAMPLING_MODES,
  startSensorSource,
} from '../../../test/native/loadAdapters';

/** In St. Louis, the geoid is 31.6 m below the ellipsoid. */
const ST_LOUIS_FIX = {
  type: 'location',
  t: 1000,
  lat: 38.628155,
  lon: -90.220845,
  hAccM: 4,
  ellipsoidalAltM: 110,
  vAccM: 6,
  speedMps: 0,
} as const;

async function startAndroid(samplingMode: SamplingMode) {
  const android = new FakeAndroid();
  return { android, ...(await startSensorSource(loadAdapters(android).source, samplingMode)) };
}

describe('fixes', () => {
  it('converts the ellipsoidal altitude to mean sea level', async () => {
    const { android, events } = await startAndroid(SAMPLING_MODES.logging);

    android.sendEvent(ST_LOUIS_FIX);

    expect(events).toMatchObject([{ gpsAltM: expect.closeTo(141.6, 1), vAccM: 6 }]);
  });

  it('maps an accuracy of 0 to null and keeps a speed of 0', async () => {
    const { android, events } = await startAndroid(SAMPLING_MODES.logging);

    android.sendEvent({ ...ST_LOUIS_FIX, hAccM: 0, vAccM: 0 });

    expect(events).toMatchObject([{ hAccM: null, vAccM: null, speedMps: 0 }]);
  });

  it('reports no vertical accuracy for a fix without an altitude', async () => {
    const { android, events } = await startAndroid(SAMPLING_MODES.logging);

    android.sendEvent({ ...ST_LOUIS_FIX, ellipsoidalAltM: null });

    expect(events).toMatchObject([{ gpsAltM: null, vAccM: null }]);
  });
});

describe('foreground service', () => {
  it('is not needed for samples in the foreground', async () => {
    const { android, events } = await startAndroid(SAMPLING_MODES.displayingPosition);
    await android.setAppState('active');

    await android.simulateLegs({ type: 'rest', durationS: 30 });

    expect(android.serviceState).toBe('stopped');
    expect(events.slice(-3)).toMatchObject(
      ['pressure', 'location', 'tick'].map((type) => ({ type, t: Date.now() })),
    );
  });

  it('stops within 10 s after Resting begins', async () => {
    const { android, setSamplingMode } = await startAndroid(SAMPLING_MODES.logging);
    expect(android.serviceState).toBe('active');

    await setSamplingMode(SAMPLING_MODES.resting);
    await android.simulateLegs({ type: 'rest', durationS: 9 });

    expect(android).toMatchObject({ serviceState: 'stopped', isGpsEnabled: false });
  });

  it('stays active without GPS between the probes of the speed rule', async () => {
    const { android } = await startAndroid({
      locationAccuracy: 'low',
      needsBackgroundExecution: true,
    });

    await android.simulateLegs({ type: 'rest', durationS: 60 });

    expect(android).toMatchObject({ serviceState: 'active', isGpsEnabled: false });
  });

  it('does not start for an activity change while Paused', async () => {
    const { android, source } = await startAndroid(SAMPLING_MODES.paused);
    source.setRecordingStatus(PAUSED_STATUS);

    await android.simulateLegs({ type: 'walk', distanceM: 3 });

    expect(android.serviceState).toBe('stopped');
  });

  it('leaves no Paused notification after stop', async () => {
    const { android, source } = await startAndroid(SAMPLING_MODES.paused);
    source.setRecordingStatus(PAUSED_STATUS);

    source.stop();
    await android.simulateLegs({ type: 'rest', durationS: 1 });

    expect(android.recordingStatus).toBeNull();
  });

  it('starts when the app opens after Android has refused it in the background', async () => {
    const { android, errors, setSamplingMode } = await startAndroid(SAMPLING_MODES.resting);
    android.refusesBackgroundServiceStart = true;
    await setSamplingMode(SAMPLING_MODES.logging);

    await android.setAppState('active');

    expect(errors).toEqual([new Error('startForegroundService failed')]);
    expect(android.serviceState).toBe('active');
  });
});

describe('pressure sampling while Resting', () => {
  it('delivers a few samples after each alarm and none in between', async () => {
    const { android, source, getEvents } = await startAndroid(SAMPLING_MODES.resting);
    const startedAt = Date.now();
    source.setRestingPressureSampling(true);

    await android.simulateLegs({ type: 'rest', durationS: 40 * 60 });

    const sampleMinutes = getEvents('pressure').map(({ t }) =>
      Math.floor((t - startedAt) / 60_000),
    );
    expect(new Set(sampleMinutes)).toEqual(new Set([0, 15, 30]));
  });

  it('ends the standby service when it is turned off', async () => {
    const { android, source } = await startAndroid(SAMPLING_MODES.resting);
    await android.setAppState('active');
    source.setRestingPressureSampling(true);
    await android.simulateLegs({ type: 'rest', durationS: 10 });
    expect(android.serviceState).toBe('standby');

    source.setRestingPressureSampling(false);
    await android.simulateLegs({ type: 'rest', durationS: 10 });

    expect(android.serviceState).toBe('stopped');
  });
});
