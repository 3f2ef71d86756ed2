import { autorun } from 'mobx';

import { startTestPhone, type TestPhone } from '../../../test/TestPhone';

async function startClimb() {
  const phone = await startTestPhone();
  phone.simulateLegs({ type: 'walk', distanceM: 300, climbM: 40 });
  return phone;
}

function readToday(phone: TestPhone) {
  return phone.readFootprints().at(-1)!;
}

it('says in the recording notification that the position is shared while paused', async () => {
  const { platform, services } = await startTestPhone();
  services.tracking.sendControl('pause');

  services.tracking.setPositionShared(true);

  expect(platform.sensorSource.recordingStatus.title).toBe('Paused · sharing position');
});

it('starts no sensor before the first-launch screen is answered', async () => {
  const phone = await startTestPhone({ isFirstLaunch: true });

  expect(phone.platform.sensorSource.isStarted).toBe(false);
});

it("keeps today's observed points equal to the stored points", async () => {
  const phone = await startTestPhone();
  let observedPoints: unknown;
  autorun(() => (observedPoints = phone.services.tracking.todayPoints));

  phone.simulateLegs({ type: 'walk', distanceM: 300, climbM: 40 });

  expect(observedPoints).toEqual(readToday(phone).points);
});

it('has no totals for today after midnight', async () => {
  const phone = await startClimb();

  phone.advanceClock(24 * 3_600_000);

  expect(phone.services.tracking.todayTotals).toBeNull();
});

it('logs state transitions', async () => {
  const phone = await startClimb();

  expect(phone.platform.diagnostics.readEntries()).toEqual([
    expect.stringMatching(/trackingState: logging$/),
  ]);
});

describe('after a kill', () => {
  it('continues the same footprint', async () => {
    const phone = await startClimb();
    const { id, pointCount } = readToday(phone);

    await phone.launchApp();
    phone.simulateLegs({ type: 'walk', distanceM: 200 });

    expect(readToday(phone).id).toBe(id);
    expect(readToday(phone).pointCount).toBeGreaterThan(pointCount);
  });

  it('continues at the calibrated altitude', async () => {
    const phone = await startTestPhone();
    phone.simulateLegs({ type: 'walk', distanceM: 100 });
    phone.services.tracking.calibrateAltitude(1000);

    await phone.launchApp();
    phone.simulateLegs({ type: 'walk', distanceM: 100 });

    expect(phone.services.tracking.snapshot.altM).toBeCloseTo(1000, 0);
  });

  it('stays paused', async () => {
    const phone = await startClimb();
    phone.services.tracking.sendControl('pause');

    await phone.launchApp();
    phone.simulateLegs({ type: 'walk', distanceM: 200 });

    expect(phone.services.tracking.trackingState).toBe('paused');
  });
});

describe('on a full disk', () => {
  const LONG_CLIMB = { type: 'walk', distanceM: 1500, climbM: 200 } as const;

  async function climbOnFullDisk() {
    const phone = await startClimb();
    phone.setDiskFull(true);
    phone.simulateLegs(LONG_CLIMB);
    return phone;
  }

  it('reports the failure', async () => {
    const phone = await climbOnFullDisk();

    expect(phone.services.tracking.storageFailure).toBe('diskFull');
  });

  it('keeps the stored summary consistent with the stored points', async () => {
    const { pointCount, points } = readToday(await climbOnFullDisk());

    expect(points).toHaveLength(pointCount);
  });

  it('stores every point once space is available', async () => {
    const referencePhone = await startClimb();
    referencePhone.simulateLegs(LONG_CLIMB);
    referencePhone.advanceClock(10_000);
    const phone = await climbOnFullDisk();

    phone.setDiskFull(false);
    phone.advanceClock(10_000);

    const expectedTimes = readToday(referencePhone).points.map((point) => point.t);
    expect(readToday(phone).points.map((point) => point.t)).toEqual(expectedTimes);
  });

  it('clears the failure once space is available', async () => {
    const phone = await climbOnFullDisk();

    phone.setDiskFull(false);
    phone.advanceClock(10_000);

    expect(phone.services.tracking.storageFailure).toBeNull();
  });
});

describe("deleting today's footprint while logging", () => {
  it('removes its points', async () => {
    const phone = await startClimb();
    const footprint = readToday(phone);

    phone.services.tracking.deleteFootprint(footprint);

    expect(phone.services.storage.footprints.listPoints(footprint.id)).toEqual([]);
  });

  it('starts a new footprint from zero', async () => {
    const phone = await startTestPhone();
    phone.simulateLegs({ type: 'walk', distanceM: 500 });

    phone.services.tracking.deleteFootprint(readToday(phone));
    phone.simulateLegs({ type: 'walk', distanceM: 70 });

    expect(readToday(phone).points.map((point) => point.pointIndex)).toEqual([0, 1]);
    expect(readToday(phone).distanceM).toBeLessThan(80);
  });

  it('changes nothing when the transaction fails', async () => {
    const phone = await startClimb();
    const footprint = readToday(phone);
    const { storage, tracking } = phone.services;
    const deleteAndFail = () => {
      storage.footprints.deleteFootprint(footprint.id);
      throw new Error('disk I/O error');
    };

    expect(() => tracking.modifyFootprints([footprint.date], deleteAndFail)).toThrow(
      'disk I/O error',
    );
    expect(readToday(phone)).toEqual(footprint);
  });
});
