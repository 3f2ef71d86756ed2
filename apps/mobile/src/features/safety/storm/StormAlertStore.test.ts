import { startTestPhone } from '../../../../test/TestPhone';

const MINUTE_MS = 60_000;
const CAMP_PRESSURE_HPA = 913;

async function startLockedPhone(options) {
  const phone = await startTestPhone({
    configurePlatform: ({ deviceState }) => deviceState.updateState({ isForeground: false }),
    ...options,
  });
  phone.services.settings.updateSettings({ isStormAlertEnabled: true });
  return phone;
}

function emitPressure(phone, delayMin, pressureHPa) {
  const { clock, sensorSource } = phone.platform;
  sensorSource.emitEvents([
    { type: 'pressure', t: clock.nowMs + delayMin * MINUTE_MS, pressureHPa },
  ]);
}

/** Emits a linear pressure change and no other event. */
function emitPressureRamp(
  phone,
  { changeHPa, durationMin = 180, intervalMin = 1, startHPa = CAMP_PRESSURE_HPA },
) {
  for (let elapsedMin = 0; elapsedMin <= durationMin; elapsedMin += intervalMin) {
    emitPressure(phone, intervalMin, startHPa + (changeHPa * elapsedMin) / durationMin);
  }
}

function emitActivity(phone, activity, confidence = 'high') {
  const { clock, sensorSource } = phone.platform;
  sensorSource.emitEvents([{ type: 'activity', t: clock.nowMs, activity, confidence }]);
}

function listWarnings(phone) {
  return phone.platform.notifier.shownNotifications.filter(({ id }) => id === 'storm-warning');
}

describe('a fall of 6 hPa in 3 h at camp with the screen locked', () => {
  it('raises one alert', async () => {
    const phone = await startLockedPhone();

    emitPressureRamp(phone, { changeHPa: -6, intervalMin: 0.25 });

    expect(listWarnings(phone)).toEqual([
      {
        id: 'storm-warning',
        title: 'Storm warning',
        body: expect.stringMatching(/^Pressure fell 4\.\d hPa in 2 h/),
      },
    ]);
  });

  it('raises one alert from a sample every 30 min with a restart after each', async () => {
    const phone = await startLockedPhone();
    const warnings = [];

    for (let fallHPa = 0; fallHPa <= 6; fallHPa += 1) {
      emitPressure(phone, 30, CAMP_PRESSURE_HPA - fallHPa);
      warnings.push(...listWarnings(phone));
      await phone.launchApp();
    }

    expect(warnings).toHaveLength(1);
  });

  it('raises one alert although the hiker walks around the camp', async () => {
    const phone = await startLockedPhone();

    emitPressureRamp(phone, { changeHPa: -3, durationMin: 90 });
    emitActivity(phone, 'walking');
    emitPressure(phone, 2, CAMP_PRESSURE_HPA - 3);
    emitActivity(phone, 'stationary');
    emitPressureRamp(phone, { changeHPa: -3, durationMin: 90, startHPa: CAMP_PRESSURE_HPA - 3 });

    expect(listWarnings(phone)).toHaveLength(1);
  });

  it('raises one alert without motion access, when GPS confirms the position', async () => {
    const phone = await startLockedPhone({
      access: { motionPermission: 'denied' },
      sensors: { hasMotionActivity: false, hasBarometer: false },
    });

    for (let fallHPa = 0; fallHPa <= 6; fallHPa += 1) {
      emitPressure(phone, 25, CAMP_PRESSURE_HPA - fallHPa);
      phone.simulateLegs({ type: 'rest', durationS: 300 });
    }

    expect(listWarnings(phone)).toHaveLength(1);
  });

  it('raises no alert while the setting is off', async () => {
    const phone = await startTestPhone();

    emitPressureRamp(phone, { changeHPa: -6 });

    expect(listWarnings(phone)).toEqual([]);
  });

  it('ends the warning after 3 h', async () => {
    const phone = await startLockedPhone();
    emitPressureRamp(phone, { changeHPa: -6 });

    phone.advanceClock(181 * MINUTE_MS);

    expect(phone.services.stormAlert.warning).toBeNull();
  });
});

describe('in steady weather, no alert comes from', () => {
  const CLIMB_WITH_RESTS = Array.from({ length: 4 }, () => [
    { type: 'walk', distanceM: 900, climbM: 250 },
    { type: 'rest', durationS: 900 },
  ]).flat();

  it.each([
    ['with motion access', {}],
    [
      'without motion access',
      { access: { motionPermission: 'denied' }, sensors: { hasMotionActivity: false } },
    ],
  ])('a 1,000 m climb %s', async (_, options) => {
    const phone = await startLockedPhone(options);

    phone.simulateLegs(...CLIMB_WITH_RESTS);

    expect(listWarnings(phone)).toEqual([]);
  });

  it('a 1,000 m drive', async () => {
    const phone = await startLockedPhone();

    phone.simulateLegs(
      { type: 'rest', durationS: 2400 },
      { type: 'drive', distanceM: 20_000, climbM: 1000 },
      { type: 'rest', durationS: 2400 },
    );

    expect(listWarnings(phone)).toEqual([]);
  });

  it.each(['walking', 'automotive'])(
    '%s uphill as slowly as the weather changes',
    async (activity) => {
      const phone = await startLockedPhone();

      emitActivity(phone, activity, 'low');
      emitPressureRamp(phone, { changeHPa: -6 });

      expect(listWarnings(phone)).toEqual([]);
    },
  );

  it('a slow climb while Paused', async () => {
    const phone = await startLockedPhone();

    phone.services.tracking.sendControl('pause');
    emitPressureRamp(phone, { changeHPa: -6 });

    expect(listWarnings(phone)).toEqual([]);
  });

  it('a slow climb that no sensor can observe', async () => {
    const phone = await startLockedPhone({ access: { motionPermission: 'denied' } });

    emitPressureRamp(phone, { changeHPa: -6 });

    expect(listWarnings(phone)).toEqual([]);
  });

  it('a cable car ride that the motion sensor reports as stationary', async () => {
    const phone = await startLockedPhone();

    emitPressureRamp(phone, { changeHPa: 0, durationMin: 65 });
    emitPressureRamp(phone, { changeHPa: -100, durationMin: 30 });
    emitPressureRamp(phone, { changeHPa: 0, durationMin: 60, startHPa: CAMP_PRESSURE_HPA - 100 });

    expect(listWarnings(phone)).toEqual([]);
  });

  it('an elevator ride between two samples', async () => {
    const phone = await startLockedPhone();

    for (const fallHPa of [0, 0, 0, 5, 5]) emitPressure(phone, 40, CAMP_PRESSURE_HPA - fallHPa);

    expect(listWarnings(phone)).toEqual([]);
  });
});

describe('the trend', () => {
  it('is unknown before one hour at one position', async () => {
    const phone = await startLockedPhone();

    emitPressureRamp(phone, { changeHPa: -2, durationMin: 50 });

    expect(phone.services.stormAlert.trend).toBeNull();
  });

  it('reports the rate of change', async () => {
    const phone = await startLockedPhone();

    emitPressureRamp(phone, { changeHPa: 2, durationMin: 120 });

    expect(phone.services.stormAlert.trend.rateHPaPerHour).toBeCloseTo(1, 1);
  });

  it('starts again at a new position', async () => {
    const phone = await startLockedPhone();
    phone.simulateLegs({ type: 'walk', distanceM: 50 }, { type: 'rest', durationS: 240 });
    emitPressureRamp(phone, { changeHPa: 0, durationMin: 100 });
    expect(phone.services.stormAlert.trend).not.toBeNull();

    phone.simulateLegs({ type: 'walk', distanceM: 1000 });

    expect(phone.services.stormAlert.trend).toBeNull();
  });
});

it('requests pressure samples during Resting only while the alert is on', async () => {
  const phone = await startLockedPhone();
  expect(phone.platform.sensorSource.isRestingPressureEnabled).toBe(true);

  phone.services.settings.updateSettings({ isStormAlertEnabled: false });

  expect(phone.platform.sensorSource.isRestingPressureEnabled).toBe(false);
});
