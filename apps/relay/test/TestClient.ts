import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import { WebSocket } from 'ws';

import { registerCleanup } from './registerCleanup';

export const POSITION = { lat: 46.02071, lon: 7.74912, altM: 1608, headingDeg: null, t: 1_000 };

/** A raw protocol client, which can also send invalid frames. */
export class TestClient {
  readonly socket;
  readonly channel;
  readonly identity;
  /** Resolves to the close code. */
  readonly closed;
  private readonly messages;

  constructor(
    url: string,
    { roomCode = 'ABC234', memberId = randomUUID(), displayName = 'Ana', headers = {} } = {},
  ) {
    this.channel = `team:${roomCode}`;
    this.identity = { memberId, displayName };
    this.socket = new WebSocket(url, { headers });
    this.messages = on(this.socket, 'message');
    this.closed = new Promise((resolve) => this.socket.on('close', resolve));
    registerCleanup(() => this.socket.terminate());
  }

  async connect() {
    await once(this.socket, 'open');
    return this;
  }

  /** Resolves to the relay's answer. */
  async requestJoin() {
    await this.connect();
    this.sendFrame('join', this.identity);
    return this.receiveFrame();
  }

  async join() {
    expect(await this.requestJoin()).toEqual({
      channel: this.channel,
      event: 'joined',
      payload: {},
    });
    return this;
  }

  sendFrame(event: string, payload: object, channel = this.channel) {
    this.socket.send(JSON.stringify({ channel, event, payload }));
  }

  sendPosition(overrides = {}) {
    this.sendFrame('pos', { ...this.identity, ...POSITION, ...overrides });
  }

  /** Resolves to the next frame, or to the next frame of `event`. */
  async receiveFrame(event?: string) {
    for (;;) {
      const frame = JSON.parse((await this.messages.next()).value[0]);
      if (!event || frame.event === event) return frame;
    }
  }

  /** Resolves to every frame that the relay sent before it answered a new heartbeat. */
  async drainFrames() {
    this.sendFrame('heartbeat', {});
    const frames = [];
    for (;;) {
      const frame = await this.receiveFrame();
      if (frame.event === 'heartbeat') return frames;
      frames.push(frame);
    }
  }
}

/** Joins two clients to one room and discards the presence frames. */
export async function joinTwoClients(url: string) {
  const sender = await new TestClient(url).join();
  const receiver = await new TestClient(url, { displayName: 'Ben' }).join();
  await Promise.all([sender.drainFrames(), receiver.drainFrames()]);
  return { sender, receiver };
}
