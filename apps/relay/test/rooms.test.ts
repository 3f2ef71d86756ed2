import { startTestRelay } from './startTestRelay';
import { joinTwoClients, POSITION, TestClient } from './TestClient';

let url: string;
beforeEach(async () => {
  ({ url } = await startTestRelay());
});

it('sends a newcomer and a member the presence of each other', async () => {
  const member = await new TestClient(url).join();
  const newcomer = await new TestClient(url, { displayName: 'Ben' }).join();

  expect(await member.drainFrames()).toMatchObject([
    { event: 'presence', payload: newcomer.identity },
  ]);
  expect(await newcomer.drainFrames()).toMatchObject([
    { event: 'presence', payload: member.identity },
  ]);
});

it('forwards a position to the other members', async () => {
  const { sender, receiver } = await joinTwoClients(url);

  sender.sendPosition({ fixAgeMs: 900, hAccM: 6 });

  expect(await receiver.receiveFrame()).toEqual({
    channel: 'team:ABC234',
    event: 'pos',
    payload: { ...sender.identity, ...POSITION, fixAgeMs: 900, hAccM: 6 },
  });
});

it('does not echo a position to its sender', async () => {
  const { sender } = await joinTwoClients(url);

  sender.sendPosition();

  expect(await sender.drainFrames()).toEqual([]);
});

it('does not forward a position to another room', async () => {
  const sender = await new TestClient(url).join();
  const outsider = await new TestClient(url, { roomCode: 'XYZ789' }).join();

  sender.sendPosition();
  await sender.drainFrames();

  expect(await outsider.drainFrames()).toEqual([]);
});

it('does not replay an earlier position to a newcomer', async () => {
  const member = await new TestClient(url).join();
  member.sendPosition();
  await member.drainFrames();

  const newcomer = await new TestClient(url).join();

  expect(await newcomer.drainFrames()).toMatchObject([{ event: 'presence' }]);
});

it('forwards a name of 20 four-byte characters intact', async () => {
  const { sender, receiver } = await joinTwoClients(url);
  const displayName = '🥾'.repeat(20);

  sender.sendPosition({ displayName });

  expect(await receiver.receiveFrame()).toMatchObject({ payload: { displayName } });
});

it('forwards a leave and closes the connection', async () => {
  const { sender, receiver } = await joinTwoClients(url);
  const { memberId } = sender.identity;

  sender.sendFrame('leave', { memberId });

  expect(await receiver.receiveFrame()).toMatchObject({ event: 'leave', payload: { memberId } });
  expect(await sender.closed).toBe(1000);
});

it('forwards a leave that the close of its connection follows at once', async () => {
  const { sender, receiver } = await joinTwoClients(url);

  sender.sendFrame('leave', sender.identity);
  sender.socket.close();

  expect(await receiver.receiveFrame()).toMatchObject({ event: 'leave' });
});

it('sends no leave when a connection closes', async () => {
  const { sender, receiver } = await joinTwoClients(url);

  sender.socket.close();
  await sender.closed;

  expect(await receiver.drainFrames()).toEqual([]);
});

it('keeps the new connection of a member when its previous connection closes', async () => {
  const { sender, receiver } = await joinTwoClients(url);
  const reconnected = await new TestClient(url, receiver.identity).join();

  receiver.socket.close();
  await receiver.closed;
  sender.sendPosition();

  expect(await reconnected.receiveFrame('pos')).toMatchObject({ payload: sender.identity });
});

it.each<[string, (sender: TestClient, receiver: TestClient) => void]>([
  ['invalid JSON', (sender) => sender.socket.send('{"channel":')],
  ['JSON null', (sender) => sender.socket.send('null')],
  ['deeply nested JSON', (sender) => sender.socket.send('['.repeat(500) + ']'.repeat(500))],
  ['a binary frame', (sender) => sender.socket.send(Buffer.from([1, 2, 3]))],
  ['an event that only the relay sends', (sender) => sender.sendFrame('joined', {})],
  ['a latitude of 91', (sender) => sender.sendPosition({ lat: 91 })],
  ['a second join', (sender) => sender.sendFrame('join', sender.identity)],
  ["another member's position", (sender, receiver) => sender.sendPosition(receiver.identity)],
  ["another member's leave", (sender, receiver) => sender.sendFrame('leave', receiver.identity)],
])('drops %s and tells only the sender', async (_, sendInvalidFrame) => {
  const { sender, receiver } = await joinTwoClients(url);

  sendInvalidFrame(sender, receiver);

  expect(await sender.drainFrames()).toMatchObject([{ payload: { code: 'invalid_frame' } }]);
  expect(await receiver.drainFrames()).toEqual([]);
});

it('drops a frame that names another room', async () => {
  const member = await new TestClient(url).join();
  const outsider = await new TestClient(url, { roomCode: 'XYZ789' }).join();

  outsider.sendFrame('presence', outsider.identity, member.channel);
  await outsider.drainFrames();

  expect(await member.drainFrames()).toEqual([]);
});

it('drops a position that precedes the join', async () => {
  const member = await new TestClient(url).join();
  const outsider = await new TestClient(url).connect();

  outsider.sendPosition();
  await outsider.receiveFrame('error');

  expect(await member.drainFrames()).toEqual([]);
});
