const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Runs `cleanup` when the current test ends, in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}
