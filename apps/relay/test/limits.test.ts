import { randomUUID } from 'node:crypto';

import { createInProcessRoomBus } from '../src/createInProcessRoomBus';
import { formatRoomCode } from './formatRoomCode';
import { startTestRelay } from './startTestRelay';
import { joinTwoClients, TestClient } from './TestClient';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

function joinClients(url: string, count: number, getOptions = (_index: number) => ({})) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => new TestClient(url, getOptions(index)).join()),
  );
}

describe('frames', () => {
  it('closes only the sender of a frame over 1 KiB', async () => {
    const { sender, receiver } = await joinTwoClients((await startTestRelay()).url);

    sender.sendPosition({ padding: 'x'.repeat(1024) });

    expect(await sender.closed).toBe(1009);
    expect(await receiver.drainFrames()).toEqual([]);
  });

  it('closes only the sender of a flood, after a burst of 40 frames', async () => {
    const { sender, receiver } = await joinTwoClients((await startTestRelay()).url);
    jest.advanceTimersByTime(10_000);

    for (let index = 0; index < 500; index++) sender.sendPosition();

    expect(await sender.receiveFrame()).toMatchObject({ payload: { code: 'rate_limited' } });
    expect(await sender.closed).toBe(1008);
    expect(await receiver.drainFrames()).toHaveLength(40);
  });

  it('counts WebSocket pings against the rate limit', async () => {
    const client = await new TestClient((await startTestRelay()).url).join();

    for (let index = 0; index < 50; index++) client.socket.ping();

    expect(await client.receiveFrame()).toMatchObject({ payload: { code: 'rate_limited' } });
  });

  it('sustains two frames per second', async () => {
    const client = await new TestClient((await startTestRelay()).url).join();

    for (let index = 0; index < 100; index++) {
      jest.advanceTimersByTime(500);
      client.sendFrame('heartbeat', {});
      expect(await client.receiveFrame()).toMatchObject({ event: 'heartbeat' });
    }
  });

  it('terminates a connection that stops reading', async () => {
    const bus = createInProcessRoomBus();
    const client = await new TestClient((await startTestRelay({}, bus)).url).join();
    const payload = { memberId: randomUUID() };

    // The client cannot read during this synchronous loop, which overfills the kernel's buffers.
    for (let index = 0; index < 500; index++) {
      bus.publish({ channel: client.channel, event: 'leave', payload }, ' '.repeat(60_000));
    }

    expect(await client.closed).toBe(1006);
  });
});

describe('timeouts', () => {
  it('closes a connection that has not joined after 5 s, even if it sends other frames', async () => {
    const client = await new TestClient((await startTestRelay()).url).connect();
    jest.advanceTimersByTime(4_000);
    client.sendFrame('heartbeat', {});
    await client.receiveFrame();

    jest.advanceTimersByTime(1_000);

    expect(await client.receiveFrame()).toMatchObject({ payload: { code: 'join_timeout' } });
  });

  it('terminates a connection that is silent for 60 s', async () => {
    const client = await new TestClient((await startTestRelay()).url).join();

    jest.advanceTimersByTime(60_000);

    expect(await client.closed).toBe(1006);
  });

  it('sends a newcomer no presence of a member that has stopped publishing', async () => {
    const { url } = await startTestRelay();
    await new TestClient(url).join();
    jest.advanceTimersByTime(20_000);

    const newcomer = await new TestClient(url).join();

    expect(await newcomer.drainFrames()).toEqual([]);
  });
});

describe('room size', () => {
  it('refuses the 33rd member', async () => {
    const { url } = await startTestRelay();
    await joinClients(url, 32);

    const answer = await new TestClient(url).requestJoin();

    expect(answer).toMatchObject({ event: 'error', payload: { code: 'room_full' } });
  });

  it('lets a member of a full room reconnect', async () => {
    const { url } = await startTestRelay();
    const [member] = await joinClients(url, 32);

    const answer = await new TestClient(url, member.identity).requestJoin();

    expect(answer).toMatchObject({ event: 'joined' });
  });
});

describe('after 20 new rooms from one address', () => {
  let url: string;
  beforeEach(async () => {
    ({ url } = await startTestRelay({ TRUSTED_PROXY_COUNT: '1' }));
    await joinClients(url, 20, (index) => ({ roomCode: formatRoomCode(index) }));
  });

  it('refuses an existing room and an unused code with the same answer', async () => {
    const existingRoomAnswer = await new TestClient(url, {
      roomCode: formatRoomCode(0),
    }).requestJoin();

    expect(existingRoomAnswer).toMatchObject({ payload: { code: 'too_many_joins' } });
    expect(await new TestClient(url).requestJoin()).toEqual(existingRoomAnswer);
  });

  it('allows one new room per minute', async () => {
    jest.advanceTimersByTime(60_000);

    await new TestClient(url).join();
    const answer = await new TestClient(url, { roomCode: 'XYZ789' }).requestJoin();

    expect(answer).toMatchObject({ payload: { code: 'too_many_joins' } });
  });

  it('accepts another address', async () => {
    const client = new TestClient(url, { headers: { 'X-Forwarded-For': '192.0.2.1' } });

    expect(await client.requestJoin()).toMatchObject({ event: 'joined' });
  });
});

describe('connections', () => {
  it('answers 503 above MAX_CONNECTIONS', async () => {
    const { url } = await startTestRelay({ MAX_CONNECTIONS: '2' });
    await joinClients(url, 2);

    await expect(new TestClient(url).connect()).rejects.toThrow('503');
  });

  it('answers 429 above MAX_CONNECTIONS_PER_ADDRESS, whatever X-Forwarded-For says', async () => {
    const { url } = await startTestRelay({ MAX_CONNECTIONS_PER_ADDRESS: '2' });
    await joinClients(url, 2);

    const client = new TestClient(url, { headers: { 'X-Forwarded-For': '192.0.2.1' } });

    await expect(client.connect()).rejects.toThrow('429');
  });
});
