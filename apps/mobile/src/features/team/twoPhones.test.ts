import { flushSockets, startLoopbackBackend } from '../../../test/team/relayBackends';
import { getMembers, ROOM_CODE, startRoomOfTwo } from '../../../test/team/TestTeam';
import type { AppServices } from '../../AppServices';
import { listTableNames } from '../../storage/listTableNames';
import { deleteAllData } from '../settings/deleteAllData';
import { describeMemberAge } from './describeMemberAge';

jest.useFakeTimers();

describe.each([15, -15])("when a member's clock is %i min off", (offsetMin) => {
  it('shows the member and the position as fresh', async () => {
    const { ana } = await startRoomOfTwo({ benClockOffsetMs: offsetMin * 60_000 });

    expect(describeMemberAge(getMembers(ana)[0])).toMatch(/^Seen (just now|\d s ago)$/);
  });

  it('greys the member out 2 min after the last frame', async () => {
    const { ana } = await startRoomOfTwo({ benClockOffsetMs: offsetMin * 60_000 });
    const [ben] = getMembers(ana);

    ana.advanceClock(110_000);
    expect(ben.isInContact).toBe(true);
    ana.advanceClock(11_000);
    expect(ben.isInContact).toBe(false);
  });
});

it('shows a member without a fix for 5 min as online, with the age of the position', async () => {
  const { team, ana, ben } = await startRoomOfTwo();

  await team.simulateRest(305, ben);

  expect(describeMemberAge(getMembers(ana)[0])).toMatch(/^Seen .* position from 5 min ago$/);
});

it('writes nothing about the team to the database or the diagnostics log', async () => {
  const { team, ana, ben } = await startRoomOfTwo();
  const { memberId, position } = getMembers(ana)[0];
  const ownMemberId = ana.services.team.session!.identity.memberId;
  ben.setNetworkCut(true);
  ana.simulateLegs({ type: 'walk', distanceM: 300 });
  await team.simulateRest(1);

  const storedText = JSON.stringify([
    listTableNames(ana.database).map((name) =>
      ana.database.getAllSync(`SELECT * FROM ${name}`, []),
    ),
    ana.platform.diagnostics.readEntries(),
  ]);

  expect(storedText).toContain(String(ana.services.tracking.lastFix!.lon));
  for (const teamText of [
    ROOM_CODE,
    'Ana',
    'Ben',
    memberId,
    ownMemberId,
    String(position!.lon).slice(0, 7),
  ]) {
    expect(storedText).not.toContain(teamText);
  }
});

it('is in no room after a relaunch', async () => {
  const { ana } = await startRoomOfTwo();

  await ana.launchApp();
  ana.platform.deviceState.updateState({ isForeground: false });

  expect(ana.services.team.session).toBeNull();
  expect(ana.platform.sensorSource.samplingMode.locationAccuracy).not.toBe('high');
});

it('uses a new memberId for each session', async () => {
  const { ana, ben } = await startRoomOfTwo();
  const { memberId } = getMembers(ana)[0];

  ben.services.team.joinRoom(ROOM_CODE, 'Ben');

  expect(getMembers(ana).map((member) => member.memberId === memberId)).toEqual([false]);
});

describe('on the real relay', () => {
  it('rejoins as the same member after frames were dropped without a close', async () => {
    const { team, ana, ben } = await startRoomOfTwo({ backend: await startLoopbackBackend() });
    const { memberId } = getMembers(ana)[0];

    ben.setNetworkCut(true);
    await team.simulateRest(180);
    ben.setNetworkCut(false);
    await team.simulateRest(46);

    expect(getMembers(ana)).toMatchObject([{ memberId, isInContact: true }]);
    expect(getMembers(ben)).toMatchObject([{ isInContact: true }]);
  });

  it('rejoins as the same member after the relay restarts', async () => {
    const backend = await startLoopbackBackend();
    const { team, ana } = await startRoomOfTwo({ backend });
    const { memberId } = getMembers(ana)[0];

    await backend.restartRelay();
    await team.simulateRest(30);

    expect(getMembers(ana)).toMatchObject([{ memberId }]);
    expect(getMembers(ana)[0].positionAgeMs).toBeLessThan(12_000);
  });

  it('stays connected alone in a room, where only heartbeats arrive', async () => {
    const backend = await startLoopbackBackend();
    const { team, ben } = await startRoomOfTwo({ backend });
    ben.services.team.leaveRoom();

    await team.simulateRest(100);

    expect(backend.onSocketOpen).toHaveBeenCalledTimes(2);
  });

  it.each<[string, (services: AppServices) => unknown]>([
    ['Leave', (services) => services.team.leaveRoom()],
    ['Delete all', deleteAllData],
  ])('opens no connection after %s during backoff', async (_, endSession) => {
    const backend = await startLoopbackBackend();
    const { team, ana, ben } = await startRoomOfTwo({ backend });
    await backend.restartRelay();
    await flushSockets();
    backend.onSocketOpen.mockClear();

    await endSession(ana.services);
    await endSession(ben.services);
    await team.simulateRest(60);

    expect(backend.onSocketOpen).not.toHaveBeenCalled();
  });
});
