import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, typeText } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/TestPhone';

async function openSettings(locale = 'en-US') {
  const phone = await startTestPhone({ start: { altM: 2000 } });
  phone.platform.deviceState.updateState({ locale });
  phone.simulateLegs({ type: 'walk', distanceM: 60 });
  await renderApp(phone);
  await pressButton('Settings');
  return phone;
}

async function selectOption(name: string) {
  await fireEvent.press(screen.getByRole('radio', { name }));
}

async function enterValue(rowName: string, fieldLabel: string | RegExp, text: string) {
  await pressButton(rowName);
  await typeText(fieldLabel, text);
  await pressButton('Save');
}

it('shows imperial units on Now', async () => {
  await openSettings();

  await selectOption('Imperial');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Altitude: 6,562 ft' })).toBeOnTheScreen();
});

it('applies the night theme at once', async () => {
  await openSettings();

  await selectOption('Night red');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FF0000' });
});

it.each([
  ['5,280', 'en-US', 'Imperial', 1609.344],
  ['1609,5', 'de-DE', 'Metric', 1609.5],
  ['-86', 'en-US', 'Metric', -86],
  ['2334 m', 'en-US', 'Imperial', 2334],
])('calibrates "%s" in %s with %s units to %d m', async (text, locale, units, expectedAltM) => {
  const phone = await openSettings(locale);
  await selectOption(units);

  await enterValue('Calibrate altitude', /^Known elevation/, text);

  expect(phone.services.tracking.snapshot.altM).toBeCloseTo(expectedAltM);
});

it('names the accepted range for an impossible elevation', async () => {
  await openSettings();

  await enterValue('Calibrate altitude', /^Known elevation/, '20000');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from -500 m to 9,000 m.');
});

it('rests after the stationary timeout that was entered', async () => {
  const phone = await openSettings();

  await enterValue('Stationary timeout', 'Minutes', '1');
  await act(() => phone.simulateLegs({ type: 'rest', durationS: 65 }));

  expect(phone.services.tracking.trackingState).toBe('resting');
});

it('keeps the floor height after a relaunch', async () => {
  const phone = await openSettings();

  await enterValue('Floor height', 'Height (m)', '4.2');
  await phone.launchApp();

  expect(phone.services.settings.values.floorHeightM).toBe(4.2);
});

it('shares the diagnostics log', async () => {
  const phone = await openSettings();

  await pressButton('Share diagnostics');

  expect(phone.platform.sharing.sharedTexts[0]).toContain('trackingState: logging');
});

it('keeps the data when Delete all is cancelled', async () => {
  const phone = await openSettings();

  await pressButton('Delete all data');
  await pressButton('Cancel');

  expect(phone.readFootprints()).toHaveLength(1);
});

it('returns to the first-launch screen after Delete all', async () => {
  await openSettings();

  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(await screen.findByRole('button', { name: 'Grant' })).toBeOnTheScreen();
});
