import { createHikeScenario, DEFAULT_START, simulateScenario } from '@hiking/simulator';

import { openStorage } from '../../src/storage/Storage';
import { replayRecording } from '../cli/replayRecording';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { openMemoryDatabase } from '../node/openMemoryDatabase';
import { SimulatedPhone } from './SimulatedPhone';
import { startRecording } from './startRecording';
import { startScenario } from './startScenario';

const createPlatform = async () => createFakePlatform(await openMemoryDatabase());
const listFootprints = (phone) => phone.services.footprints.listFootprints(100);

describe('a hike with the app in the background', () => {
  const rest = { type: 'rest', durationS: 600 };
  const { legs } = createHikeScenario({ terrain: 'summit', seed: 1, distanceM: 3000 });
  const scenario = { legs: [rest, ...legs, rest] };
  const { totals } = simulateScenario(scenario);

  async function recordHike(access) {
    const options = { startMs: DEFAULT_START.t, timeZone: 'Europe/Vienna', access };
    const phone = new SimulatedPhone(await createPlatform(), options);
    await phone.skipOnboarding();
    phone.deviceState.updateState({ isForeground: false });
    phone.loadScenario(scenario);
    phone.advanceTime(Infinity);
    return listFootprints(phone);
  }

  it.each([
    ['granted', 0.05],
    ['denied', 0.1],
  ])('is recorded when motion access is %s', async (motionPermission, maxRelativeError) => {
    const footprints = await recordHike({ motionPermission });

    expect(footprints).toHaveLength(1);
    expect(Math.abs(footprints[0].distanceM / totals.distanceM - 1)).toBeLessThan(maxRelativeError);
    expect(Math.abs(footprints[0].ascentM / totals.ascentM - 1)).toBeLessThan(maxRelativeError);
  });

  it('is not recorded without Always location', async () => {
    expect(await recordHike({ locationPermission: 'whenInUse' })).toEqual([]);
  });
});

describe('startScenario', () => {
  it('opens the hike in progress, after 24 earlier footprints', async () => {
    const phone = await startScenario(await createPlatform(), 'hike');

    expect(phone.services.tracking.trackingState).toBe('logging');
    expect(listFootprints(phone)).toHaveLength(25);
  });

  it('opens the stairs two floors up', async () => {
    const phone = await startScenario(await createPlatform(), 'stairs');

    expect(phone.services.tracking.snapshot).toMatchObject({ trackingState: 'indoor', floor: 2 });
  });

  it('records the walks before and after the drive, and not the drive', async () => {
    const phone = await startScenario(await createPlatform(), 'drive');

    phone.advanceTime(1500);

    const [{ distanceM, segmentCount }] = listFootprints(phone);
    expect(segmentCount).toBe(2);
    expect(Math.abs(distanceM - 1300)).toBeLessThan(150);
  });

  it('records nothing on a fresh install before the first-launch screen is answered', async () => {
    const phone = await startScenario(await createPlatform(), 'fresh-install');

    phone.advanceTime(300);

    expect(listFootprints(phone)).toEqual([]);
  });
});

describe('startRecording', () => {
  it.each([true, false])('stores what replay stores (hasBarometer: %s)', async (hasBarometer) => {
    const hike = createHikeScenario({ terrain: 'rolling', seed: 1, distanceM: 600 });
    const events = simulateScenario(hike, { hasBarometer }).events.filter(
      ({ type }) => type !== 'tick',
    );
    const { openDatabase, random } = await createPlatform();
    const replay = replayRecording(openStorage(openDatabase(), random), events, {});
    const { id, points, ...expectedFootprint } = replay.footprints[0];

    const phone = await startRecording(await createPlatform(), events);
    phone.advanceTime(Infinity);

    expect(listFootprints(phone)).toMatchObject([expectedFootprint]);
  });
});
