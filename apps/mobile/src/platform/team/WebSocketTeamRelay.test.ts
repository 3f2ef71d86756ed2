import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { FakeDeviceState } from '../../../dev/fakes/FakeSystemServices';
import { FakeWebSocket } from '../../../test/team/FakeWebSocket';
import { WebSocketTeamRelay } from './WebSocketTeamRelay';

const ANA = { memberId: randomUUID(), displayName: 'Ana' };
const BEN = { memberId: randomUUID(), displayName: 'Ben' };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startJoin() {
  const sockets: FakeWebSocket[] = [];
  const getSocket = () => sockets.at(-1)!;
  const openSocket = jest.fn(() => {
    sockets.push(new FakeWebSocket());
    return getSocket() as unknown as WebSocket;
  });
  const deviceState = new FakeDeviceState();
  const relay = new WebSocketTeamRelay({ openSocket, clock: { getNowMs: Date.now }, deviceState });
  const onMessage = jest.fn();
  const onStatus = jest.fn();
  relay.onMessage(onMessage);
  relay.onStatus(onStatus);
  relay.join('ABC234', ANA.memberId, ANA.displayName);
  const getStatus = () => onStatus.mock.lastCall[0];
  return { relay, deviceState, sockets, openSocket, onMessage, getSocket, getStatus };
}

function completeJoin() {
  const client = startJoin();
  client.getSocket().acceptJoin();
  return client;
}

function measureRetryDelayS({ getSocket }: ReturnType<typeof startJoin>) {
  const closedAt = Date.now();
  getSocket().emitClose();
  jest.advanceTimersToNextTimer();
  return (getSocket().createdAt - closedAt) / 1000;
}

describe('backoff', () => {
  it('retries after 1, 2, 4 and up to 30 s', () => {
    const client = startJoin();

    const delaysS = Array.from({ length: 7 }, () => measureRetryDelayS(client));

    expect(delaysS).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('starts at 1 s again after a successful join', () => {
    const client = startJoin();
    measureRetryDelayS(client);
    client.getSocket().acceptJoin();

    expect(measureRetryDelayS(client)).toBe(1);
  });

  it('rejoins the same room as the same member at once after 6 h offline', () => {
    const { deviceState, getSocket } = completeJoin();
    deviceState.updateState({ isOnline: false });
    jest.advanceTimersByTime(6 * 3_600_000);

    deviceState.updateState({ isOnline: true });
    getSocket().emitOpen();

    expect(getSocket()).toMatchObject({
      createdAt: Date.now(),
      sentFrames: [{ channel: 'team:ABC234', event: 'join', payload: ANA }],
    });
  });

  it('connects although the OS wrongly reports no network', () => {
    const { deviceState, getSocket, getStatus } = completeJoin();
    deviceState.updateState({ isOnline: false });

    jest.advanceTimersByTime(1_000);
    getSocket().acceptJoin();

    expect(getStatus().state).toBe('connected');
  });

  it('retries on publish while timers are frozen', () => {
    const { relay, sockets, getSocket } = completeJoin();
    getSocket().emitClose();

    jest.setSystemTime(Date.now() + 10_000);
    relay.publish(null);

    expect(sockets).toHaveLength(2);
  });
});

describe('silence', () => {
  it('reports reconnecting without a failure when the relay is slow to answer the join', () => {
    const { getStatus } = startJoin();

    jest.advanceTimersByTime(15_000);

    expect(getStatus()).toEqual({ state: 'reconnecting', failure: null });
  });

  it('reports reconnecting after 30 s without a frame, although the socket has not closed', () => {
    const { getStatus } = completeJoin();

    jest.advanceTimersByTime(29_999);
    expect(getStatus().state).toBe('connected');
    jest.advanceTimersByTime(1);
    expect(getStatus()).toEqual({ state: 'reconnecting', failure: null });
  });

  it('sends a heartbeat 15 s after the latest received frame', () => {
    const socket = completeJoin().getSocket();
    jest.advanceTimersByTime(10_000);
    socket.emitFrame('presence', BEN);

    jest.advanceTimersByTime(14_999);
    expect(socket.sentFrames).toMatchObject([{ event: 'join' }]);
    jest.advanceTimersByTime(1);
    expect(socket.sentFrames).toMatchObject([{ event: 'join' }, { event: 'heartbeat' }]);
  });
});

describe('failures', () => {
  it('reports the code of a refusal', () => {
    const { getSocket, getStatus } = startJoin();
    getSocket().emitOpen();

    getSocket().emitFrame('error', { code: 'room_full' }, null);
    getSocket().emitClose();

    expect(getStatus().failure).toBe('room_full');
  });

  it('reports a socket that closes before the join', () => {
    const { getSocket, getStatus } = startJoin();

    getSocket().emitClose();

    expect(getStatus().failure).toBe('connection_failed');
  });

  it('reports a socket that cannot be created', () => {
    const { getSocket, getStatus, openSocket } = completeJoin();
    openSocket.mockImplementation(() => {
      throw new SyntaxError('Invalid URL');
    });

    getSocket().emitClose();
    jest.advanceTimersByTime(1_000);

    expect(getStatus().failure).toBe('connection_failed');
  });

  it('drops an invalid frame', () => {
    const { getSocket, onMessage } = completeJoin();

    getSocket().emitFrame('pos', { ...BEN, lat: 91, lon: 0, altM: 0, t: 0 });

    expect(onMessage).not.toHaveBeenCalled();
  });

  it('drops a frame of another room', () => {
    const { getSocket, onMessage } = completeJoin();

    getSocket().emitFrame('presence', BEN, 'team:XYZ789');

    expect(onMessage).not.toHaveBeenCalled();
  });
});

describe('leave', () => {
  it('is sent although the relay has not yet answered the join', () => {
    const { relay, getSocket } = startJoin();
    getSocket().emitOpen();

    relay.leave();

    expect(getSocket().sentFrames).toMatchObject([{ event: 'join' }, { event: 'leave' }]);
  });

  it('closes a socket again when it opens after the leave', () => {
    const { relay, getSocket } = startJoin();
    relay.leave();

    getSocket().emitOpen();

    expect(getSocket().close).toHaveBeenCalledTimes(2);
  });

  it('ends all connections, frames and timers after any sequence of events', () => {
    const stepArbitrary = fc.constantFrom<(client: ReturnType<typeof startJoin>) => void>(
      ({ getSocket }) => getSocket().acceptJoin(),
      ({ getSocket }) => getSocket().emitClose(),
      ({ deviceState }) => deviceState.updateState({ isOnline: !deviceState.isOnline }),
      ({ relay }) => relay.publish(null),
      () => jest.advanceTimersByTime(9_000),
      () => jest.setSystemTime(Date.now() + 20_000),
    );
    const stepsArbitrary = fc.array(stepArbitrary);

    fc.assert(
      fc.property(stepsArbitrary, stepsArbitrary, (stepsBeforeLeave, stepsAfterLeave) => {
        const client = startJoin();
        const countFrames = () => client.sockets.map(({ sentFrames }) => sentFrames.length);
        stepsBeforeLeave.forEach((runStep) => runStep(client));

        client.relay.leave();
        const expectedFrameCounts = countFrames();
        stepsAfterLeave.forEach((runStep) => runStep(client));

        expect(countFrames()).toEqual(expectedFrameCounts);
        expect(jest.getTimerCount()).toBe(0);
        for (const socket of client.sockets) expect(socket.close).toHaveBeenCalled();
      }),
      { seed: 1 },
    );
  });
});
