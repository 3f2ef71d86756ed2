import type { FrameListener, RoomBus } from './RoomBus';

/** The bus of a relay that runs as a single process. */
export function createInProcessRoomBus(): RoomBus {
  const listenersByChannel = new Map<string, FrameListener>();
  return {
    isAvailable: true,
    subscribe(channel, listener) {
      listenersByChannel.set(channel, listener);
      return () => listenersByChannel.delete(channel);
    },
    publish: (frame, text) => listenersByChannel.get(frame.channel)?.(frame, text),
    close: () => Promise.resolve(),
  };
}
