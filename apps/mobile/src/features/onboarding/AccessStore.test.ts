import { setImmediate as flushPromises } from 'node:timers/promises';

import { startTestPhone, type TestPhone } from '../../../test/TestPhone';
import type { DeviceAccessStatus } from '../../platform/access/DeviceAccess';

function changeAccess({ platform }: TestPhone, changes: Partial<DeviceAccessStatus>) {
  platform.deviceAccess.status = { ...platform.deviceAccess.status, ...changes };
}

async function setForeground(phone: TestPhone, isForeground: boolean) {
  phone.platform.deviceState.updateState({ isForeground });
  await flushPromises();
}

describe.each([
  ['location services are off', { areLocationServicesEnabled: false }, /Location services/],
  ['location is approximate', { isLocationPrecise: false }, /Precise Location/],
  ['location is denied', { locationPermission: 'denied' }, /Location access/],
] as const)('when %s', (_, access, expectedCause) => {
  it('reports "Not recording" with the cause', async () => {
    const phone = await startTestPhone({ access });

    expect(phone.services.access.problem).toMatchObject({
      title: 'Not recording',
      message: expect.stringMatching(expectedCause),
      remedy: 'settings',
    });
  });

  it('does not enter Indoor during a walk', async () => {
    const phone = await startTestPhone({ access });

    phone.simulateLegs({ type: 'walk', distanceM: 10 });
    phone.advanceClock(90_000);

    expect(phone.services.tracking.trackingState).toBe('resting');
  });
});

describe('problem', () => {
  it('is null with full access', async () => {
    const phone = await startTestPhone();

    phone.simulateLegs({ type: 'walk', distanceM: 60 });

    expect(phone.services.access.problem).toBeNull();
  });

  it('names location services when iOS also reports the permission as denied', async () => {
    const phone = await startTestPhone({
      access: { areLocationServicesEnabled: false, locationPermission: 'denied' },
    });

    expect(phone.services.access.problem?.message).toMatch(/Location services/);
  });

  it.each<[Partial<DeviceAccessStatus>, string]>([
    [{ locationPermission: 'whenInUse' }, 'Records only while open'],
    [{ motionPermission: 'denied' }, 'No motion access'],
    [{ motionPermission: 'unavailable' }, 'Motion detection unavailable'],
    [{ hasBarometer: false }, 'Barometer unavailable'],
  ])('for %j is "%s"', async (access, expectedTitle) => {
    const phone = await startTestPhone({ access });

    expect(phone.services.access.problem?.title).toBe(expectedTitle);
  });
});

describe('when Motion & Fitness is declined on iOS', () => {
  async function walkWithSilentBarometer(durationS: number) {
    const phone = await startTestPhone({
      access: { motionPermission: 'denied', hasBarometer: true },
      sensors: { hasBarometer: false, hasMotionActivity: false },
      start: { altM: 1500 },
    });
    phone.simulateLegs({ type: 'walk', distanceM: durationS, speedMps: 1 });
    return phone;
  }

  it('uses GPS altitude after about 10 s', async () => {
    const { access, tracking } = (await walkWithSilentBarometer(12)).services;

    expect(access.trackerCapabilities.hasBarometer).toBe(false);
    expect(tracking.snapshot.altM).toBeCloseTo(1500);
  });

  it('names the permission', async () => {
    const { access } = (await walkWithSilentBarometer(12)).services;

    expect(access.problem?.title).toBe('No Motion & Fitness access');
  });

  it('uses the barometer again once it sends a sample', async () => {
    const { platform, services } = await walkWithSilentBarometer(12);

    platform.sensorSource.emitEvents([
      { type: 'pressure', t: platform.clock.nowMs, pressureHPa: 845 },
    ]);

    expect(services.access.trackerCapabilities.hasBarometer).toBe(true);
  });
});

describe('a change of access', () => {
  it('takes effect on the return from Settings', async () => {
    const phone = await startTestPhone({ access: { locationPermission: 'denied' } });
    await setForeground(phone, false);

    changeAccess(phone, { locationPermission: 'always' });
    await setForeground(phone, true);
    phone.simulateLegs({ type: 'walk', distanceM: 60 });

    expect(phone.readFootprints()).toHaveLength(1);
  });

  it('is announced when location services are turned off during a background walk', async () => {
    const phone = await startTestPhone();
    await setForeground(phone, false);

    changeAccess(phone, { areLocationServicesEnabled: false });
    phone.simulateLegs({ type: 'walk', distanceM: 60 });
    await flushPromises();

    expect(phone.platform.notifier.shownNotifications).toMatchObject([
      { title: 'Recording stopped', body: expect.stringMatching(/Location services/) },
    ]);
  });

  it('is not announced while Paused', async () => {
    const phone = await startTestPhone();
    phone.services.tracking.sendControl('pause');

    changeAccess(phone, { areLocationServicesEnabled: false });
    await setForeground(phone, false);

    expect(phone.platform.notifier.shownNotifications).toEqual([]);
  });
});
