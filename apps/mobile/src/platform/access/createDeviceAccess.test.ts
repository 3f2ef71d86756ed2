import { FakeAndroid } from '../../../test/native/FakeAndroid';
import { FakeIos } from '../../../test/native/FakeIos';
import { loadAdapters } from '../../../test/native/loadAdapters';
import type { DeviceAccessStatus } from './DeviceAccess';

describe.each([
  ['iOS', FakeIos],
  ['Android', FakeAndroid],
])('device access on %s', (_, FakeSystem) => {
  it.each<Partial<DeviceAccessStatus>>([
    { locationPermission: 'always', isLocationPrecise: true, motionPermission: 'granted' },
    { locationPermission: 'always', isLocationPrecise: false },
    { locationPermission: 'whenInUse' },
    { locationPermission: 'denied' },
    { locationPermission: 'undetermined' },
    { areLocationServicesEnabled: false },
    { motionPermission: 'denied' },
    { motionPermission: 'unavailable' },
    { hasBarometer: false },
  ])('reads %j', async (expectedStatus) => {
    const { deviceAccess } = loadAdapters(new FakeSystem(expectedStatus));

    expect(await deviceAccess.getStatus()).toMatchObject(expectedStatus);
  });

  it('requests background location after foreground location', async () => {
    const system = new FakeSystem({ locationPermission: 'whenInUse' });

    await loadAdapters(system).deviceAccess.requestPermissions();

    expect(system.openedPrompts).toEqual(['location', 'motion', 'backgroundLocation']);
  });

  it('does not request background location after foreground location is declined', async () => {
    const system = new FakeSystem({ locationPermission: 'denied' });

    await loadAdapters(system).deviceAccess.requestPermissions();

    expect(system.openedPrompts).toEqual(['location', 'motion']);
  });

  it("opens the app's page in Settings", async () => {
    const { deviceAccess, linking } = loadAdapters(
      new FakeSystem({ locationPermission: 'denied' }),
    );

    await deviceAccess.openSystemSettings();

    expect(linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

it("opens Android's location page while location services are off", async () => {
  const { deviceAccess, linking } = loadAdapters(
    new FakeAndroid({ areLocationServicesEnabled: false }),
  );

  await deviceAccess.openSystemSettings();

  expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});
