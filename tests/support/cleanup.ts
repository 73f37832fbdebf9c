const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were registered earlier. */
export function registerCleanup(cleanup: () => unknown) {
  cleanups.unshift(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) await cleanup();
});
