import { isMemberFrame, parseRelayFrame } from '@hiking/team-protocol';
import { connect } from '@nats-io/transport-node';

import type { RoomBus } from './RoomBus';

const PING_INTERVAL_MS = 10_000;

/** Connects to NATS core, which stores no message. The subject of a room is its channel. */
export async function connectNatsRoomBus(
  url: URL,
  onAvailabilityChange: (isAvailable: boolean) => void,
): Promise<RoomBus> {
  const connection = await connect({
    servers: url.host,
    // The NATS client reads neither the credentials nor the scheme from a URL.
    ...(url.username && {
      user: decodeURIComponent(url.username),
      pass: decodeURIComponent(url.password),
    }),
    ...(url.protocol === 'tls:' && { tls: {} }),
    maxReconnectAttempts: -1,
    // Without this, two authorization errors end the reconnection attempts permanently.
    ignoreAuthErrorAbort: true,
    pingInterval: PING_INTERVAL_MS,
  }).catch((cause: unknown) => {
    throw new Error(`Cannot connect to NATS_URL host ${url.host}: ${String(cause)}`, { cause });
  });
  let isConnected = true;

  async function watchStatus(): Promise<void> {
    for await (const { type } of connection.status()) {
      if (type === 'disconnect' || type === 'reconnect') {
        isConnected = type === 'reconnect';
        onAvailabilityChange(isConnected);
      }
    }
  }
  void watchStatus();

  return {
    get isAvailable() {
      return isConnected && !connection.isClosed();
    },
    subscribe(channel, listener) {
      const subscription = connection.subscribe(channel, {
        callback(error, message) {
          if (error) return;
          const text = message.string();
          const frame = parseRelayFrame(text);
          if (frame && isMemberFrame(frame)) listener(frame, text);
        },
      });
      return () => subscription.unsubscribe();
    },
    publish: (frame, text) => connection.publish(frame.channel, text),
    close: () => connection.close(),
  };
}
