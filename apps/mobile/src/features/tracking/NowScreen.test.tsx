import { act, screen } from '@testing-library/react-native';

import { pressButton, renderApp, typeText } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/TestPhone';

async function renderNow() {
  const phone = await startTestPhone();
  await renderApp(phone);
  return phone;
}

async function renderAfterIndoorClimb(climbM: number) {
  const phone = await startTestPhone();
  phone.simulateLegs(
    { type: 'walk', distanceM: 100 },
    { type: 'walk', distanceM: 100, gpsCondition: 'indoors' },
    { type: 'stairs', climbM, gpsCondition: 'indoors' },
    { type: 'rest', durationS: 30, gpsCondition: 'indoors' },
  );
  await renderApp(phone);
  return phone;
}

async function enterFloor(text: string) {
  await pressButton('I am on floor…');
  await typeText('I am on floor', text);
  await pressButton('Save');
}

it('shows a dash while the altitude is unknown', async () => {
  await renderNow();

  expect(screen.getByRole('button', { name: 'Altitude: –' })).toBeOnTheScreen();
});

it('starts logging without motion on Start now', async () => {
  await renderNow();

  await pressButton('Start now');

  expect(screen.getByText('Logging')).toBeOnTheScreen();
});

it('records nothing after Pause', async () => {
  const phone = await renderNow();

  await pressButton('Pause');
  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 200 }));

  expect(phone.readFootprints()).toEqual([]);
});

it('records again after Resume', async () => {
  const phone = await renderNow();
  await pressButton('Pause');

  await pressButton('Resume');
  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 60 }));

  expect(screen.getByText(/^2 points/)).toBeOnTheScreen();
});

it('shows the age of a stale fix', async () => {
  const phone = await renderNow();
  await act(() => phone.simulateLegs({ type: 'rest', durationS: 10 }));

  await act(() => phone.advanceClock(120_000));

  expect(screen.getByText(/Last fix 9:00\sAM \(2 min ago\)/)).toBeOnTheScreen();
});

it('shows 24 m of ascent for the profile 0, 10, 6, 20 m after a relaunch', async () => {
  const phone = await startTestPhone();
  for (const climbM of [0, 10, -4, 14]) {
    phone.simulateLegs({ type: 'walk', distanceM: 80, climbM }, { type: 'walk', distanceM: 60 });
  }

  await phone.launchApp();
  await renderApp(phone);

  expect(screen.getByLabelText('Ascent: 24 m')).toBeOnTheScreen();
});

it('warns while the disk is full', async () => {
  const phone = await renderNow();

  phone.setDiskFull(true);
  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 1000, climbM: 200 }));

  expect(screen.getByRole('alert')).toHaveTextContent(/not being saved.*out of storage/);
});

it('shows the vertical climb indoors', async () => {
  await renderAfterIndoorClimb(12);

  expect(screen.getByLabelText('Vertical climb: +12 m')).toBeOnTheScreen();
});

it('calibrates the floor height from the current floor', async () => {
  const phone = await renderAfterIndoorClimb(12);

  await enterFloor('3');

  expect(phone.services.settings.values.floorHeightM).toBeCloseTo(4, 1);
});

it('rejects a floor that does not fit the climb', async () => {
  await renderAfterIndoorClimb(12);

  await enterFloor('30');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That floor does not fit your climb of 12 m.',
  );
});

it('turns the storm alert on', async () => {
  await renderNow();

  await pressButton('Storm alert is off');
  await pressButton('Turn on');

  expect(screen.getByText('Pressure trend: too little data')).toBeVisible();
});
