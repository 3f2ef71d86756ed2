import { FakeAndroid } from './FakeAndroid';
import { launchInBackground, testBackgroundRecording } from './testBackgroundRecording';
import { testBackgroundSharing } from './testBackgroundSharing';

async function launchAndroid(android = new FakeAndroid()) {
  const { loadBundle, readFootprints } = await launchInBackground(android);
  android.loadBundle = loadBundle;
  return { android, readFootprints };
}

testBackgroundRecording(FakeAndroid);
testBackgroundSharing(FakeAndroid);

it('starts a new process for a walk after a kill while Resting', async () => {
  const { android, readFootprints } = await launchAndroid();
  await android.simulateLegs({ type: 'rest', durationS: 60 });

  android.killProcess();
  await android.simulateLegs({ type: 'walk', distanceM: 120 });

  expect(readFootprints()).toMatchObject([{ pointCount: 3 }]);
});

it('records after a reboot without Google Play services', async () => {
  const { android, readFootprints } = await launchAndroid(
    new FakeAndroid({ motionPermission: 'unavailable' }),
  );
  await android.simulateLegs({ type: 'rest', durationS: 60 });

  android.reboot();
  await android.simulateLegs({ type: 'walk', distanceM: 500 });

  expect(readFootprints()).toHaveLength(1);
});

it("shows the state and today's totals in the notification", async () => {
  const { android } = await launchAndroid();

  await android.simulateLegs({ type: 'walk', distanceM: 120 });

  expect(android.recordingStatus).toMatchObject({
    title: 'Logging',
    text: expect.stringMatching(/1\d\d\sm/),
  });
});

it('stops GPS and the service after Pause in the notification', async () => {
  const { android } = await launchAndroid();
  await android.simulateLegs({ type: 'walk', distanceM: 60 });

  android.pressNotificationButton('pause');
  await android.simulateLegs({ type: 'walk', distanceM: 20 });

  expect(android).toMatchObject({
    isGpsEnabled: false,
    serviceState: 'stopped',
    recordingStatus: { isPaused: true },
  });
});

it('records again after Resume in the notification of a killed process', async () => {
  const { android, readFootprints } = await launchAndroid();
  await android.simulateLegs({ type: 'walk', distanceM: 60 });
  android.pressNotificationButton('pause');
  await android.simulateLegs({ type: 'rest', durationS: 20 });
  android.killProcess();
  await android.simulateLegs({ type: 'walk', distanceM: 200 });

  android.pressNotificationButton('resume');
  await android.simulateLegs({ type: 'walk', distanceM: 60 });

  expect(readFootprints()).toMatchObject([{ segmentCount: 2, pointCount: 4 }]);
});
