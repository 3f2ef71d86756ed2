import { DEFAULT_START, drawRealisticNoise, generateTruth, SensorModel } from '..';

const HIGH_ACCURACY = { locationAccuracy: 'high', needsBackgroundExecution: true };
const LOW_ACCURACY = { locationAccuracy: 'low', needsBackgroundExecution: true };
const SUSPENDED = { locationAccuracy: 'off', needsBackgroundExecution: false };
const WALK = { type: 'walk', distanceM: 300, speedMps: 1 };

function sampleEvents(legs, options = {}, samplingMode = HIGH_ACCURACY) {
  const sensors = new SensorModel(options);
  return [...generateTruth({ legs })].flatMap((truth) =>
    sensors.sampleSensors(truth, samplingMode),
  );
}

const filterByType = (events, type) => events.filter((event) => event.type === type);
const getTypes = (events) => [...new Set(events.map(({ type }) => type))].sort();
const computeMean = (values) => values.reduce((sum, value) => sum + value) / values.length;

describe('sampling', () => {
  it('delivers only activity changes while the app is suspended', () => {
    expect(getTypes(sampleEvents([WALK], {}, SUSPENDED))).toEqual(['activity']);
  });

  it('delivers rare coarse fixes at low accuracy', () => {
    const fixes = filterByType(sampleEvents([WALK], {}, LOW_ACCURACY), 'location');

    expect(fixes.map(({ hAccM }) => hAccM)).toEqual([1000, 1000, 1000]);
  });

  it('delivers the first fix after the GPS warm-up', () => {
    const [firstFix] = filterByType(sampleEvents([WALK], { gpsWarmUpS: 8 }), 'location');

    expect(firstFix.t).toBe(DEFAULT_START.t + 8000);
  });

  it('reports an activity after the detection delay, and never a shorter one', () => {
    const events = sampleEvents([WALK, { type: 'rest', durationS: 5 }, WALK], {
      activityDelayS: 10,
    });

    expect(filterByType(events, 'activity')).toMatchObject([
      { activity: 'walking', t: DEFAULT_START.t + 10_000 },
    ]);
  });

  it('omits the events of missing sensors', () => {
    const events = sampleEvents([WALK], { hasBarometer: false, hasMotionActivity: false });

    expect(getTypes(events)).toEqual(['location', 'tick']);
  });

  it('delivers no fix indoors', () => {
    const events = sampleEvents([{ ...WALK, gpsCondition: 'indoors' }]);

    expect(getTypes(events)).toEqual(['activity', 'pressure', 'tick']);
  });

  it('delivers nothing during a silent leg', () => {
    expect(sampleEvents([{ ...WALK, isSilent: true }])).toEqual([]);
  });
});

describe('noise', () => {
  const sampleFixes = (noise) =>
    filterByType(sampleEvents([{ type: 'rest', durationS: 30_000 }], { noise }), 'location');

  it('reads the tabulated standard pressure of 1,000 m without noise', () => {
    const events = sampleEvents([{ ...WALK, climbM: 1000 - DEFAULT_START.altM }]);

    expect(filterByType(events, 'pressure').at(-1).pressureHPa).toBeCloseTo(898.75, 1);
  });

  it('shows a climb of 108 m as 100 m at a temperature scale of 1.08', () => {
    const getFinalPressure = (climbM, noise) =>
      filterByType(sampleEvents([{ ...WALK, climbM }], { noise }), 'pressure').at(-1).pressureHPa;

    expect(getFinalPressure(108, { temperatureScale: 1.08 })).toBeCloseTo(getFinalPressure(100));
  });

  it('gives GPS altitude the requested deviation and correlation time', () => {
    const errors = sampleFixes({ verticalSigmaM: 5, verticalCorrelationS: 10 }).map(
      ({ gpsAltM }) => gpsAltM - DEFAULT_START.altM,
    );

    const variance = computeMean(errors.map((error) => error ** 2));
    const covariance = computeMean(errors.slice(10).map((error, index) => error * errors[index]));
    expect(Math.sqrt(variance)).toBeCloseTo(5, 0);
    expect(covariance / variance).toBeCloseTo(1 / Math.E, 1);
  });

  it('reports vAccM <= 10 in the requested fraction of fixes', () => {
    const fixes = sampleFixes({ accurateAltitudeFraction: 0.14 });

    expect(computeMean(fixes.map(({ vAccM }) => Number(vAccM <= 10)))).toBeCloseTo(0.14, 1);
  });

  it('depends on the seed only', () => {
    const sampleWalk = (seed) => sampleEvents([WALK], { seed, noise: drawRealisticNoise(1) });

    expect(sampleWalk(1)).toEqual(sampleWalk(1));
    expect(sampleWalk(1)).not.toEqual(sampleWalk(2));
  });
});
