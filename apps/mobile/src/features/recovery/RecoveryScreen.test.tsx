import { act, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/renderApp';
import { startTestPhone } from '../../../test/TestPhone';

jest.mock('../settings/SettingsScreen', () => ({
  SettingsScreen: () => {
    throw new TypeError('render failed');
  },
}));

async function openFailingScreen() {
  const phone = await startTestPhone();
  await renderApp(phone);
  await pressButton('Settings');
  await screen.findByText('This screen could not be shown');
  return phone;
}

beforeEach(() => {
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('keeps recording after a render error', async () => {
  const phone = await openFailingScreen();

  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 60 }));

  expect(phone.readFootprints()).toMatchObject([{ pointCount: 2 }]);
});

it('writes the error to the diagnostics log', async () => {
  const phone = await openFailingScreen();

  expect(phone.platform.diagnostics.readEntries().at(-1)).toMatch(/TypeError: render failed/);
});

it('returns to Now, not to the failing screen, on Try again', async () => {
  await openFailingScreen();

  await pressButton('Try again');

  expect(await screen.findByText('Resting')).toBeOnTheScreen();
});
