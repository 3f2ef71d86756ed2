import { FakeWebSocket } from '../team/FakeWebSocket';
import type { FakeOperatingSystem } from './FakeOperatingSystem';
import { launchInBackground } from './testBackgroundRecording';

/** Pauses tracking, joins a room and locks the screen, so that only the room needs the sensors. */
async function joinRoomAndLockScreen(system: FakeOperatingSystem) {
  const sockets: FakeWebSocket[] = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
    sockets.push(new FakeWebSocket());
    return sockets.at(-1) as unknown as WebSocket;
  });
  const { services } = await launchInBackground(system);
  await system.setAppState('active');
  services.tracking.sendControl('pause');
  services.team.joinRoom('ABC234', 'Ana');
  sockets[0]!.acceptJoin();
  await system.setAppState('background');
  return sockets;
}

/** Defines the tests that must pass on both platforms. */
export function testBackgroundSharing(FakeSystem: new () => FakeOperatingSystem) {
  describe('in a team room with the screen locked and JavaScript timers frozen', () => {
    it('publishes the first fix and then a position every 10 s', async () => {
      const system = new FakeSystem();
      const [socket] = await joinRoomAndLockScreen(system);

      await system.simulateLegs({ type: 'rest', durationS: 25 });

      expect(socket!.sentFrames.filter(({ event }) => event === 'pos')).toHaveLength(3);
    });

    it('replaces a connection that has gone silent', async () => {
      const system = new FakeSystem();
      const sockets = await joinRoomAndLockScreen(system);

      await system.simulateLegs({ type: 'rest', durationS: 45 });

      expect(sockets).toHaveLength(2);
    });
  });
}
