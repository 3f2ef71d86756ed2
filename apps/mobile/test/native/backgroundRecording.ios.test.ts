import { FakeIos } from './FakeIos';
import { launchInBackground, testBackgroundRecording } from './testBackgroundRecording';
import { testBackgroundSharing } from './testBackgroundSharing';

testBackgroundRecording(FakeIos);
testBackgroundSharing(FakeIos);

it('excludes the data directory from backups', async () => {
  const ios = new FakeIos();

  await launchInBackground(ios);

  expect(ios.backupExclusions).toEqual([expect.stringMatching(/^file:.*\/data$/)]);
});

it('stops the location session on entering the background with When In Use access', async () => {
  const ios = new FakeIos({ locationPermission: 'whenInUse' });
  await launchInBackground(ios);
  await ios.setAppState('active');
  expect(ios.locationSession).not.toBeNull();

  await ios.setAppState('background');

  expect(ios.locationSession).toBeNull();
});
