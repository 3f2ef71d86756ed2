import type { SamplingMode } from '@hiking/tracker';

import { FakeAndroid } from '../../../test/native/FakeAndroid';
import { FakeIos } from '../../../test/native/FakeIos';
import type { FakeOperatingSystem } from '../../../test/native/FakeOperatingSystem';
import {
  loadAdapters,
  PAUSED_STATUS,
  SAMPLING_MODES,
  startSensorSource,
} from '../../../test/native/loadAdapters';

function startRecording(
  system: FakeOperatingSystem,
  samplingMode: SamplingMode = SAMPLING_MODES.logging,
) {
  return startSensorSource(loadAdapters(system).source, samplingMode);
}

async function collectNotificationsFor10Min(system: FakeOperatingSystem) {
  await system.simulateLegs({ type: 'rest', durationS: 600 });
  return system.notifications.getDeliveredTitles();
}

describe.each([
  ['iOS', FakeIos],
  ['Android', FakeAndroid],
])('"Recording stopped" on %s', (_, FakeSystem) => {
  it('appears after the process is killed while logging', async () => {
    const system = new FakeSystem();
    await startRecording(system);

    system.killProcess();

    expect(await collectNotificationsFor10Min(system)).toEqual(['Recording stopped']);
  });

  it('does not appear while logging continues', async () => {
    const system = new FakeSystem();
    await startRecording(system);

    expect(await collectNotificationsFor10Min(system)).toEqual([]);
  });

  it('does not appear while Resting', async () => {
    const system = new FakeSystem();
    const { setSamplingMode } = await startRecording(system);

    await setSamplingMode(SAMPLING_MODES.resting);

    expect(await collectNotificationsFor10Min(system)).toEqual([]);
  });

  it('does not appear after a kill while Paused in a team room', async () => {
    const system = new FakeSystem();
    const { source, setSamplingMode } = await startRecording(system);
    source.setRecordingStatus(PAUSED_STATUS);
    await setSamplingMode({ locationAccuracy: 'high', needsBackgroundExecution: true });

    system.killProcess();

    expect(await collectNotificationsFor10Min(system)).toEqual([]);
  });

  it('does not appear after a kill with When In Use access', async () => {
    const system = new FakeSystem({ locationPermission: 'whenInUse' });
    await system.setAppState('active');
    await startRecording(system);

    system.killProcess();

    expect(await collectNotificationsFor10Min(system)).toEqual([]);
  });

  it('does not appear when the operating system relaunches the app in time', async () => {
    const system = new FakeSystem();
    await startRecording(system);
    system.killProcess();
    await system.simulateLegs({ type: 'rest', durationS: 60 });

    await startRecording(system, SAMPLING_MODES.resting);

    expect(await collectNotificationsFor10Min(system)).toEqual([]);
  });
});

it('appears on iOS after a kill while Resting, because motion does not relaunch the app', async () => {
  const ios = new FakeIos();
  await startRecording(ios, SAMPLING_MODES.resting);

  ios.killProcess();

  expect(await collectNotificationsFor10Min(ios)).toEqual(['Recording stopped']);
});

it('appears on Android when the foreground service is refused', async () => {
  const android = new FakeAndroid();
  android.refusesBackgroundServiceStart = true;

  await startRecording(android);

  expect(await collectNotificationsFor10Min(android)).toEqual(['Recording stopped']);
});
