import { FakeRandomSource } from '../../dev/fakes/FakeSystemServices';
import { openMemoryDatabase } from '../../dev/node/openMemoryDatabase';
import type { DeviceAccessStatus } from '../../src/platform/access/DeviceAccess';
import { openStorage } from '../../src/storage/Storage';
import type { FakeOperatingSystem } from './FakeOperatingSystem';
import { loadProductionBundle } from './loadProductionBundle';

/** Launches the app in the background, on a phone whose user has answered the first-launch screen. */
export async function launchInBackground(system: FakeOperatingSystem) {
  const database = await openMemoryDatabase();
  const storage = openStorage(database, new FakeRandomSource());
  storage.settings.saveSettings({ consentShownAt: Date.now() });

  const loadBundle = () => loadProductionBundle(system, database);
  const services = loadBundle();
  return { services, loadBundle, readFootprints: () => storage.footprints.listFootprints(10) };
}

/** Defines the tests that must pass on both platforms. */
export function testBackgroundRecording(
  FakeSystem: new (access?: Partial<DeviceAccessStatus>) => FakeOperatingSystem,
) {
  it('stores a walk with no screen rendered and JavaScript timers frozen', async () => {
    const system = new FakeSystem();
    const { readFootprints } = await launchInBackground(system);

    await system.simulateLegs(
      { type: 'rest', durationS: 60 },
      { type: 'walk', distanceM: 400, climbM: 40 },
      { type: 'rest', durationS: 240 },
    );

    expect(readFootprints()).toMatchObject([
      {
        date: '2026-06-15',
        distanceM: expect.closeTo(400, -1.5),
        ascentM: expect.closeTo(40, -1),
        peakM: expect.closeTo(908, -1),
      },
    ]);
  });

  it('uses the UTC offset of a time zone that the phone entered after the launch', async () => {
    const system = new FakeSystem();
    const { readFootprints } = await launchInBackground(system);

    system.utcOffsetMin = -570;
    await system.simulateLegs({ type: 'rest', durationS: 60 }, { type: 'walk', distanceM: 60 });

    expect(readFootprints()).toMatchObject([{ date: '2026-06-14', utcOffsetMin: -570 }]);
  });

  it('stores a walk without motion access', async () => {
    const system = new FakeSystem({ motionPermission: 'denied' });
    const { readFootprints } = await launchInBackground(system);

    await system.simulateLegs({ type: 'rest', durationS: 60 }, { type: 'walk', distanceM: 1000 });

    expect(readFootprints()[0]?.distanceM).toBeGreaterThan(750);
  });

  it('continues the same footprint after the process is killed', async () => {
    const system = new FakeSystem();
    const { loadBundle, readFootprints } = await launchInBackground(system);
    await system.simulateLegs({ type: 'walk', distanceM: 200 });
    const [footprintBeforeKill] = readFootprints();

    system.killProcess();
    loadBundle();
    await system.simulateLegs({ type: 'walk', distanceM: 200 }, { type: 'rest', durationS: 240 });

    expect(readFootprints()).toMatchObject([
      { id: footprintBeforeKill!.id, distanceM: expect.closeTo(400, -1.5) },
    ]);
  });

  it('stores nothing with When In Use access', async () => {
    const system = new FakeSystem({ locationPermission: 'whenInUse' });
    const { readFootprints } = await launchInBackground(system);

    await system.simulateLegs({ type: 'walk', distanceM: 200 });

    expect(readFootprints()).toEqual([]);
  });
}
