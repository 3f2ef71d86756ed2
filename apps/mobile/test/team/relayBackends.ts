import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { createInProcessRoomBus } from '@hiking/relay/src/createInProcessRoomBus';
import { registerCleanup } from '@hiking/relay/test/registerCleanup';
import { startTestRelay } from '@hiking/relay/test/startTestRelay';
import { WebSocket as NodeWebSocket } from 'ws';

import type { FakeDeviceState } from '../../dev/fakes/FakeSystemServices';
import { FakeTeamHub } from '../../dev/fakes/FakeTeamHub';
import { FakeTeamRelay } from '../../dev/fakes/FakeTeamRelay';
import type { Clock } from '../../src/platform/system/SystemServices';
import type { TeamRelay } from '../../src/platform/team/TeamRelay';
import { WebSocketTeamRelay } from '../../src/platform/team/WebSocketTeamRelay';
import { startLossyProxy } from './startLossyProxy';

/** One phone's path to the relay. */
interface NetworkLink {
  createRelay(phone: { clock: Clock; deviceState: FakeDeviceState }): TeamRelay;
  setCut(isCut: boolean): void;
}

export interface RelayBackend {
  createLink(): Promise<NetworkLink>;
  refuseJoins(): void;
}

/** The in-memory hub. A cut link is reported by the phone's network state. */
export async function startFakeBackend(): Promise<RelayBackend> {
  const hub = new FakeTeamHub();
  return {
    async createLink() {
      let deviceState: FakeDeviceState;
      return {
        createRelay: (phone) => new FakeTeamRelay(hub, (deviceState = phone.deviceState)),
        setCut: (isCut) => deviceState.updateState({ isOnline: !isCut }),
      };
    },
    refuseJoins: () => (hub.refusalCode = 'unavailable'),
  };
}

/** The real relay and production clients. A cut link drops frames, and the phone is not told. */
export async function startLoopbackBackend() {
  const bus = { ...createInProcessRoomBus() };
  const { port, stop } = await startTestRelay({}, bus);
  const onSocketOpen = jest.fn();
  return {
    onSocketOpen,
    async createLink(): Promise<NetworkLink> {
      const proxy = await startLossyProxy(port);
      function openSocket() {
        onSocketOpen();
        // Unlike React Native's WebSocket, `ws` throws an error that has no listener.
        return new NodeWebSocket(proxy.url).on('error', () => {}) as unknown as WebSocket;
      }
      return {
        createRelay({ clock, deviceState }) {
          const relay = new WebSocketTeamRelay({ openSocket, clock, deviceState });
          registerCleanup(() => relay.leave());
          return relay;
        },
        setCut: (isCut) => (proxy.isCut = isCut),
      };
    },
    refuseJoins: () => (bus.isAvailable = false),
    async restartRelay() {
      await stop();
      await startTestRelay({ PORT: String(port) });
    },
  };
}

export const RELAY_BACKENDS: [string, () => Promise<RelayBackend>][] = [
  ['the in-memory fake', startFakeBackend],
  ['the real relay on loopback', startLoopbackBackend],
];

/**
 * Delivers the bytes in flight. All sockets belong to this process, and each turn of the event loop
 * moves a frame by one hop. The longest exchange, a join and the answers to it, has about 20 hops.
 */
export async function flushSockets() {
  for (let turnIndex = 0; turnIndex < 50; turnIndex++) await yieldToEventLoop();
}
