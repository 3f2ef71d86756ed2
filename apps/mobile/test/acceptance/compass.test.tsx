import { act, screen } from '@testing-library/react-native';

import { THEMES } from '../../src/ui/theme';
import { openTab, pressButton, renderApp } from '../renderApp';
import { startTestPhone } from '../TestPhone';

const START = { lat: 47, lon: 11 };

async function openCompass(options = {}) {
  const phone = await startTestPhone({ start: START, ...options });
  await renderApp(phone, '/compass');
  return phone;
}

/** Also waits for the throttled readout. */
async function emitHeading(phone, headingDeg, overrides) {
  await act(() => phone.platform.headingSource.emitHeading(headingDeg, overrides));
  await act(() => jest.advanceTimersByTime(1000));
}

it('check 4: heading, position and speed update in airplane mode', async () => {
  const phone = await startTestPhone({ start: START });
  phone.platform.deviceState.updateState({ isOnline: false });
  await renderApp(phone);
  await openTab('Compass');
  await emitHeading(phone, 10);
  await act(() => phone.simulateLegs({ type: 'rest', durationS: 5 }));
  expect(screen.getByText('10°')).toBeVisible();
  expect(screen.getByText('47.00000° N, 11.00000° E')).toBeVisible();
  expect(screen.getByLabelText('Speed: 0.0 km/h')).toBeVisible();

  await emitHeading(phone, 48);
  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 60, speedMps: 1, bearingDeg: 0 }));

  expect(screen.getByRole('img', { name: 'Heading 48 degrees northeast, true' })).toHaveTextContent(
    'True48°NE',
  );
  expect(screen.getByText('47.00054° N, 11.00000° E')).toBeVisible();
  expect(screen.getByLabelText('Speed: 3.6 km/h')).toBeVisible();
});

describe('the heading', () => {
  it('reads 0° at 359.6°', async () => {
    await emitHeading(await openCompass(), 359.6);

    expect(screen.getByText('0°')).toBeVisible();
  });

  it('is labelled when it is magnetic', async () => {
    await emitHeading(await openCompass(), 10, { reference: 'magnetic' });

    expect(screen.getByText('Magnetic')).toBeVisible();
  });

  it.each([
    [30, 0],
    [35, 1],
    [null, 1],
  ])('with an accuracy of %s shows %d Calibrate buttons', async (accuracyDeg, expectedCount) => {
    await emitHeading(await openCompass(), 10, { accuracyDeg });

    expect(screen.queryAllByRole('button', { name: 'Calibrate' })).toHaveLength(expectedCount);
  });

  it('is reported as unavailable without a magnetometer', async () => {
    const phone = await openCompass();

    await act(() => phone.platform.headingSource.emitUnavailable());

    expect(screen.getByText('Compass unavailable')).toBeVisible();
  });
});

describe('the sensors', () => {
  it('run while Paused', async () => {
    const phone = await openCompass();

    await act(() => phone.services.tracking.sendControl('pause'));

    expect(phone.platform.headingSource.isStarted).toBe(true);
    expect(phone.platform.sensorSource.samplingMode.locationAccuracy).toBe('high');
  });

  it('stop on another tab', async () => {
    const phone = await openCompass();

    await openTab('History');

    expect(phone.platform.headingSource.isStarted).toBe(false);
  });

  it('stop in the background', async () => {
    const phone = await openCompass();

    await act(() => phone.platform.deviceState.updateState({ isForeground: false }));

    expect(phone.platform.headingSource.isStarted).toBe(false);
  });
});

it('shows the age of the position and no speed after 2 min without a fix', async () => {
  const phone = await openCompass();
  await act(() => phone.simulateLegs({ type: 'walk', distanceM: 20 }));

  await act(() => phone.advanceClock(120_000));

  expect(screen.getByText('My position · 2 min ago')).toBeVisible();
  expect(screen.getByText(/° N, /)).toHaveStyle({ color: THEMES.dark.colors.secondaryText });
  expect(screen.getByLabelText('Speed: –')).toBeVisible();
});

it('links to Settings when location access is denied', async () => {
  await openCompass({ access: { locationPermission: 'denied' } });

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

describe('a target', () => {
  async function selectTarget(position) {
    const phone = await openCompass();
    await act(() => phone.simulateLegs({ type: 'rest', durationS: 5 }));
    await act(() =>
      phone.services.compass.selectTarget(() => ({ kind: 'member', name: 'Anna', position })),
    );
    await emitHeading(phone, 30);
  }

  it('is shown with its distance and direction', async () => {
    await selectTarget({ lat: 47, lon: 11.01 });

    expect(screen.getByText('759 m · 90° E')).toBeVisible();
    expect(screen.getByRole('img', { name: /Target 60 degrees to the right$/ })).toBeVisible();
  });

  it('has no direction within the GPS accuracy', async () => {
    await selectTarget({ lat: 47.00002, lon: 11 });

    expect(screen.getByText('2 m · Nearby')).toBeVisible();
  });

  it('can be cleared', async () => {
    await selectTarget({ lat: 47, lon: 11.01 });

    await pressButton('Stop pointing at Anna');

    expect(screen.queryByText('Anna')).toBeNull();
  });
});

describe('My position', () => {
  async function openMyPosition() {
    const phone = await openCompass({ start: { lat: 48.8582, lon: 2.2945 } });
    await act(() => phone.simulateLegs({ type: 'rest', durationS: 5 }));
    await pressButton('My position');
    return phone;
  }

  it('copies one format', async () => {
    const phone = await openMyPosition();

    await pressButton('Copy MGRS');

    expect(phone.platform.sharing.clipboardText).toBe('31U DQ 48251 11932');
  });

  it('shares the card as text', async () => {
    const phone = await openMyPosition();

    await pressButton('Share');

    expect(phone.platform.sharing.sharedTexts).toEqual([
      expect.stringContaining('48.85820° N, 2.29450° E'),
    ]);
  });

  it('warns when the fix is old', async () => {
    const phone = await openMyPosition();

    await act(() => phone.advanceClock(120_000));

    expect(screen.getByText('Last known position, 2 min ago')).toBeVisible();
  });
});
