import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/TestPhone';

async function launchFreshInstall(initialUrl?: string) {
  const phone = await startTestPhone({
    isFirstLaunch: true,
    access: { locationPermission: 'undetermined', motionPermission: 'undetermined' },
  });
  await renderApp(phone, initialUrl);
  return phone;
}

it('explains that hikes stay on the phone before any sensor starts', async () => {
  const phone = await launchFreshInstall();

  expect(screen.getByText(/stored on this phone only/)).toBeOnTheScreen();
  expect(phone.platform.sensorSource.isStarted).toBe(false);
});

it('opens Now without a banner after Grant', async () => {
  await launchFreshInstall();

  await pressButton('Grant');

  expect(await screen.findByText('Resting')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('opens Now with a banner and no prompt after Not now', async () => {
  const phone = await launchFreshInstall();

  await pressButton('Not now');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not recording/);
  expect(phone.platform.deviceAccess.requestCount).toBe(0);
});

it('offers the skipped prompts in the banner', async () => {
  await launchFreshInstall();
  await pressButton('Not now');

  await pressButton('Allow');

  expect(await screen.findByText('Resting')).toBeOnTheScreen();
});

it('links to Settings after location is declined', async () => {
  const { deviceAccess } = (await launchFreshInstall()).platform;
  deviceAccess.statusAfterRequest = { ...deviceAccess.status, locationPermission: 'denied' };
  await pressButton('Grant');

  await pressButton('Open Settings');

  expect(deviceAccess.openSettingsCount).toBe(1);
});

it('continues to the screen of the link that opened the app', async () => {
  await launchFreshInstall('/settings');

  await pressButton('Grant');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
