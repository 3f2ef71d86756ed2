import { randomUUID } from 'node:crypto';

import type { MemberFrame } from '@hiking/team-protocol';

import { FakeClock, FakeDeviceState } from '../../../dev/fakes/FakeSystemServices';
import { flushSockets, RELAY_BACKENDS, type RelayBackend } from '../../../test/team/relayBackends';
import type { TeamRelayStatus } from './TeamRelay';

const POSITION = { lat: 46.02, lon: 7.75, altM: 1608, headingDeg: 90, t: 1_000 };

jest.useFakeTimers();

describe.each(RELAY_BACKENDS)('the TeamRelay contract with %s', (_, startBackend) => {
  let backend: RelayBackend;
  beforeEach(async () => {
    backend = await startBackend();
  });

  async function createClient(displayName: string) {
    const link = await backend.createLink();
    const deviceState = new FakeDeviceState();
    const client = {
      relay: link.createRelay({ clock: new FakeClock(), deviceState }),
      identity: { memberId: randomUUID(), displayName },
      frames: [] as MemberFrame[],
      status: null as TeamRelayStatus | null,
      async joinRoom(roomCode = 'ABC234') {
        client.relay.join(roomCode, client.identity.memberId, displayName);
        await flushSockets();
        return client;
      },
      async setOnline(isOnline: boolean) {
        link.setCut(!isOnline);
        deviceState.updateState({ isOnline });
        await flushSockets();
      },
    };
    client.relay.onMessage((frame) => client.frames.push(frame));
    client.relay.onStatus((status) => (client.status = status));
    return client;
  }

  async function joinTwoClients() {
    const ana = await (await createClient('Ana')).joinRoom();
    const ben = await (await createClient('Ben')).joinRoom();
    return { ana, ben, presenceFrames: [ana.frames.pop(), ben.frames.pop()] };
  }

  it('reports connected after a join', async () => {
    const { ana } = await joinTwoClients();

    expect(ana.status).toEqual({ state: 'connected', failure: null });
  });

  it('delivers the presence of each member to the other', async () => {
    const { ana, ben, presenceFrames } = await joinTwoClients();

    expect(presenceFrames).toEqual([
      { channel: 'team:ABC234', event: 'presence', payload: ben.identity },
      { channel: 'team:ABC234', event: 'presence', payload: ana.identity },
    ]);
  });

  it('delivers a position to the other member only', async () => {
    const { ana, ben } = await joinTwoClients();
    const outsider = await (await createClient('Eve')).joinRoom('XYZ789');

    ana.relay.publish(POSITION);
    await flushSockets();

    expect(ben.frames).toEqual([
      { channel: 'team:ABC234', event: 'pos', payload: { ...ana.identity, ...POSITION } },
    ]);
    expect([...ana.frames, ...outsider.frames]).toEqual([]);
  });

  it('delivers presence for a null position', async () => {
    const { ana, ben } = await joinTwoClients();

    ana.relay.publish(null);
    await flushSockets();

    expect(ben.frames).toMatchObject([{ event: 'presence', payload: ana.identity }]);
  });

  it('drops an invalid position and delivers the next one', async () => {
    const { ana, ben } = await joinTwoClients();

    ana.relay.publish({ ...POSITION, lat: NaN });
    await flushSockets();
    ana.relay.publish(POSITION);
    await flushSockets();

    expect(ben.frames).toMatchObject([{ payload: POSITION }]);
  });

  it('delivers a leave, and nothing in either direction after it', async () => {
    const { ana, ben } = await joinTwoClients();

    ana.relay.leave();
    ana.relay.publish(POSITION);
    ben.relay.publish(POSITION);
    await flushSockets();

    expect(ben.frames).toEqual([
      { channel: 'team:ABC234', event: 'leave', payload: { memberId: ana.identity.memberId } },
    ]);
    expect(ana.frames).toEqual([]);
  });

  it('leaves the current room when it joins another', async () => {
    const { ana, ben } = await joinTwoClients();

    await ana.joinRoom('XYZ789');

    expect(ben.frames).toMatchObject([{ event: 'leave' }]);
  });

  it('reports offline when it joins without a network', async () => {
    const ana = await createClient('Ana');
    await ana.setOnline(false);

    await ana.joinRoom();

    expect(ana.status).toEqual({ state: 'offline', failure: null });
  });

  it('reports reconnecting, and delivers no leave, when the network is lost', async () => {
    const { ana, ben } = await joinTwoClients();

    await ana.setOnline(false);

    expect(ana.status).toEqual({ state: 'reconnecting', failure: null });
    expect(ben.frames).toEqual([]);
  });

  it('rejoins as the same member, with no queued position, when the network returns', async () => {
    const { ana, ben } = await joinTwoClients();
    await ana.setOnline(false);
    ana.relay.publish(POSITION);

    await ana.setOnline(true);

    expect(ana.status?.state).toBe('connected');
    expect(ben.frames).toMatchObject([{ event: 'presence', payload: ana.identity }]);
  });

  it('reports a refusal as a failure', async () => {
    backend.refuseJoins();

    const ana = await (await createClient('Ana')).joinRoom();

    expect(ana.status).toEqual({ state: 'reconnecting', failure: 'unavailable' });
  });
});
