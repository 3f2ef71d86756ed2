import { act, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../renderApp';
import { startTestPhone } from '../TestPhone';

async function renderWhileLogging() {
  const phone = await startTestPhone();
  phone.simulateLegs({ type: 'walk', distanceM: 60 });
  await renderApp(phone);
  return phone;
}

it('check 1: after a fresh install and 60 m on flat ground, History shows 2 points for today', async () => {
  const phone = await startTestPhone({
    isFirstLaunch: true,
    access: { locationPermission: 'undetermined', motionPermission: 'undetermined' },
  });
  await renderApp(phone);
  await pressButton('Grant');
  await screen.findByText('Resting');

  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 60 }));
  await openTab('History');
  await pressButton(/^Today,/);

  expect(screen.getByLabelText('Points: 2')).toBeOnTheScreen();
});

it('check 2: the point count does not change during 5 min without motion', async () => {
  const phone = await renderWhileLogging();
  expect(screen.getByText(/^2 points/)).toBeOnTheScreen();

  await act(() => phone.simulateLegs({ type: 'rest', durationS: 300 }));

  expect(screen.getByText(/^2 points/)).toBeOnTheScreen();
});

it('check 2: the state becomes Resting after 3 min without motion', async () => {
  const phone = await renderWhileLogging();

  await act(() => phone.simulateLegs({ type: 'rest', durationS: 175 }));
  expect(screen.getByText('Logging')).toBeOnTheScreen();

  await act(() => phone.simulateLegs({ type: 'rest', durationS: 6 }));
  expect(screen.getByText('Resting')).toBeOnTheScreen();
});

it('check 3: 4 m of stairs at one position save a point and add 4 m of ascent', async () => {
  const phone = await renderWhileLogging();

  await act(() =>
    phone.simulateLegs({ type: 'stairs', climbM: 4 }, { type: 'rest', durationS: 30 }),
  );

  expect(screen.getByText(/^3 points/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ascent: 4 m')).toBeOnTheScreen();
});
