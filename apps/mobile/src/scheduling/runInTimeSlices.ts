import { waitForDelay } from './waitForDelay';

/** Synchronous work that yields wherever it can be interrupted. */
export type InterruptibleTask<Result = void> = Generator<void, Result, void>;

const SLICE_DURATION_MS = 20;
/** Keeps CPU use below the 80 % at which iOS terminates an app that runs in the background. */
const PAUSE_DURATION_MS = 8;

/** Runs `task` on the JavaScript thread, pausing so that sensor and touch events are handled. */
export async function runInTimeSlices<Result>(
  task: InterruptibleTask<Result>,
  signal: AbortSignal = new AbortController().signal,
): Promise<Result> {
  for (;;) {
    signal.throwIfAborted();
    const sliceEndMs = performance.now() + SLICE_DURATION_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEndMs);
    await waitForDelay(PAUSE_DURATION_MS, signal);
  }
}
