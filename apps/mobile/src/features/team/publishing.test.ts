import { DEFAULT_START, offsetPosition } from '@hiking/simulator';
import { computeDistanceM } from '@hiking/tracker';

import { ROOM_CODE } from '../../../test/team/TestTeam';
import { startTestPhone, type TestPhone } from '../../../test/TestPhone';

function joinAndSpy(phone: TestPhone) {
  const publish = jest.spyOn(phone.platform.teamRelay!, 'publish');
  phone.services.team.joinRoom(ROOM_CODE, 'Ana');
  return { publish, getPositions: () => publish.mock.calls.map(([position]) => position!) };
}

/** Joins, and returns at the moment at which the first fix has been published. */
async function startSharing() {
  const phone = await startTestPhone();
  const spy = joinAndSpy(phone);
  phone.simulateLegs({ type: 'rest', durationS: 1 });
  expect(spy.getPositions().at(-1)).not.toBeNull();
  spy.publish.mockClear();
  return { phone, ...spy };
}

afterEach(() => jest.restoreAllMocks());

it.each(['resting', 'paused'])('publishes every 10 s while %s and locked', async (state) => {
  const { phone, publish } = await startSharing();
  if (state === 'paused') phone.services.tracking.sendControl('pause');
  phone.platform.deviceState.updateState({ isForeground: false });

  phone.simulateLegs({ type: 'rest', durationS: 600 });

  expect(phone.services.tracking.trackingState).toBe(state);
  expect(publish).toHaveBeenCalledTimes(60);
  expect(publish.mock.lastCall![0]!.fixAgeMs).toBeLessThanOrEqual(1000);
});

it('publishes after each 20 m', async () => {
  const { phone, getPositions } = await startSharing();

  phone.simulateLegs({ type: 'cycle', distanceM: 70, speedMps: 7 });

  const distancesM = getPositions().map((position) => computeDistanceM(DEFAULT_START, position));
  expect(distancesM.map(Math.round)).toEqual([21, 42, 63]);
});

it('publishes the direction of travel', async () => {
  const { phone, getPositions } = await startSharing();

  phone.simulateLegs({ type: 'walk', distanceM: 60, bearingDeg: 90 });

  expect(getPositions().at(-1)?.headingDeg).toBeCloseTo(90, 0);
});

it('publishes no direction of travel after the hiker stops', async () => {
  const { phone, getPositions } = await startSharing();

  phone.simulateLegs({ type: 'walk', distanceM: 60 }, { type: 'rest', durationS: 30 });

  expect(getPositions().at(-1)?.headingDeg).toBeNull();
});

it('does not publish a single fix 8 km away', async () => {
  const { phone, getPositions } = await startSharing();
  const t = phone.platform.clock.nowMs + 1000;
  const accuracy = { hAccM: 5, gpsAltM: null, vAccM: null, speedMps: null };

  phone.platform.sensorSource.emitEvents([
    { type: 'location', t, ...offsetPosition(DEFAULT_START, 8000, 0), ...accuracy },
  ]);
  phone.simulateLegs({ type: 'rest', durationS: 10 });

  expect(getPositions()).toMatchObject([{ lon: DEFAULT_START.lon }]);
});

it('does not publish a fix from long before the join', async () => {
  const phone = await startTestPhone();
  phone.simulateLegs({ type: 'walk', distanceM: 60 });
  phone.advanceClock(3_600_000);

  const { getPositions } = joinAndSpy(phone);
  phone.advanceClock(10_000);

  expect(getPositions()).toEqual([null, null]);
});

it('does not publish an old fix after the tracker is restored from the database', async () => {
  const phone = await startTestPhone();
  phone.simulateLegs({ type: 'walk', distanceM: 60 });
  phone.advanceClock(3_600_000);
  const { getPositions } = joinAndSpy(phone);

  phone.services.tracking.reloadRecorder();
  phone.advanceClock(10_000);

  expect(phone.services.tracking.lastFix).not.toBeNull();
  expect(getPositions()).toEqual([null, null]);
});

it('keeps publishing every 10 s after the clock steps back', async () => {
  const { phone, publish } = await startSharing();

  phone.advanceClock(-15 * 60_000);
  phone.advanceClock(10_000);

  expect(publish).toHaveBeenCalledTimes(1);
});

it('stops publishing on leave', async () => {
  const { phone, publish } = await startSharing();

  phone.services.team.leaveRoom();
  phone.advanceClock(60_000);

  expect(publish).not.toHaveBeenCalled();
});

it('releases the GPS on leave', async () => {
  const { phone } = await startSharing();
  phone.platform.deviceState.updateState({ isForeground: false });

  phone.services.team.leaveRoom();

  expect(phone.platform.sensorSource.samplingMode.locationAccuracy).not.toBe('high');
});

it('records the same track when publishing throws', async () => {
  const [failing, working] = [await startSharing(), await startSharing()];
  jest.spyOn(console, 'error').mockImplementation();
  failing.publish.mockImplementation(() => {
    throw new Error('Socket failure');
  });

  const [track, expectedTrack] = [failing, working].map(({ phone }) => {
    phone.simulateLegs({ type: 'walk', distanceM: 300 });
    return phone.readFootprints()[0].points.map(({ t, lat, altM }) => [t, lat, altM]);
  });

  expect(failing.publish).toHaveBeenCalled();
  expect(track).toEqual(expectedTrack);
});
