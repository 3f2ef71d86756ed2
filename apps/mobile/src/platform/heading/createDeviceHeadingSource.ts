import type { Heading, HeadingListener, HeadingSource } from './HeadingSource';
import { HeadingWatch } from './HeadingWatch';

/** Runs one watch for all listeners, because Android supports only one subscription. */
export function createDeviceHeadingSource(): HeadingSource {
  const listeners = new Set<HeadingListener>();
  let watch: HeadingWatch | null = null;
  let lastHeading: Heading | null | undefined;

  function notifyListeners(heading: Heading | null): void {
    lastHeading = heading;
    for (const listener of listeners) listener(heading);
  }

  function removeListener(listener: HeadingListener): void {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    watch?.stop();
    watch = null;
    lastHeading = undefined;
  }

  return {
    addListener(listener) {
      listeners.add(listener);
      // A phone that is held still sends no further sample.
      if (lastHeading !== undefined) listener(lastHeading);
      watch ??= new HeadingWatch(notifyListeners);
      return () => removeListener(listener);
    },
  };
}
